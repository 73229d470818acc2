import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineBooleanColumn, defineIdColumn } from './columns';
import { defineRecordingIdColumn } from './recordings';

export const segments = sqliteTable(
  'segments',
  {
    id: defineIdColumn(),
    recordingId: defineRecordingIdColumn(),
    startMs: integer().notNull(),
    endMs: integer().notNull(),
    /** `text` and `translatedText` after `foldSearchText`. */
    searchText: text().notNull(),
    speakerLabel: text().notNull(),
    voiceprintId: text(),
    text: text().notNull(),
    translatedText: text(),
    edited: defineBooleanColumn(false),
  },
  (table) => [index('segments_by_recording').on(table.recordingId, table.startMs)],
);
export type Segment = typeof segments.$inferSelect;
