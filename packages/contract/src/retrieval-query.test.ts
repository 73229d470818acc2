import { expect, test } from 'vitest';

import { parseQuestion } from './retrieval-query';

function listPrefixes(question: string, speakerLabels?: string[]): string[] {
  return parseQuestion(question, speakerLabels).keywords.map(({ prefix }) => prefix);
}

test.each([
  ['What did we say about the batteries?', ['batter']],
  ['Where is the CAFÉ?', ['caf']],
  ['When is the next meeting?', ['next', 'meet']],
  ['Summarize the meeting', []],
  ['What was said about the proposal?', ['propos']],
  ['What did the doctor say about aspirin?', ['aspirin']],
  ['What did the doctor say?', ['doctor']],
  ['市场预算', ['市场', '场预', '预算']],
])('searches "%s" for %j', (question, expectedPrefixes) => {
  expect(listPrefixes(question)).toEqual(expectedPrefixes);
});

test.each([
  ['What are the action items?', 'actions'],
  ['What did we decide?', 'decisions'],
  ['What was this about?', 'overview'],
  ['When is the follow-up?', 'fact'],
])('classifies "%s" as %s', (question, intent) => {
  expect(parseQuestion(question).intent).toBe(intent);
});

test('recognizes a speaker by first name', () => {
  expect(parseQuestion("What is Ana's budget?", ['Ana Silva', 'Ben'])).toMatchObject({
    speakerLabels: ['Ana Silva'],
    keywords: [{ term: 'budget' }],
  });
});

test('tells numbered speakers apart', () => {
  expect(
    parseQuestion('What did Speaker 2 say?', ['Speaker 1', 'Speaker 2']).speakerLabels,
  ).toEqual(['Speaker 2']);
});
