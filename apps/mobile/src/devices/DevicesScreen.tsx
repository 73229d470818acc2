import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { GroupedRow } from '@/components/GroupedRow';
import { GroupedSection } from '@/components/GroupedSection';
import { NameDialog } from '@/components/NameDialog';
import { Screen } from '@/components/Screen';
import { type Device, devices } from '@/storage/schema/devices';
import { useLibraryQuery } from '@/storage/use-library-query';

import { deviceAddressSchema } from './device-address';
import { listDevices } from './device-rows';
import { DeviceErrorBanner } from './DeviceErrorBanner';
import { DeviceRow } from './DeviceRow';
import { isSyncActive } from './sync/sync-state';
import { useDevices, useReachableDeviceIds, useSyncState } from './use-devices';

export function DevicesScreen() {
  const { finder } = useDevices();
  const reachableIds = useReachableDeviceIds();
  const isSyncing = useSyncState(isSyncActive);
  const [isEnteringAddress, setIsEnteringAddress] = useState(false);
  const search = useMutation({ mutationFn: () => finder.searchDevices() });
  const deviceQuery = useLibraryQuery({ key: ['devices'], tables: [devices], load: listDevices });

  const listedDevices = (deviceQuery.data ?? []).filter(
    (device) => device.paired || reachableIds.includes(device.id),
  );
  const error = search.error ?? deviceQuery.error;

  async function addDevice(address: string) {
    const { serial } = await finder.addDevice(address);
    router.push({ pathname: '/devices/[id]', params: { id: serial } });
  }

  return (
    <Screen title="Devices" background="grouped">
      <GroupedSection>
        <GroupedRow
          icon="search"
          title={search.isPending ? 'Searching…' : 'Search'}
          loading={search.isPending}
          disabled={isSyncing}
          onPress={() => search.mutate()}
        />
        <GroupedRow
          icon="link"
          title="Enter address"
          disabled={isSyncing}
          onPress={() => setIsEnteringAddress(true)}
        />
      </GroupedSection>
      {error && <DeviceErrorBanner error={error} />}
      <DeviceSection header="Paired" rows={listedDevices.filter((device) => device.paired)} />
      <DeviceSection header="Found" rows={listedDevices.filter((device) => !device.paired)} />

      {search.isIdle && deviceQuery.isSuccess && listedDevices.length === 0 && (
        <EmptyState
          icon="device"
          title="Sync from a recorder"
          message="Turn on a compatible recorder, or one with a FlashAir SD card, then tap Search."
        />
      )}
      {search.isSuccess && reachableIds.length === 0 && (
        <EmptyState
          icon="wifi"
          title="No devices found"
          message="Join your recorder's hotspot in your phone's Wi-Fi settings, or put both on the same Wi-Fi, then search again."
        />
      )}
      {isEnteringAddress && (
        <NameDialog
          title="Enter address"
          message="Look for it in your recorder's Wi-Fi settings."
          label="Address"
          schema={deviceAddressSchema}
          submitTitle="Connect"
          inputProps={{ inputMode: 'url', autoCapitalize: 'none', autoCorrect: false }}
          onSubmit={addDevice}
          onClose={() => setIsEnteringAddress(false)}
        />
      )}
    </Screen>
  );
}

function DeviceSection({ header, rows }: { header: string; rows: Device[] }) {
  if (rows.length === 0) {
    return null;
  }
  return (
    <GroupedSection header={header}>
      {rows.map((device) => (
        <DeviceRow key={device.id} device={device} />
      ))}
    </GroupedSection>
  );
}
