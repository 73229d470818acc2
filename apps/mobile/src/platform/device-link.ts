import type { LocalNetwork } from './local-network';

export interface DeviceEndpoint {
  protocol: 'earmark' | 'flashAir';
  /** `host` or `host:port`. */
  address: string;
}

export interface DeviceConnection extends DeviceEndpoint {
  /** Null for a protocol whose pairing is local to the phone. */
  pairingToken: string | null;
}

export interface DeviceInfo extends DeviceEndpoint {
  serial: string;
  model: string;
  firmware: string;
  batteryPct: number | null;
  storageUsedMb: number;
  storageTotalMb: number;
}

export interface DeviceFile {
  /** The path on the device. Untrusted: never part of a local path. */
  name: string;
  sizeBytes: number;
  /** ISO 8601 by the device's clock, with or without an offset. */
  timestamp: string | null;
}

export interface DeviceListing {
  files: DeviceFile[];
  /** The number of entries and directories that were malformed or could not be listed. */
  unreadableEntryCount: number;
}

export interface FileReadOptions {
  offsetBytes: number;
  lengthBytes: number;
  /** Receives the range in order. The next call waits for the returned promise. */
  onBytes: (bytes: Uint8Array) => Promise<void> | void;
}

export interface DeviceProtocol {
  getInfo(endpoint: DeviceEndpoint, signal?: AbortSignal): Promise<DeviceInfo>;
  /** Resolves to the pairing token. */
  pairDevice(endpoint: DeviceEndpoint): Promise<string | null>;
  unpairDevice(connection: DeviceConnection): Promise<void>;
  listFiles(connection: DeviceConnection, signal?: AbortSignal): Promise<DeviceListing>;
  /** Rejects when the file's size on the device differs from `file.sizeBytes`. */
  readFile(
    connection: DeviceConnection,
    file: DeviceFile,
    options: FileReadOptions,
    signal?: AbortSignal,
  ): Promise<void>;
}

/** The app's only access to recording devices. */
export interface DeviceLink extends LocalNetwork, DeviceProtocol {
  /** Detects the protocol of the device at `address`. */
  identifyDevice(address: string, signal?: AbortSignal): Promise<DeviceInfo>;
}
