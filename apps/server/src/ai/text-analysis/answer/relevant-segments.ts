import type { Query } from '@earmark/contract/retrieval-query';
import {
  countKeyword,
  type RankedSegment,
  rankSegments,
} from '@earmark/contract/retrieval-ranking';
import { extractTerms } from '@earmark/contract/retrieval-terms';
import type { SourceSegment } from '@earmark/contract/segments';

import { getRarity, measureCoverage } from './keyword-weights';

/** A passage with less of the question's keyword weight than this is about something else. */
const MIN_DISCUSSION_COVERAGE = 0.45;
const MIN_FACT_COVERAGE = 0.58;
/** A question that names one of a recording's speakers is more likely to be about that recording. */
const MIN_COVERAGE_WITH_SPEAKER = 0.25;

function getMinCoverage({ intent, speakerLabels }: Query): number {
  if (intent === 'fact') {
    return MIN_FACT_COVERAGE;
  }
  return speakerLabels.length > 0 ? MIN_COVERAGE_WITH_SPEAKER : MIN_DISCUSSION_COVERAGE;
}

/** Ranks the segments of the recordings that cover enough of the query. */
export function rankRelevantSegments(query: Query, segments: SourceSegment[]): RankedSegment[] {
  const termLists = segments.map(({ text }) => extractTerms(text));
  const rankedSegments = rankSegments(query, segments, (keyword) => {
    const matchCount = termLists.filter((terms) => countKeyword(keyword, terms) > 0).length;
    return getRarity(keyword) * Math.log(1 + (segments.length + 1) / (matchCount + 0.5));
  });
  const minCoverage = getMinCoverage(query);
  const recordingIds = segments
    .filter((segment) => measureCoverage(query, segment, rankedSegments) >= minCoverage)
    .map(({ recordingId }) => recordingId);
  return rankedSegments.filter(({ segment }) => recordingIds.includes(segment.recordingId));
}
