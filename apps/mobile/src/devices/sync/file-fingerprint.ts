import crc32 from 'crc-32';

import type { FileReadOptions } from '@/platform/device-link';

/** Stored fingerprints depend on this value and on the sample offsets. */
const SAMPLE_SIZE_BYTES = 16 * 1024;

/** Returns the CRC-32 of a file's start, middle and end, which `readRange` supplies. */
export async function computeFingerprint(
  sizeBytes: number,
  readRange: (options: FileReadOptions) => Promise<void>,
): Promise<number> {
  const lengthBytes = Math.min(SAMPLE_SIZE_BYTES, sizeBytes);
  const lastOffset = sizeBytes - lengthBytes;
  let checksum = 0;
  function updateChecksum(bytes: Uint8Array) {
    checksum = crc32.buf(bytes, checksum);
  }
  for (const offsetBytes of new Set([0, Math.floor(lastOffset / 2), lastOffset])) {
    await readRange({ offsetBytes, lengthBytes, onBytes: updateChecksum });
  }
  return checksum;
}
