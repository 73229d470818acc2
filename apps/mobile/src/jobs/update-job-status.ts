import { eq } from 'drizzle-orm';

import type { Database } from '@/storage/database';
import { jobs } from '@/storage/schema/jobs';

import type { JobHandlers } from './job-handler';

type StatusUpdate =
  | { status: 'queued' | 'processing' | 'cancelled'; errorMessage?: undefined }
  | { status: 'failed'; errorMessage: string };

/** Changes a job and its feature's rows atomically. Does nothing if the job has already ended. */
export async function updateJobStatus(
  database: Database,
  handlers: JobHandlers,
  jobId: string,
  { status, errorMessage }: StatusUpdate,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const isJob = eq(jobs.id, jobId);
    const job = await transaction.select().from(jobs).where(isJob).get();
    if (!job) {
      return;
    }
    if (status === 'cancelled') {
      await transaction.delete(jobs).where(isJob);
    } else {
      await transaction
        .update(jobs)
        .set({ errorMessage: errorMessage ?? null })
        .where(isJob);
    }
    await handlers[job.kind]?.saveStatus?.(transaction, job, status);
  });
}
