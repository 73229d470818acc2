import { saturateCount } from './retrieval-ranking';

const MAX_PASSAGE_COUNT = 8;
/** The number of segments that a passage holds on each side of its best match. */
const PASSAGE_RADIUS = 18;
/** The share of a match's influence that remains one segment further away. */
const DECAY_PER_POSITION = 0.92;

export interface TermMatch {
  recordingId: string;
  position: number;
  /** Bit `i` is set when the segment contains term `i`. */
  termMask: number;
}

/** Both ends are inclusive and may lie outside the recording. */
export interface SegmentRange {
  recordingId: string;
  firstPosition: number;
  lastPosition: number;
}

interface ScoredMatch {
  match: TermMatch;
  score: number;
}

function hasTerm({ termMask }: TermMatch, termIndex: number): boolean {
  return (termMask & (1 << termIndex)) !== 0;
}

/** Returns the BM25 inverse document frequency of the term at `termIndex`. */
export function getInverseFrequency(
  matches: TermMatch[],
  termIndex: number,
  segmentCount: number,
): number {
  const matchCount = matches.filter((match) => hasTerm(match, termIndex)).length;
  return Math.log(1 + (Math.max(0, segmentCount - matchCount) + 0.5) / (matchCount + 0.5));
}

function groupByRecording(matches: TermMatch[]): TermMatch[][] {
  const groups = new Map<string, TermMatch[]>();
  for (const match of matches) {
    const group = groups.get(match.recordingId);
    if (group) {
      group.push(match);
    } else {
      groups.set(match.recordingId, [match]);
    }
  }
  return Array.from(groups.values());
}

/** Returns, for each match, the decayed count of the term in the matches listed before it. */
function countPrecedingOccurrences(matches: TermMatch[], termIndex: number): number[] {
  let count = 0;
  let previousPosition = 0;
  return matches.map((match) => {
    const precedingCount =
      count * DECAY_PER_POSITION ** Math.abs(match.position - previousPosition);
    count = precedingCount + Number(hasTerm(match, termIndex));
    previousPosition = match.position;
    return precedingCount;
  });
}

function scoreRecordingMatches(
  recordingMatches: TermMatch[],
  termWeights: number[],
): ScoredMatch[] {
  const matches = [...recordingMatches].sort((left, right) => left.position - right.position);
  const reversedMatches = [...matches].reverse();
  const scoredMatches = matches.map((match) => ({ match, score: 0 }));
  termWeights.forEach((weight, termIndex) => {
    const countsBefore = countPrecedingOccurrences(matches, termIndex);
    const countsAfter = countPrecedingOccurrences(reversedMatches, termIndex).reverse();
    scoredMatches.forEach((scoredMatch, index) => {
      const ownCount = Number(hasTerm(scoredMatch.match, termIndex));
      const nearbyCount = (countsBefore[index] ?? 0) + (countsAfter[index] ?? 0);
      scoredMatch.score +=
        weight * (saturateCount(ownCount) + saturateCount(ownCount + nearbyCount));
    });
  });
  return scoredMatches;
}

/** Returns the range around `match`, shortened where it would overlap one of `ranges`. */
function createRange({ recordingId, position }: TermMatch, ranges: SegmentRange[]): SegmentRange {
  let firstPosition = position - PASSAGE_RADIUS;
  let lastPosition = position + PASSAGE_RADIUS;
  for (const range of ranges.filter((candidate) => candidate.recordingId === recordingId)) {
    if (range.lastPosition < position) {
      firstPosition = Math.max(firstPosition, range.lastPosition + 1);
    } else {
      lastPosition = Math.min(lastPosition, range.firstPosition - 1);
    }
  }
  return { recordingId, firstPosition, lastPosition };
}

function isInRange({ recordingId, position }: TermMatch, range: SegmentRange): boolean {
  return (
    position >= range.firstPosition &&
    position <= range.lastPosition &&
    recordingId === range.recordingId
  );
}

/** Returns the disjoint ranges in which the weighted terms are densest, best first. */
export function findPassages(matches: TermMatch[], termWeights: number[]): SegmentRange[] {
  let candidates = groupByRecording(matches).flatMap((recordingMatches) =>
    scoreRecordingMatches(recordingMatches, termWeights),
  );
  const ranges: SegmentRange[] = [];
  while (candidates.length > 0 && ranges.length < MAX_PASSAGE_COUNT) {
    const best = candidates.reduce((left, right) => (right.score > left.score ? right : left));
    const range = createRange(best.match, ranges);
    ranges.push(range);
    candidates = candidates.filter(({ match }) => !isInRange(match, range));
  }
  return ranges;
}
