import type { Query, QueryKeyword } from '@earmark/contract/retrieval-query';
import { getProximity, type RankedSegment } from '@earmark/contract/retrieval-ranking';
import type { SourceSegment } from '@earmark/contract/segments';

import { getEverydayProbability } from '../statements/word-frequency';

/** A word this common in everyday speech carries almost no information. */
const COMMON_WORD_PROBABILITY = 1 / 1000;
const MIN_LOG_RATIO = 1;
/** The credit for a keyword that occurs only far from the passage. */
const DISTANT_KEYWORD_CREDIT = 0.5;

export function getRarity({ term }: QueryKeyword): number {
  const logRatio = Math.log(COMMON_WORD_PROBABILITY / getEverydayProbability(term));
  return Math.sqrt(Math.max(MIN_LOG_RATIO, logRatio));
}

export function sumKeywordWeights(keywords: QueryKeyword[]): number {
  return keywords.reduce((total, keyword) => total + keyword.importance * getRarity(keyword), 0);
}

/** Returns the share, from 0 to 1, of the query's keyword weight that is spoken around `segment`. */
export function measureCoverage(
  { keywords }: Query,
  segment: SourceSegment,
  rankedSegments: RankedSegment[],
): number {
  const recordingSegments = rankedSegments.filter(
    (other) => other.segment.recordingId === segment.recordingId,
  );
  const coveredWeight = keywords.reduce((total, keyword, keywordIndex) => {
    const credits = recordingSegments.map((other) => {
      const presence = Math.min(1, other.keywordCounts[keywordIndex] ?? 0);
      return (
        presence *
        (DISTANT_KEYWORD_CREDIT +
          (1 - DISTANT_KEYWORD_CREDIT) * getProximity(segment, other.segment))
      );
    });
    return total + sumKeywordWeights([keyword]) * Math.max(0, ...credits);
  }, 0);
  return coveredWeight / sumKeywordWeights(keywords);
}
