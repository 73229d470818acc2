import { expect, test } from 'vitest';

import { joinRecognizedChunks, recognizeChunk } from './recognize-chunk';
import { createWords } from './test/words';
import { joinWords } from './word';

async function joinAcrossCut(
  cutMs: number,
  firstText: string,
  secondText: string,
): Promise<string> {
  const secondRange = { startMs: cutMs, endMs: cutMs + 1_000 };
  const chunks = await Promise.all([
    recognizeChunk(
      { ranges: [{ startMs: 0, endMs: cutMs }], lookaheadRange: secondRange },
      async () => createWords(firstText),
    ),
    recognizeChunk({ ranges: [secondRange] }, async () => createWords(secondText)),
  ]);
  return joinWords(joinRecognizedChunks(chunks));
}

test('restores the silence that was removed between ranges to the word times', async () => {
  const ranges = [
    { startMs: 5_000, endMs: 5_400 },
    { startMs: 7_000, endMs: 7_400 },
  ];

  const { words } = await recognizeChunk({ ranges }, async () => createWords('first second'));

  expect(words).toMatchObject(ranges);
});

test('continues a sentence across a cut with no full stop or capital', async () => {
  expect(await joinAcrossCut(800, 'We will send.', 'Send it.')).toBe('We will send it.');
});

test('keeps the capital of a name after a cut', async () => {
  expect(await joinAcrossCut(800, 'We asked Ana.', 'Ana today.')).toBe('We asked Ana today.');
});

test('does not repeat a lookahead word that was timed before the cut', async () => {
  expect(await joinAcrossCut(1_000, 'We will send it.', 'Send it.')).toBe('We will send it.');
});

test('keeps a word that is said again after a long pause', async () => {
  const chunks = await Promise.all(
    [0, 5_000].map((startMs) =>
      recognizeChunk({ ranges: [{ startMs, endMs: startMs + 300 }] }, async () =>
        createWords('Hello?'),
      ),
    ),
  );

  expect(joinWords(joinRecognizedChunks(chunks))).toBe('Hello? Hello?');
});
