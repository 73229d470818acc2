import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceInfo, DeviceLink } from '@/platform/device-link';
import type { Database } from '@/storage/database';
import type { Device } from '@/storage/schema/devices';

import { DeviceError } from './device-error';
import { listDevices, saveDeviceInfo } from './device-rows';

/** Finds devices and stores what they report in the `devices` table. */
export interface DeviceFinder {
  /** The ids of the devices that responded when they were last looked for. */
  reachableIdStore: StoreApi<string[]>;
  searchDevices(): Promise<DeviceInfo[]>;
  addDevice(address: string): Promise<DeviceInfo>;
  /** Finds the device with the serial `device.id`, at its last address or else by a search. */
  locateDevice(device: Device, signal?: AbortSignal): Promise<DeviceInfo>;
}

/** Most candidate addresses belong to no recorder, so a `DeviceError` is a result, not a failure. */
function ignoreDeviceError(error: unknown): null {
  if (error instanceof DeviceError) {
    return null;
  }
  throw error;
}

export function createDeviceFinder(database: Database, deviceLink: DeviceLink): DeviceFinder {
  const reachableIdStore = createStore<string[]>(() => []);

  function setReachable(deviceId: string, isReachable: boolean) {
    const otherIds = reachableIdStore.getState().filter((id) => id !== deviceId);
    reachableIdStore.setState(isReachable ? [...otherIds, deviceId] : otherIds, true);
  }

  async function registerDevice(info: DeviceInfo): Promise<DeviceInfo> {
    await saveDeviceInfo(database, info);
    setReachable(info.serial, true);
    return info;
  }

  async function searchNetwork(signal?: AbortSignal): Promise<DeviceInfo[]> {
    const probesByAddress = new Map<string, Promise<DeviceInfo | null>>();
    function probeAddress(address: string) {
      if (!probesByAddress.has(address)) {
        const probe = deviceLink.identifyDevice(address, signal);
        probesByAddress.set(address, probe.then(registerDevice, ignoreDeviceError));
      }
    }

    const previousIds = reachableIdStore.getState();
    // Discovery does not report a device whose address was typed.
    for (const device of await listDevices(database)) {
      if (device.paired || previousIds.includes(device.id)) {
        probeAddress(device.ip);
      }
    }
    await deviceLink.discoverAddresses(probeAddress);

    const infos = (await Promise.all(probesByAddress.values())).filter((info) => info !== null);
    for (const deviceId of previousIds) {
      setReachable(
        deviceId,
        infos.some((info) => info.serial === deviceId),
      );
    }
    return infos;
  }

  async function locateDevice(device: Device, signal?: AbortSignal): Promise<DeviceInfo> {
    const lastAddressInfo = await deviceLink
      .getInfo({ protocol: device.protocol, address: device.ip }, signal)
      .catch(ignoreDeviceError);
    if (lastAddressInfo?.serial === device.id) {
      return registerDevice(lastAddressInfo);
    }
    const infos = signal?.aborted ? [] : await searchNetwork(signal);
    const info = infos.find(({ serial }) => serial === device.id);
    if (!info) {
      throw new DeviceError('unreachable', `No device reported the serial "${device.id}"`);
    }
    return info;
  }

  return {
    reachableIdStore,
    searchDevices: () => deviceLink.runOnLocalNetwork(() => searchNetwork()),
    addDevice: (address) =>
      deviceLink.runOnLocalNetwork(() => deviceLink.identifyDevice(address).then(registerDevice)),
    locateDevice: (device, signal) =>
      deviceLink.runOnLocalNetwork(() => locateDevice(device, signal)),
  };
}
