import type { DeviceFile } from '@/platform/device-link';

const ACTIVE_PHASES = ['connecting', 'checking', 'downloading'] as const;

interface FileFailure {
  file: DeviceFile;
  message: string;
}

/** The running sync, or the outcome of the last one. */
export interface SyncState {
  deviceId: string | null;
  phase:
    (typeof ACTIVE_PHASES)[number] | 'idle' | 'lowBattery' | 'finished' | 'cancelled' | 'failed';
  /** The files to import, in order. */
  newFiles: DeviceFile[];
  /** The index in `newFiles` of the file being downloaded. */
  fileIndex: number;
  fileReceivedBytes: number;
  importedCount: number;
  failures: FileFailure[];
  unreadableEntryCount: number;
  /** What ended the sync, in the phase `failed`. */
  error: unknown;
}

export const IDLE_SYNC_STATE: SyncState = {
  deviceId: null,
  phase: 'idle',
  newFiles: [],
  fileIndex: 0,
  fileReceivedBytes: 0,
  importedCount: 0,
  failures: [],
  unreadableEntryCount: 0,
  error: null,
};

export function isSyncActive({ phase }: SyncState): boolean {
  return ACTIVE_PHASES.some((activePhase) => activePhase === phase);
}
