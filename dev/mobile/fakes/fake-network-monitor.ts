import { createStore } from 'zustand/vanilla';

import { RequestError } from '@/api/request-error';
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

/** Fails a fake server's call as a real one fails while the phone is offline. */
export function assertOnline(networkMonitor: NetworkMonitor): void {
  if (!networkMonitor.isOnline()) {
    throw new RequestError({ kind: 'unreachable' });
  }
}
