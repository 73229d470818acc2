import type { DeviceFile, DeviceLink, FileReadOptions } from '@/platform/device-link';

import { DeviceError, isDeviceError } from '../device-error';
import type { ConnectedDevice } from '../device-pairing';

const MAX_ATTEMPTS_WITHOUT_PROGRESS = 3;

export type ReadDeviceFile = (file: DeviceFile, options: FileReadOptions) => Promise<void>;

/**
 * Returns a reader that resumes after a dropped connection. It rejects as `unreachable` only when
 * the device has gone, and as `fileUnavailable` when the device responds but one file keeps failing.
 */
export function createDeviceFileReader(
  deviceLink: DeviceLink,
  device: ConnectedDevice,
  signal: AbortSignal,
): ReadDeviceFile {
  /** After a drop the phone can be on another network, where another host has the same address. */
  async function verifySerial() {
    const { serial } = await deviceLink.getInfo(device, signal).catch((error: unknown) => {
      throw new DeviceError('unreachable', error);
    });
    if (serial !== device.serial) {
      throw new DeviceError('unreachable', `Expected serial "${device.serial}", found "${serial}"`);
    }
  }

  return async (file, { offsetBytes, lengthBytes, onBytes }) => {
    let receivedBytes = 0;
    let failedAttemptCount = 0;
    async function forwardBytes(bytes: Uint8Array) {
      await onBytes(bytes);
      receivedBytes += bytes.length;
      failedAttemptCount = 0;
    }

    while (receivedBytes < lengthBytes) {
      const remainingRange = {
        offsetBytes: offsetBytes + receivedBytes,
        lengthBytes: lengthBytes - receivedBytes,
      };
      try {
        await deviceLink.readFile(
          device,
          file,
          { ...remainingRange, onBytes: forwardBytes },
          signal,
        );
      } catch (error) {
        if (!isDeviceError(error, 'unreachable')) {
          throw error;
        }
        await verifySerial();
        failedAttemptCount += 1;
        if (failedAttemptCount === MAX_ATTEMPTS_WITHOUT_PROGRESS) {
          throw new DeviceError('fileUnavailable', error);
        }
      }
    }
  };
}
