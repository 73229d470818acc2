import type { AcceptedJob, JobState } from '@earmark/contract/jobs';

import { getErrorDetailMessage } from '@/api/error-messages';
import { recoverFromNotFound } from '@/api/not-found';
import { UserFacingError } from '@/platform/user-facing-error';

import type { JobContext, ResultRequest } from './job-handler';
import { type RunConditions, waitForConditionChange } from './run-conditions';
import { detachServerResource, findServerResource, saveServerResource } from './server-resources';

const FIRST_POLL_INTERVAL_MS = 200;
const MAX_POLL_INTERVAL_MS = 3_000;
/** A result is noticed at most about 10 % later than the server finished it. */
const POLL_INTERVAL_GROWTH_FACTOR = 1.1;
const UNSPECIFIED_ERROR = { code: 'internal_error', message: '' };

interface RequestContext extends Omit<JobContext, 'requestResult' | 'commitResult'> {
  conditions: RunConditions;
}

function isAcceptedJob(reply: object): reply is AcceptedJob {
  return 'jobId' in reply;
}

async function pollServerJob(
  { aiEngine, conditions, signal, reportProgress }: RequestContext,
  serverJobId: string,
): Promise<JobState> {
  let intervalMs = FIRST_POLL_INTERVAL_MS;
  for (;;) {
    const state = await aiEngine.getJob(serverJobId, signal);
    if (state.status === 'done' || state.status === 'failed') {
      return state;
    }
    const fraction = state.status === 'processing' ? state.progressPercent / 100 : undefined;
    reportProgress({ phase: state.status, fraction });
    await waitForConditionChange(conditions, signal, intervalMs);
    intervalMs = Math.min(MAX_POLL_INTERVAL_MS, intervalMs * POLL_INTERVAL_GROWTH_FACTOR);
  }
}

/** Resumes the job's stored server job if the server still has it, and otherwise calls `submit`. */
export async function requestResult<Result extends object>(
  context: RequestContext,
  { schema, inputVersion = 0, submit }: ResultRequest<Result>,
): Promise<Result> {
  const { database } = context.library;
  const resourceKey = { jobId: context.job.id, kind: 'job' } as const;

  const storedJob = await findServerResource(database, resourceKey);
  let state =
    storedJob?.inputVersion === inputVersion
      ? await pollServerJob(context, storedJob.id).catch(recoverFromNotFound)
      : null;

  if (state === null) {
    const reply = await submit();
    if (!isAcceptedJob(reply)) {
      return reply;
    }
    await saveServerResource(database, resourceKey, { id: reply.jobId, inputVersion });
    state = await pollServerJob(context, reply.jobId);
  }

  if (state.status === 'failed') {
    await detachServerResource(database, resourceKey);
    throw new UserFacingError(getErrorDetailMessage(state.error ?? UNSPECIFIED_ERROR));
  }
  // A text generation nests its result; a transcription's fields are part of the state.
  return schema.parse(state.result ?? state);
}
