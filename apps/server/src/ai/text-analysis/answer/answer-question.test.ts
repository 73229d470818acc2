import { ANSWER_NOT_FOUND_TEXT } from '@earmark/contract/answers';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { arbitraryLines } from '../test/arbitrary-lines';
import { createSegments, MEETING_LINES, SPANISH_LINES } from '../test/transcripts';
import { answerQuestion } from './answer-question';

const MEETING_SEGMENTS = createSegments(MEETING_LINES.slice(0, 20));
const NOT_FOUND = { text: ANSWER_NOT_FOUND_TEXT, references: [] };

function getAnswerText(question: string, segments = MEETING_SEGMENTS): string {
  return answerQuestion({ question, segments }).text;
}

test('answers with one line and its reference', () => {
  const { recordingId, id, startMs } = MEETING_SEGMENTS[2];

  expect(
    answerQuestion({ question: 'What is the crash rate?', segments: MEETING_SEGMENTS }),
  ).toEqual({
    text: 'The crash rate is down to 0.4%. [1]',
    references: [{ recordingId, segmentId: id, startMs }],
  });
});

test.each([
  ['a date', 'When is the launch?', 'We decided to launch on Tuesday, March 16th. [1]'],
  ['an amount', 'How much budget is left?', 'We have $25,000 left for the quarter. [1]'],
  ['a volunteer', 'Who updates the pricing page?', 'Update the pricing page (Chloe). [1][2]'],
  ['an assignee', 'Who will fix the payment bug?', 'Fix the payment bug by Friday (Ben). [1][2]'],
  ['the decisions', 'What did we decide?', 'We decided to launch on Tuesday, March 16th. [1]'],
  ["a speaker's tasks", 'What does Ana need to do?', 'Send Priya an offer tomorrow (Ana). [1]'],
])('finds %s', (_description, question, expectedText) => {
  expect(getAnswerText(question)).toBe(expectedText);
});

test('answers a spoken question with the reply to it', () => {
  expect(getAnswerText('When can we ship to the App Store?')).toBe(
    'Probably March 12th, if the payment bug is fixed. [1]',
  );
});

test('does not take a distant segment for the reply', () => {
  const segments = [MEETING_SEGMENTS[3], MEETING_SEGMENTS[17]];

  expect(answerQuestion({ question: 'When can we ship to the App Store?', segments })).toEqual(
    NOT_FOUND,
  );
});

test('keeps the "No" of a reply', () => {
  const segments = createSegments([
    'Ana: Is parking included?',
    'Ben: No, the garage charges a daily fee.',
  ]);

  expect(getAnswerText('Is parking included?', segments)).toBe(
    'No. The garage charges a daily fee. [1]',
  );
});

test('answers with the decision on an announced topic', () => {
  const segments = createSegments([
    'Ana: The next item is the venue.',
    'Ben: The hotel is closed.',
    "Ana: Let's go with the loft.",
  ]);

  expect(getAnswerText('Which venue did we choose?', segments)).toBe("Let's go with the loft. [1]");
});

test('matches a synonym of a keyword', () => {
  const segments = createSegments(['The price of the van is 9,000 euros.']);

  expect(getAnswerText('How much does it cost?', segments)).toBe(
    'The price of the van is 9,000 euros. [1]',
  );
});

test('prefers the speaker whom the question names', () => {
  const segments = createSegments(['Ana: The logo looks modern.', 'Ben: The logo looks cheap.']);

  expect(getAnswerText('What did Ben say about the logo?', segments)).toMatch(
    /^The logo looks cheap/,
  );
});

test('cites each recording that answers', () => {
  const segments = [
    ...createSegments(['The rent is 900 euros.']),
    ...createSegments(['The rent is 950 euros.']),
  ];

  expect(answerQuestion({ question: 'How much is the rent?', segments }).references).toHaveLength(
    2,
  );
});

test('gives the same answer for segments in any order', () => {
  const question = 'When can we ship to the App Store?';

  expect(getAnswerText(question, MEETING_SEGMENTS.toReversed())).toBe(getAnswerText(question));
});

test.each([
  'What is the capital of France?',
  'What is the budget for the Christmas party?',
  'Why?',
])('refuses "%s"', (question) => {
  expect(answerQuestion({ question, segments: MEETING_SEGMENTS })).toEqual(NOT_FOUND);
});

test('refuses when there are no segments', () => {
  expect(answerQuestion({ question: 'When is the launch?', segments: [] })).toEqual(NOT_FOUND);
});

test('answers in Spanish', () => {
  expect(
    getAnswerText('¿Cuándo empieza la campaña de verano?', createSegments(SPANISH_LINES)),
  ).toBe('Empieza el 3 de junio. [1]');
});

test('numbers exactly the references that it returns, for any segments', () => {
  fc.assert(
    fc.property(arbitraryLines, (lines) => {
      const { text, references } = answerQuestion({
        question: lines[0],
        segments: createSegments(lines),
      });
      expect([...new Set(text.match(/\[\d+\]/g))]).toEqual(
        references.map((_, index) => `[${index + 1}]`),
      );
    }),
    { seed: 5, numRuns: 200 },
  );
});
