import { z } from 'zod';

import type { FileReader } from '@/platform/file-store';
import type { ComputeSha256 } from '@/platform/sha256';

/** The last entry of an archive. It maps the name of every other entry to its checksum. */
export const CHECKSUMS_ENTRY_NAME = 'checksums.json';
/** Stored checksums depend on this size. */
export const CHUNK_SIZE_BYTES = 4 * 1024 ** 2;

export type ByteSource = Omit<FileReader, 'close'>;

/**
 * Passes `source` to `onChunk` in order, and returns the SHA-256 of its chunks' SHA-256 digests.
 * The phone's native digest is not incremental, and one in JavaScript is too slow for gigabytes.
 */
export async function streamWithChecksum(
  source: ByteSource,
  computeSha256: ComputeSha256,
  onChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<string> {
  const digestBytes: number[] = [];
  for (let offsetBytes = 0; offsetBytes < source.sizeBytes; offsetBytes += CHUNK_SIZE_BYTES) {
    const lengthBytes = Math.min(CHUNK_SIZE_BYTES, source.sizeBytes - offsetBytes);
    const chunk = await source.readRange(offsetBytes, lengthBytes);
    if (chunk.length !== lengthBytes) {
      throw new Error(`Expected ${lengthBytes} bytes at ${offsetBytes}, read ${chunk.length}`);
    }
    const [digest] = await Promise.all([computeSha256(chunk), onChunk(chunk)]);
    digestBytes.push(...new Uint8Array(digest));
  }
  return z.util.uint8ArrayToHex(new Uint8Array(await computeSha256(new Uint8Array(digestBytes))));
}
