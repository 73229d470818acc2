import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineBooleanColumn, defineIdColumn, defineTimestampColumn } from './columns';

export const folders = sqliteTable('folders', {
  id: defineIdColumn(),
  name: text().notNull(),
  /** `name` in lower case. SQLite's own case folding covers ASCII only. */
  nameKey: text().notNull().unique(),
  createdAt: defineTimestampColumn().notNull(),
});
export type Folder = typeof folders.$inferSelect;

export const recordings = sqliteTable(
  'recordings',
  {
    id: defineIdColumn(),
    title: text().notNull(),
    /** `title` after `foldSearchText`. */
    searchText: text().notNull(),
    hasDefaultTitle: defineBooleanColumn(false),
    folderId: text().references(() => folders.id, { onDelete: 'set null' }),
    source: text({ enum: ['phone', 'device', 'voiceNote', 'translation'] }).notNull(),
    deviceId: text(),
    filePath: text().notNull(),
    durationSec: real().notNull(),
    sizeBytes: integer().notNull(),
    /** False for a format that only the server can decode. */
    isPlayable: defineBooleanColumn(true),
    /** True from before capture starts until the audio is saved or recovered. */
    isCapturing: defineBooleanColumn(false),
    createdAt: defineTimestampColumn().notNull(),
    deletedAt: defineTimestampColumn(),
    transcriptStatus: text({ enum: ['none', 'queued', 'processing', 'done', 'failed'] })
      .notNull()
      .default('none'),
    /** Increases with each new transcript and each edit. */
    transcriptVersion: integer().notNull().default(0),
    language: text().notNull().default('en'),
  },
  (table) => [
    index('recordings_by_date').on(table.deletedAt, table.createdAt),
    index('recordings_by_folder').on(table.folderId, table.deletedAt, table.createdAt),
  ],
);
export type Recording = typeof recordings.$inferSelect;

/** Defines the foreign key of a row that is deleted with its recording. */
export function defineRecordingIdColumn() {
  return text()
    .notNull()
    .references(() => recordings.id, { onDelete: 'cascade' });
}

/** Separate from `recordings` so that a list query does not load peaks. */
export const waveforms = sqliteTable('waveforms', {
  recordingId: defineRecordingIdColumn().primaryKey(),
  peaks: text({ mode: 'json' }).$type<number[]>().notNull(),
});

export const bookmarks = sqliteTable(
  'bookmarks',
  { id: defineIdColumn(), recordingId: defineRecordingIdColumn(), positionMs: integer().notNull() },
  (table) => [index('bookmarks_by_recording').on(table.recordingId, table.positionMs)],
);

/** Separate from `recordings` so that saving a position refreshes no list. */
export const playbackPositions = sqliteTable('playback_positions', {
  recordingId: defineRecordingIdColumn().primaryKey(),
  positionMs: integer().notNull(),
});
