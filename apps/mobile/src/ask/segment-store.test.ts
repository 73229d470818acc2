import { retrieveSegments } from '@earmark/contract/retrieval';

import type { Library } from '@/storage/library';
import { openTestLibrary } from '@/test/test-library';
import { addTestTranscript } from '@/test/test-transcript';

import { createSegmentStore } from './segment-store';

async function retrieveTexts(
  { database }: Library,
  question: string,
  scopeRecordingId: string | null = null,
) {
  const segments = await retrieveSegments(question, createSegmentStore(database, scopeRecordingId));
  return segments.map((segment) => segment.text);
}

test('reports which terms each segment contains', async () => {
  const library = await openTestLibrary();
  const { id: recordingId } = await addTestTranscript(library, [
    'budget',
    'neither',
    'launch budget',
  ]);

  const matches = await createSegmentStore(library.database, null).findTermMatches([
    'launch',
    'budget',
  ]);

  expect(matches).toEqual([
    { recordingId, position: 0, termMask: 0b10 },
    { recordingId, position: 2, termMask: 0b11 },
  ]);
});

test('sends at most 20 segments', async () => {
  const library = await openTestLibrary();
  await addTestTranscript(
    library,
    Array.from({ length: 60 }, (_, index) => `Budget line ${index} is approved.`),
  );

  expect(await retrieveTexts(library, 'What is the budget?')).toHaveLength(20);
});

test('leaves out the recycle bin', async () => {
  const library = await openTestLibrary();
  await addTestTranscript(library, ['The budget is secret.'], { deletedAt: new Date() });

  expect(await retrieveTexts(library, 'What is the budget?')).toEqual([]);
});

test('keeps to one recording when asked about it', async () => {
  const library = await openTestLibrary();
  const { id } = await addTestTranscript(library, ['The budget is small.']);
  await addTestTranscript(library, ['The budget is large.']);

  expect(await retrieveTexts(library, 'What is the budget?', id)).toEqual(['The budget is small.']);
});
