import { addTestRecording, openTestLibrary } from '@/test/test-library';

import { createFolder } from './folder-rows';
import { listRecordingIds, listRecordings, moveRecordings } from './recording-list';

test('lists the newest recordings first, up to the row count', async () => {
  const library = await openTestLibrary();
  for (const day of [2, 1, 3]) {
    await addTestRecording(library, { title: `Day ${day}`, createdAt: new Date(2026, 0, day) });
  }

  const rows = await listRecordings(library.database, null, 2);

  expect(rows.map((row) => row.title)).toEqual(['Day 3', 'Day 2']);
});

test.each([
  ['is in the recycle bin', { deletedAt: new Date() }],
  ['is still being captured', { isCapturing: true }],
])('omits a recording that %s', async (_description, overrides) => {
  const library = await openTestLibrary();
  await addTestRecording(library, overrides);

  expect(await listRecordings(library.database, null, 10)).toEqual([]);
});

test("moves a selection that exceeds SQLite's parameter limit", async () => {
  const library = await openTestLibrary();
  const folder = await createFolder(library.database, 'Work');
  const selectedIds = Array.from({ length: 40_000 }, (_, index) => `recording-${index}`);
  await addTestRecording(library, { id: 'recording-39999' });
  await addTestRecording(library, { id: 'unselected' });

  await moveRecordings(library.database, selectedIds, folder.id);

  expect(await listRecordingIds(library.database, folder.id)).toEqual(['recording-39999']);
});
