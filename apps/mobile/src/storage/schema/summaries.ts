import { SUMMARY_TEMPLATES } from '@earmark/contract/summaries';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineBooleanColumn, defineIdColumn, defineTimestampColumn } from './columns';
import { defineRecordingIdColumn } from './recordings';

/** A summary is stale while its `transcriptVersion` differs from its recording's. */
export const summaries = sqliteTable('summaries', {
  id: defineIdColumn(),
  recordingId: defineRecordingIdColumn().unique(),
  template: text({ enum: SUMMARY_TEMPLATES }).notNull(),
  /** The text of `body` after `foldSearchText`. */
  searchText: text().notNull(),
  body: text().notNull(),
  keyPoints: text({ mode: 'json' }).$type<string[]>().notNull(),
  /** The time at which each list item of `body` was spoken. */
  itemStartTimesMs: text({ mode: 'json' }).$type<(number | null)[]>().notNull(),
  generatedAt: defineTimestampColumn().notNull(),
  transcriptVersion: integer().notNull(),
});
export type Summary = typeof summaries.$inferSelect;

export const actionItems = sqliteTable(
  'action_items',
  {
    id: defineIdColumn(),
    recordingId: defineRecordingIdColumn(),
    /** Null for an item that the user added. */
    summaryId: text().references(() => summaries.id, { onDelete: 'set null' }),
    text: text().notNull(),
    /** `text` before any edit; a regenerated summary recognises the item by it. */
    originalText: text().notNull(),
    done: defineBooleanColumn(false),
    assigneeName: text(),
    /** An ISO 8601 date without a time. */
    dueDate: text(),
    startMs: integer(),
    /** True once the user has added, ticked, edited or deleted the item. */
    isChangedByUser: defineBooleanColumn(false),
    /** A deleted item's row remains so that regeneration does not add the item again. */
    isDeleted: defineBooleanColumn(false),
  },
  (table) => [
    index('action_items_by_recording').on(table.recordingId),
    index('action_items_by_summary').on(table.summaryId),
  ],
);
export type ActionItem = typeof actionItems.$inferSelect;
