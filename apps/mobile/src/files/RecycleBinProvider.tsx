import { type ReactNode, useEffect } from 'react';

import { logFailure } from '@/platform/log-failure';
import { useLibrary } from '@/storage/use-library';

import { purgeExpiredRecordings } from './recycle-bin';

/** Purges expired recordings when the account's library opens. A failure is retried at the next launch. */
export function RecycleBinProvider({ children }: { children: ReactNode }) {
  const library = useLibrary();

  useEffect(() => {
    void logFailure('Purging expired recordings', purgeExpiredRecordings(library, new Date()));
  }, [library]);

  return children;
}
