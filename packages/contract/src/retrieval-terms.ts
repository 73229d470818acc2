import { stem } from 'porter2';

import { foldSearchText } from './search-text';

/** Returns the set of the whitespace-separated words in `wordList`. */
export function createWordSet(wordList: string): ReadonlySet<string> {
  return new Set(wordList.trim().split(/\s+/));
}

const STOP_WORDS = createWordSet(`
  a about above actually after again against ah all almost along already also although always am
  among an and another any anybody anyone anything anyway are around as at away back basically be
  because been before being below between both but by can cannot could did do does doing done down
  during each eh either else enough er even ever every everybody everyone everything few for from
  further get gets getting go goes going gone gonna got gotta had has have having he her here hers
  herself him himself his hmm how however i if in instead into is it its itself just least less let
  like many may maybe me might mine mm more most much must my myself neither no nor not nothing now
  of off oh ok okay on once one ones only onto or other others our ours ourselves out over own per
  perhaps please probably quite rather really same shall she should since so some somebody someone
  something still such than that the their theirs them themselves then there these they this those
  though through to too toward towards uh um under until up upon us very via wanna was we well went
  were what whatever when where whether which while who whom whose why will with within without
  would yeah yep yes yet you your yours yourself
`);

/** Irregular forms and spelling variants that a suffix stemmer does not relate to their base. */
const BASE_FORMS = new Map(
  Object.entries({
    began: 'begin',
    bought: 'buy',
    broke: 'break',
    broken: 'break',
    brought: 'bring',
    built: 'build',
    centre: 'center',
    children: 'child',
    chose: 'choose',
    chosen: 'choose',
    drew: 'draw',
    fell: 'fall',
    found: 'find',
    gave: 'give',
    grew: 'grow',
    grey: 'gray',
    growth: 'grow',
    held: 'hold',
    kept: 'keep',
    lost: 'lose',
    made: 'make',
    met: 'meet',
    paid: 'pay',
    programme: 'program',
    sent: 'send',
    sold: 'sell',
    spent: 'spend',
    taught: 'teach',
    took: 'take',
    won: 'win',
    written: 'write',
    wrote: 'write',
  }),
);

/** Thai, kana and Han, which are written without spaces. */
const UNSPACED_RUN_PATTERN = /([\u0E00-\u0E7F\u3040-\u30FF\u3400-\u9FFF]+)/;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:'[a-z]+)?|[$€£]/gu;
/** "l.c.d." or "l_c_d_". */
const SPELLED_ACRONYM_PATTERN = /\b(?:[a-z][._]){2,}/g;

function splitIntoBigrams(run: string): string[] {
  return Array.from({ length: Math.max(1, run.length - 1) }, (_, index) =>
    run.slice(index, index + 2),
  );
}

/** Returns the folded words of `text`; a script without spaces gives overlapping character pairs. */
export function splitSearchWords(text: string): string[] {
  return foldSearchText(text)
    .replace(SPELLED_ACRONYM_PATTERN, (acronym) => acronym.replace(/[._]/g, ''))
    .split(UNSPACED_RUN_PATTERN)
    .flatMap((part) =>
      UNSPACED_RUN_PATTERN.test(part) ? splitIntoBigrams(part) : (part.match(WORD_PATTERN) ?? []),
    );
}

function removeClitics(word: string): string {
  return word.replace(/'(?:s|ll|re|ve|d|m)$|^(?:[ldj]|qu)'/, '');
}

export function isStopWord(foldedWord: string): boolean {
  return foldedWord.endsWith("n't") || STOP_WORDS.has(removeClitics(foldedWord));
}

/** Returns the term that all inflections and spellings of `foldedWord` share. */
export function getTerm(foldedWord: string): string {
  const word = removeClitics(foldedWord);
  const americanSpelling = word
    .replace(/^(\w{3,})our(s|ed|ful|ites?)?$/, '$1or$2')
    .replace(/^(\w{4,})is(e[sd]?|ing|ations?)$/, '$1iz$2');
  return stem(BASE_FORMS.get(word) ?? americanSpelling);
}

export function extractTerms(text: string): string[] {
  return splitSearchWords(text)
    .filter((word) => !isStopWord(word))
    .map(getTerm);
}
