import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { LevelMeter } from './LevelMeter';
import { IDLE_STATE } from './recorder-state';
import { useRecorderState } from './use-recorder';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The level meter of the running capture. It is not redrawn in the background, to save battery. */
export function CaptureMeter({ height }: { height?: number }) {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const { levels, durationMs, bookmarkPositionsMs } = useRecorderState((state) =>
    appState === 'background' ? IDLE_STATE : state,
  );
  return (
    <LevelMeter
      levels={levels}
      durationMs={durationMs}
      bookmarkPositionsMs={bookmarkPositionsMs}
      height={height}
    />
  );
}
