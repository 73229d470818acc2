import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { showToast } from '@/components/toast-store';
import { useServices } from '@/platform/services';
import { useKeepAwake } from '@/platform/use-keep-awake';
import { useLibrary } from '@/storage/use-library';

import { type BackupController, createBackupController } from './backup-controller';
import { BackupControllerContext } from './use-backup-controller';

/** Reports an outcome to a user who is on another screen. */
function useOutcomeToast({ store }: BackupController): void {
  const isOnBackupScreen = usePathname() === '/backup';
  useEffect(
    () =>
      store.subscribe(({ outcome }, previousState) => {
        if (!isOnBackupScreen && outcome && outcome !== previousState.outcome) {
          showToast(outcome.title, { title: 'Details', onPress: () => router.push('/backup') });
        }
      }),
    [isOnBackupScreen, store],
  );
}

export function BackupProvider({ children }: { children: ReactNode }) {
  const { computeSha256, externalStorage } = useServices();
  const library = useLibrary();
  const [controller] = useState(() =>
    createBackupController({ library, computeSha256, externalStorage, platform: Platform.OS }),
  );
  const isRunning = useStore(controller.store, ({ operation }) => operation !== null);

  useKeepAwake(isRunning, 'backup');
  useOutcomeToast(controller);
  useEffect(() => {
    void controller.recoverFromInterruption();
    return () => controller.cancelOperation();
  }, [controller]);

  return <BackupControllerContext value={controller}>{children}</BackupControllerContext>;
}
