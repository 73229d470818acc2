import { createStore, type StoreApi } from 'zustand/vanilla';

import { DeviceError, isDeviceError } from '../device-error';
import { connectDevice, deleteLocalPairing } from '../device-pairing';
import { getDevice, updateDevice } from '../device-rows';
import { isBatteryLow } from '../device-status';
import { type SyncDependencies, syncFiles } from './sync-files';
import { IDLE_SYNC_STATE, isSyncActive, type SyncState } from './sync-state';

interface SyncOptions {
  /** Set once the user has seen the warning of the phase `lowBattery`. */
  allowsLowBattery?: boolean;
}

/** Runs one sync at a time, independently of any screen. */
export interface SyncController {
  store: StoreApi<SyncState>;
  /** Resolves when the sync has ended, with its outcome in `store`. Ignored during another sync. */
  startSync(deviceId: string, options?: SyncOptions): Promise<void>;
  cancelSync(): void;
  /** Clears the outcome of the last sync; does nothing while one is running. */
  clearOutcome(): void;
}

export function createSyncController(dependencies: SyncDependencies): SyncController {
  const { library, deviceLink } = dependencies;
  const store = createStore(() => IDLE_SYNC_STATE);
  let abortController = new AbortController();

  async function runSync(deviceId: string, { allowsLowBattery }: SyncOptions, signal: AbortSignal) {
    const storedDevice = await getDevice(library.database, deviceId);
    if (!storedDevice?.paired) {
      throw new DeviceError('unpaired');
    }
    const device = await connectDevice(dependencies, storedDevice, signal);
    if (isBatteryLow(device.batteryPct) && !allowsLowBattery) {
      return 'lowBattery';
    }
    try {
      await syncFiles(dependencies, device, store, signal);
    } catch (error) {
      if (isDeviceError(error, 'unpaired')) {
        await deleteLocalPairing(dependencies, deviceId);
      }
      throw error;
    }
    await updateDevice(library.database, deviceId, { lastSyncAt: new Date() });
    return 'finished';
  }

  return {
    store,
    async startSync(deviceId, options = {}) {
      if (isSyncActive(store.getState())) {
        return;
      }
      abortController = new AbortController();
      const { signal } = abortController;
      store.setState({ ...IDLE_SYNC_STATE, deviceId, phase: 'connecting' });
      try {
        const phase = await deviceLink.runOnLocalNetwork(() => runSync(deviceId, options, signal));
        store.setState({ phase });
      } catch (error) {
        store.setState(signal.aborted ? { phase: 'cancelled' } : { phase: 'failed', error });
      }
    },
    cancelSync: () => abortController.abort(),
    clearOutcome() {
      if (!isSyncActive(store.getState())) {
        store.setState(IDLE_SYNC_STATE);
      }
    },
  };
}
