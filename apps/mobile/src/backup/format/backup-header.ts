import { z } from 'zod';

import type { FileReader } from '@/platform/file-store';

import { parseJsonEntry, readEntryAt } from '../archive/archive-reader';
import { BackupError } from '../backup-error';

/** Increase it when an earlier release would lose data by restoring the new format. */
export const BACKUP_FORMAT_VERSION = 1;
/** The first entry of every version of the format. */
export const HEADER_ENTRY_NAME = 'earmark-backup.json';

const versionSchema = z.object({ formatVersion: z.int().positive() });

export const headerSchema = versionSchema.extend({ platform: z.string() });

/** Reads the first entry alone, because a newer version may change everything after it. */
export async function assertSupportedBackup(file: FileReader): Promise<void> {
  const entry = await readEntryAt(file, 0);
  if (entry?.name !== HEADER_ENTRY_NAME) {
    throw new BackupError('notABackup');
  }
  const { formatVersion } = await parseJsonEntry(entry, versionSchema);
  if (formatVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupError('newerVersion');
  }
}
