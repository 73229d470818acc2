import { eq, getTableColumns, isNotNull, or, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { IS_IN_RECYCLE_BIN } from '@/files/recycle-bin';
import type { Database } from '@/storage/database';
import { getRecording, IS_LISTED_RECORDING } from '@/storage/recording-rows';
import { answerReferences, answers } from '@/storage/schema/answers';
import { devices, syncedFiles } from '@/storage/schema/devices';
import { folders, recordings } from '@/storage/schema/recordings';
import { vocabularyTerms } from '@/storage/schema/vocabulary';
import { voiceprints } from '@/storage/schema/voiceprints';

import { CONTENT_TABLES } from './format/content-records';

/** Reads the tables that span the library, as they are at one moment. */
export function readLibrarySnapshot(database: Database) {
  return database.transaction(async (transaction) => ({
    folders: await transaction.select().from(folders),
    recordings: await transaction
      .select()
      .from(recordings)
      .where(or(IS_LISTED_RECORDING, IS_IN_RECYCLE_BIN)),
    captureCount: await transaction.$count(recordings, eq(recordings.isCapturing, true)),
    answers: await transaction.select().from(answers).where(isNotNull(answers.text)),
    answerReferences: await transaction.select().from(answerReferences),
    voiceprints: await transaction.select().from(voiceprints),
    vocabularyTerms: await transaction.select().from(vocabularyTerms),
    devices: await transaction.select().from(devices),
    syncedFiles: await transaction.select().from(syncedFiles),
  }));
}

function listContentRows(
  database: Database,
  table: SQLiteTable & { recordingId: SQLiteColumn },
  id: string,
) {
  const { recordingId, searchText, ...columns } = getTableColumns(table);
  return database
    .select(columns)
    .from(table)
    .where(eq(table.recordingId, id))
    .orderBy(sql`rowid`);
}

/** Reads a recording and its content, as they are at one moment. Returns null if it is gone. */
export function readRecordingSnapshot(database: Database, id: string) {
  return database.transaction(async (transaction) => {
    const recording = await getRecording(transaction, id);
    if (!recording) {
      return null;
    }
    const rowsByTableKey: Record<string, unknown[]> = {};
    for (const [tableKey, table] of Object.entries(CONTENT_TABLES)) {
      rowsByTableKey[tableKey] = await listContentRows(transaction, table, id);
    }
    return { recording, rowsByTableKey };
  });
}
