import { randomUUID } from 'node:crypto';

import type { AcceptedJob, JobState } from '@earmark/contract/jobs';
import { secondsInDay } from 'date-fns/constants';
import { and, eq, isNull, lte, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { cachePreparedQuery } from '../database/prepared-query';
import { jobs } from '../database/schema';
import { getDatabaseTime } from '../database/time';
import { ApiError, createNotFoundError } from '../http/api-error';
import { JOB_RESULT_LIFETIME_DAYS } from '../retention';
import { deleteJobUpload, type UploadStore } from '../uploads/uploads';
import type { JobInput, QueueName } from './job-types';
import { addQueueEntry } from './queues';

const MAX_UNFINISHED_JOBS_PER_USER = 200;

interface NewJob {
  userId: string;
  queueName: QueueName;
  input: JobInput;
  recordingId?: string;
  uploadId?: string;
}

interface JobKey {
  id: string;
  userId: string;
}

const getJobStateQuery = cachePreparedQuery((database) =>
  database
    .select({ status: jobs.status, progressPercent: jobs.progressPercent, output: jobs.output })
    .from(jobs)
    .where(and(eq(jobs.id, sql.placeholder('id')), eq(jobs.userId, sql.placeholder('userId'))))
    .prepare('get_job_state'),
);

/** Stores and queues a job. `transaction` must hold the lock of `lockUser`. */
export async function insertJob(transaction: Database, job: NewJob): Promise<AcceptedJob> {
  const unfinishedCount = await transaction.$count(
    jobs,
    and(eq(jobs.userId, job.userId), isNull(jobs.finishedAt)),
  );
  if (unfinishedCount >= MAX_UNFINISHED_JOBS_PER_USER) {
    throw new ApiError(
      'quota_exceeded',
      'Too many of your requests are waiting on the server. Try again when some have finished.',
    );
  }
  const jobId = randomUUID();
  await transaction.insert(jobs).values({ ...job, id: jobId });
  // One user's first job runs before another user's backlog.
  await addQueueEntry(transaction, { jobId, queueName: job.queueName, priority: unfinishedCount });
  return { jobId };
}

export async function getJobState(database: Database, { id, userId }: JobKey): Promise<JobState> {
  const [job] = await getJobStateQuery(database).execute({ id, userId });
  if (!job) {
    throw createNotFoundError();
  }
  return { status: job.status, progressPercent: job.progressPercent, ...job.output };
}

async function deleteJobs(store: UploadStore, condition: SQL | undefined): Promise<number> {
  const deletedJobs = await store.database
    .delete(jobs)
    .where(condition)
    .returning({ userId: jobs.userId, uploadId: jobs.uploadId });
  for (const job of deletedJobs) {
    await deleteJobUpload(store, job);
  }
  return deletedJobs.length;
}

/** Erases the job and its audio. A worker that is running it stops at its next lease check. */
export async function deleteJob(store: UploadStore, { id, userId }: JobKey): Promise<void> {
  const deletedCount = await deleteJobs(store, and(eq(jobs.id, id), eq(jobs.userId, userId)));
  if (deletedCount === 0) {
    throw createNotFoundError();
  }
}

/** Erases results that no app confirmed, and jobs that no worker finished, in their lifetime. */
export async function deleteExpiredJobs(store: UploadStore): Promise<void> {
  const expiryTime = getDatabaseTime(-JOB_RESULT_LIFETIME_DAYS * secondsInDay);
  await deleteJobs(store, lte(sql`coalesce(${jobs.finishedAt}, ${jobs.createdAt})`, expiryTime));
}
