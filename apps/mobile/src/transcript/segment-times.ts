import type { TranscriptSegment } from './segment-rows';

type TimedSegment = Pick<TranscriptSegment, 'startMs'>;

/** Returns the index of the last segment that starts at or before `positionMs`, or -1. */
export function findSegmentIndex(segments: TimedSegment[], positionMs: number): number {
  let lowIndex = 0;
  let highIndex = segments.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((segments[middleIndex]?.startMs ?? Infinity) <= positionMs) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex - 1;
}

/** Returns the indexes of the segments that were being spoken, or had just been, at a bookmark. */
export function findBookmarkedIndexes(
  segments: TimedSegment[],
  bookmarkPositionsMs: number[],
): Set<number> {
  return new Set(
    bookmarkPositionsMs.map((positionMs) => Math.max(0, findSegmentIndex(segments, positionMs))),
  );
}
