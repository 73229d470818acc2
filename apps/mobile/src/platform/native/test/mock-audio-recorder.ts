import type { RecordingStatus } from 'expo-audio';
import { Platform } from 'react-native';

const IS_ANDROID = Platform.OS === 'android';

/** Follows the state handling of expo-audio's AudioRecorder.swift and AudioRecorder.kt. */
export function createMockAudioRecorder() {
  let state: 'idle' | 'prepared' | 'recording' | 'paused' = 'idle';
  let recordedMs = 0;
  let startTimeMs = 0;
  let statusListener: ((event: Partial<RecordingStatus>) => void) | null = null;

  function getDurationMs(): number {
    return recordedMs + (state === 'recording' ? Date.now() - startTimeMs : 0);
  }

  function resetState(): void {
    state = 'idle';
    recordedMs = 0;
    recorder.isRecording = false;
  }

  const recorder = {
    uri: '',
    /** Whether the system's recorder runs. On iOS this can differ from expo-audio's `state`. */
    isRecording: false,
    isMicrophoneAvailable: true,
    meteringDb: -30,

    prepareToRecordAsync: jest.fn(async () => {
      const fileNumber = recorder.prepareToRecordAsync.mock.calls.length;
      recorder.uri = `file:///documents/Audio/recording-${fileNumber}.aac`;
      state = 'prepared';
    }),

    record: jest.fn(() => {
      if (IS_ANDROID && state === 'recording') {
        throw new Error('IllegalStateException: start called in state RECORDING');
      }
      state = 'recording';
      startTimeMs = Date.now();
      recorder.isRecording = recorder.isMicrophoneAvailable;
    }),

    pause() {
      recordedMs = getDurationMs();
      state = 'paused';
      recorder.isRecording = false;
    },

    stop: jest.fn(async () => resetState()),
    release: jest.fn(),

    getStatus: jest.fn(() => ({
      canRecord: state !== 'idle',
      isRecording: state === 'recording',
      durationMillis: getDurationMs(),
      metering: recorder.isRecording ? recorder.meteringDb : undefined,
    })),

    addListener(_eventName: string, listener: typeof statusListener) {
      statusListener = listener;
      return { remove: () => (statusListener = null) };
    },

    beginIosCall() {
      recorder.isMicrophoneAvailable = false;
      recorder.pause();
    },

    /** Ends the recording on the native side. */
    finishNatively(event: Partial<RecordingStatus> = {}) {
      resetState();
      if (event.mediaServicesDidReset) {
        void recorder.prepareToRecordAsync();
      }
      statusListener?.({ isFinished: true, hasError: false, url: recorder.uri, ...event });
    },
  };
  return recorder;
}
