import type { IconName } from '@/components/icon-symbols';

import { DURATION_WARNING_MS } from './capture-limits';
import type { RecorderState } from './recorder-state';

interface CaptureWarning {
  icon: IconName;
  /** The short form, for the recording pill. */
  label: string;
  message: string;
  isActive: (state: RecorderState) => boolean;
}

/** Ordered by urgency. */
const WARNINGS: CaptureWarning[] = [
  {
    icon: 'microphoneOff',
    label: 'Interrupted',
    message: "A call or another app has the microphone. Recording continues when it's free.",
    isActive: (state) => state.status === 'interrupted',
  },
  {
    icon: 'storage',
    label: 'Low storage',
    message: 'Less than 200 MB of storage is left. Recording will stop and save at 50 MB.',
    isActive: (state) => state.isStorageLow,
  },
  {
    icon: 'clock',
    label: 'Near limit',
    message: 'This recording will stop and save at the 5-hour limit.',
    isActive: (state) => state.durationMs >= DURATION_WARNING_MS,
  },
  {
    icon: 'batteryLow',
    label: 'Low battery',
    message: "Your battery is low. If the phone turns off, what you've recorded is kept.",
    isActive: (state) => state.isBatteryLow,
  },
  {
    icon: 'notifications',
    label: 'Keep open',
    message:
      'Keep Earmark open: recording pauses when you leave. Allow notifications in Settings to record with the screen off.',
    isActive: (state) => state.isForegroundOnly,
  },
];

export function listWarnings(state: RecorderState): CaptureWarning[] {
  return WARNINGS.filter((warning) => warning.isActive(state));
}
