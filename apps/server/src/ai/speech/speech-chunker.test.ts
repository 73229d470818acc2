import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getTotalDurationMs, type TimeRange } from '../audio/time-range';
import { createSpeechChunker } from './speech-chunker';
import { getFrameRange, VOICE_FRAME_MS } from './voice-detector';

const durationLists = fc.array(fc.oneof(fc.nat(600), fc.nat(4_000), fc.nat(30_000)), {
  maxLength: 40,
  size: 'max',
});

/** `durationsMs` alternate between speech and silence, starting with speech. */
function createSpeechFlags(durationsMs: number[]): boolean[] {
  return durationsMs.flatMap((durationMs, index) =>
    Array.from({ length: Math.round(durationMs / VOICE_FRAME_MS) }, () => index % 2 === 0),
  );
}

function createChunks(durationsMs: number[], getLevel: (range: TimeRange) => number = () => 1) {
  const chunker = createSpeechChunker(getLevel);
  return [...chunker.addFrames(createSpeechFlags(durationsMs)), ...chunker.flushChunks()];
}

test('returns no chunk for silence', () => {
  expect(createChunks([0, 60_000])).toEqual([]);
});

test('keeps a sentence with a hesitation in one chunk, without the silence', () => {
  const chunks = createChunks([3_000, 1_500, 3_000]);

  expect(chunks).toHaveLength(1);
  expect(getTotalDurationMs(chunks[0].ranges)).toBeLessThan(7_000);
});

test('cuts long speech in its longest pause', () => {
  const [chunk] = createChunks([10_000, 100, 3_000, 400, 3_000, 100, 10_000]);

  expect(chunk.ranges.at(-1)?.endMs).toBeCloseTo(13_250, -3);
});

test('cuts speech without a pause where it is quietest', () => {
  const getLevel = ({ startMs }: TimeRange) => Math.abs(startMs - 15_000);

  expect(createChunks([30_000], getLevel)[0].ranges[0].endMs).toBeCloseTo(15_000, -3);
});

test('gives a cut chunk the start of the next chunk as its lookahead', () => {
  const [chunk, nextChunk] = createChunks([12_000, 1_000, 12_000]);

  expect(chunk.lookaheadRange?.startMs).toBe(nextChunk.ranges[0].startMs);
});

test('puts every speech frame in exactly one range', () => {
  fc.assert(
    fc.property(durationLists, (durationsMs) => {
      const ranges = createChunks(durationsMs).flatMap((chunk) => chunk.ranges);
      const countRanges = (timeMs: number) =>
        ranges.filter(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs).length;
      const speechTimesMs = createSpeechFlags(durationsMs).flatMap((isSpeech, index) =>
        isSpeech ? Math.max(0, getFrameRange(index).startMs) : [],
      );

      expect(speechTimesMs.filter((timeMs) => countRanges(timeMs) !== 1)).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('returns only chunks of a length that the model can take', () => {
  fc.assert(
    fc.property(durationLists, (durationsMs) => {
      const lengthsMs = createChunks(durationsMs).map((chunk) => getTotalDurationMs(chunk.ranges));

      expect(lengthsMs.filter((lengthMs) => lengthMs <= 0 || lengthMs > 21_000)).toEqual([]);
    }),
    { seed: 1 },
  );
});
