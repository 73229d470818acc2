import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/platform/network-monitor';

export function createFakeNetworkMonitor(): NetworkMonitor & {
  setOnline: (isOnline: boolean) => void;
} {
  const onlineStore = createStore(() => true);
  return {
    isOnline: onlineStore.getState,
    subscribe: onlineStore.subscribe,
    setOnline: onlineStore.setState,
  };
}
