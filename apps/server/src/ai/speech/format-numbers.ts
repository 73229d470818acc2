import {
  canOccurInNumber,
  isCardinalWord,
  parseCompoundOrdinal,
  parseDecade,
  parseFractionDigits,
  parseInteger,
  parseNumberPair,
} from './spoken-numbers';
import {
  capitalizeText,
  getPhraseWords,
  removeTrailingPunctuation,
  replaceWordSpans,
  type Word,
  type WordReplacement,
} from './word';

const MAX_NUMBER_WORD_COUNT = 20;
/** These stay words after digits: "1.2 billion". */
const WRITTEN_SCALES = new Set(['million', 'billion', 'trillion']);
/** Pounds are absent because they can be a weight. */
const CURRENCY_SYMBOLS = new Map([
  ['dollar', '$'],
  ['dollars', '$'],
  ['euro', '€'],
  ['euros', '€'],
]);
const AMOUNT_UNITS = new Set([...CURRENCY_SYMBOLS.keys(), 'percent', 'cents', 'pounds']);
const YEAR_PREPOSITIONS = new Set(['in', 'since', 'year']);
const TIME_PREPOSITIONS = new Set(['at', 'by', 'until', 'till', 'before', 'after']);
const MONTH_PATTERN =
  /^(january|february|march|april|may|june|july|august|september|october|november|december)$/;
const MONTHS_THAT_ARE_VERBS = new Set(['march', 'may']);
const WORDS_AFTER_VERB_DO = new Set(['not', 'i', 'you', 'we', 'they', 'have', 'it', 'so']);
const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

/** Lower-case words without punctuation. `followingWords` ends where the phrase ends. */
interface NumberContext {
  previousWord: string;
  numberWords: string[];
  followingWords: string[];
}

function formatYear({ previousWord, numberWords }: NumberContext): string | undefined {
  const decade = parseDecade(numberWords);
  if (decade) {
    return `${decade}s`;
  }
  const integer = parseInteger(numberWords) ?? 0;
  const followsPreposition = YEAR_PREPOSITIONS.has(previousWord);
  if ((integer > 2000 && integer < 2100) || (integer === 2000 && followsPreposition)) {
    return String(integer);
  }
  // Early centuries need a preposition: "fifteen twenty" is more often a range than a year.
  const pair = parseNumberPair(numberWords);
  const minCentury = followsPreposition ? 10 : 17;
  const isYear = pair && pair.leadingNumber >= minCentury && pair.leadingNumber <= 20;
  return isYear ? `${pair.leadingNumber}${pair.trailingDigits}` : undefined;
}

function isFollowedByDayPeriod({ followingWords }: NumberContext): boolean {
  return /^[ap][ .]?m\b/.test(followingWords.join(' '));
}

function formatClockTime(context: NumberContext): string | undefined {
  const pair = parseNumberPair(context.numberWords);
  const hasTimeContext =
    TIME_PREPOSITIONS.has(context.previousWord) || isFollowedByDayPeriod(context);
  const isTime = pair && pair.leadingNumber <= 12 && Number(pair.trailingDigits) < 60;
  return isTime && hasTimeContext ? `${pair.leadingNumber}:${pair.trailingDigits}` : undefined;
}

function formatOrdinal({
  previousWord,
  numberWords,
  followingWords,
}: NumberContext): string | undefined {
  const ordinal = parseCompoundOrdinal(numberWords);
  // Outside a date, "thirty second" is a duration: "a thirty second clip".
  const isDate = MONTH_PATTERN.test(previousWord) || (followingWords[0] ?? 'of') === 'of';
  if (!ordinal || (numberWords.includes('second') && !isDate)) {
    return undefined;
  }
  return `${ordinal}${ORDINAL_SUFFIXES[ordinal % 10] ?? 'th'}`;
}

function formatDecimal(words: string[]): string | undefined {
  const pointIndex = words.indexOf('point');
  if (pointIndex === -1) {
    return parseInteger(words)?.toLocaleString('en-US');
  }
  const integerText = parseInteger(words.slice(0, pointIndex))?.toLocaleString('en-US');
  const fractionDigits = parseFractionDigits(words.slice(pointIndex + 1));
  return integerText && fractionDigits ? `${integerText}.${fractionDigits}` : undefined;
}

function formatQuantity(words: string[]): string | undefined {
  const scaleWord = words.at(-1) ?? '';
  const multiplierText = WRITTEN_SCALES.has(scaleWord) && formatDecimal(words.slice(0, -1));
  const hasOneWrittenScale = words.filter((word) => WRITTEN_SCALES.has(word)).length === 1;
  return multiplierText && hasOneWrittenScale
    ? `${multiplierText} ${scaleWord}`
    : formatDecimal(words);
}

/** Matches "and fifty cents" at the start of `words`. */
function matchCents(words: string[]): WordReplacement | undefined {
  const unitIndex = words.findIndex((word) => word === 'cents' || word === 'cent');
  const centCount =
    unitIndex > 0 && parseInteger(words.slice(words[0] === 'and' ? 1 : 0, unitIndex));
  return centCount && centCount < 100
    ? { text: `.${String(centCount).padStart(2, '0')}`, wordCount: unitIndex + 1 }
    : undefined;
}

function matchAmount({ numberWords, followingWords }: NumberContext): WordReplacement | undefined {
  const [unit = '', ...wordsAfterUnit] = followingWords;
  const quantity = formatQuantity(
    numberWords[0] === 'point' ? ['zero', ...numberWords] : numberWords,
  );
  if (!quantity) {
    return undefined;
  }
  if (unit === 'percent') {
    return { text: `${quantity}%`, wordCount: numberWords.length + 1 };
  }
  const currencySymbol = CURRENCY_SYMBOLS.get(unit);
  if (!currencySymbol) {
    return { text: quantity, wordCount: numberWords.length };
  }
  const cents = /^[\d,]+$/.test(quantity) ? matchCents(wordsAfterUnit) : undefined;
  return {
    text: `${currencySymbol}${quantity}${cents?.text ?? ''}`,
    wordCount: numberWords.length + 1 + (cents?.wordCount ?? 0),
  };
}

/** Words read better for "one of them", "a million thanks" and "a hundred times". */
function shouldStayWords(context: NumberContext): boolean {
  const { numberWords, followingWords } = context;
  if (numberWords[0] === 'a') {
    return numberWords.length === 2;
  }
  const isSingleDigit = (parseInteger(numberWords) ?? Infinity) < 10;
  const [conjunction = '', ...upperBoundWords] = followingWords;
  const rangeUnit = upperBoundWords.find((word) => !canOccurInNumber(word)) ?? '';
  const startsAmountRange = ['to', 'or'].includes(conjunction) && AMOUNT_UNITS.has(rangeUnit);
  return isSingleDigit && !startsAmountRange && !isFollowedByDayPeriod(context);
}

/** After "million", the model often starts a "dollars" that was not spoken and emits only "do". */
function isFollowedByUnitFragment({ numberWords, followingWords }: NumberContext): boolean {
  const [nextWord, wordAfterNext = ''] = followingWords;
  return (
    WRITTEN_SCALES.has(numberWords.at(-1) ?? '') &&
    nextWord === 'do' &&
    !WORDS_AFTER_VERB_DO.has(wordAfterNext)
  );
}

function matchNumber(context: NumberContext): WordReplacement | undefined {
  if (AMOUNT_UNITS.has(context.followingWords[0] ?? '')) {
    return matchAmount(context);
  }
  if (shouldStayWords(context)) {
    return undefined;
  }
  const text =
    formatClockTime(context) ??
    formatYear(context) ??
    formatOrdinal(context) ??
    formatQuantity(context.numberWords);
  const wordCount = context.numberWords.length + (isFollowedByUnitFragment(context) ? 1 : 0);
  return text ? { text, wordCount } : undefined;
}

/** A run of number words that is not one number ("fifty fifty", "twenty four seven") is left whole. */
function findNumberReplacement(words: Word[], startIndex: number): WordReplacement | undefined {
  const previousWord = words[startIndex - 1]?.text.toLowerCase() ?? '';
  if (isCardinalWord(previousWord)) {
    return undefined;
  }
  const phrase = getPhraseWords(words, startIndex, MAX_NUMBER_WORD_COUNT).map((word) =>
    removeTrailingPunctuation(word.text).toLowerCase(),
  );
  const otherWordIndex = phrase.findIndex((word) => !canOccurInNumber(word));
  const maxWordCount = otherWordIndex === -1 ? phrase.length : otherWordIndex;
  for (let wordCount = maxWordCount; wordCount > 0; wordCount -= 1) {
    const numberWords = phrase.slice(0, wordCount);
    const followingWords = phrase.slice(wordCount);
    const replacement = matchNumber({ previousWord, numberWords, followingWords });
    if (replacement && !isCardinalWord(followingWords[0] ?? '')) {
      return replacement;
    }
  }
  return undefined;
}

/** Writes "Q three" as "Q3", and capitalizes a month, which the model leaves lower-case in a date. */
function findCalendarReplacement(words: Word[], startIndex: number): WordReplacement | undefined {
  const [word = '', nextWord = ''] = getPhraseWords(words, startIndex, 2).map(({ text }) =>
    removeTrailingPunctuation(text),
  );
  const quarter = word === 'Q' && parseInteger([nextWord]);
  if (quarter && quarter <= 4) {
    return { text: `Q${quarter}`, wordCount: 2 };
  }
  const isMonth = MONTH_PATTERN.test(word) && !MONTHS_THAT_ARE_VERBS.has(word);
  return isMonth ? { text: capitalizeText(word), wordCount: 1 } : undefined;
}

/** Writes English years, amounts, percentages, clock times and numbers from 10 up as digits. */
export function formatNumbers(spokenWords: Word[]): Word[] {
  const words = replaceWordSpans(spokenWords, (index) =>
    findCalendarReplacement(spokenWords, index),
  );
  return replaceWordSpans(words, (index) => findNumberReplacement(words, index));
}
