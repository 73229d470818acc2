import { useEffect } from 'react';

import { logFailure } from '@/platform/log-failure';
import { useLibrary } from '@/storage/use-library';

import { requestVoiceprintSync } from './voiceprint-sync';

/** Queues a synchronisation when the calling component mounts. */
export function useVoiceprintSync(): void {
  const { database } = useLibrary();
  useEffect(() => {
    void logFailure('Queueing the voiceprintSync job', requestVoiceprintSync(database));
  }, [database]);
}
