/** Parsers for English number words. Each takes lower-case words and must consume all of them. */

function mapWordsToValues(words: string, firstValue: number, step: number): [string, number][] {
  return words.split(' ').map((word, index) => [word, firstValue + index * step]);
}

const DIGITS = new Map(mapWordsToValues('zero one two three four five six seven eight nine', 0, 1));
const TEENS = new Map(
  mapWordsToValues(
    'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
    10,
    1,
  ),
);
const TENS = new Map(
  mapWordsToValues('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10),
);
const DECADES = new Map(
  mapWordsToValues('twenties thirties forties fifties sixties seventies eighties nineties', 20, 10),
);
const ORDINAL_DIGITS = new Map(
  mapWordsToValues('first second third fourth fifth sixth seventh eighth ninth', 1, 1),
);
/** In descending order, which is the order of parsing. */
const SCALES = new Map([
  ['trillion', 1e12],
  ['billion', 1e9],
  ['million', 1e6],
  ['thousand', 1e3],
  ['hundred', 100],
]);
const CONNECTORS = new Set(['a', 'and', 'point', 'oh']);

export function isCardinalWord(word: string): boolean {
  return DIGITS.has(word) || TEENS.has(word) || TENS.has(word) || SCALES.has(word);
}

export function canOccurInNumber(word: string): boolean {
  return (
    isCardinalWord(word) || CONNECTORS.has(word) || DECADES.has(word) || ORDINAL_DIGITS.has(word)
  );
}

/** Parses a tens word followed by one of `units`: "twenty one", "twenty first". */
function parseCompound(words: string[], units: Map<string, number>): number | undefined {
  const tens = TENS.get(words[0] ?? '');
  const unit = units.get(words[1] ?? '');
  return words.length === 2 && tens && unit ? tens + unit : undefined;
}

function parseBelowHundred(words: string[]): number | undefined {
  const [word = ''] = words;
  return words.length === 1
    ? (DIGITS.get(word) ?? TEENS.get(word) ?? TENS.get(word))
    : parseCompound(words, DIGITS);
}

function parseRemainder(words: string[]): number | undefined {
  if (words.length === 0) {
    return 0;
  }
  return words[0] === 'and' ? parseBelowHundred(words.slice(1)) : parseInteger(words);
}

/** "a hundred and five" is 105; "twelve hundred" is 1200. */
export function parseInteger(words: string[]): number | undefined {
  for (const [scaleWord, scale] of SCALES) {
    const scaleIndex = words.indexOf(scaleWord);
    if (scaleIndex !== -1) {
      const multiplierWords = words.slice(0, scaleIndex);
      const multiplier = multiplierWords.join(' ') === 'a' ? 1 : parseInteger(multiplierWords);
      const remainder = parseRemainder(words.slice(scaleIndex + 1));
      const isValid = multiplier && remainder !== undefined && remainder < scale;
      return isValid ? multiplier * scale + remainder : undefined;
    }
  }
  return parseBelowHundred(words);
}

/** Returns the digits after a decimal point: "oh five" is "05"; "twenty five" is "25". */
export function parseFractionDigits(words: string[]): string | undefined {
  const digits = words.map((word) => (word === 'oh' ? 0 : DIGITS.get(word)));
  if (digits.length > 0 && !digits.includes(undefined)) {
    return digits.join('');
  }
  return parseBelowHundred(words)?.toString();
}

/** Parses the form of years and clock times: "nineteen oh five" is 19 and "05". */
export function parseNumberPair(
  words: string[],
): { leadingNumber: number; trailingDigits: string } | undefined {
  const leadingNumber = parseBelowHundred(words.slice(0, 1));
  const trailingWords = words.slice(1);
  const trailingDigits =
    trailingWords[0] === 'oh'
      ? parseFractionDigits(trailingWords)
      : parseBelowHundred(trailingWords)?.toString();
  return leadingNumber && trailingDigits?.length === 2
    ? { leadingNumber, trailingDigits }
    : undefined;
}

/** "nineteen eighties" is 1980. */
export function parseDecade(words: string[]): number | undefined {
  const century = parseBelowHundred(words.slice(0, 1)) ?? 0;
  const decade = DECADES.get(words[1] ?? '');
  return words.length === 2 && century > 10 && century <= 20 && decade
    ? century * 100 + decade
    : undefined;
}

/** "twenty first" is 21. */
export function parseCompoundOrdinal(words: string[]): number | undefined {
  return parseCompound(words, ORDINAL_DIGITS);
}
