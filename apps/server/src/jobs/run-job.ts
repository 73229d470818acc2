import type { Limit } from 'p-limit';
import type { Logger } from 'pino';

import { retryWhileUnavailable } from '../database/retry';
import { deleteJobUpload } from '../uploads/uploads';
import { computeOutput, getPermanentFailure, type JobResources } from './compute-output';
import type { JobOutput } from './job-types';
import {
  acquireLease,
  finishJob,
  getAttemptCount,
  type Lease,
  requeueJob,
  saveProgress,
} from './leases';
import { startPeriodicTask } from './periodic-task';

export const MAX_ATTEMPT_COUNT = 5;
/**
 * A file that crashes the engine fails every job that runs beside it. After this many attempts,
 * jobs run one at a time among themselves, so that only the faulty one uses up its attempts.
 */
const CONCURRENT_ATTEMPT_COUNT = 3;
const PROGRESS_INTERVAL_MS = 500;
const MAX_UNFINISHED_PROGRESS_PERCENT = 99;
const ATTEMPTS_EXHAUSTED_OUTPUT: JobOutput = {
  error: {
    code: 'job_failed',
    message: 'The server tried several times but could not process this recording.',
  },
};

export interface JobContext extends JobResources {
  logger: Logger;
  shutdownSignal: AbortSignal;
  runSerially: Limit;
}

type AttemptOutcome =
  | { action: 'finish'; output: JobOutput }
  | { action: 'requeue'; attemptCount: number; delaySec: number };

/** Computes the output while saving progress, and aborts the engine when the lease is lost. */
async function computeOutcome(context: JobContext, lease: Lease): Promise<AttemptOutcome> {
  const { database, logger, shutdownSignal } = context;
  const abortController = new AbortController();
  const { signal } = abortController;
  let progressPercent = 0;
  const onProgress = (percent: number) => {
    progressPercent = Math.min(Math.floor(percent), MAX_UNFINISHED_PROGRESS_PERCENT);
  };
  const leaseCheck = startPeriodicTask({
    intervalMs: PROGRESS_INTERVAL_MS,
    async run() {
      if (shutdownSignal.aborted || !(await saveProgress(database, lease, progressPercent))) {
        abortController.abort();
      }
    },
    onError: (error) => logger.warn({ err: error }, 'Saving job progress failed'),
  });

  try {
    const output = await computeOutput(context, lease, { signal, onProgress });
    return { action: 'finish', output };
  } catch (error) {
    if (signal.aborted || shutdownSignal.aborted) {
      // An interrupted attempt is not counted. With the lease lost, requeueing changes nothing.
      return { action: 'requeue', attemptCount: lease.attemptCount - 1, delaySec: 0 };
    }
    logger.warn({ err: error, attemptCount: lease.attemptCount }, 'Job attempt failed');
    return getFailureOutcome(error, lease);
  } finally {
    await leaseCheck.stop();
  }
}

function getFailureOutcome(error: unknown, { attemptCount }: Lease): AttemptOutcome {
  const permanentFailure = getPermanentFailure(error);
  if (permanentFailure || attemptCount >= MAX_ATTEMPT_COUNT) {
    return { action: 'finish', output: permanentFailure ?? ATTEMPTS_EXHAUSTED_OUTPUT };
  }
  return { action: 'requeue', attemptCount, delaySec: attemptCount };
}

async function saveOutcome(context: JobContext, lease: Lease, outcome: AttemptOutcome) {
  if (outcome.action === 'requeue') {
    await requeueJob(context.database, lease, outcome);
  } else if (await finishJob(context.database, lease, outcome.output)) {
    await deleteJobUpload(context, lease);
    context.logger.info({ hasFailed: 'error' in outcome.output }, 'Job finished');
  }
}

async function runAttempt(context: JobContext, jobId: string): Promise<void> {
  const { database, logger, shutdownSignal } = context;
  const lease = await retryWhileUnavailable(() => acquireLease(database, jobId), shutdownSignal);
  if (!lease) {
    return;
  }
  logger.info({ queueName: lease.queueName, attemptCount: lease.attemptCount }, 'Job started');
  // The count passes the limit only if the worker died during the last permitted attempt.
  const outcome: AttemptOutcome =
    lease.attemptCount > MAX_ATTEMPT_COUNT
      ? { action: 'finish', output: ATTEMPTS_EXHAUSTED_OUTPUT }
      : await computeOutcome(context, lease);
  await retryWhileUnavailable(() => saveOutcome(context, lease, outcome), shutdownSignal);
}

/** Makes one attempt at the job. Safe to call for a job that is running, finished or deleted. */
export async function runJob(context: JobContext, jobId: string): Promise<void> {
  const { database, shutdownSignal, runSerially } = context;
  const attemptCount = await retryWhileUnavailable(
    () => getAttemptCount(database, jobId),
    shutdownSignal,
  );
  if (attemptCount < CONCURRENT_ATTEMPT_COUNT) {
    await runAttempt(context, jobId);
  } else {
    await runSerially(runAttempt, context, jobId);
  }
}
