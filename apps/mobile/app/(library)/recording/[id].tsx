import { useLocalSearchParams } from 'expo-router';

import { DETAIL_TABS } from '@/recording-detail/open-recording';
import { RecordingDetailScreen } from '@/recording-detail/RecordingDetailScreen';

export default function RecordingDetailRoute() {
  const { id, tab, startMs, segmentId, query } = useLocalSearchParams<{
    id: string;
    tab?: string;
    startMs?: string;
    segmentId?: string;
    query?: string;
  }>();
  return (
    <RecordingDetailScreen
      id={id}
      tab={DETAIL_TABS.find((knownTab) => knownTab === tab)}
      startMs={startMs === undefined ? undefined : Number(startMs) || 0}
      segmentId={segmentId}
      query={query}
    />
  );
}
