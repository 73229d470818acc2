import { useLocalSearchParams } from 'expo-router';

import { RecorderScreen } from '@/recording/RecorderScreen';

export default function RecorderRoute() {
  const { folderId } = useLocalSearchParams<{ folderId?: string }>();
  return <RecorderScreen folderId={folderId} />;
}
