import { getSpeakerColor } from '@/theme/colors';

import { collectSpeakers, getSpeakerColorRanges } from './speakers';

const SEGMENTS = [
  { speakerLabel: 'Ben', startMs: 1_000, endMs: 2_000 },
  { speakerLabel: 'Ben', startMs: 3_000, endMs: 4_000 },
  { speakerLabel: 'Ana', startMs: 5_000, endMs: 7_000 },
  { speakerLabel: 'Ben', startMs: 8_000, endMs: 9_000 },
];

test('sums the talk time of each speaker, in order of appearance', () => {
  expect([...collectSpeakers(SEGMENTS).values()]).toEqual([
    { label: 'Ben', color: getSpeakerColor(0), talkTimeMs: 3_000 },
    { label: 'Ana', color: getSpeakerColor(1), talkTimeMs: 2_000 },
  ]);
});

test('covers the recording with one colour range for each turn', () => {
  expect(getSpeakerColorRanges(SEGMENTS, 10_000)).toEqual([
    { startFraction: 0, endFraction: 0.5, color: getSpeakerColor(0) },
    { startFraction: 0.5, endFraction: 0.8, color: getSpeakerColor(1) },
    { startFraction: 0.8, endFraction: 1, color: getSpeakerColor(0) },
  ]);
});
