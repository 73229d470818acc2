import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { devices } from '@/storage/schema/devices';
import { useLibraryQuery } from '@/storage/use-library-query';

import { getDevice } from './device-rows';
import { DeviceDetail } from './DeviceDetail';

export function DeviceScreen({ deviceId }: { deviceId: string }) {
  const deviceQuery = useLibraryQuery({
    key: ['device', deviceId],
    tables: [devices],
    load: (database) => getDevice(database, deviceId),
  });
  const device = deviceQuery.data;

  return (
    <Screen title={device?.model ?? 'Device'} background="grouped">
      {device === undefined && <QueryFallback query={deviceQuery} />}
      {device === null && (
        <EmptyState icon="device" title="Device not found" message="Go back and search for it." />
      )}
      {device && <DeviceDetail device={device} />}
    </Screen>
  );
}
