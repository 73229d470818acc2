import { expect, test } from 'vitest';

import { createWords } from '../speech/test/words';
import { embedPhrases, type Phrase, splitIntoPhrases } from './phrases';
import { createEmbedding } from './test/voices';

const SENTENCE_PHRASES: Phrase[] = [0, 2_000, 4_000, 6_000].map((startMs) => ({
  startMs,
  endMs: startMs + 2_000,
  boundary: startMs === 0 ? 'sentence' : 'word',
}));

test('starts a phrase after a sentence and after a pause', () => {
  const words = [...createWords('Yes. And then'), ...createWords('we left.', 2_000)];

  expect(splitIntoPhrases(words).map((phrase) => phrase.startMs)).toEqual([0, 400, 2_000]);
});

test('embeds only a sample of a monologue', async () => {
  const phrases = await embedPhrases(SENTENCE_PHRASES, async () => createEmbedding({ 0: 1 }));

  expect(phrases.map((phrase) => phrase.voice !== undefined)).toEqual([true, false, false, true]);
});

test('embeds every phrase when the sample has two voices', async () => {
  const phrases = await embedPhrases(SENTENCE_PHRASES, async ({ startMs }) =>
    createEmbedding({ [startMs === 0 ? 0 : 1]: 1 }),
  );

  expect(phrases.filter((phrase) => !phrase.voice)).toEqual([]);
});
