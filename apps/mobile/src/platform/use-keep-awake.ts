import { useEffect } from 'react';

import { useServices } from './services';

function logKeepAwakeFailure(error: unknown): void {
  console.warn('Changing keep-awake failed', error);
}

/** Keeps the screen on while `isEnabled`, because iOS suspends the app when the screen locks. */
export function useKeepAwake(isEnabled: boolean, tag: string): void {
  const { keepAwake } = useServices();
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    keepAwake.setEnabled(true, tag).catch(logKeepAwakeFailure);
    return () => void keepAwake.setEnabled(false, tag).catch(logKeepAwakeFailure);
  }, [isEnabled, keepAwake, tag]);
}
