import { useEffect } from 'react';

import { useLibrary } from '@/storage/use-library';

import { requestVoiceprintSync } from './voiceprint-sync';

/** Queues a synchronisation when the calling component mounts. */
export function useVoiceprintSync(): void {
  const { database } = useLibrary();
  useEffect(() => {
    requestVoiceprintSync(database).catch((error: unknown) =>
      console.warn('The voiceprintSync job could not be stored', error),
    );
  }, [database]);
}
