import { getRecording } from '@/storage/recording-rows';
import { recordings } from '@/storage/schema/recordings';
import { useLibraryQuery } from '@/storage/use-library-query';

export function useRecording(recordingId: string) {
  return useLibraryQuery({
    key: ['recording', recordingId],
    tables: [recordings],
    load: (database) => getRecording(database, recordingId),
  });
}
