import { useLocalSearchParams } from 'expo-router';

import { DeviceScreen } from '@/devices/DeviceScreen';

export default function DeviceRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DeviceScreen deviceId={id} />;
}
