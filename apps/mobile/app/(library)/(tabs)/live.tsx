import { useLocalSearchParams } from 'expo-router';

import { LiveScreen } from '@/live/LiveScreen';

export default function LiveRoute() {
  const { mode, start } = useLocalSearchParams<{ mode?: string; start?: string }>();
  return <LiveScreen mode={mode === 'translate' ? mode : 'note'} startsAtOnce={start === '1'} />;
}
