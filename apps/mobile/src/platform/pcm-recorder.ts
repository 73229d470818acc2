import type { CaptureEndReason, CaptureSession, CaptureStatus } from './audio-capture';

/** The audio in one `onSamples` call. A longer buffer would delay every live word. */
export const PCM_BUFFER_MS = 40;
/** A `PcmRecorder` writes its file under this name, with the extension `.m4a`. */
export const AAC_FILE_STEM = 'audio';

export interface PcmRecorderOptions {
  /** The FileStore directory for the AAC file, which is unreadable until the session stops. */
  outputDirectory: string;
  allowsBackground: boolean;
  /** Receives the file's audio as mono samples at `LIVE_SAMPLE_RATE_HZ`, in the background too. */
  onSamples: (samples: Float32Array) => void;
  /** Called at least on each change. */
  onStatus: (status: CaptureStatus) => void;
  onEnd: (reason: CaptureEndReason) => void;
}

/** One microphone capture that gives both an AAC file and a stream of samples. */
export interface PcmRecorder {
  startRecording(options: PcmRecorderOptions): Promise<CaptureSession>;
}
