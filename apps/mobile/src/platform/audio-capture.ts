/** `interrupted` means that the user wants to record but the system has taken the microphone. */
export type CaptureStatus = 'recording' | 'paused' | 'interrupted';

export interface CaptureProgress {
  status: CaptureStatus;
  /** The length of the captured audio, which excludes pauses. */
  durationMs: number;
  /** The peak input amplitude since the previous report, from 0 to 1. */
  amplitude: number;
}

/** `stopped` is a stop from outside the app, such as the notification's Stop button. */
export type CaptureEndReason = 'stopped' | 'durationLimit' | 'storageLimit' | 'failed';

export interface CaptureOptions {
  /** An unused FileStore path, for an implementation that can choose where it writes. */
  outputDirectory: string;
  /** False when Android refuses the notification that background capture requires. */
  allowsBackground: boolean;
  maxDurationMs: number;
  maxSizeBytes: number;
  /** Must be awaited, with the path of the output file or directory, before audio is captured. */
  registerOutput: (path: string) => Promise<void>;
  /** Called on each status change and about ten times a second, in the background too. */
  onProgress: (progress: CaptureProgress) => void;
  /** Called when capture ends without a call to `stop`. The caller still calls `stop`. */
  onEnd: (reason: CaptureEndReason) => void;
}

export interface CaptureSession {
  pause(): Promise<void>;
  /** Continues after a pause or an interruption. */
  resume(): Promise<void>;
  /** Closes the output and releases every native resource. */
  stop(): Promise<void>;
}

export interface AudioCapture {
  startCapture(options: CaptureOptions): Promise<CaptureSession>;
}
