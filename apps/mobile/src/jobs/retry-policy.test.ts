import { RequestError } from '@/api/request-error';

import { createRefusal } from '../../../../dev/mobile/fakes/refusal';
import { runWithRetries } from './retry-policy';
import { createRunConditions } from './run-conditions';

const TIMEOUT_ERROR = new RequestError({ kind: 'timeout' });
const UNREACHABLE_ERROR = new RequestError({ kind: 'unreachable' });
const ONE_HOUR_MS = 3_600_000;

function startRun(attempt: jest.Mock, conditions = createRunConditions()) {
  const abortController = new AbortController();
  const onActivityChange = jest.fn();
  const outcome = runWithRetries(attempt, {
    conditions,
    signal: abortController.signal,
    onActivityChange,
  }).then(
    () => 'succeeded',
    (error: unknown) => error,
  );
  async function getOutcome() {
    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);
    return Promise.race([outcome, Promise.resolve('pending')]);
  }
  return { conditions, abortController, onActivityChange, getOutcome };
}

/** Returns an attempt that always fails with `error`, and the times at which it was made. */
function createFailingAttempt(error: Error) {
  const attemptTimesMs: number[] = [];
  const attempt = jest.fn(() => {
    attemptTimesMs.push(Date.now());
    return Promise.reject(error);
  });
  return { attempt, attemptTimesMs };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('retries a timeout three times with backoff, then fails', async () => {
  const { attempt, attemptTimesMs } = createFailingAttempt(TIMEOUT_ERROR);

  expect(await startRun(attempt).getOutcome()).toBe(TIMEOUT_ERROR);
  expect(attemptTimesMs).toEqual([0, 1_000, 3_000, 7_000]);
});

test.each([400, 413, 500])('fails at once on a %i reply', async (status) => {
  const refusal = createRefusal(status, 'refused');
  const { attempt } = createFailingAttempt(refusal);

  expect(await startRun(attempt).getOutcome()).toBe(refusal);
  expect(attempt).toHaveBeenCalledTimes(1);
});

test('retries the 502 reply of a server that is restarting', async () => {
  const attempt = jest.fn().mockRejectedValueOnce(createRefusal(502, 'unexpected_response'));

  expect(await startRun(attempt).getOutcome()).toBe('succeeded');
});

test('waits as long as Retry-After asks', async () => {
  const { attempt, attemptTimesMs } = createFailingAttempt(
    createRefusal(429, 'rate_limited', '', 45),
  );

  await startRun(attempt).getOutcome();

  expect(attemptTimesMs[1]).toBe(45_000);
});

test('keeps waiting for a server that is unreachable', async () => {
  const run = startRun(createFailingAttempt(UNREACHABLE_ERROR).attempt);

  expect(await run.getOutcome()).toBe('pending');
  expect(run.onActivityChange).toHaveBeenLastCalledWith({ phase: 'waitingForNetwork' });
});

test('makes no attempt while the phone is offline', async () => {
  const conditions = createRunConditions();
  conditions.setState({ isOnline: false });
  const attempt = jest.fn();

  await startRun(attempt, conditions).getOutcome();

  expect(attempt).not.toHaveBeenCalled();
});

test('ends the backoff when the phone reconnects', async () => {
  const { attempt, attemptTimesMs } = createFailingAttempt(UNREACHABLE_ERROR);
  const { conditions } = startRun(attempt);
  await jest.advanceTimersByTimeAsync(100);

  conditions.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(attemptTimesMs).toEqual([0, 100]);
});

test('resets the retry count when an upload advances', async () => {
  const attempt = jest.fn(async (reportProgress) => {
    const fraction = attempt.mock.calls.length / 10;
    reportProgress({ phase: 'uploading', fraction });
    if (fraction < 1) {
      throw TIMEOUT_ERROR;
    }
  });

  expect(await startRun(attempt).getOutcome()).toBe('succeeded');
});

test('fails an upload that stays at the same offset', async () => {
  const attempt = jest.fn(async (reportProgress) => {
    reportProgress({ phase: 'uploading', fraction: 0.5 });
    throw TIMEOUT_ERROR;
  });

  expect(await startRun(attempt).getOutcome()).toBe(TIMEOUT_ERROR);
});

test('does not count the timeout of a request during which the app was suspended', async () => {
  const conditions = createRunConditions();
  const attempt = jest.fn(async () => {
    conditions.setState({ isInForeground: false });
    conditions.setState({ isInForeground: true });
    throw TIMEOUT_ERROR;
  });

  expect(await startRun(attempt, conditions).getOutcome()).toBe('pending');
});

test('stops retrying when the signal aborts', async () => {
  const { attempt } = createFailingAttempt(UNREACHABLE_ERROR);
  const run = startRun(attempt);
  await jest.advanceTimersByTimeAsync(100);

  run.abortController.abort();

  expect(await run.getOutcome()).toMatchObject({ failure: { kind: 'cancelled' } });
  expect(attempt).toHaveBeenCalledTimes(1);
});
