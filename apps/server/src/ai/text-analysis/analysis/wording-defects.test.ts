import { expect, test } from 'vitest';

import { createSegments } from '../test/transcripts';
import { analyzeTranscript } from './analyze-transcript';
import { countWordingDefects } from './wording-defects';

function countDefects(line: string): number {
  const { statements } = analyzeTranscript({ language: 'en', segments: createSegments([line]) });
  return countWordingDefects(statements[0].words);
}

test.each([
  ['a run-on', "The battery is flat there's no charger."],
  ['a restarted subject', 'The battery it lasts a week.'],
  ['a restarted phrase', 'We ordered a large crate a large box of screws.'],
])('finds %s', (_description, line) => {
  expect(countDefects(line)).toBeGreaterThan(0);
});

test.each([
  'Last week we shipped the update.',
  'If the battery is flat, the light will blink.',
  'In March the board approved the budget.',
  'The price of the case is lower than the price of the chip.',
])('finds no defect in "%s"', (line) => {
  expect(countDefects(line)).toBe(0);
});
