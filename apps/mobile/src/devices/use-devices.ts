import { createContext } from 'react';
import { useStore } from 'zustand';

import { useForegroundStore } from '@/platform/use-foreground-store';
import { useRequiredContext } from '@/platform/use-required-context';

import type { DeviceDependencies } from './device-pairing';
import type { SyncController } from './sync/sync-controller';
import type { SyncState } from './sync/sync-state';

interface Devices extends DeviceDependencies {
  syncController: SyncController;
}

export const DevicesContext = createContext<Devices | null>(null);

export function useDevices(): Devices {
  return useRequiredContext(DevicesContext, 'DevicesContext');
}

export function useReachableDeviceIds(): string[] {
  return useStore(useDevices().finder.reachableIdStore);
}

export function useSyncState<Value>(select: (state: SyncState) => Value): Value {
  return useForegroundStore(useDevices().syncController.store, select);
}
