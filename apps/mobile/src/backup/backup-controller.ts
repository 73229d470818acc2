import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ExternalStorage } from '@/platform/external-storage';
import { logFailure } from '@/platform/log-failure';
import { UserFacingError } from '@/platform/user-facing-error';

import type { BackupContext, TransferProgress } from './backup-context';
import { createBackupFile, discardUnfinishedBackup } from './backup-file';
import {
  type BackupOperation,
  type BackupOutcome,
  describeBackup,
  describeCancellation,
  describeFailure,
  describeInterruptedBackup,
  describeRestore,
} from './backup-outcome';
import { restoreBackup } from './restore/restore-backup';
import { deleteStagedData } from './restore/staging';

interface BackupState {
  operation: BackupOperation | null;
  /** Null until the first bytes have been transferred. */
  progress: TransferProgress | null;
  outcome: BackupOutcome | null;
}

type BackupDependencies = Omit<BackupContext, 'signal' | 'onProgress'> & {
  externalStorage: ExternalStorage;
};

/** Runs one backup or restore at a time, independently of any screen. */
export interface BackupController {
  store: StoreApi<BackupState>;
  /** Cleans up after a backup or restore that was killed. An operation waits for it. */
  recoverFromInterruption(): Promise<void>;
  /** Shows the picker and resolves when the operation has ended. Ignored during another one. */
  startOperation(operation: BackupOperation): Promise<void>;
  cancelOperation(): void;
}

const IDLE_STATE: BackupState = { operation: null, progress: null, outcome: null };

export function createBackupController(dependencies: BackupDependencies): BackupController {
  const { library, externalStorage } = dependencies;
  const store = createStore(() => IDLE_STATE);
  let abortController = new AbortController();
  let recovery = Promise.resolve();

  async function runBackup(context: BackupContext): Promise<BackupOutcome | null> {
    const directory = await externalStorage.pickDirectory();
    return directory && describeBackup(await createBackupFile(context, directory));
  }

  async function runRestore(context: BackupContext): Promise<BackupOutcome | null> {
    const file = await externalStorage.pickFile();
    if (!file) {
      return null;
    }
    try {
      return describeRestore(await restoreBackup(context, file));
    } finally {
      await logFailure('Closing the backup file', file.close());
    }
  }

  async function runOperation(operation: BackupOperation, signal: AbortSignal) {
    const context: BackupContext = {
      ...dependencies,
      signal,
      onProgress: (progress) => store.setState({ progress }),
    };
    try {
      await recovery;
      return await (operation === 'backup' ? runBackup(context) : runRestore(context));
    } catch (error) {
      const discardedBackup = await discardUnfinishedBackup(library.database, externalStorage);
      if (signal.aborted) {
        return describeCancellation(operation, discardedBackup);
      }
      if (!(error instanceof UserFacingError)) {
        console.warn(`The ${operation} failed`, error);
      }
      return describeFailure(operation, discardedBackup, error);
    }
  }

  async function deleteInterruptedWork(): Promise<void> {
    await deleteStagedData(library);
    const discardedBackup = await discardUnfinishedBackup(library.database, externalStorage);
    if (discardedBackup) {
      store.setState({ outcome: describeInterruptedBackup(discardedBackup) });
    }
  }

  return {
    store,
    recoverFromInterruption() {
      recovery = logFailure('Recovering from an interrupted backup', deleteInterruptedWork());
      return recovery;
    },
    async startOperation(operation) {
      if (store.getState().operation !== null) {
        return;
      }
      abortController = new AbortController();
      store.setState({ ...IDLE_STATE, operation });
      try {
        store.setState({ outcome: await runOperation(operation, abortController.signal) });
      } finally {
        store.setState({ operation: null, progress: null });
      }
    },
    cancelOperation: () => abortController.abort(),
  };
}
