import type { QueryKeyword } from '@earmark/contract/retrieval-query';

import { getEverydayProbability } from '../statements/word-frequency';

/** A word this common in everyday speech carries almost no information. */
const COMMON_WORD_PROBABILITY = 1 / 1000;
const MIN_LOG_RATIO = 1;

export function getRarity({ term }: QueryKeyword): number {
  const logRatio = Math.log(COMMON_WORD_PROBABILITY / getEverydayProbability(term));
  return Math.sqrt(Math.max(MIN_LOG_RATIO, logRatio));
}

export function sumKeywordWeights(keywords: QueryKeyword[]): number {
  return keywords.reduce((total, keyword) => total + keyword.importance * getRarity(keyword), 0);
}
