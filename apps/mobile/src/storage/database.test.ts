import { addTestRecording, openTestLibrary } from '@/test/test-library';

import type { Database } from './database';
import { bookmarks, folders, recordings } from './schema/recordings';

async function insertFolder(database: Database, name: string) {
  await database.insert(folders).values({ name, nameKey: name, createdAt: new Date() });
}

test('keeps a write that is issued while another transaction rolls back', async () => {
  const { database } = await openTestLibrary();

  await Promise.allSettled([
    database.transaction(async (transaction) => {
      await insertFolder(transaction, 'rolled back');
      transaction.rollback();
    }),
    insertFolder(database, 'committed'),
  ]);

  expect(await database.select().from(folders)).toMatchObject([{ name: 'committed' }]);
});

test('reports a transaction as one change', async () => {
  const { database, subscribeToChanges } = await openTestLibrary();
  const listener = jest.fn();
  subscribeToChanges(listener);

  await database.transaction(async (transaction) => {
    await insertFolder(transaction, 'first');
    await insertFolder(transaction, 'second');
  });

  expect(listener.mock.calls).toEqual([[new Set(['folders'])]]);
});

test('reports the tables that a delete cascades into', async () => {
  const { database, subscribeToChanges } = await openTestLibrary();
  const listener = jest.fn();
  subscribeToChanges(listener);

  await database.delete(recordings);

  expect(listener.mock.calls[0][0]).toContain('segments');
});

test("deletes a recording's dependent rows", async () => {
  const library = await openTestLibrary();
  const { id: recordingId } = await addTestRecording(library);
  await library.database.insert(bookmarks).values({ recordingId, positionMs: 0 });

  await library.database.delete(recordings);

  expect(await library.database.select().from(bookmarks)).toEqual([]);
});
