import type { Query } from '@earmark/contract/retrieval-query';
import { getProximity, type RankedSegment } from '@earmark/contract/retrieval-ranking';
import type { SourceSegment } from '@earmark/contract/segments';

import { getEverydayProbability } from '../statements/word-frequency';

/** A word this common in everyday speech carries almost no information. */
const COMMON_WORD_PROBABILITY = 1 / 1000;
const MIN_KEYWORD_WEIGHT = 1;
/** The credit for a keyword that occurs only far from the passage. */
const DISTANT_KEYWORD_CREDIT = 0.5;

export function getKeywordWeight(term: string): number {
  return Math.max(
    MIN_KEYWORD_WEIGHT,
    Math.log(COMMON_WORD_PROBABILITY / getEverydayProbability(term)),
  );
}

export function sumKeywordWeights(terms: string[]): number {
  return terms.reduce((total, term) => total + getKeywordWeight(term), 0);
}

/** Returns the share, from 0 to 1, of the query's keyword weight that is spoken around `segment`. */
export function measureCoverage(
  { keywords }: Query,
  segment: SourceSegment,
  rankedSegments: RankedSegment<SourceSegment>[],
): number {
  const terms = keywords.map(({ term }) => term);
  const coveredWeight = terms.reduce((total, term) => {
    const credits = rankedSegments
      .filter(
        (other) =>
          other.matchedTerms.includes(term) && other.segment.recordingId === segment.recordingId,
      )
      .map(
        (other) =>
          DISTANT_KEYWORD_CREDIT +
          (1 - DISTANT_KEYWORD_CREDIT) * getProximity(segment, other.segment),
      );
    return total + getKeywordWeight(term) * Math.max(0, ...credits);
  }, 0);
  return coveredWeight / sumKeywordWeights(terms);
}
