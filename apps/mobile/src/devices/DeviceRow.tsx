import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { GroupedRow } from '@/components/GroupedRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { Device } from '@/storage/schema/devices';

import { BatteryIcon } from './BatteryIcon';
import { formatBattery, formatStorage, getStorageFraction } from './device-status';
import { isSyncActive } from './sync/sync-state';
import { useReachableDeviceIds, useSyncState } from './use-devices';

export function DeviceRow({ device }: { device: Device }) {
  const isReachable = useReachableDeviceIds().includes(device.id);
  const isSyncing = useSyncState((state) => state.deviceId === device.id && isSyncActive(state));
  const locationText = isReachable ? device.ip : `Last seen at ${device.ip}`;

  return (
    <GroupedRow
      icon={device.protocol === 'flashAir' ? 'sdCard' : 'device'}
      title={device.model}
      subtitle={isSyncing ? 'Syncing…' : locationText}
      accessibilityLabel={`${device.model}, battery ${formatBattery(device)}, ${formatStorage(device)}`}
      chevron
      onPress={() => router.push({ pathname: '/devices/[id]', params: { id: device.id } })}
    >
      <ProgressBar fraction={getStorageFraction(device)} accessibilityLabel="Storage used" />
      <View style={styles.status}>
        <Text variant="caption" color="secondaryText">
          {formatStorage(device)}
        </Text>
        <View style={styles.battery}>
          <BatteryIcon batteryPct={device.batteryPct} size={18} />
          <Text variant="caption" color="secondaryText">
            {formatBattery(device)}
          </Text>
        </View>
      </View>
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    marginTop: 4,
  },
  battery: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
