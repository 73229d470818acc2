import { MAX_RECORDING_DURATION_SEC } from '@earmark/contract/limits';
import { createLiveActivity } from 'expo-widgets';

import { formatDuration } from '@/formatting/format-duration';

import type { LockScreenTimer } from '../lock-screen-timer';
import { RecordingActivityLayout, type RecordingActivityProps } from './RecordingActivityLayout';

/** A Live Activity outlives a killed process, so a running timer expires unless it is refreshed. */
const STALE_TIMEOUT_MS = 120_000;

// On Android, expo-widgets supplies a stub; expo-audio's service shows the notification there.
const activityFactory = createLiveActivity('RecordingActivity', RecordingActivityLayout);

export const nativeLockScreenTimer: LockScreenTimer = {
  async showTimer({ title, statusLabel, durationMs, isRunning }) {
    const startMs = Date.now() - durationMs;
    const endMs = startMs + MAX_RECORDING_DURATION_SEC * 1000;
    const props: RecordingActivityProps = {
      title,
      statusLabel,
      durationLabel: formatDuration(durationMs),
      timerRange: isRunning ? { startMs, endMs } : null,
    };
    const staleDate = isRunning ? new Date(Date.now() + STALE_TIMEOUT_MS) : undefined;
    const [activity] = activityFactory.getInstances();
    if (activity) {
      await activity.update(props, staleDate);
    } else {
      activityFactory.start(props, undefined, staleDate);
    }
  },

  async hideTimer() {
    await Promise.all(activityFactory.getInstances().map((activity) => activity.end('immediate')));
  },
};
