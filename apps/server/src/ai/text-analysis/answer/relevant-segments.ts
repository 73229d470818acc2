import type { Query } from '@earmark/contract/retrieval-query';
import {
  countKeyword,
  type RankedSegment,
  rankSegments,
  saturateCount,
} from '@earmark/contract/retrieval-ranking';
import { extractTerms } from '@earmark/contract/retrieval-terms';
import type { SourceSegment } from '@earmark/contract/segments';

import { getRarity, sumKeywordWeights } from './keyword-weights';

/** A passage with less of the question's keyword weight than this is about something else. */
const MIN_DISCUSSION_COVERAGE = 0.36;
const MIN_FACT_COVERAGE = 0.58;
/** A question that names one of a recording's speakers is more likely to be about that recording. */
const MIN_COVERAGE_WITH_SPEAKER = 0.1;
const MENTION_WEIGHT = 2;
const PHRASE_COVERAGE_BONUS = 0.15;

function getMinCoverage({ intent, speakerLabels }: Query): number {
  if (intent === 'fact') {
    return MIN_FACT_COVERAGE;
  }
  return speakerLabels.length > 0 ? MIN_COVERAGE_WITH_SPEAKER : MIN_DISCUSSION_COVERAGE;
}

/** A fact needs one mention. For a discussion, one earns two thirds and further mentions the rest. */
function rateMentions(mentionCount: number, { intent }: Query): number {
  return intent === 'fact'
    ? Math.min(1, mentionCount)
    : saturateCount(MENTION_WEIGHT * mentionCount);
}

/** Returns the share of the query's keyword weight that is spoken in and around a segment. */
function measureCoverage(query: Query, { nearbyCounts, hasPhrase }: RankedSegment): number {
  const { keywords } = query;
  const coveredWeight = keywords.reduce(
    (total, keyword, index) =>
      total + sumKeywordWeights([keyword]) * rateMentions(nearbyCounts[index] ?? 0, query),
    0,
  );
  return coveredWeight / sumKeywordWeights(keywords) + (hasPhrase ? PHRASE_COVERAGE_BONUS : 0);
}

/** Ranks the segments of the recordings that cover enough of the query. */
export function rankRelevantSegments(query: Query, segments: SourceSegment[]): RankedSegment[] {
  const termLists = segments.map(({ text }) => extractTerms(text));
  const rankedSegments = rankSegments(query, segments, (keyword) => {
    const matchCount = termLists.filter((terms) => countKeyword(keyword, terms) > 0).length;
    return getRarity(keyword) * Math.log(1 + (segments.length + 1) / (matchCount + 0.5));
  });
  const minCoverage = getMinCoverage(query);
  const recordingIds = rankedSegments
    .filter((rankedSegment) => measureCoverage(query, rankedSegment) >= minCoverage)
    .map(({ segment }) => segment.recordingId);
  return rankedSegments.filter(({ segment }) => recordingIds.includes(segment.recordingId));
}
