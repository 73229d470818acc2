import { summaries } from '@/storage/schema/summaries';
import { addTestRecording, openTestLibrary } from '@/test/test-library';

import { addActionItem, listActionItems, updateActionItem } from './action-item-rows';
import { mergeActionItems } from './merge-action-items';

/** Returns a recording whose summary has produced the item "Send the schedule" at 30 s. */
async function createSummarisedRecording() {
  const library = await openTestLibrary();
  const { database } = library;
  const { id: recordingId } = await addTestRecording(library);
  const [{ id: summaryId }] = await database
    .insert(summaries)
    .values({
      recordingId,
      template: 'meeting',
      body: '',
      searchText: '',
      keyPoints: [],
      itemStartTimesMs: [],
      generatedAt: new Date(),
      transcriptVersion: 1,
    })
    .returning();

  async function regenerateItems(...texts: string[]) {
    const generatedItems = texts.map((text) => ({
      text,
      startMs: 30_000,
      assigneeName: null,
      dueDate: null,
    }));
    await mergeActionItems(database, { recordingId, summaryId }, generatedItems);
    return listActionItems(database, recordingId);
  }

  const [item] = await regenerateItems('Send the schedule');
  return { database, recordingId, item, regenerateItems };
}

test('replaces an item that the user has not changed', async () => {
  const { regenerateItems } = await createSummarisedRecording();

  expect(await regenerateItems('Order the parts')).toMatchObject([{ text: 'Order the parts' }]);
});

test('keeps a tick', async () => {
  const { database, item, regenerateItems } = await createSummarisedRecording();
  await updateActionItem(database, item.id, { done: true });

  expect(await regenerateItems('Send the schedule')).toMatchObject([{ done: true }]);
});

test('keeps an edit without adding the original again', async () => {
  const { database, item, regenerateItems } = await createSummarisedRecording();
  await updateActionItem(database, item.id, { text: 'Mail the plan' });

  expect(await regenerateItems('Send the schedule')).toMatchObject([{ text: 'Mail the plan' }]);
});

test('does not bring back a deleted item', async () => {
  const { database, item, regenerateItems } = await createSummarisedRecording();
  await updateActionItem(database, item.id, { isDeleted: true });

  expect(await regenerateItems('Send the schedule')).toEqual([]);
});

test('keeps an item that the user added', async () => {
  const { database, recordingId, regenerateItems } = await createSummarisedRecording();
  await addActionItem(database, { recordingId, text: 'Book the room' });

  expect(await regenerateItems()).toMatchObject([{ text: 'Book the room' }]);
});

test('recognises a ticked item whose wording has changed', async () => {
  const { database, item, regenerateItems } = await createSummarisedRecording();
  await updateActionItem(database, item.id, { done: true });

  expect(await regenerateItems('Send the revised schedule')).toMatchObject([{ done: true }]);
});

test('adds a different task from the same time as a ticked item', async () => {
  const { database, item, regenerateItems } = await createSummarisedRecording();
  await updateActionItem(database, item.id, { done: true });

  expect(await regenerateItems('Order the parts')).toHaveLength(2);
});
