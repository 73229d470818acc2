import { AppState } from 'react-native';

const MAX_BLOCKING_MS = 30;

let lastYieldMs = 0;

/**
 * Lets pending renders and touches run between synchronous file operations. Android stops timers
 * in the background, so this never waits for one there.
 */
export async function yieldToRenderer(): Promise<void> {
  if (AppState.currentState !== 'active' || performance.now() - lastYieldMs < MAX_BLOCKING_MS) {
    return;
  }
  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', resumeOperation);
    setTimeout(resumeOperation, 0);

    function resumeOperation() {
      subscription.remove();
      resolve();
    }
  });
  lastYieldMs = performance.now();
}
