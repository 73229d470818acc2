import { expect, test } from 'vitest';

import { diarizePhrases } from './diarize-phrases';
import type { Phrase } from './phrases';
import { createEmbedding, createPhrases } from './test/voices';

function getSpeakerIndexes(phrases: Phrase[]): number[] {
  const speakers = diarizePhrases(phrases);
  return phrases.map((phrase) => speakers.findIndex((speaker) => speaker.phrases.includes(phrase)));
}

test('finds no speaker without phrases', () => {
  expect(diarizePhrases([])).toEqual([]);
});

test('orders speakers by first appearance', () => {
  expect(getSpeakerIndexes(createPhrases([5, 2, 2, 2, 7, 5]))).toEqual([0, 1, 1, 1, 2, 0]);
});

test('finds the same speakers throughout a recording that is clustered in batches', () => {
  const voiceIndexes = Array.from({ length: 1_000 }, (_, index) => index % 12);

  expect(getSpeakerIndexes(createPhrases(voiceIndexes))).toEqual(voiceIndexes);
});

test('finds a student who asks one question in a long lecture', () => {
  const lectureIndexes = new Array<number>(1_000).fill(0);

  expect(
    diarizePhrases(createPhrases([...lectureIndexes, 1, 1, 1, 1, ...lectureIndexes])),
  ).toHaveLength(2);
});

test('creates no speaker from a single odd second', () => {
  expect(diarizePhrases(createPhrases([0, 0, 1, 0, 0], 1_000))).toHaveLength(1);
});

test('keeps an ambiguous phrase with the speaker of its sentence', () => {
  const phrases = createPhrases([0, 0, 0, 1, 1]);
  phrases[1].voice = { embedding: createEmbedding({ 0: 0.3, 1: 0.35, 2: 0.9 }), speechMs: 1_000 };
  phrases[1].boundary = 'word';

  expect(getSpeakerIndexes(phrases)).toEqual([0, 0, 0, 1, 1]);
});

test('gives every phrase to one speaker when no phrase has a voice', () => {
  const phrases = createPhrases([0, 1]).map((phrase) => ({ ...phrase, voice: undefined }));

  expect(getSpeakerIndexes(phrases)).toEqual([0, 0]);
});
