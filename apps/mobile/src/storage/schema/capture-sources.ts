import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineTimestampColumn } from './columns';

/** One row for each capture whose source files (ADTS, or a live journal) are still on disk. */
export const captureSources = sqliteTable('capture_sources', {
  /** Not a foreign key: the files of a deleted recording must still be found and deleted. */
  recordingId: text().primaryKey(),
  /** When the recording switched to the file converted from these sources; null until then. */
  replacedAt: defineTimestampColumn(),
});
export type CaptureSource = typeof captureSources.$inferSelect;

/** The files of voice samples that are being captured, in a directory that the recorder chose. */
export const sampleCaptures = sqliteTable('sample_captures', { filePath: text().primaryKey() });
