import { createStore, type StoreApi } from 'zustand/vanilla';

export const SKIP_INTERVAL_MS = 15_000;

export interface PlaybackState {
  /** The loaded recording, to which `positionMs`, `durationMs` and `isPlaying` refer. */
  recordingId: string | null;
  positionMs: number;
  durationMs: number;
  isPlaying: boolean;
  rate: number;
  skipsSilence: boolean;
}

export type PlaybackStore = StoreApi<PlaybackState>;

export const UNLOADED_STATE = { recordingId: null, positionMs: 0, durationMs: 0, isPlaying: false };

export function createPlaybackStore(): PlaybackStore {
  return createStore<PlaybackState>(() => ({ ...UNLOADED_STATE, rate: 1, skipsSilence: false }));
}
