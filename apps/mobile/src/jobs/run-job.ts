import type { AiEngine } from '@/api/ai-engine';
import { getErrorMessage } from '@/api/error-messages';
import { getRefusal } from '@/api/request-error';
import type { Library } from '@/storage/library';
import type { Job } from '@/storage/schema/jobs';

import type { JobActivity, JobHandlers } from './job-handler';
import { deleteJob } from './job-rows';
import { requestResult } from './request-result';
import { runWithRetries } from './retry-policy';
import type { RunConditions } from './run-conditions';
import { updateJobStatus } from './update-job-status';

interface RunOptions {
  library: Library;
  aiEngine: AiEngine;
  handlers: JobHandlers;
  conditions: RunConditions;
  signal: AbortSignal;
  onActivityChange: (activity: JobActivity) => void;
  /** Called for a 401 reply. The job stays queued for the account's next sign-in. */
  onUnauthorized: () => void;
}

/** Runs `job` until it is done, is stored as failed, or `signal` aborts. */
export async function runJob(job: Job, options: RunOptions): Promise<void> {
  const { library, aiEngine, handlers, conditions, signal } = options;
  const { database } = library;

  async function attemptJob(reportProgress: (activity: JobActivity) => void) {
    const context = { job, library, aiEngine, signal, reportProgress };
    await handlers[job.kind]?.run({
      ...context,
      requestResult: (request) => requestResult({ ...context, conditions }, request),
      commitResult: (saveResult) => deleteJob(database, job.id, saveResult),
    });
  }

  try {
    await runWithRetries(attemptJob, options);
    await deleteJob(database, job.id);
  } catch (error) {
    if (getRefusal(error)?.status === 401) {
      options.onUnauthorized();
    } else if (!signal.aborted) {
      const errorMessage = getErrorMessage(error);
      await updateJobStatus(database, handlers, job.id, { status: 'failed', errorMessage });
    }
  }
}
