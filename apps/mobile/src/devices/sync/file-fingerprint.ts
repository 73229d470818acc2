import crc32 from 'crc-32';

import type { DeviceEndpoint, FileReadOptions } from '@/platform/device-link';

const SAMPLE_SIZE_BYTES = 16 * 1024;
/** A FlashAir card may ignore `Range`, and then sends every byte that precedes a sample. */
const MAX_SPAN_BYTES_BY_PROTOCOL = { earmark: Infinity, flashAir: 2 * 1024 ** 2 };

/**
 * Returns the CRC-32 of three evenly spaced samples, which `readRange` supplies. Stored
 * fingerprints depend on the samples' size and offsets.
 */
export async function computeFingerprint(
  { protocol }: DeviceEndpoint,
  sizeBytes: number,
  readRange: (options: FileReadOptions) => Promise<void>,
): Promise<number> {
  const lengthBytes = Math.min(SAMPLE_SIZE_BYTES, sizeBytes);
  const lastOffset = Math.min(sizeBytes, MAX_SPAN_BYTES_BY_PROTOCOL[protocol]) - lengthBytes;
  let checksum = 0;
  function updateChecksum(bytes: Uint8Array) {
    checksum = crc32.buf(bytes, checksum);
  }
  for (const offsetBytes of new Set([0, Math.floor(lastOffset / 2), lastOffset])) {
    await readRange({ offsetBytes, lengthBytes, onBytes: updateChecksum });
  }
  return checksum;
}
