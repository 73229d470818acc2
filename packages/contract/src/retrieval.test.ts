import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { createMemorySegmentStore } from '../../../bench/text/memory-segment-store';
import { retrieveSegments } from './retrieval';
import type { SourceSegment } from './segments';

const FILLER_TEXT = 'Nothing of note in the room.';

function createRecording(
  recordingId: string,
  texts: string[],
  speakerLabel = 'Ana',
): SourceSegment[] {
  return texts.map((text, index) => ({
    id: `${recordingId}-${index}`,
    recordingId,
    startMs: index * 5000,
    endMs: (index + 1) * 5000,
    speakerLabel,
    text,
  }));
}

async function retrieveTexts(question: string, texts: string[]): Promise<string[]> {
  const store = createMemorySegmentStore([createRecording('recording', texts)]);
  return (await retrieveSegments(question, store)).map(({ text }) => text);
}

test.each([
  ['an inflection', 'Which batteries?', 'The battery is flat.'],
  ['an unaccented spelling', 'Where is Jose?', 'JOSÉ is in Lima.'],
  ['a synonym', 'What does it cost?', 'The price is fair.'],
  ['a script without spaces', '预算是多少', '市场预算是五万元。'],
  ['a decision for a question without a subject', 'What did we decide?', "We'll go with blue."],
])('finds %s', async (_description, question, text) => {
  expect((await retrieveTexts(question, [FILLER_TEXT, text]))[0]).toBe(text);
});

test('ignores a keyword inside another word', async () => {
  expect(await retrieveTexts('Where is the art?', ['We start at noon.'])).toEqual([]);
});

test('ranks a rare keyword above a common one', async () => {
  const texts = [...Array<string>(100).fill('The budget is tight.'), 'The forklift is broken.'];

  expect((await retrieveTexts('forklift budget', texts))[0]).toBe('The forklift is broken.');
});

test('includes the reply to a matching question', async () => {
  const texts = ['When does the lease end?', 'Let me check.', 'In March.'];

  expect(await retrieveTexts('When does the lease end?', [FILLER_TEXT, ...texts])).toEqual(texts);
});

test('includes a correction that follows the best match after other remarks', async () => {
  const texts = ['The demo is on Monday.', FILLER_TEXT, FILLER_TEXT, 'Make that Tuesday.'];

  expect(await retrieveTexts('When is the demo?', texts)).toContain('Make that Tuesday.');
});

test('finds the words of a speaker whose name is never spoken', async () => {
  expect(await retrieveTexts('What did Ana say?', ['Sell the truck.'])).toEqual([
    'Sell the truck.',
  ]);
});

test('returns 20 segments when more match', async () => {
  expect(
    await retrieveTexts('budget', Array<string>(100).fill('The budget is tight.')),
  ).toHaveLength(20);
});

test('loads under 300 segments however many match', async () => {
  const texts = Array<string>(200).fill('The budget is tight.');
  const store = createMemorySegmentStore(
    Array.from({ length: 50 }, (_, index) => createRecording(`recording${index}`, texts)),
  );
  const loadRanges = vi.spyOn(store, 'loadRanges');

  await retrieveSegments('budget', store);

  expect(loadRanges.mock.settledResults.flatMap(({ value }) => value).length).toBeLessThan(300);
});

test('searches for at most 8 non-empty terms, for any question', async () => {
  const store = createMemorySegmentStore([]);
  const findTermMatches = vi.spyOn(store, 'findTermMatches');
  const questions = fc.sample(fc.oneof(fc.string({ unit: 'binary' }), fc.lorem({ maxCount: 30 })), {
    seed: 5,
  });

  await Promise.all(questions.map((question) => retrieveSegments(question, store)));

  const termLists = findTermMatches.mock.calls.map(([terms]) => terms);
  expect(Math.max(...termLists.map((terms) => terms.length))).toBe(8);
  expect(termLists.flat()).not.toContain('');
});
