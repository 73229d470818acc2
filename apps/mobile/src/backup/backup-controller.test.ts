import { unfinishedBackups } from '@/storage/schema/backups';
import { addTestRecording, openTestLibrary, writeTestFile } from '@/test/test-library';

import { createFakeExternalStorage } from '../../../../dev/mobile/fakes/fake-external-storage';
import { CHUNK_SIZE_BYTES } from './archive/content-checksum';
import { createBackupController } from './backup-controller';
import { createTestContext } from './test/test-backup';

let library;
let externalStorage;
let controller;

beforeEach(async () => {
  library = await openTestLibrary();
  externalStorage = createFakeExternalStorage(library.fileStore);
  controller = createBackupController({ ...createTestContext(library), externalStorage });
});

afterEach(() => jest.restoreAllMocks());

function getOutcome() {
  return controller.store.getState().outcome;
}

function addLargeRecording() {
  return addTestRecording(library, {}, new Uint8Array(2.5 * CHUNK_SIZE_BYTES));
}

async function addUnfinishedBackup() {
  await writeTestFile(library, 'external/Partial.tar', new Uint8Array(10));
  await library.database
    .insert(unfinishedBackups)
    .values({ uri: 'external/Partial.tar', fileName: 'Partial.tar' });
}

test('reports the progress of a backup within a large file', async () => {
  await addLargeRecording();
  const percentages = new Set();
  controller.store.subscribe(
    ({ progress }) =>
      progress &&
      percentages.add(Math.round((100 * progress.completedBytes) / progress.totalBytes)),
  );

  await controller.startOperation('backup');

  expect([...percentages]).toEqual([40, 80, 100]);
});

test('says what a backup left out', async () => {
  await addTestRecording(library, { isCapturing: true });
  const { filePath } = await addTestRecording(library, { title: 'Standup' });
  await library.fileStore.deleteFile(filePath);

  await controller.startOperation('backup');

  expect(getOutcome().notices).toMatchObject([
    { title: '1 recording in progress left out' },
    { title: '1 recording without audio', detail: expect.stringContaining('“Standup”') },
  ]);
});

test.each(['backup', 'restore'])('a dismissed %s picker has no outcome', async (operation) => {
  externalStorage.pickedDirectory = null;

  await controller.startOperation(operation);

  expect(controller.store.getState()).toEqual({ operation: null, progress: null, outcome: null });
});

test('ignores a second operation while one is running', async () => {
  jest.spyOn(externalStorage, 'pickFile');

  await Promise.all([controller.startOperation('backup'), controller.startOperation('restore')]);

  expect(externalStorage.pickFile).not.toHaveBeenCalled();
});

test('a cancelled backup leaves no file', async () => {
  await addLargeRecording();
  controller.store.subscribe(({ progress }) => progress && controller.cancelOperation());

  await controller.startOperation('backup');

  expect(getOutcome().title).toBe('Backup cancelled');
  expect(await externalStorage.listCreatedFiles()).toEqual([]);
});

test("refuses a backup that does not fit in the phone's storage", async () => {
  await addLargeRecording();
  library.fileStore.setFreeSpaceBytes(50e6);

  await controller.startOperation('backup');

  expect(getOutcome().detail).toContain('Not enough storage. Free up 10 MB');
});

test('a backup to a drive that fills up leaves no file', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await addLargeRecording();
  externalStorage.pickedDirectory.usesPhoneStorage = false;
  library.fileStore.setFreeSpaceBytes(CHUNK_SIZE_BYTES);

  await controller.startOperation('backup');

  expect(getOutcome().detail).toContain('Check that the folder has enough free space');
  expect(await externalStorage.listCreatedFiles()).toEqual([]);
});

test('the next launch keeps a finished backup', async () => {
  await controller.startOperation('backup');

  await controller.recoverFromInterruption();

  expect(await externalStorage.listCreatedFiles()).toHaveLength(1);
});

test('the next launch deletes and reports a killed backup', async () => {
  await addUnfinishedBackup();

  await controller.recoverFromInterruption();

  expect(getOutcome()).toMatchObject({ title: "Your last backup didn't finish", notices: [] });
  expect(await externalStorage.listCreatedFiles()).toEqual([]);
});

test('names an unfinished file that it can no longer delete', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(externalStorage, 'deleteFile').mockRejectedValue(new Error('Missing permission'));
  await addUnfinishedBackup();

  await controller.recoverFromInterruption();

  expect(getOutcome().notices).toMatchObject([{ detail: expect.stringContaining('Partial.tar') }]);
});
