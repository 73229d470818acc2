import type {
  AudioCapture,
  CaptureEndReason,
  CaptureOptions,
  CaptureStatus,
} from '@/platform/audio-capture';
import { type FileStore, runWithOpenFile } from '@/platform/file-store';
import { createId } from '@/storage/create-id';

/** Like expo-audio, the fake writes outside the account's directory. */
export const FAKE_CAPTURE_DIRECTORY = 'Audio';

/** One ADTS frame of 44.1 kHz mono AAC-LC silence. */
const SILENT_FRAME = [0xff, 0xf1, 0x50, 0x40, 0x01, 0xbf, 0xfc, 0x00, 0xc8, 0x00, 0x80, 0x23, 0x80];
const FRAME_DURATION_MS = 1024 / 44.1;

export interface FakeAudioCapture extends AudioCapture {
  /** Adds audio to the output and reports progress. Adds nothing while paused or interrupted. */
  captureAudio(durationMs: number, amplitude?: number): Promise<void>;
  setStatus(status: CaptureStatus): void;
  endCapture(reason: CaptureEndReason): void;
  /** Returns the options of the running capture, or null if none is running. */
  getOptions(): CaptureOptions | null;
}

interface RunningCapture {
  options: CaptureOptions;
  path: string;
  status: CaptureStatus;
  durationMs: number;
}

function encodeSilence(durationMs: number): Uint8Array {
  const bytes = new Uint8Array(Math.ceil(durationMs / FRAME_DURATION_MS) * SILENT_FRAME.length);
  for (let offset = 0; offset < bytes.length; offset += SILENT_FRAME.length) {
    bytes.set(SILENT_FRAME, offset);
  }
  return bytes;
}

export function createFakeAudioCapture(fileStore: FileStore): FakeAudioCapture {
  let runningCapture: RunningCapture | null = null;

  function getRunningCapture(): RunningCapture {
    if (!runningCapture) {
      throw new Error('No capture is running');
    }
    return runningCapture;
  }

  function setStatus(status: CaptureStatus): void {
    const capture = getRunningCapture();
    capture.status = status;
    capture.options.onProgress({ status, durationMs: capture.durationMs, amplitude: 0 });
  }

  return {
    async startCapture(options) {
      const path = `${FAKE_CAPTURE_DIRECTORY}/recording-${createId()}.aac`;
      await (await fileStore.openWriter(path)).close();
      await options.registerOutput(path);
      runningCapture = { options, path, status: 'recording', durationMs: 0 };
      return {
        pause: async () => setStatus('paused'),
        resume: async () => setStatus('recording'),
        async stop() {
          runningCapture = null;
        },
      };
    },

    async captureAudio(addedDurationMs, amplitude = 0.5) {
      const capture = getRunningCapture();
      if (capture.status !== 'recording') {
        return;
      }
      capture.durationMs += addedDurationMs;
      const { path, status, durationMs } = capture;
      await runWithOpenFile(fileStore.openWriter(path), (writer) =>
        writer.appendBytes(encodeSilence(durationMs)),
      );
      capture.options.onProgress({ status, durationMs, amplitude });
    },

    setStatus,
    endCapture: (reason) => getRunningCapture().options.onEnd(reason),
    getOptions: () => runningCapture?.options ?? null,
  };
}
