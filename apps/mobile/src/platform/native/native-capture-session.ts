import type { AudioRecorder, RecordingStatus } from 'expo-audio';
import { File } from 'expo-file-system';
import { AppState, Platform } from 'react-native';

import type {
  CaptureEndReason,
  CaptureOptions,
  CaptureSession,
  CaptureStatus,
} from '../audio-capture';

const IS_ANDROID = Platform.OS === 'android';
const POLL_INTERVAL_MS = 100;
const RESUME_RETRY_INTERVAL_MS = 1000;
/** Shorter than the 23 ms between two frames, or the trailing debounce would never fire. */
const WRITE_DEBOUNCE_MS = 5;
const DIGITAL_SILENCE_DB = -160;
const DIGITAL_SILENCE_TIMEOUT_MS = 3000;
/** iOS meters the average power, which for speech is about 10 dB below Android's peak. */
const PEAK_OFFSET_DB = IS_ANDROID ? 0 : 10;
const DURATION_LIMIT_TOLERANCE_MS = 2000;

/** Calls `poll` about every `POLL_INTERVAL_MS`, and returns the function that stops it. */
function startPolling(outputUri: string, poll: () => void): () => void {
  let lastPollMs = performance.now();

  function runPoll() {
    lastPollMs = performance.now();
    poll();
  }

  function runOverduePoll() {
    if (performance.now() - lastPollMs > POLL_INTERVAL_MS) {
      runPoll();
    }
  }

  // Android stops timers in the background but still delivers the output file's write events.
  const watcher = IS_ANDROID
    ? new File(outputUri).watch(runOverduePoll, { debounce: WRITE_DEBOUNCE_MS })
    : null;
  const intervalId = setInterval(runPoll, POLL_INTERVAL_MS);
  return () => {
    clearInterval(intervalId);
    watcher?.remove();
  };
}

function getEndReason(event: RecordingStatus, remainingMs: number): CaptureEndReason {
  // Android reports `maxFileSize` as an error that still has a URL.
  if (event.hasError && event.url) {
    return 'storageLimit';
  }
  if (event.hasError || event.mediaServicesDidReset) {
    return 'failed';
  }
  return remainingMs <= DURATION_LIMIT_TOLERANCE_MS ? 'durationLimit' : 'stopped';
}

function convertToAmplitude(meteringDb: number): number {
  return Math.min(1, 10 ** ((meteringDb + PEAK_OFFSET_DB) / 20));
}

/**
 * Starts a prepared recorder. The system pauses and resumes it without any event, so each poll
 * compares its state with what the user asked for.
 */
export function startNativeSession(
  recorder: AudioRecorder,
  outputUri: string,
  { allowsBackground, maxDurationMs, onProgress, onEnd }: CaptureOptions,
): CaptureSession {
  let isPausedByUser = false;
  let hasEnded = false;
  let durationMs = 0;
  let lastSoundPositionMs = 0;
  let lastStartAttemptMs = 0;

  function startRecorder(): void {
    lastStartAttemptMs = performance.now();
    // iOS keeps JavaScript running while it records, so there the caller enforces the limit.
    const forDuration = IS_ANDROID ? (maxDurationMs - durationMs) / 1000 : undefined;
    recorder.record({ forDuration });
    // expo-audio counts time even if iOS refused the start, as it does during a call.
    if (!recorder.isRecording) {
      recorder.pause();
    }
  }

  /** `isMarkedRecording` is expo-audio's own flag; `recorder.isRecording` is the system's. */
  function reconcileState(isMarkedRecording: boolean): void {
    const isRetryDue = performance.now() - lastStartAttemptMs >= RESUME_RETRY_INTERVAL_MS;
    const shouldRecord =
      !isPausedByUser && (allowsBackground || AppState.currentState !== 'background');
    if (isMarkedRecording && (isPausedByUser || !recorder.isRecording)) {
      recorder.pause();
    } else if (!isMarkedRecording && shouldRecord && isRetryDue) {
      startRecorder();
    }
  }

  function getStatus(): CaptureStatus {
    if (isPausedByUser) {
      return 'paused';
    }
    // During a call, Android keeps the recorder running and feeds it zeros.
    const isSilenced = IS_ANDROID && durationMs - lastSoundPositionMs >= DIGITAL_SILENCE_TIMEOUT_MS;
    return recorder.isRecording && !isSilenced ? 'recording' : 'interrupted';
  }

  function reportEnd(reason: CaptureEndReason): void {
    if (!hasEnded) {
      hasEnded = true;
      onEnd(reason);
    }
  }

  function reportProgress(): void {
    const nativeState = recorder.getStatus();
    // A recorder that cannot record has finished, and its event is on the way.
    if (hasEnded || !nativeState.canRecord) {
      return;
    }
    const meteringDb = nativeState.metering ?? DIGITAL_SILENCE_DB;
    durationMs = Math.max(durationMs, nativeState.durationMillis);
    if (meteringDb > DIGITAL_SILENCE_DB) {
      lastSoundPositionMs = durationMs;
    }
    reconcileState(nativeState.isRecording);
    onProgress({ status: getStatus(), durationMs, amplitude: convertToAmplitude(meteringDb) });
  }

  function pollRecorder(): void {
    try {
      reportProgress();
    } catch (error) {
      console.warn('Polling the recorder failed', error);
      reportEnd('failed');
    }
  }

  startRecorder();
  const stopPolling = startPolling(outputUri, pollRecorder);
  const subscription = recorder.addListener('recordingStatusUpdate', (event) => {
    if (event.isFinished) {
      reportEnd(getEndReason(event, maxDurationMs - durationMs));
    }
  });

  return {
    async pause() {
      isPausedByUser = true;
      pollRecorder();
    },

    async resume() {
      isPausedByUser = false;
      lastStartAttemptMs = -Infinity;
      pollRecorder();
    },

    async stop() {
      hasEnded = true;
      stopPolling();
      subscription.remove();
      const currentUri = recorder.uri;
      try {
        await recorder.stop();
      } finally {
        recorder.release();
      }
      // After a media-services reset, expo-audio prepares a second file that stays empty.
      const unusedFile = currentUri && currentUri !== outputUri ? new File(currentUri) : null;
      if (unusedFile?.exists) {
        unusedFile.delete();
      }
    },
  };
}
