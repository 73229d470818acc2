import { expect, test } from 'vitest';

import { joinWords, type Word } from '../speech/word';
import { getWordBoundary, listWordsAfter } from './word-boundary';

function createWords(...entries: [text: string, startMs: number][]): Word[] {
  return entries.map(([text, startMs]) => ({ text, startMs, endMs: startMs + 80 }));
}

const BOUNDARY_AFTER_BANK = getWordBoundary(createWords(['bank.', 1_000], ['My', 1_240]), 1, 2_000);

test('does not repeat the previous word when its start has moved past the boundary', () => {
  const words = createWords(['Bank', 1_160], ['my', 1_320], ['name', 1_500]);

  expect(joinWords(listWordsAfter(words, BOUNDARY_AFTER_BANK))).toBe('my name');
});

test('does not lose the next word when its start has moved before the boundary', () => {
  const words = createWords(['bank', 900], ['my', 1_080], ['name', 1_500]);

  expect(joinWords(listWordsAfter(words, BOUNDARY_AFTER_BANK))).toBe('my name');
});

test('separates by time when the previous word was heard differently', () => {
  const words = createWords(['back', 1_000], ['my', 1_240], ['bank', 1_500]);

  expect(joinWords(listWordsAfter(words, BOUNDARY_AFTER_BANK))).toBe('my bank');
});
