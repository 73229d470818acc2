import { Mutex } from 'async-mutex';

import type { KeepAwake } from '@/platform/keep-awake';
import type { LockScreenTimer } from '@/platform/lock-screen-timer';
import { logFailure } from '@/platform/log-failure';

import {
  isCaptureOpen,
  type RecorderState,
  type RecorderStore,
  STATUS_LABELS,
} from './recorder-state';

const TIMER_REFRESH_INTERVAL_MS = 30_000;

interface IndicatorServices {
  lockScreenTimer: LockScreenTimer;
  keepAwake: KeepAwake;
}

/**
 * Mirrors `store` in the lock-screen timer and the keep-awake setting. The subscription lasts as
 * long as the store, because a capture still ends after a sign-out has unmounted its provider.
 */
export function connectSystemIndicators(
  store: RecorderStore,
  { lockScreenTimer, keepAwake }: IndicatorServices,
): void {
  const timerMutex = new Mutex();
  let nextRefreshMs = 0;

  function updateTimer({ status, recording, durationMs }: RecorderState): Promise<void> {
    if (!recording || !isCaptureOpen(status)) {
      return lockScreenTimer.hideTimer();
    }
    return lockScreenTimer.showTimer({
      title: recording.title,
      statusLabel: STATUS_LABELS[status],
      durationMs,
      isRunning: status === 'recording',
    });
  }

  store.subscribe((state, previousState) => {
    if (state.status !== previousState.status || state.durationMs >= nextRefreshMs) {
      nextRefreshMs = state.durationMs + TIMER_REFRESH_INTERVAL_MS;
      const timerUpdate = timerMutex.runExclusive(() => updateTimer(state));
      void logFailure('Updating the lock-screen timer', timerUpdate);
    }
    if (state.isForegroundOnly !== previousState.isForegroundOnly) {
      void logFailure(
        'Setting keep-awake',
        keepAwake.setEnabled(state.isForegroundOnly, 'capture'),
      );
    }
  });
}
