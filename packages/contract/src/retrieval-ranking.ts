import type { Query, QueryKeyword } from './retrieval-query';
import { extractTerms } from './retrieval-terms';
import type { SourceSegment } from './segments';

/** The time over which a keyword's influence on nearby segments falls by a factor of e. */
const CONTEXT_DECAY_MS = 120_000;
export const SYNONYM_WEIGHT = 0.6;
const NAMED_SPEAKER_FACTOR = 1.6;
const PHRASE_FACTOR = 1.2;
/** The opening of a recording lists subjects that are discussed later. */
const OPENING_FACTOR = 0.65;
const OPENING_DURATION_MS = 120_000;
const LENGTH_EXPONENT = 0.1;

export interface RankedSegment<Segment = SourceSegment> {
  segment: Segment;
  score: number;
  /** How often each of the query's keywords occurs in the segment's own text. */
  keywordCounts: number[];
  /** How often each occurs in and around the segment, discounted by distance. */
  nearbyCounts: number[];
  /** Whether two consecutive keywords are also consecutive in the segment. */
  hasPhrase: boolean;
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

function hasKeywordPair({ keywords }: Query, terms: string[]): boolean {
  const termText = ` ${terms.join(' ')} `;
  return keywords
    .slice(1)
    .some(({ term }, index) => termText.includes(` ${keywords[index]?.term ?? ''} ${term} `));
}

/** Returns a multiplier for the signs of relevance other than keywords. */
function rateSegment(
  { speakerLabels, intent }: Query,
  segment: SourceSegment,
  termCount: number,
): number {
  const isInOpening = intent !== 'fact' && segment.startMs < OPENING_DURATION_MS;
  return (
    ((speakerLabels.includes(segment.speakerLabel) ? NAMED_SPEAKER_FACTOR : 1) *
      (isInOpening ? OPENING_FACTOR : 1)) /
    (termCount + 1) ** LENGTH_EXPONENT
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
      const nearbyCounts: number[] = [];
      let score = 0;
      for (const { keyword, weight, matches } of keywordStatistics) {
        const ownCount = countKeyword(keyword, terms);
        const nearbyCount = matches.reduce(
          (total, match) => total + match.count * getProximity(segment, match.segment),
          0,
        );
        score += weight * (saturateCount(ownCount) + saturateCount(nearbyCount));
        keywordCounts.push(ownCount);
        nearbyCounts.push(nearbyCount);
      }
      const hasPhrase = hasKeywordPair(query, terms);
      score *= rateSegment(query, segment, terms.length) * (hasPhrase ? PHRASE_FACTOR : 1);
      return { segment, score, keywordCounts, nearbyCounts, hasPhrase };
    })
    .sort((left, right) => right.score - left.score);
}
