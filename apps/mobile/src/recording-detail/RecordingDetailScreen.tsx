import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { SheetScreen } from '@/components/SheetScreen';

import { DoneButton } from './DoneButton';
import type { DetailLocation } from './open-recording';
import { RecordingDetail } from './RecordingDetail';
import { useRecording } from './use-recording';

export function RecordingDetailScreen(location: DetailLocation) {
  const query = useRecording(location.id);

  if (query.data && !query.data.deletedAt) {
    return <RecordingDetail recording={query.data} location={location} />;
  }
  return (
    <SheetScreen title="Recording" right={<DoneButton />}>
      {query.isSuccess ? (
        <EmptyState
          icon="trash"
          title="This recording was deleted"
          message="Deleted recordings stay in the recycle bin for 30 days."
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </SheetScreen>
  );
}
