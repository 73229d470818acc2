import { playbackPositions } from '@/storage/schema/recordings';
import { useLibraryQuery } from '@/storage/use-library-query';

import { getSavedPositionMs } from './playback-queries';

export function useSavedPositionMs(recordingId: string): number {
  const { data: savedPositionMs = 0 } = useLibraryQuery({
    key: ['savedPosition', recordingId],
    tables: [playbackPositions],
    load: (database) => getSavedPositionMs(database, recordingId),
  });
  return savedPositionMs;
}
