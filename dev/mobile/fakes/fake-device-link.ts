import { DeviceError } from '@/devices/device-error';
import type { DeviceConnection, DeviceInfo, DeviceLink } from '@/platform/device-link';

import { createNumberedFiles } from '../../recorder/noise-file';
import { createStandInDevice, getReportedInfo } from '../../recorder/stand-in-device';
import { createFakeLocalNetwork } from './fake-local-network';

const DEVICE_ADDRESS = 'recorder.test';
const PAIRING_TOKEN = 'fake-pairing-token';

/** Serves one device with two files from memory. */
export function createFakeDeviceLink(): DeviceLink {
  const device = createStandInDevice(createNumberedFiles(2, 80_000));

  async function identifyDevice(address: string): Promise<DeviceInfo> {
    if (address !== DEVICE_ADDRESS) {
      throw new DeviceError('unreachable');
    }
    return { ...getReportedInfo(device), protocol: 'earmark', address };
  }

  function getFiles({ pairingToken }: DeviceConnection) {
    if (!device.pairingTokens.has(pairingToken ?? '')) {
      throw new DeviceError('unpaired');
    }
    return device.files;
  }

  return {
    ...createFakeLocalNetwork([DEVICE_ADDRESS]),
    identifyDevice,
    getInfo: ({ address }) => identifyDevice(address),
    async pairDevice() {
      device.pairingTokens.add(PAIRING_TOKEN);
      return PAIRING_TOKEN;
    },
    unpairDevice: async () => device.pairingTokens.clear(),
    listFiles: async (connection) => ({ files: getFiles(connection), unreadableEntryCount: 0 }),
    async readFile(connection, { name }, { offsetBytes, lengthBytes, onBytes }) {
      const file = getFiles(connection).find((candidate) => candidate.name === name);
      if (!file) {
        throw new DeviceError('fileUnavailable');
      }
      await onBytes(file.readRange(offsetBytes, lengthBytes));
    },
  };
}
