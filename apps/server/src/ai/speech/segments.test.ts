import { expect, test } from 'vitest';

import { createSegments } from './segments';
import { createWords, WORD_MS } from './test/words';
import type { Word } from './word';

function segmentWords(words: Word[], turns = [{ startMs: 0, speaker: 'A' }]) {
  return createSegments(words, turns, (turnWords) => turnWords);
}

function getSegmentTexts(text: string): string[] {
  return segmentWords(createWords(text)).map((segment) => segment.text);
}

test('gives each full sentence its own segment', () => {
  expect(getSegmentTexts('We need to plan the launch. Who can send the report today?')).toEqual([
    'We need to plan the launch.',
    'Who can send the report today?',
  ]);
});

test('joins at most two short sentences', () => {
  expect(getSegmentTexts('Okay. Sure. Thanks.')).toEqual(['Okay. Sure.', 'Thanks.']);
});

test('capitalizes a sentence unless its first word has a capital of its own', () => {
  expect(getSegmentTexts('yes. iPhone sales rose.')).toEqual(['Yes. iPhone sales rose.']);
});

test('cuts at the word where the speaker changes', () => {
  const turns = [
    { startMs: 0, speaker: 'A' },
    { startMs: 2 * WORD_MS, speaker: 'B' },
  ];

  expect(segmentWords(createWords('I think No way.'), turns)).toEqual([
    { startMs: 0, endMs: 2 * WORD_MS, speaker: 'A', text: 'I think' },
    { startMs: 2 * WORD_MS, endMs: 4 * WORD_MS, speaker: 'B', text: 'No way.' },
  ]);
});

test('leaves a long silence outside the segments', () => {
  const segments = segmentWords([...createWords('Wait.'), ...createWords('Done.', 10_000)]);

  expect(segments).toMatchObject([{ endMs: WORD_MS }, { startMs: 10_000 }]);
});

test('cuts speech without punctuation into segments of at most 20 seconds', () => {
  const segments = segmentWords(createWords('word '.repeat(300).trim()));

  expect(Math.max(...segments.map(({ startMs, endMs }) => endMs - startMs))).toBeLessThanOrEqual(
    20_000,
  );
});
