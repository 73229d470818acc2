import { expect, test } from 'vitest';

import { createSegments } from '../test/transcripts';
import { analyzeTranscript } from './analyze-transcript';

function listNoteTexts(lines: string[]): string[] {
  const { notes } = analyzeTranscript({ language: 'en', segments: createSegments(lines) });
  return notes.map(({ text }) => text);
}

test('names both speakers of a first-person question and its reply', () => {
  expect(listNoteTexts(['Ana: Can I drink coffee?', 'Ben: One cup a day.'])).toEqual([
    'Ana: Can I drink coffee? Ben: One cup a day.',
  ]);
});

test('shows a consequence only with its supposition', () => {
  const lines = ['Suppose the temperature is 50 degrees.', 'The enzymes would stop working.'];

  expect(listNoteTexts(lines)).toEqual([lines.join(' ')]);
});

test('keeps the hedge of a guessed number', () => {
  expect(listNoteTexts(['I think the rent is 900.'])).toEqual(['I think the rent is 900.']);
});

test('keeps a dated phrase that has no verb', () => {
  expect(listNoteTexts(['Dentist appointment on Tuesday.'])).toEqual([
    'Dentist appointment on Tuesday.',
  ]);
});

test('drops a sentence whose object is an unexplained pronoun', () => {
  expect(listNoteTexts(['The agency already wrote them.'])).toEqual([]);
});

test('removes "just so you know"', () => {
  expect(listNoteTexts(['The office closes at noon, just so you know.'])).toEqual([
    'The office closes at noon.',
  ]);
});

test('joins a reply to its question in Spanish', () => {
  const segments = createSegments(['Ana: ¿Cuándo estará lista?', 'Luis: El quince de marzo.']);

  expect(analyzeTranscript({ language: 'es', segments }).notes).toMatchObject([
    { text: '¿Cuándo estará lista? El quince de marzo.' },
  ]);
});

test('keeps a conditional command whose verb is also a noun', () => {
  expect(listNoteTexts(['If you get chest pain, call 911.'])).toEqual([
    'If you get chest pain, call 911.',
  ]);
});
