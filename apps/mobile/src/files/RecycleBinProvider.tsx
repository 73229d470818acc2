import { type ReactNode, useEffect } from 'react';

import { useLibrary } from '@/storage/use-library';

import { purgeExpiredRecordings } from './recycle-bin';

/** Purges expired recordings when the account's library opens. A failure is retried at the next launch. */
export function RecycleBinProvider({ children }: { children: ReactNode }) {
  const library = useLibrary();

  useEffect(() => {
    purgeExpiredRecordings(library, new Date()).catch((error: unknown) => {
      console.warn('Purging expired recordings failed', error);
    });
  }, [library]);

  return children;
}
