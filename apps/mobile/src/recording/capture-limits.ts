import { MAX_RECORDING_DURATION_SEC } from '@earmark/contract/limits';

import { MIN_FREE_SPACE_BYTES } from '@/files/free-space';
import type { BatteryStatus } from '@/platform/battery';
import type { FileStore } from '@/platform/file-store';
import { UserFacingError } from '@/platform/user-facing-error';

export const MAX_DURATION_MS = MAX_RECORDING_DURATION_SEC * 1000;
export const DURATION_WARNING_MS = MAX_DURATION_MS - 10 * 60 * 1000;
export const LOW_FREE_SPACE_BYTES = 200e6;

const LOW_BATTERY_PERCENT = 15;

export function isBatteryLow({ levelPercent, isCharging }: BatteryStatus): boolean {
  return !isCharging && levelPercent !== null && levelPercent <= LOW_BATTERY_PERCENT;
}

/** Returns how much a new capture may write. Rejects if that is nothing. */
export async function getMaxCaptureSizeBytes(fileStore: FileStore): Promise<number> {
  const maxSizeBytes = (await fileStore.getFreeSpaceBytes()) - MIN_FREE_SPACE_BYTES;
  if (maxSizeBytes <= 0) {
    throw new UserFacingError('Your phone is out of storage. Free up some space, then try again.');
  }
  return maxSizeBytes;
}
