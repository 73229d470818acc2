import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A backup file that is being written. A row that survives a restart marks an incomplete file. */
export const unfinishedBackups = sqliteTable('unfinished_backups', {
  uri: text().primaryKey(),
  fileName: text().notNull(),
});

/** Validated rows that a restore has not committed yet. */
export const stagedRows = sqliteTable('staged_rows', {
  tableName: text().notNull(),
  /** An array of rows, each an array of SQL values in column order. */
  rowsJson: text().notNull(),
});

/** The files that a restore has begun to write. They are deleted unless it commits their rows. */
export const stagedFiles = sqliteTable('staged_files', { path: text().primaryKey() });
