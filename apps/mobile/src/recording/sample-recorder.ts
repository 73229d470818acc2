import { Mutex } from 'async-mutex';
import { eq } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioCapture, CaptureProgress, CaptureSession } from '@/platform/audio-capture';
import { UserFacingError } from '@/platform/user-facing-error';
import { createId } from '@/storage/create-id';
import type { Library } from '@/storage/library';
import { sampleCaptures } from '@/storage/schema/capture-sources';

import { createAmplitudeLog } from './amplitude-log';
import { getMaxCaptureSizeBytes } from './capture-limits';
import { type CapturedAudio, convertAdtsFile } from './convert-capture';
import type { Microphone } from './microphone';

/** Covers the delay between a progress report and the end of the file. */
const STOP_MARGIN_MS = 500;

interface SampleRecorderOptions {
  library: Library;
  microphone: Microphone;
  audioCapture: AudioCapture;
  maxDurationSec: number;
}

export interface SampleState {
  status: 'idle' | 'starting' | 'recording' | 'saving';
  durationMs: number;
  levels: number[];
  /** A file in the library's temporary directory. */
  sample: CapturedAudio | null;
  /** Null unless the latest start or stop failed. */
  error: unknown;
}

export interface SampleCommands {
  startSample: () => Promise<void>;
  stopSample: () => Promise<void>;
}

const IDLE_STATE: SampleState = {
  status: 'idle',
  durationMs: 0,
  levels: [],
  sample: null,
  error: null,
};

/** Records a short clip that is not a recording: it does not survive a restart. */
export function createSampleRecorder(
  options: SampleRecorderOptions,
): SampleCommands & { store: StoreApi<SampleState> } {
  const { library, microphone, audioCapture } = options;
  const { database, fileStore, temporaryDirectory } = library;
  const maxDurationMs = options.maxDurationSec * 1000 - STOP_MARGIN_MS;
  const store = createStore(() => IDLE_STATE);
  const commandMutex = new Mutex();
  let amplitudeLog = createAmplitudeLog();
  let session: CaptureSession | null = null;
  let outputPath = '';

  function handleProgress({ durationMs, amplitude }: CaptureProgress): void {
    amplitudeLog.addAmplitude(durationMs, amplitude);
    store.setState({ durationMs, levels: amplitudeLog.getRecentLevels() });
    if (durationMs >= maxDurationMs) {
      void runCommand(endCapture);
    }
  }

  async function beginCapture(): Promise<void> {
    if (session) {
      return;
    }
    store.setState({ ...IDLE_STATE, status: 'starting' });
    amplitudeLog = createAmplitudeLog();
    await microphone.acquireLock({ requestsBackground: false });
    try {
      session = await audioCapture.startCapture({
        outputDirectory: `${temporaryDirectory}/${createId()}`,
        allowsBackground: false,
        maxDurationMs,
        maxSizeBytes: await getMaxCaptureSizeBytes(fileStore),
        async registerOutput(path) {
          outputPath = path;
          await database.insert(sampleCaptures).values({ filePath: path });
        },
        onProgress: handleProgress,
        onEnd: () => void runCommand(endCapture),
      });
    } catch (error) {
      await microphone.releaseLock();
      throw error;
    }
    store.setState({ status: 'recording' });
  }

  async function endCapture(): Promise<void> {
    if (!session) {
      return;
    }
    store.setState({ status: 'saving' });
    try {
      await session.stop();
    } finally {
      session = null;
      await microphone.releaseLock();
    }
    const fileStem = `${temporaryDirectory}/${createId()}`;
    await fileStore.moveFile(outputPath, `${fileStem}.aac`);
    await database.delete(sampleCaptures).where(eq(sampleCaptures.filePath, outputPath));
    const sample = await convertAdtsFile(fileStore, `${fileStem}.aac`, fileStem);
    if (!sample) {
      throw new UserFacingError('Nothing was recorded. Please try again.');
    }
    store.setState({ status: 'idle', sample });
  }

  async function runCommand(command: () => Promise<void>): Promise<void> {
    try {
      await commandMutex.runExclusive(command);
    } catch (error) {
      store.setState({ ...IDLE_STATE, error });
    }
  }

  return {
    store,
    startSample: () => runCommand(beginCapture),
    stopSample: () => runCommand(endCapture),
  };
}
