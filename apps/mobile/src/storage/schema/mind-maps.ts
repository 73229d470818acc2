import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineIdColumn } from './columns';
import { defineRecordingIdColumn } from './recordings';

/** A mind map is stale while its `transcriptVersion` differs from its recording's. */
export const mindMaps = sqliteTable('mind_maps', {
  recordingId: defineRecordingIdColumn().primaryKey(),
  transcriptVersion: integer().notNull(),
});

export const mindMapNodes = sqliteTable(
  'mind_map_nodes',
  {
    id: defineIdColumn(),
    recordingId: defineRecordingIdColumn(),
    parentId: text(),
    label: text().notNull(),
    order: integer().notNull(),
    startMs: integer(),
  },
  (table) => [index('mind_map_nodes_by_recording').on(table.recordingId)],
);
export type MindMapNode = typeof mindMapNodes.$inferSelect;
