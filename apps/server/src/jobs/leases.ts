import { randomUUID } from 'node:crypto';

import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { jobs } from '../database/schema';
import { getDatabaseTime } from '../database/time';
import type { JobInput, JobOutput, QueueName } from './job-types';
import { addQueueEntry } from './queues';

/**
 * One attempt at a job. A later attempt replaces the job's `leaseId`, after which every write of
 * the earlier one matches no row. That is why a job is never finished twice.
 */
export interface Lease {
  leaseId: string;
  jobId: string;
  userId: string;
  uploadId: string | null;
  queueName: QueueName;
  input: JobInput;
  attemptCount: number;
}

function matchLease({ jobId, leaseId }: Lease): SQL | undefined {
  return and(eq(jobs.id, jobId), eq(jobs.leaseId, leaseId));
}

/** Returns the number of attempts counted against the job; 0 if it has been deleted. */
export async function getAttemptCount(database: Database, jobId: string): Promise<number> {
  const [job] = await database
    .select({ attemptCount: jobs.attemptCount })
    .from(jobs)
    .where(eq(jobs.id, jobId));
  return job?.attemptCount ?? 0;
}

/** Starts an attempt. Returns undefined if the job has been finished or deleted. */
export async function acquireLease(database: Database, jobId: string): Promise<Lease | undefined> {
  const leaseId = randomUUID();
  const [job] = await database
    .update(jobs)
    .set({
      leaseId,
      status: 'processing',
      progressPercent: 0,
      attemptCount: sql`${jobs.attemptCount} + 1`,
    })
    .where(and(eq(jobs.id, jobId), isNull(jobs.finishedAt)))
    .returning();
  if (!job?.input) {
    return undefined;
  }
  const { userId, uploadId, queueName, input, attemptCount } = job;
  return { leaseId, jobId, userId, uploadId, queueName, input, attemptCount };
}

/** Stores the progress. Returns false if the job was deleted or a later attempt took it over. */
export async function saveProgress(
  database: Database,
  lease: Lease,
  progressPercent: number,
): Promise<boolean> {
  const { rowCount } = await database
    .update(jobs)
    .set({ progressPercent })
    .where(matchLease(lease));
  return rowCount === 1;
}

/** Stores `output` and erases the job's input. Returns false if the lease has been lost. */
export async function finishJob(
  database: Database,
  lease: Lease,
  output: JobOutput,
): Promise<boolean> {
  const { rowCount } = await database
    .update(jobs)
    .set({
      ...('error' in output ? { status: 'failed' } : { status: 'done', progressPercent: 100 }),
      output,
      input: null,
      leaseId: null,
      finishedAt: getDatabaseTime(),
    })
    .where(matchLease(lease));
  return rowCount === 1;
}

/** Ends the attempt and queues the job again, with `attemptCount` attempts counted against it. */
export async function requeueJob(
  database: Database,
  lease: Lease,
  { attemptCount, delaySec }: { attemptCount: number; delaySec: number },
): Promise<void> {
  await database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(jobs)
      .set({ status: 'queued', progressPercent: 0, leaseId: null, attemptCount })
      .where(matchLease(lease));
    if (rowCount === 1) {
      await addQueueEntry(transaction, { jobId: lease.jobId, queueName: 'retry', delaySec });
    }
  });
}
