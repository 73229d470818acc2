import { format } from 'date-fns/format';
import { sql } from 'drizzle-orm';

import { assertFreeSpace } from '@/files/free-space';
import type { ExternalDirectory, ExternalStorage } from '@/platform/external-storage';
import { type FileWriter, runWithOpenFile } from '@/platform/file-store';
import type { Database } from '@/storage/database';
import { unfinishedBackups } from '@/storage/schema/backups';
import { recordings } from '@/storage/schema/recordings';
import { segments } from '@/storage/schema/transcripts';

import type { BackupContext } from './backup-context';
import { type BackupReport, writeBackup } from './write-backup';

const BACKUP_MIME_TYPE = 'application/x-tar';
const TYPICAL_SEGMENT_RECORD_BYTES = 300;

export type BackupResult = BackupReport & { fileName: string; sizeBytes: number };

export interface DiscardedBackup {
  fileName: string;
  isDeleted: boolean;
}

export async function estimateBackupSizeBytes(database: Database): Promise<number> {
  const audio = await database
    .select({ sizeBytes: sql<number>`total(${recordings.sizeBytes})` })
    .from(recordings)
    .get();
  const segmentCount = await database.$count(segments);
  return (audio?.sizeBytes ?? 0) + segmentCount * TYPICAL_SEGMENT_RECORD_BYTES;
}

/** Writes a backup to a new file in `directory`. After a rejection, call `discardUnfinishedBackup`. */
export async function createBackupFile(
  context: BackupContext,
  directory: ExternalDirectory,
): Promise<BackupResult> {
  const { database, fileStore } = context.library;
  const estimatedBytes = await estimateBackupSizeBytes(database);
  if (directory.usesPhoneStorage) {
    await assertFreeSpace(fileStore, estimatedBytes);
  }

  const fileName = `Earmark backup ${format(new Date(), 'yyyy-MM-dd HH.mm.ss')}.tar`;
  let sizeBytes = 0;

  function trackProgress(file: FileWriter): FileWriter {
    return {
      ...file,
      async appendBytes(bytes) {
        await file.appendBytes(bytes);
        sizeBytes += bytes.length;
        const totalBytes = Math.max(estimatedBytes, sizeBytes);
        context.onProgress({ completedBytes: sizeBytes, totalBytes });
      },
    };
  }

  const createdFile = directory.createFile(fileName, BACKUP_MIME_TYPE);
  const report = await runWithOpenFile(createdFile, async (file) => {
    await database.insert(unfinishedBackups).values({ uri: file.uri, fileName });
    return writeBackup(context, trackProgress(file));
  });
  await database.delete(unfinishedBackups);
  return { ...report, fileName, sizeBytes };
}

/** Deletes the file of a backup that failed, was cancelled or was killed. Returns null if there is none. */
export async function discardUnfinishedBackup(
  database: Database,
  externalStorage: ExternalStorage,
): Promise<DiscardedBackup | null> {
  const backup = await database.select().from(unfinishedBackups).get();
  if (!backup) {
    return null;
  }
  let isDeleted = true;
  try {
    await externalStorage.deleteFile(backup.uri);
  } catch (error) {
    console.warn('Deleting an unfinished backup failed', error);
    isDeleted = false;
  }
  await database.delete(unfinishedBackups);
  return { fileName: backup.fileName, isDeleted };
}
