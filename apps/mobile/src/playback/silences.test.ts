import fc from 'fast-check';

import { findSilences, findSkipTargetMs } from './silences';

test('finds padded silences before, between and after speech', () => {
  const speechRanges = [
    { startMs: 5000, endMs: 8000 },
    { startMs: 20_000, endMs: 25_000 },
  ];

  expect(findSilences(speechRanges, 60_000)).toEqual([
    { startMs: 0, endMs: 4650 },
    { startMs: 8350, endMs: 19_650 },
    { startMs: 25_350, endMs: 59_650 },
  ]);
});

test('keeps a one-second pause', () => {
  const speechRanges = [
    { startMs: 0, endMs: 4000 },
    { startMs: 5000, endMs: 9000 },
  ];

  expect(findSilences(speechRanges, 9000)).toEqual([]);
});

test('finds no silence without a transcript', () => {
  expect(findSilences([], 60_000)).toEqual([]);
});

test('finds no silence that overlaps speech, even when segments overlap', () => {
  const rangeArbitrary = fc
    .tuple(fc.nat(50_000), fc.nat(10_000))
    .map(([startMs, lengthMs]) => ({ startMs, endMs: startMs + lengthMs }));
  fc.assert(
    fc.property(fc.array(rangeArbitrary), (ranges) => {
      const speechRanges = ranges.sort((left, right) => left.startMs - right.startMs);
      const overlaps = findSilences(speechRanges, 60_000).filter((silence) =>
        speechRanges.some(
          (speech) => speech.startMs < silence.endMs && speech.endMs > silence.startMs,
        ),
      );
      expect(overlaps).toEqual([]);
    }),
    { seed: 7 },
  );
});

test('does not skip again when a seek lands just short of its target', () => {
  expect(findSkipTargetMs([{ startMs: 1000, endMs: 9000 }], 8950)).toBeUndefined();
});
