import type { ReactNode } from 'react';

import { useVoiceprintSync } from './use-voiceprint-sync';

/** Synchronises the voiceprints at each sign-in and app start. */
export function VoiceprintSyncProvider({ children }: { children: ReactNode }): ReactNode {
  useVoiceprintSync();
  return children;
}
