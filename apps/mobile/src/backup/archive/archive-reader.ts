import { z } from 'zod';

import { assertNotAborted } from '@/jobs/run-conditions';
import type { FileReader } from '@/platform/file-store';

import type { BackupContext } from '../backup-context';
import { BackupError } from '../backup-error';
import { type ByteSource, CHECKSUMS_ENTRY_NAME, streamWithChecksum } from './content-checksum';
import { decodeTarHeader, getPaddingBytes, TAR_BLOCK_BYTES, TAR_TRAILER_BYTES } from './tar-header';

/** A JSON entry is parsed in memory. The records of an eight-hour recording take a few megabytes. */
export const MAX_JSON_ENTRY_BYTES = 64 * 1024 ** 2;

const checksumsSchema = z.record(z.string(), z.hash('sha256'));

type ArchiveEntry = ByteSource & { name: string };
type ChunkHandler = (chunk: Uint8Array) => Promise<void> | void;

/** Every method fails with a `BackupError` for an entry that is missing or damaged. */
export interface ArchiveReader {
  getSizeBytes(name: string): number;
  /** The checksum is verified after the last chunk. */
  streamEntry(name: string, onChunk: ChunkHandler): Promise<void>;
  readJson<Value>(name: string, schema: z.ZodType<Value>): Promise<Value>;
  verifyUnreadEntries(): Promise<void>;
}

/** Returns null unless a valid header starts at `headerOffset`. */
export async function readEntryAt(
  file: FileReader,
  headerOffset: number,
): Promise<ArchiveEntry | null> {
  const header = decodeTarHeader(await file.readRange(headerOffset, TAR_BLOCK_BYTES));
  const contentOffset = headerOffset + TAR_BLOCK_BYTES;
  return (
    header && {
      ...header,
      readRange: (offsetBytes, lengthBytes) =>
        file.readRange(contentOffset + offsetBytes, lengthBytes),
    }
  );
}

/** Parses `entry` without verifying its checksum. */
export async function parseJsonEntry<Value>(
  entry: ArchiveEntry,
  schema: z.ZodType<Value>,
): Promise<Value> {
  if (entry.sizeBytes > MAX_JSON_ENTRY_BYTES) {
    throw new BackupError('damaged');
  }
  const bytes = await entry.readRange(0, entry.sizeBytes);
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    throw new BackupError('damaged', { cause: error });
  }
}

async function listEntries(file: FileReader, signal: AbortSignal): Promise<ArchiveEntry[]> {
  const entries: ArchiveEntry[] = [];
  const trailerOffset = file.sizeBytes - TAR_TRAILER_BYTES;
  let headerOffset = 0;
  while (headerOffset !== trailerOffset) {
    assertNotAborted(signal);
    const entry = headerOffset < trailerOffset ? await readEntryAt(file, headerOffset) : null;
    if (!entry) {
      throw new BackupError('damaged');
    }
    entries.push(entry);
    headerOffset += TAR_BLOCK_BYTES + entry.sizeBytes + getPaddingBytes(entry.sizeBytes);
  }
  return entries;
}

/** Indexes the entries of `file`, which the caller closes. A truncated file is refused here. */
export async function openArchiveReader(
  { computeSha256, signal, onProgress }: BackupContext,
  file: FileReader,
): Promise<ArchiveReader> {
  const entries = await listEntries(file, signal);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const checksumsByName = await parseJsonEntry(getEntry(CHECKSUMS_ENTRY_NAME), checksumsSchema);
  const unreadNames = new Set(Object.keys(checksumsByName));
  const totalBytes = [...unreadNames].reduce((sum, name) => sum + getEntry(name).sizeBytes, 0);
  let completedBytes = 0;

  function getEntry(name: string): ArchiveEntry {
    const entry = entriesByName.get(name);
    if (!entry) {
      throw new BackupError('damaged');
    }
    return entry;
  }

  async function streamEntry(name: string, onChunk?: ChunkHandler): Promise<void> {
    const checksum = await streamWithChecksum(getEntry(name), computeSha256, async (chunk) => {
      assertNotAborted(signal);
      await onChunk?.(chunk);
      completedBytes += chunk.length;
      onProgress({ completedBytes, totalBytes });
    });
    if (checksum !== checksumsByName[name]) {
      throw new BackupError('damaged');
    }
    unreadNames.delete(name);
  }

  return {
    getSizeBytes: (name) => getEntry(name).sizeBytes,
    streamEntry,
    async readJson(name, schema) {
      await streamEntry(name);
      return parseJsonEntry(getEntry(name), schema);
    },
    async verifyUnreadEntries() {
      for (const name of unreadNames) {
        await streamEntry(name);
      }
    },
  };
}
