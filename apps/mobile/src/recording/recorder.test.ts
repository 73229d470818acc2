import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFolder } from '@/files/folder-rows';
import { createId } from '@/storage/create-id';
import { bookmarks, waveforms } from '@/storage/schema/recordings';

import { MAX_DURATION_MS } from './capture-limits';
import { listWarnings } from './capture-warnings';
import { MicrophonePermissionError } from './microphone';
import type { Recorder } from './recorder';
import { connectSystemIndicators } from './system-indicators';
import { probeDurationSec } from './test/adts-audio';
import { createTestRecorder } from './test/test-recorder';

async function createRunningRecorder(capturedMs = 5000) {
  const phone = await createTestRecorder();
  connectSystemIndicators(phone.recorder.store, phone);
  await phone.startPhoneRecording();
  await phone.audioCapture.captureAudio(capturedMs);
  await flushPromises();
  return phone;
}

async function listWarningLabels(recorder: Recorder): Promise<string[]> {
  await flushPromises();
  return listWarnings(recorder.store.getState()).map((warning) => warning.label);
}

describe('start', () => {
  test('writes an unlisted row before any audio is captured', async () => {
    const { startPhoneRecording, listRecordings } = await createTestRecorder();

    await startPhoneRecording();

    expect(await listRecordings()).toMatchObject([{ source: 'phone', isCapturing: true }]);
  });

  test('records into the given folder', async () => {
    const { library, startPhoneRecording, listRecordings } = await createTestRecorder();
    const folder = await createFolder(library.database, 'Work');

    await startPhoneRecording(folder.id);

    expect(await listRecordings()).toMatchObject([{ folderId: folder.id }]);
  });

  test('records into All when the folder no longer exists', async () => {
    const { startPhoneRecording, listRecordings } = await createTestRecorder();

    await startPhoneRecording(createId());

    expect(await listRecordings()).toMatchObject([{ folderId: null }]);
  });

  test('rejects without the microphone permission', async () => {
    const { permissions, startPhoneRecording } = await createTestRecorder();
    permissions.setMicrophoneGranted(false);

    await expect(startPhoneRecording()).rejects.toThrow(MicrophonePermissionError);
  });

  test('rejects with 50 MB of free space and releases the microphone', async () => {
    const { library, microphone, startPhoneRecording } = await createTestRecorder();
    library.fileStore.setFreeSpaceBytes(50e6);

    await expect(startPhoneRecording()).rejects.toThrow('out of storage');
    expect(microphone.isHeld()).toBe(false);
  });

  test('rejects a second capture and leaves the first one running', async () => {
    const { recorder, startPhoneRecording } = await createRunningRecorder();

    await expect(startPhoneRecording()).rejects.toThrow('Another recording is in progress');
    expect(recorder.store.getState()).toMatchObject({ status: 'recording', durationMs: 5000 });
  });

  test('records in the foreground with keep-awake when notifications are refused', async () => {
    const phone = await createTestRecorder();
    connectSystemIndicators(phone.recorder.store, phone);
    phone.permissions.setBackgroundGranted(false);

    await phone.startPhoneRecording();

    expect(phone.audioMode.getMode()).toBe('foregroundCapture');
    expect(phone.keepAwake.isEnabled()).toBe(true);
    expect(await listWarningLabels(phone.recorder)).toEqual(['Keep open']);
  });
});

describe('stop', () => {
  test('saves an M4A file with the captured duration', async () => {
    const { recorder, library } = await createRunningRecorder(20_000);

    const { filePath } = await recorder.stopRecording();

    expect(filePath).toMatch(/\.m4a$/);
    expect(probeDurationSec(library.fileStore.getUri(filePath))).toBeCloseTo(20, 1);
  });

  test('saves once when the user and the system stop at the same time', async () => {
    const { recorder, audioCapture, onSaved } = await createRunningRecorder();

    audioCapture.endCapture('stopped');
    await recorder.stopRecording();

    expect(onSaved).toHaveBeenCalledTimes(1);
  });

  test('ends a capture that is still starting', async () => {
    const { recorder, audioCapture, startPhoneRecording } = await createTestRecorder();

    await Promise.all([startPhoneRecording(), recorder.stopRecording()]);

    expect(audioCapture.getOptions()).toBeNull();
  });

  test('discards a capture without audio and says so', async () => {
    const { recorder, listRecordings, listNoticeKinds } = await createRunningRecorder(0);

    await recorder.stopRecording();

    expect(await listRecordings()).toEqual([]);
    expect(listNoticeKinds()).toEqual(['empty']);
  });

  test('leaves a capture whose save fails for recovery', async () => {
    const { recorder, library, listNoticeKinds } = await createRunningRecorder();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(library.fileStore, 'moveFile').mockRejectedValueOnce(new Error('EIO'));

    await recorder.stopRecording();
    await recorder.recoverRecordings();

    expect(listNoticeKinds()).toEqual(['unsaved', 'recovered']);
  });

  test.each(['stopped', 'failed', 'durationLimit', 'storageLimit'] as const)(
    'saves and notifies when the capture ends with reason %s',
    async (reason) => {
      const phone = await createRunningRecorder();

      phone.audioCapture.endCapture(reason);
      await phone.waitUntilIdle();

      expect(await phone.listRecordings()).toMatchObject([{ durationSec: expect.closeTo(5, 1) }]);
      expect(phone.listNoticeKinds()).toEqual([reason]);
    },
  );
});

describe('limits', () => {
  test('passes the duration and size limits to the capture', async () => {
    const { library, audioCapture, startPhoneRecording } = await createTestRecorder();
    library.fileStore.setFreeSpaceBytes(80e6);

    await startPhoneRecording();

    expect(audioCapture.getOptions()).toMatchObject({ maxDurationMs: 18e6, maxSizeBytes: 30e6 });
  });

  test('warns shortly before five hours', async () => {
    const { recorder } = await createRunningRecorder(MAX_DURATION_MS - 60_000);

    expect(await listWarningLabels(recorder)).toEqual(['Near limit']);
  });

  test('stops and saves at five hours', async () => {
    const { audioCapture, waitUntilIdle, listNoticeKinds } = await createRunningRecorder();

    audioCapture
      .getOptions()
      .onProgress({ status: 'recording', durationMs: MAX_DURATION_MS, amplitude: 0 });
    await waitUntilIdle();

    expect(listNoticeKinds()).toEqual(['durationLimit']);
  });

  test.each([
    [201e6, []],
    [199e6, ['Low storage']],
  ])('with %i bytes free, warns %j', async (freeSpaceBytes, expectedLabels) => {
    const { recorder, library, audioCapture } = await createRunningRecorder();

    library.fileStore.setFreeSpaceBytes(freeSpaceBytes);
    await audioCapture.captureAudio(5000);

    expect(await listWarningLabels(recorder)).toEqual(expectedLabels);
  });

  test('stops and saves when another app leaves 50 MB free', async () => {
    const { library, audioCapture, waitUntilIdle, listNoticeKinds } = await createRunningRecorder();

    library.fileStore.setFreeSpaceBytes(50e6);
    await audioCapture.captureAudio(5000);
    await waitUntilIdle();

    expect(listNoticeKinds()).toEqual(['storageLimit']);
  });

  test.each([
    [{ levelPercent: 15, isCharging: false }, ['Low battery']],
    [{ levelPercent: 16, isCharging: false }, []],
    [{ levelPercent: 5, isCharging: true }, []],
    [{ levelPercent: null, isCharging: false }, []],
  ])('with battery %j, warns %j', async (batteryStatus, expectedLabels) => {
    const { recorder, battery, audioCapture } = await createRunningRecorder();

    battery.setStatus(batteryStatus);
    await audioCapture.captureAudio(5000);

    expect(await listWarningLabels(recorder)).toEqual(expectedLabels);
  });
});

describe('recovery', () => {
  test('keeps the bookmarks of a killed capture', async () => {
    const { recorder, library } = await createRunningRecorder(3000);
    await recorder.addBookmark();

    await (await createTestRecorder({ library })).recorder.recoverRecordings();

    expect(await library.database.select().from(bookmarks)).toMatchObject([{ positionMs: 3000 }]);
  });

  test('keeps the waveform of a killed capture', async () => {
    const { audioCapture, library } = await createRunningRecorder(1000);
    await audioCapture.captureAudio(1000, 0.1);

    await (await createTestRecorder({ library })).recorder.recoverRecordings();

    const expectedPeaks = [...Array(10).fill(100), ...Array(10).fill(20)];
    expect(await library.database.select().from(waveforms)).toMatchObject([
      { peaks: expectedPeaks },
    ]);
  });

  test('leaves the running capture alone', async () => {
    const { recorder, listRecordings } = await createRunningRecorder();

    await recorder.recoverRecordings();

    expect(await listRecordings()).toMatchObject([{ isCapturing: true }]);
  });
});

test('adds one bookmark for two presses at the same position', async () => {
  const { recorder, library } = await createRunningRecorder();

  await Promise.all([recorder.addBookmark(), recorder.addBookmark()]);

  expect(await library.database.select().from(bookmarks)).toHaveLength(1);
});

describe('lock-screen timer', () => {
  test('is refreshed while the capture runs', async () => {
    const { lockScreenTimer } = await createRunningRecorder(31_000);

    expect(lockScreenTimer.getContent()).toMatchObject({ isRunning: true, durationMs: 31_000 });
  });

  test.each(['paused', 'interrupted'] as const)('stops counting while %s', async (status) => {
    const { audioCapture, lockScreenTimer } = await createRunningRecorder();

    audioCapture.setStatus(status);
    await flushPromises();

    expect(lockScreenTimer.getContent()).toMatchObject({ isRunning: false, durationMs: 5000 });
  });

  test('is hidden when the capture ends', async () => {
    const { recorder, lockScreenTimer } = await createRunningRecorder();

    await recorder.stopRecording();

    expect(lockScreenTimer.getContent()).toBeNull();
  });
});
