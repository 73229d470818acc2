export interface StandInFile {
  /** The path on the device, without a leading slash. */
  name: string;
  sizeBytes: number;
  /** ISO 8601 without an offset; null when the device's clock is not set. */
  timestamp: string | null;
  readRange: (offsetBytes: number, lengthBytes: number) => Uint8Array;
}

/** A stand-in server reads this on every request, so a test can change it at any time. */
export interface StandInDevice {
  serial: string;
  model: string;
  firmware: string;
  batteryPct: number | null;
  storageUsedMb: number;
  storageTotalMb: number;
  isInPairingMode: boolean;
  pairingTokens: Set<string>;
  files: StandInFile[];
}

export function createStandInDevice(files: StandInFile[]): StandInDevice {
  return {
    serial: 'ER1-004217',
    model: 'Earmark R1',
    firmware: '1.4.2',
    batteryPct: 82,
    storageUsedMb: 1200,
    storageTotalMb: 8000,
    isInPairingMode: true,
    pairingTokens: new Set(),
    files,
  };
}

export function getReportedInfo({ isInPairingMode, pairingTokens, files, ...info }: StandInDevice) {
  return info;
}

export function createStandInFile(
  name: string,
  timestamp: string | null,
  bytes: Uint8Array,
): StandInFile {
  return {
    name,
    timestamp,
    sizeBytes: bytes.length,
    readRange: (offsetBytes, lengthBytes) => bytes.subarray(offsetBytes, offsetBytes + lengthBytes),
  };
}
