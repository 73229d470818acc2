import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { StoreApi } from 'zustand/vanilla';

/**
 * Like zustand's `useStore`, but defers re-rendering while the app is in the background. Android
 * queues each render's view updates in memory until the app returns, which can take hours.
 */
export function useForegroundStore<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
): Value {
  const subscribe = useCallback(
    (listener: () => void) => {
      function notifyInForeground() {
        if (AppState.currentState !== 'background') {
          listener();
        }
      }

      const unsubscribeFromStore = store.subscribe(notifyInForeground);
      const appStateSubscription = AppState.addEventListener('change', notifyInForeground);
      return () => {
        unsubscribeFromStore();
        appStateSubscription.remove();
      };
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
