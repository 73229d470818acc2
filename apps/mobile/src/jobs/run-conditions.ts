import { createStore, type StoreApi } from 'zustand/vanilla';

import { RequestError } from '@/api/request-error';

interface ConditionState {
  isOnline: boolean;
  isInForeground: boolean;
}

export type RunConditions = StoreApi<ConditionState>;

export function createRunConditions(): RunConditions {
  return createStore<ConditionState>(() => ({ isOnline: true, isInForeground: true }));
}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new RequestError({ kind: 'cancelled' });
  }
}

/** Resolves when `conditions` change or after `timeoutMs`, and rejects when `signal` aborts. */
export async function waitForConditionChange(
  conditions: RunConditions,
  signal: AbortSignal,
  timeoutMs?: number,
): Promise<void> {
  assertNotAborted(signal);
  await new Promise<void>((resolve) => {
    const timer = timeoutMs === undefined ? undefined : setTimeout(stopWaiting, timeoutMs);
    const unsubscribe = conditions.subscribe(stopWaiting);
    signal.addEventListener('abort', stopWaiting);

    function stopWaiting() {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', stopWaiting);
      resolve();
    }
  });
  assertNotAborted(signal);
}
