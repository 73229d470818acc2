import { eq } from 'drizzle-orm';

import type { DeviceFile, DeviceInfo } from '@/platform/device-link';
import type { Database } from '@/storage/database';
import { type SyncedFile, syncedFiles } from '@/storage/schema/devices';

import type { ReadDeviceFile } from './device-file-reader';
import { findDistinctiveTimestamps } from './device-file-rules';
import { computeFingerprint } from './file-fingerprint';

interface SyncHistoryOptions {
  database: Database;
  device: DeviceInfo;
  listedFiles: DeviceFile[];
  readDeviceFile: ReadDeviceFile;
}

interface SyncHistory {
  /**
   * Returns whether a file with this name, size and content was imported. An unchanged timestamp
   * can spare the comparison of content; a changed one never makes a file new.
   */
  hasFile(file: DeviceFile): Promise<boolean>;
}

function getLookupKey(name: string, sizeBytes: number): string {
  return `${sizeBytes}/${name}`;
}

export async function loadSyncHistory({
  database,
  device,
  listedFiles,
  readDeviceFile,
}: SyncHistoryOptions): Promise<SyncHistory> {
  const distinctiveTimestamps = findDistinctiveTimestamps(listedFiles);
  const rows = await database
    .select()
    .from(syncedFiles)
    .where(eq(syncedFiles.deviceId, device.serial));
  const rowsByKey = new Map<string, SyncedFile[]>();
  for (const row of rows) {
    const key = getLookupKey(row.deviceFileName, row.sizeBytes);
    rowsByKey.set(key, [...(rowsByKey.get(key) ?? []), row]);
  }

  return {
    async hasFile(file) {
      const candidates = rowsByKey.get(getLookupKey(file.name, file.sizeBytes));
      if (!candidates) {
        return false;
      }
      const hasSameTimestamp = candidates.some((row) => row.deviceTimestamp === file.timestamp);
      if (hasSameTimestamp && distinctiveTimestamps.has(file.timestamp)) {
        return true;
      }
      const fingerprint = await computeFingerprint(device, file.sizeBytes, (options) =>
        readDeviceFile(file, options),
      );
      const match = candidates.find((row) => row.fingerprint === fingerprint);
      if (match && match.deviceTimestamp !== file.timestamp) {
        await database
          .update(syncedFiles)
          .set({ deviceTimestamp: file.timestamp })
          .where(eq(syncedFiles.recordingId, match.recordingId));
      }
      return match !== undefined;
    },
  };
}
