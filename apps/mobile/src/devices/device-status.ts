import { formatSize } from '@/formatting/format-quantity';
import type { Device } from '@/storage/schema/devices';

const LOW_BATTERY_PCT = 10;
const BYTES_PER_MB = 1e6;

export function isBatteryLow(batteryPct: number | null): boolean {
  return batteryPct !== null && batteryPct < LOW_BATTERY_PCT;
}

export function formatBattery({ batteryPct }: Device): string {
  return batteryPct === null ? 'Not reported' : `${batteryPct}%`;
}

export function formatStorage({ storageUsedMb, storageTotalMb }: Device): string {
  return `${formatSize(storageUsedMb * BYTES_PER_MB)} of ${formatSize(storageTotalMb * BYTES_PER_MB)} used`;
}

export function getStorageFraction({ storageUsedMb, storageTotalMb }: Device): number {
  return storageTotalMb > 0 ? storageUsedMb / storageTotalMb : 0;
}
