import { formatCount } from '@/formatting/format-quantity';
import type { DeviceFile } from '@/platform/device-link';

import type { SyncState } from './sync-state';

const OUTCOME_TITLES: Partial<Record<SyncState['phase'], string>> = {
  cancelled: 'Sync cancelled',
  failed: 'Sync stopped',
  lowBattery: "The recorder's battery is low",
};

function sumSizeBytes(files: DeviceFile[]): number {
  return files.reduce((sizeBytes, file) => sizeBytes + file.sizeBytes, 0);
}

export function getOverallProgress({ newFiles, fileIndex, fileReceivedBytes }: SyncState) {
  return {
    completedBytes: sumSizeBytes(newFiles.slice(0, fileIndex)) + fileReceivedBytes,
    totalBytes: sumSizeBytes(newFiles),
  };
}

export function formatSyncOutcome({ phase, importedCount, failures }: SyncState) {
  const title = OUTCOME_TITLES[phase] ?? 'Sync finished';
  const importedText = `${formatCount(importedCount, 'file')} imported`;
  if (failures.length > 0) {
    return { title, detail: `${importedText}, ${failures.length} failed` };
  }
  if (importedCount > 0) {
    return { title, detail: importedText };
  }
  return { title, detail: phase === 'finished' ? 'No new files' : 'No files imported' };
}
