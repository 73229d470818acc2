import type { DeviceConnection, DeviceInfo, DeviceLink } from '@/platform/device-link';
import type { SecretStore } from '@/platform/secret-store';
import { UserFacingError } from '@/platform/user-facing-error';
import type { Library } from '@/storage/library';
import type { Device } from '@/storage/schema/devices';

import { isDeviceError } from './device-error';
import type { DeviceFinder } from './device-finder';
import { updateDevice } from './device-rows';
import { getPairingToken, setPairingToken } from './pairing-tokens';

export interface DeviceDependencies {
  library: Library;
  deviceLink: DeviceLink;
  secretStore: SecretStore;
  finder: DeviceFinder;
}

export type ConnectedDevice = DeviceInfo & DeviceConnection;

/** Attaches the pairing token only to an address that has just reported the paired serial. */
export async function connectDevice(
  { library, secretStore, finder }: DeviceDependencies,
  device: Device,
  signal?: AbortSignal,
): Promise<ConnectedDevice> {
  const info = await finder.locateDevice(device, signal);
  return { ...info, pairingToken: await getPairingToken(secretStore, library.userId, info.serial) };
}

export async function pairDevice(
  { library, deviceLink, secretStore, finder }: DeviceDependencies,
  device: Device,
): Promise<void> {
  const token = await deviceLink.runOnLocalNetwork(async () =>
    deviceLink.pairDevice(await finder.locateDevice(device)),
  );
  await setPairingToken(secretStore, library.userId, device.id, token);
  await updateDevice(library.database, device.id, { paired: true });
}

export async function deleteLocalPairing(
  { library, secretStore }: DeviceDependencies,
  deviceId: string,
): Promise<void> {
  await setPairingToken(secretStore, library.userId, deviceId, null);
  await updateDevice(library.database, deviceId, { paired: false });
}

/** Unpairs on the phone even when the device cannot be reached to revoke its token. */
export async function unpairDevice(
  dependencies: DeviceDependencies,
  device: Device,
): Promise<{ isRevoked: boolean }> {
  const { library, deviceLink, secretStore } = dependencies;
  try {
    if ((await getPairingToken(secretStore, library.userId, device.id)) !== null) {
      await deviceLink.runOnLocalNetwork(async () =>
        deviceLink.unpairDevice(await connectDevice(dependencies, device)),
      );
    }
    return { isRevoked: true };
  } catch (error) {
    if (!(error instanceof UserFacingError)) {
      throw error;
    }
    return { isRevoked: isDeviceError(error, 'unpaired') };
  } finally {
    await deleteLocalPairing(dependencies, device.id);
  }
}
