import { createContext } from 'react';

import { useForegroundStore } from '@/platform/use-foreground-store';
import { useRequiredContext } from '@/platform/use-required-context';

import type { PlaybackState } from './playback-state';
import type { Player } from './player';

export const PlayerContext = createContext<Player | null>(null);

export function usePlayer(): Player {
  return useRequiredContext(PlayerContext, 'PlayerContext');
}

/** Re-renders the caller only when the result of `select` changes. */
export function usePlaybackState<Value>(select: (state: PlaybackState) => Value): Value {
  return useForegroundStore(usePlayer().store, select);
}

/** Selects from the position, which is null unless `recordingId` is the loaded recording. */
export function usePlaybackPosition<Value>(
  recordingId: string,
  select: (positionMs: number | null) => Value,
): Value {
  return usePlaybackState((state) =>
    select(state.recordingId === recordingId ? state.positionMs : null),
  );
}

export function useIsLoaded(recordingId: string): boolean {
  return usePlaybackState((state) => state.recordingId === recordingId);
}

export function useIsPlaying(recordingId: string): boolean {
  return usePlaybackState((state) => state.recordingId === recordingId && state.isPlaying);
}
