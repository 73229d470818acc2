import { usePathname } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { showErrorToast, showToast } from '@/components/toast-store';
import { type Services, useServices } from '@/platform/services';
import { useKeepAwake } from '@/platform/use-keep-awake';
import type { Library } from '@/storage/library';
import { useLibrary } from '@/storage/use-library';
import { transcribeIfAutomatic } from '@/transcript/transcribe-if-automatic';

import { createDeviceFinder } from './device-finder';
import { createSyncController, type SyncController } from './sync/sync-controller';
import { isSyncActive } from './sync/sync-state';
import { formatSyncOutcome } from './sync/sync-summary';
import { DevicesContext } from './use-devices';

function createDevices({ deviceLink, secretStore }: Services, library: Library) {
  const finder = createDeviceFinder(library.database, deviceLink);
  const dependencies = { library, deviceLink, secretStore, finder };
  const syncController = createSyncController({
    ...dependencies,
    platform: Platform.OS,
    onImported: (recording) =>
      void transcribeIfAutomatic(library, recording.id).catch(showErrorToast),
  });
  return { ...dependencies, syncController };
}

/** Reports the end of a sync to a user who has left the device's screen. */
function useSyncOutcomeToast({ store }: SyncController): void {
  const isOnDeviceScreen = usePathname().startsWith('/devices/');
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (!isOnDeviceScreen && isSyncActive(previousState) && !isSyncActive(state)) {
          const { title, detail } = formatSyncOutcome(state);
          showToast(`${title}. ${detail}.`);
        }
      }),
    [isOnDeviceScreen, store],
  );
}

export function DevicesProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const library = useLibrary();
  const [devices] = useState(() => createDevices(services, library));
  const isSyncing = useStore(devices.syncController.store, isSyncActive);

  useKeepAwake(isSyncing, 'deviceSync');
  useSyncOutcomeToast(devices.syncController);
  useEffect(() => () => devices.syncController.cancelSync(), [devices]);

  return <DevicesContext value={devices}>{children}</DevicesContext>;
}
