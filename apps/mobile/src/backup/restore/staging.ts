import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { except, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import { getFileExtension } from '@/files/file-extension';
import { runWithOpenFile } from '@/platform/file-store';
import { createId } from '@/storage/create-id';
import type { Database } from '@/storage/database';
import type { Library } from '@/storage/library';
import { stagedFiles, stagedRows } from '@/storage/schema/backups';
import { recordings } from '@/storage/schema/recordings';
import { speakerSamples } from '@/storage/schema/transcripts';
import { voiceprints } from '@/storage/schema/voiceprints';

import type { ArchiveReader } from '../archive/archive-reader';

/** Extracts an entry to a new file in `directory`, and returns the file's path. */
export async function stageFile(
  { database, fileStore }: Library,
  archive: ArchiveReader,
  entryName: string,
  directory: string,
): Promise<string> {
  const path = `${directory}/${createId()}.${getFileExtension(entryName)}`;
  await database.insert(stagedFiles).values({ path });
  await runWithOpenFile(fileStore.openWriter(path), (writer) =>
    archive.streamEntry(entryName, (chunk) => writer.appendBytes(chunk)),
  );
  return path;
}

/** Stores `rows`, which have a value for every column of `table`, for `insertStagedRows`. */
export async function stageRows(
  database: Database,
  table: SQLiteTable,
  rows: Record<string, unknown>[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const columns = Object.entries(getTableColumns(table));
  const sqlRows = rows.map((row) =>
    columns.map(([key, column]) => (row[key] === null ? null : column.mapToDriverValue(row[key]))),
  );
  await database
    .insert(stagedRows)
    .values({ tableName: getTableName(table), rowsJson: JSON.stringify(sqlRows) });
}

/** Runs as one statement inside SQLite, so a restore holds the database's lock only briefly. */
export async function insertStagedRows(transaction: Database, table: SQLiteTable): Promise<void> {
  const values = Object.keys(getTableColumns(table)).map((_, index) => `value ->> ${index}`);
  await transaction.insert(table).select(sql`
    select ${sql.raw(values.join(', '))}
    from ${stagedRows}, json_each(${stagedRows.rowsJson})
    where ${stagedRows.tableName} = ${getTableName(table)}`);
}

/** Deletes whatever a restore staged and did not commit. It is safe to interrupt and repeat. */
export async function deleteStagedData({ database, fileStore }: Library): Promise<void> {
  const unusedFiles = await except(
    database.select({ path: stagedFiles.path }).from(stagedFiles),
    database.select({ path: recordings.filePath }).from(recordings),
    database.select({ path: speakerSamples.samplePath }).from(speakerSamples),
    database.select({ path: sql<string>`${voiceprints.samplePath}` }).from(voiceprints),
  );
  for (const { path } of unusedFiles) {
    await fileStore.deleteFile(path);
  }
  await database.delete(stagedFiles);
  await database.delete(stagedRows);
}
