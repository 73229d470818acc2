import { useLocalSearchParams } from 'expo-router';

import { AskScreen } from '@/ask/AskScreen';

export default function AskRoute() {
  const { recordingId } = useLocalSearchParams<{ recordingId?: string }>();
  return <AskScreen recordingId={recordingId} />;
}
