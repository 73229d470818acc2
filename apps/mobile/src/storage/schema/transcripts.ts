import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineBooleanColumn, defineIdColumn } from './columns';
import { defineRecordingIdColumn } from './recordings';

export const segments = sqliteTable(
  'segments',
  {
    id: defineIdColumn(),
    recordingId: defineRecordingIdColumn(),
    /** The 0-based index of the segment in its recording, in order of `startMs`. */
    position: integer().notNull(),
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
  // With `searchText` in the index, a search scans the index without reading the rows.
  (table) => [
    index('segments_by_recording').on(table.recordingId, table.position, table.searchText),
  ],
);
export type Segment = typeof segments.$inferSelect;

/** A clip of one speaker in a recording, from which a voiceprint can be made. */
export const speakerSamples = sqliteTable(
  'speaker_samples',
  {
    id: defineIdColumn(),
    recordingId: defineRecordingIdColumn(),
    speakerLabel: text().notNull(),
    samplePath: text().notNull(),
    sampleSec: real().notNull(),
  },
  (table) => [index('speaker_samples_by_recording').on(table.recordingId)],
);
