import { bookmarks } from '@/storage/schema/recordings';
import { useLibraryQuery } from '@/storage/use-library-query';

import { listBookmarkPositionsMs } from './playback-queries';

export function useBookmarkPositionsMs(recordingId: string): number[] | undefined {
  return useLibraryQuery({
    key: ['bookmarkPositionsMs', recordingId],
    tables: [bookmarks],
    load: (database) => listBookmarkPositionsMs(database, recordingId),
  }).data;
}
