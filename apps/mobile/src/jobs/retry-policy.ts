import { getRefusal, RequestError } from '@/api/request-error';

import type { JobActivity } from './job-handler';
import { assertNotAborted, type RunConditions, waitForConditionChange } from './run-conditions';

const MAX_RETRY_COUNT = 3;
const FIRST_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;
/** Replies that do not judge the request: a busy upload (409, 423), a rate limit or a restart. */
const TRANSIENT_STATUSES = [408, 409, 423, 429, 502, 503, 504];

interface RetryOptions {
  conditions: RunConditions;
  signal: AbortSignal;
  onActivityChange: (activity: JobActivity) => void;
}

/** Returns whether the request that failed with `error` may succeed if it is repeated. */
function isTransientError(error: unknown): error is RequestError {
  if (!(error instanceof RequestError)) {
    return false;
  }
  const { failure } = error;
  return failure.kind === 'refused'
    ? TRANSIENT_STATUSES.includes(failure.status)
    : failure.kind !== 'cancelled';
}

function getRetryDelayMs(error: RequestError, consecutiveFailureCount: number): number {
  const backoffMs =
    consecutiveFailureCount === 0 ? 0 : FIRST_BACKOFF_MS * 2 ** (consecutiveFailureCount - 1);
  const requestedDelayMs = (getRefusal(error)?.retryAfterSec ?? 0) * 1000;
  return Math.max(Math.min(backoffMs, MAX_BACKOFF_MS), requestedDelayMs);
}

/**
 * Runs `attempt` while the phone is online, until it succeeds. A timeout or transient refusal is
 * retried `MAX_RETRY_COUNT` times since the last progress. A failure does not count when the server
 * is unreachable, or when the app left the foreground or the network changed during the attempt.
 */
export async function runWithRetries(
  attempt: (reportProgress: (activity: JobActivity) => void) => Promise<void>,
  { conditions, signal, onActivityChange }: RetryOptions,
): Promise<void> {
  let progressCount = 0;
  let uploadedFraction: number | undefined = 0;
  let consecutiveFailureCount = 0;
  let retryCount = 0;

  function reportProgress(activity: JobActivity) {
    // A resumed upload first reports the offset that it had already reached.
    if (activity.phase !== 'uploading' || activity.fraction !== uploadedFraction) {
      progressCount += 1;
      uploadedFraction = activity.fraction;
    }
    onActivityChange(activity);
  }

  for (;;) {
    while (!conditions.getState().isOnline) {
      await waitForConditionChange(conditions, signal);
    }
    assertNotAborted(signal);
    const initialConditions = conditions.getState();
    const initialProgressCount = progressCount;
    try {
      await attempt(reportProgress);
      return;
    } catch (error) {
      if (!isTransientError(error)) {
        throw error;
      }
      const isUnreachable = error.failure.kind === 'unreachable';
      const wasInterrupted =
        conditions.getState() !== initialConditions || !initialConditions.isInForeground;
      if (progressCount > initialProgressCount) {
        consecutiveFailureCount = 0;
        retryCount = 0;
      } else {
        consecutiveFailureCount += 1;
        retryCount += isUnreachable || wasInterrupted ? 0 : 1;
      }
      if (retryCount > MAX_RETRY_COUNT) {
        throw error;
      }

      // Android stops timers in the background, so an immediate retry must not wait for one.
      const delayMs = getRetryDelayMs(error, consecutiveFailureCount);
      if (delayMs > 0) {
        onActivityChange({ phase: isUnreachable ? 'waitingForNetwork' : 'retrying' });
        await waitForConditionChange(conditions, signal, delayMs);
      }
    }
  }
}
