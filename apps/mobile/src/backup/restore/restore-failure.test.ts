import fc from 'fast-check';

import { createId } from '@/storage/create-id';
import { recordings } from '@/storage/schema/recordings';
import { listAccountFileNames, openTestLibrary } from '@/test/test-library';

import { HEADER_ENTRY_NAME } from '../format/backup-header';
import { getContentEntryName } from '../format/content-records';
import { LIBRARY_ENTRY_NAME } from '../format/library-records';
import { createPatternBytes } from '../test/sample-library';
import {
  createSampleBackup,
  editJsonEntry,
  expectEmptyLibrary,
  restoreBytes,
} from '../test/test-backup';
import { deleteStagedData } from './staging';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 150 };
const REFUSAL_PATTERN = /damaged or incomplete|isn't an Earmark backup/;

function invertByte(bytes: Buffer, index: number): Buffer {
  const damagedBytes = Buffer.from(bytes);
  damagedBytes[index] ^= 0xff;
  return damagedBytes;
}

test.each([
  ['an empty file', new Uint8Array(0)],
  ['a file of another kind', createPatternBytes(5000, 1)],
])('refuses %s', async (_, bytes) => {
  await expect(restoreBytes(await openTestLibrary(), bytes)).rejects.toThrow(
    "This file isn't an Earmark backup.",
  );
});

test('refuses a newer format version, whatever follows its header', async () => {
  const { bytes, target } = await createSampleBackup();
  const newerBytes = await editJsonEntry(
    bytes,
    HEADER_ENTRY_NAME,
    (header) => (header.formatVersion += 1),
  );

  await expect(restoreBytes(target, newerBytes.subarray(0, 1024))).rejects.toThrow(
    'Update Earmark',
  );
});

test('a backup that is truncated at any length changes nothing', async () => {
  const { bytes, target } = await createSampleBackup();
  const blockBoundaries = Array.from({ length: bytes.length / 512 }, (_, index) => [index * 512]);

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), (length) =>
      expect(restoreBytes(target, bytes.subarray(0, length))).rejects.toThrow(REFUSAL_PATTERN),
    ),
    { ...PROPERTY_OPTIONS, examples: blockBoundaries },
  );

  await expectEmptyLibrary(target);
});

test('a backup with any one byte damaged, padding aside, changes nothing', async () => {
  const { bytes, target } = await createSampleBackup();
  const indexes = fc.nat(bytes.length - 1).filter((index) => bytes[index] !== 0);

  await fc.assert(
    fc.asyncProperty(indexes, (index) =>
      expect(restoreBytes(target, invertByte(bytes, index))).rejects.toThrow(REFUSAL_PATTERN),
    ),
    PROPERTY_OPTIONS,
  );

  await expectEmptyLibrary(target);
});

test('detects damage in audio that the phone already has', async () => {
  const { bytes, source } = await createSampleBackup();
  const audioIndex = bytes.indexOf(createPatternBytes(1500, 1));

  await expect(restoreBytes(source, invertByte(bytes, audioIndex))).rejects.toThrow('damaged');
});

test.each([
  ['an id that is a path', (records) => (records.recordings[0].id = '../../other')],
  ['a path outside the archive', (records) => (records.recordings[0].filePath = '../library.db')],
  ['an unknown source', (records) => (records.recordings[0].source = 'radio')],
  ['an invalid date', (records) => (records.folders[0].createdAt = 'yesterday')],
  ['a device address with a path', (records) => (records.devices[0].ip = '127.0.0.1/admin')],
  ['no answers table', (records) => delete records.answers],
])('library records with %s change nothing', async (_, editRecords) => {
  const { bytes, target } = await createSampleBackup();
  const editedBytes = await editJsonEntry(bytes, LIBRARY_ENTRY_NAME, editRecords);

  await expect(restoreBytes(target, editedBytes)).rejects.toThrow('damaged');

  await expectEmptyLibrary(target);
});

test.each([
  ['a segment without text', (records) => (records.segments[0].text = null)],
  ['an invalid due date', (records) => (records.actionItems[0].dueDate = 'soon')],
  ['a cyclic mind map', ({ mindMapNodes: [root, child] }) => (root.parentId = child.id)],
])('content records with %s change nothing', async (_, editRecords) => {
  const { bytes, recording, target } = await createSampleBackup();
  const editedBytes = await editJsonEntry(bytes, getContentEntryName(recording.id), editRecords);

  await expect(restoreBytes(target, editedBytes)).rejects.toThrow('damaged');

  await expectEmptyLibrary(target);
});

test('a row that violates a constraint rolls back the whole restore', async () => {
  const { bytes, recording, target } = await createSampleBackup();
  const editedBytes = await editJsonEntry(
    bytes,
    getContentEntryName(recording.id),
    (records) => (records.actionItems[0].summaryId = createId()),
  );

  await expect(restoreBytes(target, editedBytes)).rejects.toThrow('action_items');

  await expectEmptyLibrary(target);
});

test('refuses to start without enough free space', async () => {
  const { bytes, target } = await createSampleBackup();
  target.fileStore.setFreeSpaceBytes(50e6);

  await expect(restoreBytes(target, bytes)).rejects.toThrow(/Not enough storage. Free up \d+ KB/);
});

test.each([0.5, 0.8, 1])('cancelling at a progress of %f changes nothing', async (fraction) => {
  const { bytes, target } = await createSampleBackup();
  const abortController = new AbortController();

  const restoration = restoreBytes(target, bytes, {
    signal: abortController.signal,
    onProgress: ({ completedBytes, totalBytes }) =>
      completedBytes >= fraction * totalBytes && abortController.abort(),
  });

  await expect(restoration).rejects.toMatchObject({ failure: { kind: 'cancelled' } });
  await expectEmptyLibrary(target);
});

test('the next launch removes everything that a killed restore wrote', async () => {
  const { bytes, target } = await createSampleBackup();
  // The restore stops for ever just before its commit, and so never runs its own clean-up.
  await new Promise((onKilled) => {
    jest.spyOn(target.database, 'transaction').mockImplementation(() => new Promise(onKilled));
    void restoreBytes(target, bytes);
  });
  expect(listAccountFileNames(target)).toHaveLength(4);
  expect(await target.database.$count(recordings)).toBe(0);

  await deleteStagedData(target);

  await expectEmptyLibrary(target);
});
