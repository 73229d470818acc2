export interface NetworkMonitor {
  /** Returns whether the phone has a network connection; the server may still be unreachable. */
  isOnline: () => boolean;
  /** Calls `listener` when `isOnline` changes, and returns the function that unsubscribes it. */
  subscribe: (listener: () => void) => () => void;
}
