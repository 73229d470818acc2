import { importAudioFile } from '@/files/import-audio-file';
import type { DeviceFile, DeviceInfo } from '@/platform/device-link';
import { type FileStore, runWithOpenFile } from '@/platform/file-store';
import type { Library } from '@/storage/library';
import { insertRecording } from '@/storage/recording-rows';
import { syncedFiles } from '@/storage/schema/devices';
import type { Recording } from '@/storage/schema/recordings';

import { DeviceError } from '../device-error';
import type { ReadDeviceFile } from './device-file-reader';
import { getBaseName, getRecordingDate } from './device-file-rules';
import { computeFingerprint } from './file-fingerprint';

/** Matches a title that a recorder numbered, such as "REC001" or "240115_0930". */
const GENERATED_TITLE_PATTERN = /^[A-Z]*[\d_-]+$/;

interface DeviceImportOptions {
  library: Library;
  device: DeviceInfo;
  /** A value of `Platform.OS`. */
  platform: string;
  readDeviceFile: ReadDeviceFile;
  onProgress: (receivedBytes: number) => void;
}

async function downloadFile(
  file: DeviceFile,
  path: string,
  { library: { fileStore }, readDeviceFile, onProgress }: DeviceImportOptions,
): Promise<void> {
  let receivedBytes = 0;
  await runWithOpenFile(fileStore.openWriter(path), (writer) =>
    readDeviceFile(file, {
      offsetBytes: 0,
      lengthBytes: file.sizeBytes,
      async onBytes(bytes) {
        await writer.appendBytes(bytes);
        receivedBytes += bytes.length;
        onProgress(receivedBytes);
      },
    }),
  );
  const storedBytes = await fileStore.getSizeBytes(path);
  if (storedBytes !== file.sizeBytes) {
    throw new DeviceError('sizeMismatch', `Stored ${storedBytes} of ${file.sizeBytes} bytes`);
  }
}

function computeLocalFingerprint(
  device: DeviceInfo,
  fileStore: FileStore,
  path: string,
): Promise<number> {
  return runWithOpenFile(fileStore.openReader(path), (reader) =>
    computeFingerprint(device, reader.sizeBytes, async ({ offsetBytes, lengthBytes, onBytes }) =>
      onBytes(await reader.readRange(offsetBytes, lengthBytes)),
    ),
  );
}

/** Adds the recording and its `syncedFiles` row together. A failure leaves no file and no row. */
export function importDeviceFile(
  file: DeviceFile,
  options: DeviceImportOptions,
): Promise<Recording> {
  const { library, device, platform } = options;
  let fingerprint: number;
  const source = {
    name: getBaseName(file),
    sizeBytes: file.sizeBytes,
    async saveToPath(path: string) {
      await downloadFile(file, path, options);
      // The import can remux the file, so this is the last point at which it has the device's bytes.
      fingerprint = await computeLocalFingerprint(device, library.fileStore, path);
    },
  };

  return importAudioFile(library, source, platform, async (fields) => {
    const now = new Date();
    return library.database.transaction(async (transaction) => {
      const recording = await insertRecording(transaction, {
        ...fields,
        hasDefaultTitle: fields.title === undefined || GENERATED_TITLE_PATTERN.test(fields.title),
        source: 'device',
        deviceId: device.serial,
        createdAt: getRecordingDate(file, now),
      });
      await transaction.insert(syncedFiles).values({
        deviceId: device.serial,
        deviceFileName: file.name,
        sizeBytes: file.sizeBytes,
        fingerprint,
        deviceTimestamp: file.timestamp,
        recordingId: recording.id,
        syncedAt: now,
      });
      return recording;
    });
  });
}
