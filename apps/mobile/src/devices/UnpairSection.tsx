import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { GroupedRow } from '@/components/GroupedRow';
import { GroupedSection } from '@/components/GroupedSection';
import { showToast } from '@/components/toast-store';
import type { Device } from '@/storage/schema/devices';

import { unpairDevice } from './device-pairing';
import { useDevices } from './use-devices';

export function UnpairSection({ device, disabled }: { device: Device; disabled: boolean }) {
  const devices = useDevices();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmUnpairing() {
    devices.syncController.clearOutcome();
    const { isRevoked } = await unpairDevice(devices, device);
    if (!isRevoked) {
      showToast("Unpaired on this phone. The recorder couldn't be reached and may still list it.");
    }
  }

  return (
    <>
      <GroupedSection>
        <GroupedRow
          icon="unpair"
          title="Unpair"
          destructive
          disabled={disabled}
          onPress={() => setIsConfirming(true)}
        />
      </GroupedSection>
      {isConfirming && (
        <ConfirmDialog
          title={`Unpair ${device.model}?`}
          message="Recordings that you've synced stay on this phone."
          confirmTitle="Unpair"
          destructive
          onConfirm={confirmUnpairing}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
