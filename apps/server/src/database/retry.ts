import { setTimeout } from 'node:timers/promises';

import { isDatabaseUnavailableError } from './errors';

const RETRY_DELAY_MS = 1_000;

/** Repeats `operation` for as long as PostgreSQL is unavailable, or until `signal` is aborted. */
export async function retryWhileUnavailable<Result>(
  operation: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  for (;;) {
    try {
      return await operation();
    } catch (error) {
      if (signal.aborted || !isDatabaseUnavailableError(error)) {
        throw error;
      }
      await setTimeout(RETRY_DELAY_MS);
    }
  }
}
