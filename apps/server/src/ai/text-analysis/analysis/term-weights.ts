import { hasTag, isNoun, type Word } from '../statements/statement';
import { getEverydayProbability } from '../statements/word-frequency';

export type TermWeights = ReadonlyMap<string, number>;

/** Keeps a single mention in a short memo from looking far more frequent than it is. */
const PRIOR_WORD_COUNT = 500;
const MIN_LOG_RATIO = 0.2;
/** Above 1, a recurring subject outweighs several rare words of an aside. */
const COUNT_EXPONENT = 1.5;

function getTagWeight(word: Word): number {
  if (isNoun(word)) {
    return 1;
  }
  return hasTag(word, 'ADJ') ? 0.6 : 0.35;
}

/** Weighs each term by its count in `words` and by how far that exceeds its everyday frequency. */
export function computeTermWeights(words: Word[]): TermWeights {
  const totals = new Map<string, { count: number; tagWeight: number }>();
  for (const word of words) {
    if (word.term !== undefined) {
      const { count = 0, tagWeight = 0 } = totals.get(word.term) ?? {};
      totals.set(word.term, { count: count + 1, tagWeight: tagWeight + getTagWeight(word) });
    }
  }
  return new Map(
    Array.from(totals, ([term, { count, tagWeight }]) => {
      const expectedCount = (words.length + PRIOR_WORD_COUNT) * getEverydayProbability(term);
      const logRatio = Math.max(MIN_LOG_RATIO, Math.log(count / expectedCount));
      return [
        term,
        (tagWeight / count) * Math.log(1 + count) ** COUNT_EXPONENT * Math.sqrt(logRatio),
      ];
    }),
  );
}

export function sumTermWeights(terms: string[], termWeights: TermWeights): number {
  return terms.reduce((total, term) => total + (termWeights.get(term) ?? 0), 0);
}
