import { execFileSync } from 'node:child_process';

import { purgeRecordings } from '@/files/recycle-bin';
import { answers } from '@/storage/schema/answers';
import { recordings } from '@/storage/schema/recordings';
import { addTestRecording, openTestLibrary } from '@/test/test-library';
import { addTestTranscript } from '@/test/test-transcript';
import { listSegments } from '@/transcript/segment-rows';

import { CHUNK_SIZE_BYTES } from './archive/content-checksum';
import { createPatternBytes } from './test/sample-library';
import {
  createBackupBytes,
  createSampleBackup,
  dumpContent,
  restoreBytes,
} from './test/test-backup';

async function restoreIntoEmptyLibrary(source) {
  const target = await openTestLibrary();
  await restoreBytes(target, await createBackupBytes(source));
  return target;
}

test('a backup restores into an empty account with identical content and audio bytes', async () => {
  const { source, bytes, target } = await createSampleBackup();

  await restoreBytes(target, bytes);

  expect(await dumpContent(target)).toEqual(await dumpContent(source));
});

test.each([0, 1, CHUNK_SIZE_BYTES, 2 * CHUNK_SIZE_BYTES + 1])(
  'keeps an audio file of %i bytes',
  async (sizeBytes) => {
    const source = await openTestLibrary();
    await addTestRecording(source, {}, createPatternBytes(sizeBytes, 3));

    const target = await restoreIntoEmptyLibrary(source);

    expect(await dumpContent(target)).toEqual(await dumpContent(source));
  },
);

test('the tar command extracts the audio from a backup', async () => {
  const { bytes, recording } = await createSampleBackup();

  const audioBytes = execFileSync('tar', ['-xOf', '-', `audio/${recording.id}.m4a`], {
    input: bytes,
  });

  expect(audioBytes).toEqual(createPatternBytes(1500, 1));
});

test('omits a recording in progress', async () => {
  const source = await openTestLibrary();
  await addTestRecording(source, { isCapturing: true });

  const target = await restoreIntoEmptyLibrary(source);

  expect(await target.database.$count(recordings)).toBe(0);
});

test('keeps the transcript of a recording whose audio file is missing', async () => {
  const source = await openTestLibrary();
  const recording = await addTestTranscript(source, ['Still here']);
  await source.fileStore.deleteFile(recording.filePath);

  const target = await restoreIntoEmptyLibrary(source);

  expect(await listSegments(target.database, recording.id)).toMatchObject([{ text: 'Still here' }]);
});

test('omits a question that has no answer yet', async () => {
  const source = await openTestLibrary();
  await source.database.insert(answers).values({ question: 'When?', createdAt: new Date() });

  const target = await restoreIntoEmptyLibrary(source);

  expect(await target.database.$count(answers)).toBe(0);
});

test('omits a recording that is purged during the backup, with its answers', async () => {
  const source = await openTestLibrary();
  await addTestRecording(source);
  const { id } = await addTestRecording(source, { deletedAt: new Date() });
  await source.database
    .insert(answers)
    .values({ question: 'When?', text: 'Soon', scopeRecordingId: id, createdAt: new Date() });
  jest.spyOn(source.fileStore, 'hasFile').mockImplementationOnce(async () => {
    await purgeRecordings(source, [id]);
    return true;
  });

  const target = await restoreIntoEmptyLibrary(source);

  expect(await dumpContent(target)).toEqual(await dumpContent(source));
});
