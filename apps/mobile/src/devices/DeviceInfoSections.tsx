import { GroupedRow } from '@/components/GroupedRow';
import { GroupedSection } from '@/components/GroupedSection';
import { ProgressBar } from '@/components/ProgressBar';
import type { Device } from '@/storage/schema/devices';

import { BatteryIcon } from './BatteryIcon';
import { formatBattery, formatStorage, getStorageFraction } from './device-status';
import { useReachableDeviceIds } from './use-devices';

export function DeviceInfoSections({ device }: { device: Device }) {
  const isReachable = useReachableDeviceIds().includes(device.id);
  return (
    <>
      <GroupedSection header={isReachable ? 'Status' : 'Last known status'}>
        <GroupedRow icon="phone" title="Pairing" value={device.paired ? 'Paired' : 'Not paired'} />
        <GroupedRow
          leading={<BatteryIcon batteryPct={device.batteryPct} />}
          title="Battery"
          value={formatBattery(device)}
        />
        <GroupedRow icon="storage" title="Storage" value={formatStorage(device)}>
          <ProgressBar fraction={getStorageFraction(device)} accessibilityLabel="Storage used" />
        </GroupedRow>
      </GroupedSection>
      <GroupedSection header="About">
        <GroupedRow title="Model" value={device.model} />
        <GroupedRow title="Firmware" value={device.firmware} />
        <GroupedRow title="Serial number" value={device.id} />
        <GroupedRow title="Address" value={device.ip} />
      </GroupedSection>
    </>
  );
}
