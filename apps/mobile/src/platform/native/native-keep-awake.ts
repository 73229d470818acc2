import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../keep-awake';

export const nativeKeepAwake: KeepAwake = {
  setEnabled: (isEnabled, tag) =>
    isEnabled ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag),
};
