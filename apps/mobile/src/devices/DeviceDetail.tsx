import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Device } from '@/storage/schema/devices';

import { pairDevice } from './device-pairing';
import { DeviceAction } from './DeviceAction';
import { DeviceErrorBanner } from './DeviceErrorBanner';
import { DeviceInfoSections } from './DeviceInfoSections';
import { isSyncActive } from './sync/sync-state';
import { SyncSection } from './sync/SyncSection';
import { UnpairSection } from './UnpairSection';
import { useDevices, useReachableDeviceIds, useSyncState } from './use-devices';

const PAIRING_HINTS = {
  earmark: 'Put the recorder in pairing mode first. Pairing lets this phone copy its recordings.',
  flashAir: "Pairing is saved only on this phone. Anyone on the card's Wi-Fi can read its files.",
};

export function DeviceDetail({ device }: { device: Device }) {
  const devices = useDevices();
  const { finder, syncController } = devices;
  const isReachable = useReachableDeviceIds().includes(device.id);
  const isSyncing = useSyncState(isSyncActive);
  const [wasSyncingOnMount] = useState(isSyncing);
  const syncError = useSyncState((state) => (state.deviceId === device.id ? state.error : null));

  const infoRefresh = useQuery({
    queryKey: ['deviceInfo', device.id],
    queryFn: () => finder.locateDevice(device),
    enabled: !wasSyncingOnMount,
  });
  const pairing = useMutation({
    onMutate: () => syncController.clearOutcome(),
    mutationFn: () => pairDevice(devices, device),
  });
  useEffect(() => () => syncController.clearOutcome(), [syncController]);

  const actionError = pairing.error ?? syncError;
  const showsRefreshError =
    infoRefresh.isError && !isReachable && !isSyncing && actionError === null;

  return (
    <>
      {actionError !== null && <DeviceErrorBanner error={actionError} />}
      {showsRefreshError && (
        <DeviceErrorBanner error={infoRefresh.error} onRetry={() => void infoRefresh.refetch()} />
      )}
      {device.paired ? (
        <SyncSection device={device} />
      ) : (
        <DeviceAction
          icon="pair"
          title="Pair"
          hint={PAIRING_HINTS[device.protocol]}
          loading={pairing.isPending}
          disabled={isSyncing}
          onPress={() => pairing.mutate()}
        />
      )}
      <DeviceInfoSections device={device} />
      {device.paired && <UnpairSection device={device} disabled={isSyncing} />}
    </>
  );
}
