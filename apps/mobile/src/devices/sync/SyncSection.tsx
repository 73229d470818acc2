import { Dialog } from '@/components/Dialog';
import { formatDateTime } from '@/formatting/format-date';
import type { Device } from '@/storage/schema/devices';

import { formatBattery } from '../device-status';
import { DeviceAction } from '../DeviceAction';
import { useDevices, useSyncState } from '../use-devices';
import { isSyncActive } from './sync-state';
import { SyncOutcome } from './SyncOutcome';
import { SyncProgress } from './SyncProgress';

export function SyncSection({ device }: { device: Device }) {
  const { syncController } = useDevices();
  const syncState = useSyncState((state) => state);
  const isOwnSync = syncState.deviceId === device.id;
  const isSyncing = isSyncActive(syncState);

  if (isOwnSync && isSyncing) {
    return <SyncProgress syncState={syncState} onCancel={() => syncController.cancelSync()} />;
  }

  const lastSyncText = device.lastSyncAt
    ? `Last synced ${formatDateTime(device.lastSyncAt)}.`
    : 'Copies new recordings to Files and leaves them on the recorder.';
  const dismissWarning = () => syncController.clearOutcome();
  return (
    <>
      <DeviceAction
        icon="sync"
        title="Sync files"
        hint={isSyncing ? 'Another device is syncing.' : lastSyncText}
        disabled={isSyncing}
        onPress={() => void syncController.startSync(device.id)}
      />
      {isOwnSync && syncState.phase !== 'lowBattery' && <SyncOutcome syncState={syncState} />}
      {isOwnSync && syncState.phase === 'lowBattery' && (
        <Dialog
          title="Recorder battery low"
          message={`The recorder has ${formatBattery(device)} battery left and may turn off while syncing. Charge it first if you can.`}
          actions={[
            { title: 'Cancel', onPress: dismissWarning },
            {
              title: 'Sync anyway',
              emphasis: 'primary',
              onPress: () => void syncController.startSync(device.id, { allowsLowBattery: true }),
            },
          ]}
          onClose={dismissWarning}
        />
      )}
    </>
  );
}
