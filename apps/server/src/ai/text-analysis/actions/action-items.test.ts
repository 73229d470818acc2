import { MAX_RECORDING_DURATION_SEC } from '@earmark/contract/limits';
import type { SummaryTemplate } from '@earmark/contract/summaries';
import { expect, test } from 'vitest';

import { generateSummary } from '../summary/generate-summary';
import {
  createDiscussionLines,
  createSegments,
  RECORDED_AT,
  SEGMENT_DURATION_MS,
} from '../test/transcripts';

function findActionItems(lines: string[], template: SummaryTemplate = 'meeting') {
  const segments = createSegments(lines);
  return generateSummary({ template, language: 'en', segments, recordedAt: RECORDED_AT })
    .actionItems;
}

test.each([
  ["Ana: I'll, um, send the contract.", 'Send the contract', 'Ana'],
  ['Ana: Ben, can you book the room?', 'Book the room', 'Ben'],
  ['Ana: Could you book the room, Ben?', 'Book the room', 'Ben'],
  ['Ana: Ben, would you mind booking the room?', 'Book the room', 'Ben'],
  ['Ana: Ben, book the room.', 'Book the room', 'Ben'],
  ['Ana: Sarah is going to call the suppliers.', 'Call the suppliers', 'Sarah'],
  ['Ana: Mark from sales will set up the trial.', 'Set up the trial', 'Mark'],
  ['Ana: The design team will update the logo.', 'Update the logo', 'Design team'],
  ['Ana: Omar and Lena will be working on the budget.', 'Work on the budget', 'Omar and Lena'],
  ["Ana: Tom, you're in charge of the catering.", 'Handle the catering', 'Tom'],
  ['Ana: Action item for Maria: order new shelves.', 'Order new shelves', 'Maria'],
  ["Ana: I'll call the bank, because the card expired.", 'Call the bank', 'Ana'],
  ["Ana: If the tests pass, I'll deploy the fix.", 'Deploy the fix if the tests pass', 'Ana'],
  ["Ana: The invoice is ready. I'll send it to Ben.", 'Send the invoice to Ben', 'Ana'],
  ['Ana: We need to renew the domain.', 'Renew the domain', undefined],
  ["Ana: Omar's going to order the cards.", 'Order the cards', 'Omar'],
  ['Ana: I asked Jim to water the plants.', 'Water the plants', 'Jim'],
  ['Ana: Mike asked me to renew the certificate.', 'Renew the certificate', 'Ana'],
  ["Ana: I promised Sarah I'd review the draft.", 'Review the draft', 'Ana'],
  ["Ana: I'm supposed to bring the snacks.", 'Bring the snacks', 'Ana'],
  ['Ana: Priya is handling the photos.', 'Handle the photos', 'Priya'],
  ['Remind me to water the plants.', 'Water the plants', undefined],
  ["Don't forget to renew the passport.", 'Renew the passport', undefined],
  ['I need to call the landlord.', 'Call the landlord', undefined],
])('finds the task and assignee in "%s"', (line, text, assigneeName) => {
  expect(findActionItems([line])).toMatchObject([{ text, assigneeName }]);
});

test.each([
  "I won't send the contract.",
  'I will not send the contract.',
  "I don't think we should call the supplier.",
  "We don't need to order chairs.",
  'I already sent the contract yesterday.',
  'Should we call the supplier?',
  "I'll be on holiday next week.",
  'The price will rise next month.',
  "I'll show you the next slide.",
  'Can you hear me?',
  'Test results are late.',
  "I'll do it.",
  'Went to the gym today.',
  "Let's look at the diagram.",
  "I can't promise that I'll finish the quote this week.",
])('finds no task in "%s"', (line) => {
  expect(findActionItems([line])).toEqual([]);
});

test.each([
  ["I'll send the contract by Friday.", 'Send the contract by Friday', '2027-01-08'],
  ["Tomorrow I'll call the bank.", 'Call the bank tomorrow', '2027-01-07'],
  ['Pay the rent by the fifteenth.', 'Pay the rent by the fifteenth', '2027-01-15'],
  ['Get a blood test tomorrow.', 'Get a blood test tomorrow', '2027-01-07'],
  ['The essay is due on Monday.', 'The essay is due on Monday', '2027-01-11'],
])('finds the due date in "%s"', (line, text, dueDate) => {
  expect(findActionItems([line])).toMatchObject([{ text, dueDate }]);
});

test('takes the due date from the next sentence', () => {
  expect(
    findActionItems(["Your assignment is to implement merge sort. It's due on Friday."]),
  ).toMatchObject([{ text: 'Implement merge sort', dueDate: '2027-01-08' }]);
});

test('finds two tasks in one sentence', () => {
  expect(findActionItems(["Ana: I'll send the offer and Chloe will book the room."])).toMatchObject(
    [
      { text: 'Send the offer', assigneeName: 'Ana' },
      { text: 'Book the room', assigneeName: 'Chloe' },
    ],
  );
});

test('assigns a request to the speaker who consents', () => {
  expect(findActionItems(['Ana: Can you book the room?', 'Ben: Sure.'])).toMatchObject([
    { assigneeName: 'Ben' },
  ]);
});

test("takes the assignee and due date from a volunteer's reply", () => {
  const lines = ['Ana: Someone needs to update the pricing page.', "Ben: I'll do it by Friday."];

  expect(findActionItems(lines)).toMatchObject([
    { text: 'Update the pricing page', assigneeName: 'Ben', dueDate: '2027-01-08' },
  ]);
});

test('quotes the remark that a bare promise responds to', () => {
  expect(
    findActionItems(['Ana: The nightly build fails on Windows.', "Ben: I'll look into it."]),
  ).toMatchObject([
    { text: 'Look into it: “The nightly build fails on Windows.”', assigneeName: 'Ben' },
  ]);
});

test('gives each of two joined tasks its own due date', () => {
  expect(
    findActionItems(['I need to call Bob on Sunday and pay the rent by the 12th.']),
  ).toMatchObject([
    { text: 'Call Bob on Sunday', dueDate: '2027-01-10' },
    { text: 'Pay the rent by the 12th', dueDate: '2027-01-12' },
  ]);
});

test('takes the date that the assignee offers in place of the requested one', () => {
  const lines = ['Ana: Can you send the mockups today?', 'Ben: No, but I can do it tomorrow.'];

  expect(findActionItems(lines)).toMatchObject([
    { text: 'Send the mockups tomorrow', dueDate: '2027-01-07' },
  ]);
});

test('assigns a refused request to the speaker who then volunteers', () => {
  const lines = ['Ana: Ben, can you book the room?', "Ben: Sorry, I can't.", "Chloe: I'll do it."];

  expect(findActionItems(lines)).toMatchObject([{ assigneeName: 'Chloe' }]);
});

test('drops a request that is refused', () => {
  expect(findActionItems(['Ana: Can you book the room?', "Ben: Sorry, I can't."])).toEqual([]);
});

test('lists a task once when a recap repeats it', () => {
  const lines = ["Ben: I'll send the contract.", 'Ana: Ben will send the contract by Friday.'];

  expect(findActionItems(lines)).toMatchObject([{ text: 'Send the contract by Friday' }]);
});

test('keeps tasks apart that differ only in a number', () => {
  expect(findActionItems(['Please read chapter 1.', 'Please read chapter 2.'])).toHaveLength(2);
});

test('takes "we must" in a long speech for rhetoric', () => {
  const lines = [...createDiscussionLines(200), 'Ana: We must build a fairer country.'];

  expect(findActionItems(lines, 'speech')).toEqual([]);
});

test('finds an action item in the last minute of five hours', () => {
  const lineCount = (MAX_RECORDING_DURATION_SEC * 1000) / SEGMENT_DURATION_MS;
  const segments = createSegments([
    ...createDiscussionLines(lineCount - 1),
    "Ben: I'll send the signed lease to Ana.",
  ]);

  const { actionItems } = generateSummary({ template: 'meeting', language: 'en', segments });

  expect(actionItems).toEqual([
    {
      text: 'Send the signed lease to Ana',
      assigneeName: 'Ben',
      segmentIds: [segments[lineCount - 1].id],
    },
  ]);
});
