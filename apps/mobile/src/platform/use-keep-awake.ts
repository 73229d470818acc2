import { useEffect } from 'react';

import { logFailure } from './log-failure';
import { useServices } from './services';

/** Keeps the screen on while `isEnabled`, because iOS suspends the app when the screen locks. */
export function useKeepAwake(isEnabled: boolean, tag: string): void {
  const { keepAwake } = useServices();
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    void logFailure('Enabling keep-awake', keepAwake.setEnabled(true, tag));
    return () => void logFailure('Disabling keep-awake', keepAwake.setEnabled(false, tag));
  }, [isEnabled, keepAwake, tag]);
}
