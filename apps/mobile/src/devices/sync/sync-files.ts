import type { StoreApi } from 'zustand/vanilla';

import { getErrorMessage } from '@/api/error-messages';
import type { DeviceFile } from '@/platform/device-link';
import type { Recording } from '@/storage/schema/recordings';

import { isDeviceError } from '../device-error';
import type { ConnectedDevice, DeviceDependencies } from '../device-pairing';
import { createDeviceFileReader } from './device-file-reader';
import { selectAudioFiles } from './device-file-rules';
import { importDeviceFile } from './import-device-file';
import { loadSyncHistory } from './sync-history';
import type { SyncState } from './sync-state';

const PROGRESS_INTERVAL_MS = 100;

export interface SyncDependencies extends DeviceDependencies {
  /** A value of `Platform.OS`. */
  platform: string;
  onImported: (recording: Recording) => void;
}

/** Imports the device's new files in order. Rejects only for a failure that affects all files. */
export async function syncFiles(
  { library, deviceLink, platform, onImported }: SyncDependencies,
  device: ConnectedDevice,
  store: StoreApi<SyncState>,
  signal: AbortSignal,
): Promise<void> {
  const readDeviceFile = createDeviceFileReader(deviceLink, device, signal);
  let lastProgressMs = 0;

  function reportProgress(fileReceivedBytes: number) {
    if (performance.now() - lastProgressMs >= PROGRESS_INTERVAL_MS) {
      lastProgressMs = performance.now();
      store.setState({ fileReceivedBytes });
    }
  }

  function handleFileError(file: DeviceFile, error: unknown) {
    if (signal.aborted || isDeviceError(error, 'unreachable', 'unpaired', 'busy')) {
      throw error;
    }
    const failure = { file, message: getErrorMessage(error) };
    store.setState(({ failures }) => ({ failures: [...failures, failure] }));
  }

  async function findNewFiles(): Promise<DeviceFile[]> {
    const { files, unreadableEntryCount } = await deviceLink.listFiles(device, signal);
    store.setState({ unreadableEntryCount });
    const listedFiles = selectAudioFiles(files);
    const { database } = library;
    const history = await loadSyncHistory({ database, device, listedFiles, readDeviceFile });
    const newFiles: DeviceFile[] = [];
    for (const file of listedFiles) {
      try {
        if (!(await history.hasFile(file))) {
          newFiles.push(file);
        }
      } catch (error) {
        handleFileError(file, error);
      }
    }
    return newFiles;
  }

  store.setState({ phase: 'checking' });
  const newFiles = await findNewFiles();
  const importOptions = { library, device, platform, readDeviceFile, onProgress: reportProgress };

  for (const [fileIndex, file] of newFiles.entries()) {
    store.setState({ phase: 'downloading', newFiles, fileIndex, fileReceivedBytes: 0 });
    try {
      const recording = await importDeviceFile(file, importOptions);
      store.setState(({ importedCount }) => ({ importedCount: importedCount + 1 }));
      onImported(recording);
    } catch (error) {
      handleFileError(file, error);
    }
  }
}
