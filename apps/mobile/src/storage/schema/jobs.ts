import { integer, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core';

import { defineBooleanColumn, defineIdColumn } from './columns';
import { recordings } from './recordings';

/** The AI requests that have not succeeded yet. */
export const jobs = sqliteTable(
  'jobs',
  {
    id: defineIdColumn(),
    kind: text({
      enum: ['transcription', 'voiceprintSync', 'summary', 'mindMap', 'outline', 'answer'],
    }).notNull(),
    /** The id of the row that the job produces a result for. */
    subjectId: text().notNull(),
    recordingId: text().references(() => recordings.id, { onDelete: 'cascade' }),
    payload: text({ mode: 'json' }),
    /** Long jobs have their own concurrency limit, so that they do not delay short ones. */
    isLongRunning: defineBooleanColumn(false),
    /** Null until the job fails; then the reason in the user's words. */
    errorMessage: text(),
  },
  (table) => [unique('jobs_by_subject').on(table.kind, table.subjectId)],
);
export type Job = typeof jobs.$inferSelect;
export type JobKind = Job['kind'];

/** An upload or job on the server. One whose `jobId` is null is waiting to be deleted there. */
export const serverResources = sqliteTable('server_resources', {
  id: text().primaryKey(),
  kind: text({ enum: ['upload', 'job'] }).notNull(),
  jobId: text().references(() => jobs.id, { onDelete: 'set null' }),
  /** The version of the input from which the resource was created. */
  inputVersion: integer().notNull().default(0),
});
export type ServerResource = typeof serverResources.$inferSelect;
