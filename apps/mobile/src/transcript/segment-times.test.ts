import { findBookmarkedIndexes, findSegmentIndex } from './segment-times';

const SEGMENTS = [{ startMs: 1_000 }, { startMs: 5_000 }, { startMs: 9_000 }];

test.each([
  [999, -1],
  [1_000, 0],
  [4_999, 0],
  [5_000, 1],
  [60_000, 2],
])('finds position %i ms at segment index %i', (positionMs, expectedIndex) => {
  expect(findSegmentIndex(SEGMENTS, positionMs)).toBe(expectedIndex);
});

test('shows a bookmark that precedes all speech on the first segment', () => {
  expect(findBookmarkedIndexes(SEGMENTS, [200, 9_500])).toEqual(new Set([0, 2]));
});
