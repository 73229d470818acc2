import { segments } from '@/storage/schema/transcripts';
import { useLibraryQuery } from '@/storage/use-library-query';

import { listSegments } from './segment-rows';

export function useSegments(recordingId: string) {
  return useLibraryQuery({
    key: ['segments', recordingId],
    tables: [segments],
    load: (database) => listSegments(database, recordingId),
  });
}
