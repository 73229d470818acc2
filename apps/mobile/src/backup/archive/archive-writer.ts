import { assertNotAborted } from '@/jobs/run-conditions';
import type { FileWriter } from '@/platform/file-store';

import type { BackupContext } from '../backup-context';
import { MAX_JSON_ENTRY_BYTES } from './archive-reader';
import {
  type ByteSource,
  CHECKSUMS_ENTRY_NAME,
  CHUNK_SIZE_BYTES,
  streamWithChecksum,
} from './content-checksum';
import { encodeTarHeader, getPaddingBytes, TAR_TRAILER_BYTES } from './tar-header';
import { createWriteBuffer } from './write-buffer';

export interface ArchiveWriter {
  addFile(name: string, source: ByteSource): Promise<void>;
  addJson(name: string, value: unknown): Promise<void>;
  /** Writes the checksums and the trailer, without which a reader refuses the archive. */
  finishArchive(): Promise<void>;
}

/** Streams a tar file to `writer`, which the caller closes. */
export function createArchiveWriter(
  { computeSha256, signal }: Pick<BackupContext, 'computeSha256' | 'signal'>,
  writer: FileWriter,
): ArchiveWriter {
  const output = createWriteBuffer(writer, CHUNK_SIZE_BYTES);
  const checksumsByName: Record<string, string> = {};
  const createdAt = new Date();

  async function addFile(name: string, source: ByteSource): Promise<void> {
    const { sizeBytes } = source;
    await output.appendBytes(encodeTarHeader({ name, sizeBytes }, createdAt));
    checksumsByName[name] = await streamWithChecksum(source, computeSha256, async (chunk) => {
      assertNotAborted(signal);
      await output.appendBytes(chunk);
    });
    await output.appendBytes(new Uint8Array(getPaddingBytes(sizeBytes)));
  }

  async function addJson(name: string, value: unknown): Promise<void> {
    const bytes = new TextEncoder().encode(JSON.stringify(value));
    if (bytes.length > MAX_JSON_ENTRY_BYTES) {
      throw new RangeError(
        `${name} has ${bytes.length} bytes, over the limit of ${MAX_JSON_ENTRY_BYTES}`,
      );
    }
    await addFile(name, {
      sizeBytes: bytes.length,
      readRange: async (offsetBytes, lengthBytes) =>
        bytes.slice(offsetBytes, offsetBytes + lengthBytes),
    });
  }

  return {
    addFile,
    addJson,
    async finishArchive() {
      await addJson(CHECKSUMS_ENTRY_NAME, checksumsByName);
      await output.appendBytes(new Uint8Array(TAR_TRAILER_BYTES));
      await output.flushBytes();
    },
  };
}
