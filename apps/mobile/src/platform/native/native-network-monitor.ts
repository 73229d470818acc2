import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '../network-monitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  const onlineStore = createStore(() => true);

  // `isInternetReachable` is ignored because a self-hosted server can be on a network without internet.
  function storeNetworkState({ isConnected }: NetworkState) {
    onlineStore.setState(isConnected !== false);
  }

  function refreshNetworkState() {
    void getNetworkStateAsync().then(storeNetworkState);
  }

  addNetworkStateListener(storeNetworkState);
  // A suspended app receives no network events.
  AppState.addEventListener('change', refreshNetworkState);
  refreshNetworkState();

  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}
