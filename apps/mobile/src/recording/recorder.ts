import { MAX_BOOKMARK_COUNT } from '@earmark/contract/limits';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { AudioCapture, CaptureEndReason, CaptureSession } from '@/platform/audio-capture';
import type { Battery } from '@/platform/battery';
import { logFailure } from '@/platform/log-failure';
import { UserFacingError } from '@/platform/user-facing-error';
import { createId } from '@/storage/create-id';
import type { Library } from '@/storage/library';
import { bookmarks, type Recording } from '@/storage/schema/recordings';

import { getMaxCaptureSizeBytes, MAX_DURATION_MS } from './capture-limits';
import { type CaptureMonitor, createCaptureMonitor } from './capture-monitor';
import { getCaptureDirectory, registerCapture, saveCapture } from './capture-storage';
import { type Microphone, MICROPHONE_BUSY_MESSAGE } from './microphone';
import {
  IDLE_STATE,
  isCaptureOpen,
  type RecorderNotice,
  type RecorderSource,
  type RecorderState,
  type RecorderStore,
} from './recorder-state';
import { recoverCaptures } from './recover-captures';

type SaveListener = (recording: Recording) => Promise<void>;

interface RecorderDependencies {
  library: Library;
  microphone: Microphone;
  battery: Battery;
  /** Runs after a recovery, and after the save of a capture that has no `onSaved` of its own. */
  onSaved: SaveListener;
}

interface RecordingRequest {
  source: RecorderSource;
  capture: AudioCapture;
  folderId?: string | null;
  language?: string;
  /** Runs after the audio is saved, whatever ended the capture. The status is `saving` meanwhile. */
  onSaved?: SaveListener;
}

interface OpenCapture {
  session: CaptureSession;
  monitor: CaptureMonitor;
  onSaved: SaveListener;
}

export interface Recorder {
  store: RecorderStore;
  startRecording(request: RecordingRequest): Promise<void>;
  pauseRecording(): Promise<void>;
  resumeRecording(): Promise<void>;
  addBookmark(): Promise<void>;
  /** Never rejects. Returns null when idle, or when nothing was saved and a notice says why. */
  stopRecording(): Promise<Recording | null>;
  /** Saves interrupted captures, retries deferred remuxes and deletes replaced sources. */
  recoverRecordings(): Promise<void>;
  dismissNotice(): void;
}

export function createRecorder(dependencies: RecorderDependencies): Recorder {
  const { library, microphone, battery } = dependencies;
  const store = createStore<RecorderState>(() => ({ ...IDLE_STATE, notices: [] }));
  /** Orders the commands, so that a stop waits for a start that is in progress. */
  const commandMutex = new Mutex();
  /** Separate from `commandMutex`, so that a long recovery does not delay a new capture. */
  const saveMutex = new Mutex();
  const reportedUnsavedIds = new Set<string>();
  let runningRecordingId: string | null = null;
  let openCapture: OpenCapture | null = null;

  function addNotice(kind: RecorderNotice['kind'], recording: Recording): void {
    store.setState(({ notices }) => ({ notices: [...notices, { kind, recording }] }));
  }

  function reportUnsavedOnce(recording: Recording): void {
    if (!reportedUnsavedIds.has(recording.id)) {
      reportedUnsavedIds.add(recording.id);
      addNotice('unsaved', recording);
    }
  }

  function resetToIdle(savedRecordingId: string | null): void {
    runningRecordingId = null;
    openCapture = null;
    store.setState({ ...IDLE_STATE, savedRecordingId });
  }

  async function startSession(
    { capture, onSaved = dependencies.onSaved, ...fields }: RecordingRequest,
    allowsBackground: boolean,
  ): Promise<OpenCapture> {
    const id = createId();
    runningRecordingId = id;
    const onEnd = (reason: CaptureEndReason) =>
      void commandMutex.runExclusive(() => (runningRecordingId === id ? endCapture(reason) : null));
    const monitor = createCaptureMonitor({
      library,
      battery,
      store,
      recordingId: id,
      onLimit: onEnd,
    });
    const session = await capture.startCapture({
      outputDirectory: getCaptureDirectory(library, id),
      allowsBackground,
      maxDurationMs: MAX_DURATION_MS,
      maxSizeBytes: await getMaxCaptureSizeBytes(library.fileStore),
      async registerOutput(filePath) {
        store.setState({ recording: await registerCapture(library, { ...fields, id, filePath }) });
      },
      onProgress: monitor.handleProgress,
      onEnd,
    });
    return { session, monitor, onSaved };
  }

  async function beginCapture(request: RecordingRequest): Promise<void> {
    const { allowsBackground } = await microphone.acquireLock({ requestsBackground: true });
    try {
      openCapture = await startSession(request, allowsBackground);
    } catch (error) {
      await microphone.releaseLock();
      throw error;
    }
    store.setState({ status: 'recording', isForegroundOnly: !allowsBackground });
  }

  async function saveRecording(recording: Recording): Promise<Recording | null> {
    try {
      const savedRecording = await saveMutex.runExclusive(() => saveCapture(library, recording));
      if (!savedRecording) {
        addNotice('empty', recording);
      }
      return savedRecording;
    } catch (error) {
      console.warn(`Saving recording ${recording.id} failed; recovery will retry`, error);
      reportUnsavedOnce(recording);
      return null;
    }
  }

  /** `endReason` is null when the app asked for the stop. */
  async function endCapture(endReason: CaptureEndReason | null): Promise<Recording | null> {
    const { recording } = store.getState();
    if (!openCapture || !recording) {
      return null;
    }
    const { session, monitor, onSaved } = openCapture;
    store.setState({ status: 'saving' });
    await logFailure('Stopping the capture', session.stop());
    await monitor.savePeaks();
    const savedRecording = await saveRecording(recording);
    await microphone.releaseLock();
    if (savedRecording) {
      await logFailure('The onSaved listener', onSaved(savedRecording));
    }
    if (savedRecording && endReason) {
      addNotice(endReason, savedRecording);
    }
    resetToIdle(savedRecording?.id ?? null);
    return savedRecording;
  }

  async function insertBookmark(): Promise<void> {
    const { status, recording, durationMs, bookmarkPositionsMs } = store.getState();
    const positionMs = Math.round(durationMs);
    if (!recording || !isCaptureOpen(status) || bookmarkPositionsMs.includes(positionMs)) {
      return;
    }
    if (bookmarkPositionsMs.length >= MAX_BOOKMARK_COUNT) {
      throw new UserFacingError(`A recording can have up to ${MAX_BOOKMARK_COUNT} bookmarks.`);
    }
    await library.database.insert(bookmarks).values({ recordingId: recording.id, positionMs });
    store.setState((state) => ({
      bookmarkPositionsMs: [...state.bookmarkPositionsMs, positionMs],
    }));
  }

  return {
    store,

    async startRecording(request) {
      if (store.getState().status !== 'idle') {
        throw new UserFacingError(MICROPHONE_BUSY_MESSAGE);
      }
      store.setState({ ...IDLE_STATE, status: 'starting', source: request.source });
      try {
        await commandMutex.runExclusive(() => beginCapture(request));
      } catch (error) {
        // Recovery removes the unlisted row of a capture that failed after it was registered.
        resetToIdle(null);
        throw error;
      }
    },

    pauseRecording: () => commandMutex.runExclusive(() => openCapture?.session.pause()),
    resumeRecording: () => commandMutex.runExclusive(() => openCapture?.session.resume()),
    stopRecording: () => commandMutex.runExclusive(() => endCapture(null)),
    addBookmark: () => commandMutex.runExclusive(insertBookmark),

    async recoverRecordings() {
      const isCaptureRunning = (recordingId: string) => recordingId === runningRecordingId;
      const { recoveredRecordings, unsavedRecordings } = await saveMutex.runExclusive(() =>
        recoverCaptures({ library, isCaptureRunning, now: new Date() }),
      );
      unsavedRecordings.forEach(reportUnsavedOnce);
      for (const recording of recoveredRecordings) {
        addNotice('recovered', recording);
        await logFailure('The onSaved listener', dependencies.onSaved(recording));
      }
    },

    dismissNotice: () => store.setState(({ notices }) => ({ notices: notices.slice(1) })),
  };
}
