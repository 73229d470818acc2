export type AudioModeName = 'idle' | 'playback' | 'foregroundCapture' | 'backgroundCapture';

/** The process-wide audio configuration. Leaving a capture mode stops any running capture. */
export interface AudioMode {
  setMode(modeName: AudioModeName): Promise<void>;
}
