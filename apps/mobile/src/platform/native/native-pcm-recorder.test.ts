import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';
import {
  AudioManager,
  FileDirectory,
  FileFormat,
  RecordingNotificationManager,
} from 'react-native-audio-api';

import { nativePcmRecorder } from './native-pcm-recorder';

const SUCCESS = { status: 'success' };
const mockEvents = new EventEmitter();
let mockRecorder: ReturnType<typeof createMockRecorder>;

jest.mock('react-native-audio-api', () => {
  function addListener(eventName: string, listener: () => void) {
    mockEvents.on(eventName, listener);
    return { remove: () => mockEvents.off(eventName, listener) };
  }
  return {
    ...jest.requireActual('react-native-audio-api/mock'),
    AudioRecorder: jest.fn(() => mockRecorder),
    AudioManager: {
      setAudioSessionOptions: jest.fn(),
      setAudioSessionActivity: jest.fn(async () => undefined),
      observeAudioInterruptions: jest.fn(),
      disableSessionManagement: jest.fn(),
      addSystemEventListener: addListener,
    },
    RecordingNotificationManager: {
      show: jest.fn(),
      hide: jest.fn(),
      addEventListener: addListener,
    },
  };
});

function createMockRecorder() {
  let isPaused = false;
  return {
    enableFileOutput: jest.fn(() => SUCCESS),
    onAudioReady: jest.fn(() => SUCCESS),
    onError: jest.fn(),
    clearOnAudioReady: jest.fn(),
    clearOnError: jest.fn(),
    start: jest.fn(async () => SUCCESS),
    stop: jest.fn(async () => SUCCESS),
    pause: () => (isPaused = true),
    resume: () => (isPaused = false),
    isPaused: () => isPaused,
  };
}

async function startRecording({ allowsBackground = true } = {}) {
  const listeners = { onSamples: jest.fn(), onStatus: jest.fn(), onEnd: jest.fn() };
  const session = await nativePcmRecorder.startRecording({
    outputDirectory: 'capture',
    allowsBackground,
    ...listeners,
  });
  return { session, ...listeners };
}

function simulatePhoneCall(): void {
  mockRecorder.pause();
  mockEvents.emit('interruption', { type: 'began' });
  mockEvents.emit('interruption', { type: 'ended' });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockEvents.removeAllListeners();
  mockRecorder = createMockRecorder();
});

test('writes mono 44.1 kHz AAC to the document directory', async () => {
  await startRecording();

  expect(mockRecorder.enableFileOutput.mock.lastCall[0]).toMatchObject({
    directory: FileDirectory.Document,
    subDirectory: 'capture',
    format: FileFormat.M4A,
    channelCount: 1,
    preset: { sampleRate: 44_100 },
  });
});

test('delivers mono 16 kHz samples from the same recorder', async () => {
  const { onSamples } = await startRecording();
  const [format, deliverBuffer] = mockRecorder.onAudioReady.mock.lastCall;
  const samples = new Float32Array([0.5]);

  deliverBuffer({ buffer: { getChannelData: () => samples } });

  expect(format).toMatchObject({ sampleRate: 16_000, channelCount: 1 });
  expect(onSamples).toHaveBeenCalledWith(samples);
});

test('runs the foreground service on Android only', async () => {
  await startRecording();

  expect(RecordingNotificationManager.show).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('shows no notification without the permission', async () => {
  await startRecording({ allowsBackground: false });

  expect(RecordingNotificationManager.show).not.toHaveBeenCalled();
});

test('resumes after a phone call', async () => {
  const { onStatus } = await startRecording();

  simulatePhoneCall();

  expect(onStatus.mock.calls).toEqual([['interrupted'], ['recording']]);
});

test('stays paused after a phone call if the user had paused', async () => {
  const { session, onStatus } = await startRecording();
  await session.pause();

  simulatePhoneCall();

  expect(new Set(onStatus.mock.calls.flat())).toEqual(new Set(['paused']));
});

test("reports the notification's Stop button", async () => {
  const { onEnd } = await startRecording();

  mockEvents.emit('recordingNotificationStop');

  expect(onEnd).toHaveBeenCalledWith('stopped');
});

test('releases the notification, the listeners and the audio session on stop', async () => {
  const { session } = await startRecording();

  await session.stop();

  expect(RecordingNotificationManager.hide).toHaveBeenCalled();
  expect(mockEvents.eventNames()).toEqual([]);
  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});

test('rejects and releases the audio session when the recorder does not start', async () => {
  mockRecorder.start.mockResolvedValue({ status: 'error', message: 'No input' });

  await expect(startRecording()).rejects.toThrow('No input');
  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});
