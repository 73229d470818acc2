import { expect, test } from 'vitest';

import { joinWords, type Word } from '../speech/word';
import { getWordBoundary, listWordsAfter, mergeWords } from './word-boundary';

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

test('merges the earlier words before the position with the later words after it', () => {
  const earlierWords = createWords(['We', 0], ['meet', 300], ['to.', 600]);
  const laterWords = createWords(['Meet', 300], ['today.', 600]);

  expect(joinWords(mergeWords(earlierWords, laterWords, 500))).toBe('We meet today.');
});

test('does not merge inside a word that the later recognition split in two', () => {
  const earlierWords = createWords(['Notebooks', 0], ['are', 700], ['cheap.', 900]);
  const laterWords = createWords(['No', 0], ['books', 400], ['are', 700], ['cheaper.', 900]);

  expect(joinWords(mergeWords(earlierWords, laterWords, 200))).toBe('Notebooks are cheaper.');
});
