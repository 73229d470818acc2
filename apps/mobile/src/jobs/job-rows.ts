import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '@/storage/database';
import { jobs } from '@/storage/schema/jobs';
import { recordings } from '@/storage/schema/recordings';

type NewJob = Omit<typeof jobs.$inferInsert, 'id' | 'errorMessage'>;

/** Adds a job to the queue. It cancels any earlier job with the same `kind` and `subjectId`. */
export async function enqueueJob(database: Database, job: NewJob): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction
      .delete(jobs)
      .where(and(eq(jobs.kind, job.kind), eq(jobs.subjectId, job.subjectId)));
    await transaction.insert(jobs).values(job);
  });
}

/** Returns every job, oldest first. */
export function listJobs(database: Database) {
  return database
    .select({ ...getTableColumns(jobs), recordingDeletedAt: recordings.deletedAt })
    .from(jobs)
    .leftJoin(recordings, eq(recordings.id, jobs.recordingId))
    .orderBy(sql`${jobs}.rowid`);
}

/** Deletes a job and runs `onDeleted` in the same transaction. Does nothing if the job is gone. */
export async function deleteJob(
  database: Database,
  jobId: string,
  onDeleted?: (transaction: Database) => Promise<unknown>,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const deletedRows = await transaction.delete(jobs).where(eq(jobs.id, jobId)).returning();
    if (deletedRows.length > 0) {
      await onDeleted?.(transaction);
    }
  });
}
