import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { moveToRecycleBin, purgeRecordings } from '@/files/recycle-bin';
import { generateTone } from '@/files/test/audio-files';
import { type Library, openLibrary } from '@/storage/library';
import { getRecording } from '@/storage/recording-rows';
import { recordings } from '@/storage/schema/recordings';
import { createTestStorage, openTestLibrary, writeTestFile } from '@/test/test-library';

import { saveCapture } from './capture-storage';
import { recoverCaptures, SOURCE_RETENTION_MS } from './recover-captures';
import {
  addKilledCapture,
  FRAME_DURATION_SEC,
  generateAdts,
  probeDurationSec,
  probeFrameOffsets,
} from './test/adts-audio';
import { createKillableStorage } from './test/killable-storage';

const ADTS_BYTES = generateAdts(10);

function runRecovery(library: Library, elapsedMs = 0) {
  const now = new Date(Date.now() + elapsedMs);
  return recoverCaptures({ library, isCaptureRunning: () => false, now });
}

async function listAudioExtensions({ fileStore, audioDirectory }: Library): Promise<string[]> {
  const paths = [
    ...(await fileStore.listFiles('Audio')),
    ...(await fileStore.listFiles(audioDirectory)),
  ];
  return paths.map((path) => path.slice(path.lastIndexOf('.'))).sort();
}

async function probeRecordingDurationSec(library: Library, recordingId: string): Promise<number> {
  const { filePath } = await getRecording(library.database, recordingId);
  return probeDurationSec(library.fileStore.getUri(filePath));
}

async function createSavedCapture(freeSpaceBytes = 1e9) {
  const library = await openTestLibrary();
  const capture = await addKilledCapture(library, ADTS_BYTES);
  library.fileStore.setFreeSpaceBytes(freeSpaceBytes);
  return { library, recording: await saveCapture(library, capture) };
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

describe('after a kill', () => {
  test('recovers every complete frame of audio cut at 200 random offsets', async () => {
    const library = await openTestLibrary();
    await writeTestFile(library, 'source.aac', ADTS_BYTES);
    const frameEnds = probeFrameOffsets(library.fileStore.getUri('source.aac')).slice(1);
    const offsets = fc.noBias(fc.integer({ min: frameEnds[0], max: ADTS_BYTES.length - 1 }));

    for (const cutOffset of fc.sample(offsets, { seed: 2027, numRuns: 200 })) {
      const { id } = await addKilledCapture(library, ADTS_BYTES.subarray(0, cutOffset));
      const expectedSec = frameEnds.filter((end) => end <= cutOffset).length * FRAME_DURATION_SEC;

      const { recoveredRecordings } = await runRecovery(library, 2 * SOURCE_RETENTION_MS);

      expect(recoveredRecordings).toMatchObject([{ id, durationSec: expect.closeTo(expectedSec) }]);
      expect(await probeRecordingDurationSec(library, id)).toBeCloseTo(expectedSec, 3);
    }
  }, 300_000);

  test('recovers the whole recording when the save is stopped at each of its steps', async () => {
    let stepCount = 0;
    for (let wasKilled = true; wasKilled; stepCount += 1) {
      const storage = createTestStorage();
      const library = await openTestLibrary(storage);
      const capture = await addKilledCapture(library, ADTS_BYTES);
      const killableStorage = createKillableStorage(storage);
      const killableLibrary = await openLibrary(killableStorage, library.userId);
      killableStorage.killAfter(stepCount);
      await Promise.allSettled([saveCapture(killableLibrary, capture)]);
      await Promise.allSettled([runRecovery(killableLibrary, SOURCE_RETENTION_MS)]);
      wasKilled = killableStorage.isKilled();

      await runRecovery(library);
      await runRecovery(library, SOURCE_RETENTION_MS);

      const { durationSec } = await getRecording(library.database, capture.id);
      expect(durationSec).toBeCloseTo(10, 1);
      expect(await probeRecordingDurationSec(library, capture.id)).toBeCloseTo(durationSec, 3);
      expect(await listAudioExtensions(library)).toEqual(['.m4a']);
    }
    expect(stepCount).toBeGreaterThan(10);
  });

  test('removes a capture that holds no complete frame', async () => {
    const library = await openTestLibrary();
    const { id } = await addKilledCapture(library, ADTS_BYTES.subarray(0, 10));

    await runRecovery(library);

    expect(await getRecording(library.database, id)).toBeNull();
    expect(await listAudioExtensions(library)).toEqual([]);
  });

  test('keeps audio in another container under its own extension', async () => {
    const library = await openTestLibrary();
    await addKilledCapture(library, generateTone('wav'));

    const { recoveredRecordings } = await runRecovery(library);

    expect(recoveredRecordings).toMatchObject([
      { filePath: expect.stringMatching(/\.wav$/), durationSec: expect.closeTo(2) },
    ]);
  });

  test('keeps a file whose content it cannot identify', async () => {
    const library = await openTestLibrary();
    await addKilledCapture(library, new Uint8Array(100_000).fill(7));

    await runRecovery(library);
    await runRecovery(library, SOURCE_RETENTION_MS);

    expect(await listAudioExtensions(library)).toEqual(['.aac']);
  });

  test('recovers the other captures when one fails', async () => {
    const library = await openTestLibrary();
    await addKilledCapture(library, ADTS_BYTES);
    await addKilledCapture(library, ADTS_BYTES);
    jest.spyOn(library.fileStore, 'moveFile').mockRejectedValueOnce(new Error('EIO'));

    const { recoveredRecordings, unsavedRecordings } = await runRecovery(library);

    expect([recoveredRecordings.length, unsavedRecordings.length]).toEqual([1, 1]);
  });
});

describe('after a save', () => {
  test('keeps the source until the retention has passed', async () => {
    const { library } = await createSavedCapture();

    await runRecovery(library, SOURCE_RETENTION_MS / 2);

    expect(await listAudioExtensions(library)).toEqual(['.aac', '.m4a']);
  });

  test('rebuilds an M4A file that a power loss truncated', async () => {
    const { library, recording } = await createSavedCapture();
    await writeTestFile(library, recording.filePath, new Uint8Array(0));

    await runRecovery(library, SOURCE_RETENTION_MS);

    expect(await probeRecordingDurationSec(library, recording.id)).toBeCloseTo(10, 1);
  });

  test('deletes the source of a recording that was deleted forever', async () => {
    const { library, recording } = await createSavedCapture();
    await moveToRecycleBin(library.database, [recording.id], new Date());
    await purgeRecordings(library, [recording.id]);

    await runRecovery(library);

    expect(await listAudioExtensions(library)).toEqual([]);
  });
});

describe('on a full disk', () => {
  test('lists the unchanged ADTS file as the recording', async () => {
    const { library, recording } = await createSavedCapture(0);

    expect(recording).toMatchObject({ isCapturing: false, durationSec: expect.closeTo(10, 1) });
    expect(readFileSync(library.fileStore.getUri(recording.filePath)).equals(ADTS_BYTES)).toBe(
      true,
    );
  });

  test('deletes the partial output when space runs out during the remux', async () => {
    const library = await openTestLibrary();
    const capture = await addKilledCapture(library, ADTS_BYTES);
    library.fileStore.setFreeSpaceBytes(ADTS_BYTES.length / 2);
    jest.spyOn(library.fileStore, 'getFreeSpaceBytes').mockResolvedValueOnce(1e9);

    const recording = await saveCapture(library, capture);

    expect(await library.fileStore.listFiles(library.audioDirectory)).toEqual([recording.filePath]);
  });

  test('keeps the ADTS file while space is short', async () => {
    const { library } = await createSavedCapture(0);

    await runRecovery(library, SOURCE_RETENTION_MS);

    expect(await listAudioExtensions(library)).toEqual(['.aac']);
  });

  test('remuxes once space is free', async () => {
    const { library, recording } = await createSavedCapture(0);
    library.fileStore.setFreeSpaceBytes(1e9);

    await runRecovery(library);
    await runRecovery(library, SOURCE_RETENTION_MS);

    expect(await listAudioExtensions(library)).toEqual(['.m4a']);
    expect(await probeRecordingDurationSec(library, recording.id)).toBeCloseTo(10, 1);
  });

  test.each(['queued', 'processing'] as const)(
    'does not swap the file while the transcript is %s',
    async (transcriptStatus) => {
      const { library } = await createSavedCapture(0);
      library.fileStore.setFreeSpaceBytes(1e9);
      await library.database.update(recordings).set({ transcriptStatus });

      await runRecovery(library);

      expect(await listAudioExtensions(library)).toEqual(['.aac']);
    },
  );

  test('does not swap the file when an upload starts during the remux', async () => {
    const { library, recording } = await createSavedCapture(0);
    library.fileStore.setFreeSpaceBytes(1e9);
    jest.spyOn(library.fileStore, 'getFreeSpaceBytes').mockImplementationOnce(async () => {
      await library.database.update(recordings).set({ transcriptStatus: 'queued' });
      return 1e9;
    });

    await runRecovery(library);

    expect((await getRecording(library.database, recording.id)).filePath).toBe(recording.filePath);
    expect(await listAudioExtensions(library)).toEqual(['.aac']);
  });
});
