import { AppState, Platform } from 'react-native';

import type { CaptureOptions } from '../audio-capture';
import { nativeAudioCapture } from './native-audio-capture';
import { createMockAudioRecorder } from './test/mock-audio-recorder';

let mockRecorder = createMockAudioRecorder();
const mockDeleteFile = jest.fn();
const mockWatchFile = jest.fn(() => ({ remove: jest.fn() }));

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    exists: true,
    watch: mockWatchFile,
    delete: () => mockDeleteFile(uri),
  })),
}));
jest.useFakeTimers();

async function startCapture(overrides: Partial<CaptureOptions> = {}) {
  const onProgress = jest.fn();
  const onEnd = jest.fn();
  const session = await nativeAudioCapture.startCapture({
    outputDirectory: 'unused',
    allowsBackground: true,
    maxDurationMs: 60_000,
    maxSizeBytes: 1e6,
    registerOutput: async () => undefined,
    onProgress,
    onEnd,
    ...overrides,
  });
  jest.advanceTimersByTime(2000);
  return { session, onEnd, getProgress: () => onProgress.mock.lastCall[0] };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockRecorder = createMockAudioRecorder();
  AppState.currentState = 'active';
});

afterEach(() => jest.clearAllTimers());

test('prepares 44.1 kHz mono ADTS in the document directory', async () => {
  await startCapture();

  expect(mockRecorder.prepareToRecordAsync.mock.lastCall[0]).toMatchObject({
    directory: 'document',
    extension: '.aac',
    sampleRate: 44_100,
    numberOfChannels: 1,
    ios: { outputFormat: 'aac ' },
    android: { outputFormat: 'aac_adts', audioEncoder: 'aac', maxFileSize: 1e6 },
  });
});

test('limits maxFileSize to a 32-bit integer', async () => {
  await startCapture({ maxSizeBytes: 64e9 });

  expect(mockRecorder.prepareToRecordAsync.mock.lastCall[0].android.maxFileSize).toBe(2 ** 31 - 1);
});

test('registers the path relative to the document directory', async () => {
  const registerOutput = jest.fn();

  await startCapture({ registerOutput });

  expect(registerOutput).toHaveBeenCalledWith('Audio/recording-1.aac');
});

test('releases the recorder without recording when the output cannot be registered', async () => {
  const registerOutput = jest.fn().mockRejectedValue(new Error('SQLITE_FULL'));

  await expect(startCapture({ registerOutput })).rejects.toThrow('SQLITE_FULL');
  expect(mockRecorder.record).not.toHaveBeenCalled();
  expect(mockRecorder.release).toHaveBeenCalled();
});

test('reports the level as a peak amplitude', async () => {
  mockRecorder.meteringDb = Platform.OS === 'ios' ? -30 : -20;

  const { getProgress } = await startCapture();

  expect(getProgress().amplitude).toBeCloseTo(0.1);
});

test('excludes a pause from the duration', async () => {
  const { session, getProgress } = await startCapture();

  await session.pause();
  jest.advanceTimersByTime(10_000);
  await session.resume();
  jest.advanceTimersByTime(1000);

  expect(getProgress()).toMatchObject({ status: 'recording', durationMs: 3000 });
});

test('pauses again when the system resumes a recorder that the user paused', async () => {
  const { session } = await startCapture();
  await session.pause();

  mockRecorder.record();
  jest.advanceTimersByTime(100);

  expect(mockRecorder.isRecording).toBe(false);
});

test('keeps recording through the gap of a route change', async () => {
  const { getProgress } = await startCapture();

  mockRecorder.meteringDb = -160;
  jest.advanceTimersByTime(1000);

  expect(getProgress()).toMatchObject({ status: 'recording', durationMs: 3000 });
});

test('stays interrupted in the background when background capture is not allowed', async () => {
  const { getProgress } = await startCapture({ allowsBackground: false });

  AppState.currentState = 'background';
  mockRecorder.pause();
  jest.advanceTimersByTime(5000);

  expect(getProgress()).toMatchObject({ status: 'interrupted', durationMs: 2000 });
});

test('ends as failed on an encoder or media server error', async () => {
  const { onEnd } = await startCapture();

  mockRecorder.finishNatively({ hasError: true, url: null });

  expect(onEnd.mock.calls).toEqual([['failed']]);
});

test('ends as failed, once, when the recorder throws during a poll', async () => {
  const { onEnd } = await startCapture();
  jest.spyOn(console, 'warn').mockImplementation();

  mockRecorder.getStatus.mockImplementation(() => {
    throw new Error('AudioPermissionsException');
  });
  jest.advanceTimersByTime(1000);

  expect(onEnd.mock.calls).toEqual([['failed']]);
});

test('does not restart a recorder that has finished', async () => {
  await startCapture();

  mockRecorder.finishNatively();
  jest.advanceTimersByTime(5000);

  expect(mockRecorder.record).toHaveBeenCalledTimes(1);
});

test('keeps the output file on stop', async () => {
  const { session } = await startCapture();

  await session.stop();

  expect(mockDeleteFile).not.toHaveBeenCalled();
});

test('releases the recorder and its timer when the native stop fails', async () => {
  const { session } = await startCapture();
  mockRecorder.stop.mockRejectedValue(new Error('stop failed'));

  await expect(session.stop()).rejects.toThrow('stop failed');
  expect(mockRecorder.release).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

if (Platform.OS === 'ios') {
  describe('on iOS', () => {
    test('reports a call as an interruption and stops counting', async () => {
      const { getProgress } = await startCapture();

      mockRecorder.beginIosCall();
      jest.advanceTimersByTime(30_000);

      expect(getProgress()).toMatchObject({ status: 'interrupted', durationMs: 2000 });
    });

    test('resumes after a call that the system ends without resuming', async () => {
      const { getProgress } = await startCapture();
      mockRecorder.beginIosCall();
      jest.advanceTimersByTime(30_000);

      mockRecorder.isMicrophoneAvailable = true;
      jest.advanceTimersByTime(1100);

      expect(getProgress().status).toBe('recording');
    });

    test('resumes after a route change halts the recorder without any event', async () => {
      await startCapture();

      mockRecorder.isRecording = false;
      jest.advanceTimersByTime(200);

      expect(mockRecorder.isRecording).toBe(true);
    });

    test('ends as failed on a media-services reset', async () => {
      const { onEnd } = await startCapture();

      mockRecorder.finishNatively({ mediaServicesDidReset: true, url: null });

      expect(onEnd.mock.calls).toEqual([['failed']]);
    });

    test('deletes only the empty file that a media-services reset prepares', async () => {
      const { session } = await startCapture();
      mockRecorder.finishNatively({ mediaServicesDidReset: true, url: null });

      await session.stop();

      expect(mockDeleteFile.mock.calls).toEqual([['file:///documents/Audio/recording-2.aac']]);
    });
  });
} else {
  describe('on Android', () => {
    test('reports the digital silence of a call as an interruption', async () => {
      const { getProgress } = await startCapture();

      mockRecorder.meteringDb = -160;
      jest.advanceTimersByTime(3000);

      expect(getProgress().status).toBe('interrupted');
    });

    test('reports recording again when the call ends', async () => {
      const { getProgress } = await startCapture();
      mockRecorder.meteringDb = -160;
      jest.advanceTimersByTime(10_000);

      mockRecorder.meteringDb = -50;
      jest.advanceTimersByTime(100);

      expect(getProgress().status).toBe('recording');
    });

    test("ends as stopped on the notification's Stop button", async () => {
      const { onEnd } = await startCapture();

      mockRecorder.finishNatively();

      expect(onEnd.mock.calls).toEqual([['stopped']]);
    });

    test('reports progress from write events while timers are stopped', async () => {
      jest.spyOn(globalThis, 'setInterval').mockReturnValueOnce(undefined);
      const { getProgress } = await startCapture();
      const [emitWriteEvent] = mockWatchFile.mock.lastCall;

      emitWriteEvent();

      expect(getProgress().durationMs).toBe(2000);
    });

    test('sets the native duration limit to the remaining time on resume', async () => {
      const { session } = await startCapture();

      await session.pause();
      await session.resume();

      expect(mockRecorder.record.mock.calls).toEqual([
        [{ forDuration: 60 }],
        [{ forDuration: 58 }],
      ]);
    });

    test('ends at the native duration limit', async () => {
      const { onEnd } = await startCapture();
      jest.advanceTimersByTime(57_900);

      mockRecorder.finishNatively();

      expect(onEnd.mock.calls).toEqual([['durationLimit']]);
    });

    test('ends at the native size limit', async () => {
      const { onEnd } = await startCapture();

      mockRecorder.finishNatively({ hasError: true });

      expect(onEnd.mock.calls).toEqual([['storageLimit']]);
    });
  });
}
