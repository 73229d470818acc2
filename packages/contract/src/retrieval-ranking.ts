import type { Query } from './retrieval-query';
import { extractTerms } from './retrieval-terms';
import type { SourceSegment } from './segments';

/** The time over which a keyword's influence on nearby segments falls by a factor of e. */
const CONTEXT_DECAY_MS = 60_000;
const CONTEXT_WEIGHT = 1.5;
const PHRASE_WEIGHT = 0.3;
const NAMED_SPEAKER_FACTOR = 1.5;

export interface RankedSegment<Segment> {
  segment: Segment;
  score: number;
  /** The query terms in the segment's own text. */
  matchedTerms: string[];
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

/**
 * Returns `segments` best first. A segment scores for its own keywords and for those spoken around
 * it, so the passage that discusses a subject outranks a passing mention.
 */
export function rankSegments<Segment extends SourceSegment>(
  query: Query,
  segments: Segment[],
  getTermWeight: (term: string) => number,
): RankedSegment<Segment>[] {
  const entries = segments.map((segment) => ({ segment, terms: extractTerms(segment.text) }));
  const keywords = query.keywords.map(({ term }, index) => ({
    term,
    previousTerm: query.keywords[index - 1]?.term,
    weight: getTermWeight(term),
    matches: entries.filter(({ terms }) => terms.includes(term)).map(({ segment }) => segment),
  }));

  return entries
    .map(({ segment, terms }) => {
      let score = 0;
      for (const { term, previousTerm, weight, matches } of keywords) {
        const ownCount = terms.filter((candidate) => candidate === term).length;
        const nearbyCount = matches
          .filter((match) => match !== segment)
          .reduce((total, match) => total + getProximity(segment, match), 0);
        const isInPhrase = terms.some(
          (candidate, index) => candidate === previousTerm && terms[index + 1] === term,
        );
        const contextScore = CONTEXT_WEIGHT * saturateCount(ownCount + nearbyCount);
        score +=
          weight * (saturateCount(ownCount) + contextScore + (isInPhrase ? PHRASE_WEIGHT : 0));
      }
      const isNamedSpeaker = query.speakerLabels.includes(segment.speakerLabel);
      return {
        segment,
        score: isNamedSpeaker ? score * NAMED_SPEAKER_FACTOR : score,
        matchedTerms: keywords.map(({ term }) => term).filter((term) => terms.includes(term)),
      };
    })
    .sort((left, right) => right.score - left.score);
}
