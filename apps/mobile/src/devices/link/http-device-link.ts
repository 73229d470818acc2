import type { DeviceLink } from '@/platform/device-link';
import type { LocalNetwork } from '@/platform/local-network';

import { isDeviceError } from '../device-error';
import { earmarkProtocol } from './earmark-protocol';
import { createFlashAirProtocol } from './flashair-protocol';

export function createHttpDeviceLink(localNetwork: LocalNetwork): DeviceLink {
  const protocols = { earmark: earmarkProtocol, flashAir: createFlashAirProtocol() };

  return {
    runOnLocalNetwork: localNetwork.runOnLocalNetwork,
    discoverAddresses: localNetwork.discoverAddresses,
    async identifyDevice(address, signal) {
      try {
        return await protocols.earmark.getInfo({ protocol: 'earmark', address }, signal);
      } catch (error) {
        if (!isDeviceError(error, 'invalidResponse')) {
          throw error;
        }
        return protocols.flashAir.getInfo({ protocol: 'flashAir', address }, signal);
      }
    },
    getInfo: (endpoint, signal) => protocols[endpoint.protocol].getInfo(endpoint, signal),
    pairDevice: (endpoint) => protocols[endpoint.protocol].pairDevice(endpoint),
    unpairDevice: (connection) => protocols[connection.protocol].unpairDevice(connection),
    listFiles: (connection, signal) => protocols[connection.protocol].listFiles(connection, signal),
    readFile: (connection, file, options, signal) =>
      protocols[connection.protocol].readFile(connection, file, options, signal),
  };
}
