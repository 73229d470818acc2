import { expect, test } from 'vitest';

import { answerQuestion } from '../answer/answer-question';
import { generateSummary } from '../summary/generate-summary';
import { createSegments, RECORDED_AT } from '../test/transcripts';

function summarizeLines(lines: string[]) {
  const segments = createSegments(lines);
  return generateSummary({
    template: 'meeting',
    language: 'en',
    segments,
    recordedAt: RECORDED_AT,
  });
}

test.each([
  "Ana: Don't bother with the hotel, Ben.",
  "Ana: Ben, don't book the hotel.",
  'Ana: No need to book the hotel.',
  "Ana: We don't need the hotel anymore.",
  'Ana: The hotel is no longer needed.',
  'Ben: Actually no, never mind.',
  'Ben: Scratch that.',
])('drops a task that is followed by "%s"', (line) => {
  expect(summarizeLines(["Ben: I'll book the hotel.", line]).actionItems).toEqual([]);
});

test.each([
  "Ana: Don't forget the hotel.",
  "Ana: Don't book the flight.",
  "Ana: Don't book the hotel near the airport.",
  "Ana: Don't book the hotel if it has no parking.",
  "Ana: People don't like the hotel.",
  "Ben: Don't worry about the hotel.",
  'Ana: Is Tom here? Never mind.',
])('keeps a task that is followed by "%s"', (line) => {
  expect(summarizeLines(["Ben: I'll book the hotel.", line]).actionItems).toMatchObject([
    { text: 'Book the hotel' },
  ]);
});

test('keeps the other task of a sentence when one is cancelled', () => {
  const lines = [
    "Ben: I'll book the hotel and I'll order the lunch.",
    'Ana: No need to book the hotel.',
  ];

  expect(summarizeLines(lines).actionItems).toMatchObject([{ text: 'Order the lunch' }]);
});

test('keeps a task that is taken on again after it was cancelled', () => {
  const lines = [
    "Ben: I'll book the hotel.",
    "Ana: Don't book the hotel.",
    "Ana: I'll book the hotel.",
  ];

  expect(summarizeLines(lines).actionItems).toMatchObject([{ assigneeName: 'Ana' }]);
});

test.each(['Actually, make that Tuesday.', 'No wait, on Tuesday.', "Let's push it to Tuesday."])(
  'moves the due date after "%s"',
  (line) => {
    expect(summarizeLines(["I'll order the shirts on Monday.", line]).actionItems).toMatchObject([
      { text: 'Order the shirts on Tuesday', dueDate: '2027-01-12' },
    ]);
  },
);

test('quotes a corrected number beside its task', () => {
  expect(summarizeLines(["I'll bring 5 samples.", 'Make that 6.']).actionItems).toMatchObject([
    { text: 'Bring 5 samples: “Make that 6.”' },
  ]);
});

test('drops a reversed decision and keeps an unrelated one', () => {
  const { body } = summarizeLines([
    "Ana: Let's go with the lake hotel.",
    'Ben: We agreed to use Postgres for the database.',
    'Ben: The lake hotel is closed in March.',
    "Ana: Then we're going with the city loft instead.",
  ]);

  expect(body.split('## Decisions\n\n')[1]).toBe(
    "- We agreed to use Postgres for the database.\n- We're going with the city loft instead.",
  );
});

test('does not show a denied claim without its denial', () => {
  const { keyPoints } = summarizeLines(['Plants get their mass from the soil.', "That's a myth."]);

  expect(keyPoints).not.toContain('Plants get their mass from the soil.');
});

test('answers with the correction of a date', () => {
  const segments = createSegments(['The demo is on the 20th.', "Let's make it the 27th instead."]);

  expect(answerQuestion({ question: 'When is the demo?', segments }).text).toBe(
    "The demo is on the 20th. Let's make it the 27th instead. [1][2]",
  );
});

test('does not cancel a task from another recording', () => {
  const segments = [
    ...createSegments(["I'll book the hotel."]),
    ...createSegments(["Don't book the hotel."]),
  ].map((segment, index) => ({ ...segment, recordingId: `recording-${index}` }));

  expect(answerQuestion({ question: 'What are the action items?', segments }).text).toBe(
    'Book the hotel. [1]',
  );
});
