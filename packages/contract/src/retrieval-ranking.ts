import type { Query, QueryKeyword } from './retrieval-query';
import { extractTerms } from './retrieval-terms';
import type { SourceSegment } from './segments';

/** The time over which a keyword's influence on nearby segments falls by a factor of e. */
const CONTEXT_DECAY_MS = 120_000;
const CONTEXT_WEIGHT = 1;
export const SYNONYM_WEIGHT = 0.6;
const NAMED_SPEAKER_FACTOR = 1.6;
const PHRASE_FACTOR = 1.2;
/** The opening of a recording lists subjects that are discussed later. */
const OPENING_FACTOR = 0.65;
const OPENING_DURATION_MS = 120_000;
const LENGTH_EXPONENT = 0.1;
/** The share of its score that a segment loses by being adjacent to one already selected. */
const REDUNDANCY_PENALTY = 0.5;

interface ScoredSegment<Segment = SourceSegment> {
  segment: Segment;
  score: number;
}

export interface RankedSegment<Segment = SourceSegment> extends ScoredSegment<Segment> {
  /** How often each of the query's keywords occurs in the segment's own text. */
  keywordCounts: number[];
}

/** Returns `segments` by recording, then in spoken order. */
export function sortSegments<Segment extends SourceSegment>(segments: Segment[]): Segment[] {
  return [...segments].sort((left, right) => {
    if (left.recordingId === right.recordingId) {
      return left.startMs - right.startMs;
    }
    return left.recordingId < right.recordingId ? -1 : 1;
  });
}

/** Maps an occurrence count to [0, 1), so that several keywords outweigh one repeated keyword. */
export function saturateCount(count: number): number {
  return count / (count + 1);
}

/** Returns 1 for adjacent segments, falling towards 0 with the time between them. */
export function getProximity(left: SourceSegment, right: SourceSegment): number {
  if (left.recordingId !== right.recordingId) {
    return 0;
  }
  const gapMs = Math.max(0, left.startMs - right.endMs, right.startMs - left.endMs);
  return Math.exp(-gapMs / CONTEXT_DECAY_MS);
}

/** Returns how often `keyword` occurs in `terms`; any number of synonyms add part of one occurrence. */
export function countKeyword({ term, synonyms }: QueryKeyword, terms: string[]): number {
  const hasSynonym = synonyms.some((synonym) => terms.includes(synonym.term));
  return terms.filter((candidate) => candidate === term).length + (hasSynonym ? SYNONYM_WEIGHT : 0);
}

/** Returns a multiplier for the signs of relevance other than keyword counts. */
function rateSegment(
  { keywords, speakerLabels, intent }: Query,
  segment: SourceSegment,
  terms: string[],
): number {
  const termText = ` ${terms.join(' ')} `;
  const hasPhrase = keywords
    .slice(1)
    .some(({ term }, index) => termText.includes(` ${keywords[index]?.term ?? ''} ${term} `));
  const isInOpening = intent !== 'fact' && segment.startMs < OPENING_DURATION_MS;
  return (
    ((speakerLabels.includes(segment.speakerLabel) ? NAMED_SPEAKER_FACTOR : 1) *
      (hasPhrase ? PHRASE_FACTOR : 1) *
      (isInOpening ? OPENING_FACTOR : 1)) /
    (terms.length + 1) ** LENGTH_EXPONENT
  );
}

/**
 * Returns `segments` best first. A segment scores for its own keywords and for those spoken around
 * it, so the passage that discusses a subject outranks a passing mention.
 */
export function rankSegments<Segment extends SourceSegment>(
  query: Query,
  segments: Segment[],
  getKeywordWeight: (keyword: QueryKeyword) => number,
): RankedSegment<Segment>[] {
  const entries = segments.map((segment) => ({ segment, terms: extractTerms(segment.text) }));
  const keywordStatistics = query.keywords.map((keyword) => ({
    keyword,
    weight: keyword.importance * getKeywordWeight(keyword),
    matches: entries
      .map(({ segment, terms }) => ({ segment, count: countKeyword(keyword, terms) }))
      .filter(({ count }) => count > 0),
  }));

  return entries
    .map(({ segment, terms }) => {
      const keywordCounts: number[] = [];
      let score = 0;
      for (const { keyword, weight, matches } of keywordStatistics) {
        const ownCount = countKeyword(keyword, terms);
        const nearbyCount = matches.reduce(
          (total, match) => total + match.count * getProximity(segment, match.segment),
          0,
        );
        score += weight * (saturateCount(ownCount) + CONTEXT_WEIGHT * saturateCount(nearbyCount));
        keywordCounts.push(ownCount);
      }
      return { segment, score: score * rateSegment(query, segment, terms), keywordCounts };
    })
    .sort((left, right) => right.score - left.score);
}

/** Returns up to `count` of `candidates`, best first, preferring those from different passages. */
export function selectDiverse<Candidate extends ScoredSegment>(
  candidates: Candidate[],
  count: number,
): Candidate[] {
  const selectedCandidates: Candidate[] = [];
  let remaining = candidates.map((candidate) => ({ candidate, score: candidate.score }));
  while (remaining.length > 0 && selectedCandidates.length < count) {
    const best = remaining.reduce((left, right) =>
      right.score > left.score ? right : left,
    ).candidate;
    selectedCandidates.push(best);
    remaining = remaining
      .filter(({ candidate }) => candidate !== best)
      .map(({ candidate, score }) => {
        const redundancy = REDUNDANCY_PENALTY * getProximity(candidate.segment, best.segment);
        return { candidate, score: Math.min(score, candidate.score * (1 - redundancy)) };
      });
  }
  return selectedCandidates;
}
