import type { Library } from '@/storage/library';
import { getRecording } from '@/storage/recording-rows';
import { addTestRecording, openTestLibrary } from '@/test/test-library';

import {
  createFolder,
  deleteFolder,
  folderNameSchema,
  listFolders,
  listFolderSummaries,
  renameFolder,
} from './folder-rows';

const DUPLICATE_MESSAGE = 'A folder with that name already exists.';

let library: Library;

beforeEach(async () => {
  library = await openTestLibrary();
});

test.each([
  ['Work', ' work '],
  ['École', 'E\u0301COLE'],
  ['Side project', 'side   project'],
])('treats %j and %j as the same folder name', async (existingName, newName) => {
  await createFolder(library.database, existingName);

  await expect(createFolder(library.database, newName)).rejects.toThrow(DUPLICATE_MESSAGE);
});

test.each(['all', 'Recycle Bin'])('rejects the built-in name %j', async (name) => {
  await expect(createFolder(library.database, name)).rejects.toThrow(DUPLICATE_MESSAGE);
});

test.each([
  [' ', false],
  ['a'.repeat(40), true],
  ['a'.repeat(41), false],
])('validates the length of the name %j as %j', (name, isValid) => {
  expect(folderNameSchema.safeParse(name).success).toBe(isValid);
});

test("rejects renaming a folder to another folder's name", async () => {
  await createFolder(library.database, 'Work');
  const folder = await createFolder(library.database, 'Home');

  await expect(renameFolder(library.database, folder.id, 'WORK')).rejects.toThrow(
    DUPLICATE_MESSAGE,
  );
});

test("changes the case of a folder's own name", async () => {
  const folder = await createFolder(library.database, 'work');

  await renameFolder(library.database, folder.id, 'Work');

  expect(await listFolders(library.database)).toMatchObject([{ name: 'Work' }]);
});

test('moves the recordings of a deleted folder to All', async () => {
  const folder = await createFolder(library.database, 'Work');
  const recording = await addTestRecording(library, { folderId: folder.id });

  await deleteFolder(library.database, folder.id);

  expect(await getRecording(library.database, recording.id)).toMatchObject({
    folderId: null,
    deletedAt: null,
  });
});

test('sorts folders alphabetically, with numbers by value', async () => {
  for (const name of ['Week 10', 'Zoology', 'Week 2', 'école']) {
    await createFolder(library.database, name);
  }

  const folders = await listFolders(library.database);

  expect(folders.map((folder) => folder.name)).toEqual(['école', 'Week 2', 'Week 10', 'Zoology']);
});

test('does not count recordings in the recycle bin', async () => {
  const folder = await createFolder(library.database, 'Work');
  await addTestRecording(library, { folderId: folder.id });
  await addTestRecording(library, { folderId: folder.id, deletedAt: new Date() });

  expect(await listFolderSummaries(library.database)).toMatchObject([{ recordingCount: 1 }]);
});
