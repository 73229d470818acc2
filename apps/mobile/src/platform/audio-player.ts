export interface TrackStatus {
  positionMs: number;
  isPlaying: boolean;
}

export interface TrackOptions {
  /** A `FileStore` path. */
  path: string;
  /** Shown on the lock screen. */
  title: string;
  /** Called periodically during playback, and when the system or the lock screen changes it. */
  onStatus: (status: TrackStatus) => void;
  onFinish: () => void;
  /** Called when decoding fails after the track has opened. */
  onError: (error: Error) => void;
}

/** One opened audio file. No method may be called after `close`. */
export interface AudioTrack {
  /** 0 when the container does not state it. */
  readonly durationMs: number;
  play(): Promise<void>;
  pause(): void;
  seekTo(positionMs: number): Promise<void>;
  setRate(rate: number): void;
  close(): void;
}

export interface AudioPlayer {
  /** Resolves to a track that is paused at its start; rejects when the file cannot be decoded. */
  openTrack(options: TrackOptions): Promise<AudioTrack>;
}
