import { and, desc, eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/storage/database';
import { IS_LISTED_RECORDING } from '@/storage/recording-rows';
import { type Recording, recordings } from '@/storage/schema/recordings';

export const FIRST_PAGE_ROW_COUNT = 50;

/** Binds `recordingIds` as one JSON parameter, so SQLite's parameter limit does not apply. */
export function matchRecordingIds(recordingIds: string[]): SQL {
  return sql`${recordings.id} in (select value from json_each(${JSON.stringify(recordingIds)}))`;
}

function matchFolder(folderId: string | null): SQL | undefined {
  return folderId === null
    ? IS_LISTED_RECORDING
    : and(eq(recordings.folderId, folderId), IS_LISTED_RECORDING);
}

/** Returns the newest `rowCount` recordings of a folder, or of all folders when `folderId` is null. */
export function listRecordings(
  database: Database,
  folderId: string | null,
  rowCount: number,
): Promise<Recording[]> {
  return database
    .select()
    .from(recordings)
    .where(matchFolder(folderId))
    .orderBy(desc(recordings.createdAt))
    .limit(rowCount)
    .all();
}

export async function listRecordingIds(
  database: Database,
  folderId: string | null,
): Promise<string[]> {
  const rows = await database
    .select({ id: recordings.id })
    .from(recordings)
    .where(matchFolder(folderId));
  return rows.map((row) => row.id);
}

export async function moveRecordings(
  database: Database,
  recordingIds: string[],
  folderId: string | null,
): Promise<void> {
  await database.update(recordings).set({ folderId }).where(matchRecordingIds(recordingIds));
}
