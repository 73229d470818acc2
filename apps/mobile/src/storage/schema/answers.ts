import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineIdColumn, defineTimestampColumn } from './columns';
import { defineRecordingIdColumn, recordings } from './recordings';

export const answers = sqliteTable(
  'answers',
  {
    id: defineIdColumn(),
    question: text().notNull(),
    scopeRecordingId: text().references(() => recordings.id, { onDelete: 'cascade' }),
    /** Null until the question has been answered. */
    text: text(),
    createdAt: defineTimestampColumn().notNull(),
  },
  (table) => [index('answers_by_scope').on(table.scopeRecordingId, table.createdAt)],
);
export type Answer = typeof answers.$inferSelect;

/** Copies the cited segment's speaker and text, because a new transcript replaces its segments. */
export const answerReferences = sqliteTable(
  'answer_references',
  {
    answerId: text()
      .notNull()
      .references(() => answers.id, { onDelete: 'cascade' }),
    /** The `n` of the `[n]` marker in the answer's text. */
    number: integer().notNull(),
    recordingId: defineRecordingIdColumn(),
    segmentId: text().notNull(),
    startMs: integer().notNull(),
    speakerLabel: text().notNull(),
    quote: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.answerId, table.number] }),
    index('answer_references_by_recording').on(table.recordingId),
  ],
);
export type AnswerReference = typeof answerReferences.$inferSelect;
