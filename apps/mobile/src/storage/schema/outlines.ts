import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineIdColumn } from './columns';
import { defineRecordingIdColumn } from './recordings';

export const suggestedTitles = sqliteTable('suggested_titles', {
  recordingId: defineRecordingIdColumn().primaryKey(),
  title: text().notNull(),
});

export const chapters = sqliteTable(
  'chapters',
  {
    id: defineIdColumn(),
    recordingId: defineRecordingIdColumn(),
    title: text().notNull(),
    startMs: integer().notNull(),
  },
  (table) => [index('chapters_by_recording').on(table.recordingId, table.startMs)],
);
