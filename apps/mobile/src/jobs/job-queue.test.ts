import { ANSWER_NOT_FOUND_TEXT, askResponseSchema } from '@earmark/contract/answers';

import { RequestError } from '@/api/request-error';
import { UserFacingError } from '@/platform/user-facing-error';

import { createRefusal } from '../../../../dev/mobile/fakes/refusal';
import type { JobHandler } from './job-handler';
import { enqueueJob } from './job-rows';
import { startTestQueue, waitUntil } from './test/test-queue';

const SUBJECT_ID = 'question';
const EXPECTED_ANSWER = { text: ANSWER_NOT_FOUND_TEXT, references: [] };

/** Starts a queue whose `answer` jobs pass their result to `saveAnswer`. */
async function startAnswerQueue() {
  const saveAnswer = jest.fn();
  const input = { version: 1 };
  const answer: JobHandler = {
    async run({ job, aiEngine, signal, requestResult, commitResult }) {
      const result = await requestResult({
        schema: askResponseSchema,
        inputVersion: input.version,
        submit: () => aiEngine.answerQuestion({ question: 'When?', segments: [] }, signal),
      });
      await commitResult(async () => saveAnswer(result, job.payload));
    },
  };
  const testQueue = await startTestQueue({ answer });
  const { database, aiEngine } = testQueue;

  const enqueueAnswer = (overrides = {}) =>
    enqueueJob(database, { kind: 'answer', subjectId: SUBJECT_ID, ...overrides });
  const waitForPhase = (phase, subjectId = SUBJECT_ID) =>
    testQueue.waitForPhase('answer', subjectId, phase);

  /** Enqueues an answer that the server keeps processing until `aiEngine.holdsJobs` is cleared. */
  function startServerJob(overrides = {}) {
    Object.assign(aiEngine, { defersTextResults: true, holdsJobs: true });
    return enqueueAnswer(overrides).then(() => waitForPhase('processing'));
  }

  const answerQuestion = jest.spyOn(aiEngine, 'answerQuestion');
  return {
    ...testQueue,
    saveAnswer,
    input,
    answerQuestion,
    enqueueAnswer,
    waitForPhase,
    startServerJob,
  };
}

test('commits a result that the server returns at once', async () => {
  const { enqueueAnswer, waitForPhase, saveAnswer } = await startAnswerQueue();

  await enqueueAnswer({ payload: { scope: 'all' } });
  await waitForPhase('ended');

  expect(saveAnswer.mock.calls).toEqual([[EXPECTED_ANSWER, { scope: 'all' }]]);
});

test('runs a job that was queued offline after a restart and a reconnect', async () => {
  const { enqueueAnswer, waitForPhase, saveAnswer, networkMonitor, restartQueue } =
    await startAnswerQueue();
  networkMonitor.setOnline(false);
  await enqueueAnswer();
  restartQueue();
  await waitForPhase('waitingForNetwork');

  networkMonitor.setOnline(true);
  await waitForPhase('ended');

  expect(saveAnswer).toHaveBeenCalledTimes(1);
});

test('keeps a refused job failed with its message across a restart', async () => {
  const { enqueueAnswer, waitForPhase, answerQuestion, restartQueue } = await startAnswerQueue();
  answerQuestion.mockRejectedValueOnce(createRefusal(400, 'new_code', 'Ask something shorter.'));
  await enqueueAnswer();
  await waitForPhase('failed');

  restartQueue();

  expect(await waitForPhase('failed')).toMatchObject({ errorMessage: 'Ask something shorter.' });
});

test('keeps a job for the next sign-in after a 401 reply', async () => {
  const { enqueueAnswer, waitForPhase, answerQuestion, saveAnswer, restartQueue } =
    await startAnswerQueue();
  answerQuestion.mockRejectedValueOnce(createRefusal(401, 'unauthorized'));
  await enqueueAnswer();
  await waitUntil(() => answerQuestion.mock.calls.length === 1);

  restartQueue();
  await waitForPhase('ended');

  expect(saveAnswer).toHaveBeenCalledTimes(1);
});

describe('a job that runs on the server', () => {
  test('shows the progress that the server reports', async () => {
    const { startServerJob } = await startAnswerQueue();

    expect(await startServerJob()).toMatchObject({ fraction: 0.4 });
  });

  test('is polled again after a restart, without a second request', async () => {
    const { startServerJob, waitForPhase, aiEngine, answerQuestion, saveAnswer, restartQueue } =
      await startAnswerQueue();
    await startServerJob();

    restartQueue();
    aiEngine.holdsJobs = false;
    await waitForPhase('ended');

    expect(answerQuestion).toHaveBeenCalledTimes(1);
    expect(saveAnswer.mock.calls).toEqual([[EXPECTED_ANSWER, null]]);
  });

  test('is submitted again when the server has erased it', async () => {
    const { startServerJob, waitForPhase, aiEngine, answerQuestion, restartQueue } =
      await startAnswerQueue();
    await startServerJob();

    aiEngine.jobsById.clear();
    restartQueue();
    await waitForPhase('processing');

    expect(answerQuestion).toHaveBeenCalledTimes(2);
  });

  test('is submitted again when its input has changed', async () => {
    const { startServerJob, waitForPhase, input, answerQuestion, restartQueue } =
      await startAnswerQueue();
    await startServerJob();

    input.version = 2;
    restartQueue();
    await waitForPhase('processing');

    expect(answerQuestion).toHaveBeenCalledTimes(2);
  });

  test('is submitted again by Retry after it failed there', async () => {
    const { enqueueAnswer, waitForPhase, aiEngine, answerQuestion, retryJob } =
      await startAnswerQueue();
    aiEngine.defersTextResults = true;
    const error = { code: 'job_failed', message: 'It did not work.' };
    jest
      .spyOn(aiEngine, 'getJob')
      .mockResolvedValueOnce({ status: 'failed', progressPercent: 0, error });
    await enqueueAnswer();
    const { jobId } = await waitForPhase('failed');

    await retryJob(jobId);
    await waitForPhase('ended');

    expect(answerQuestion).toHaveBeenCalledTimes(2);
  });

  test('is not confirmed when its result cannot be committed', async () => {
    const { enqueueAnswer, waitForPhase, aiEngine, saveAnswer } = await startAnswerQueue();
    aiEngine.defersTextResults = true;
    saveAnswer.mockRejectedValueOnce(new UserFacingError('Storage is full.'));

    await enqueueAnswer();
    await waitForPhase('failed');

    expect(aiEngine.jobsById.size).toBe(1);
  });

  test('is confirmed after a restart when the first confirmation did not arrive', async () => {
    const { enqueueAnswer, waitForPhase, aiEngine, restartQueue } = await startAnswerQueue();
    aiEngine.defersTextResults = true;
    const deleteJob = jest.spyOn(aiEngine, 'deleteJob');
    deleteJob.mockRejectedValueOnce(new RequestError({ kind: 'unreachable' }));
    await enqueueAnswer();
    await waitForPhase('ended');

    restartQueue();
    await waitUntil(() => deleteJob.mock.calls.length === 2);

    expect(aiEngine.jobsById.size).toBe(0);
  });

  test('is deleted there when the user cancels it', async () => {
    const { startServerJob, waitForPhase, aiEngine, cancelJob } = await startAnswerQueue();
    const { jobId } = await startServerJob();

    await cancelJob(jobId);
    await waitForPhase('ended');

    expect(aiEngine.jobsById.size).toBe(0);
  });

  test('is replaced by a later job for the same subject', async () => {
    const { startServerJob, enqueueAnswer, waitForPhase, aiEngine, saveAnswer } =
      await startAnswerQueue();
    await startServerJob({ payload: 'earlier' });

    await enqueueAnswer({ payload: 'later' });
    aiEngine.holdsJobs = false;
    await waitForPhase('ended');

    expect(saveAnswer.mock.calls).toEqual([[EXPECTED_ANSWER, 'later']]);
  });
});

test('finishes a short job while long jobs of its kind fill their concurrency limit', async () => {
  const { startServerJob, enqueueAnswer, waitForPhase, aiEngine, saveAnswer } =
    await startAnswerQueue();
  await startServerJob({ isLongRunning: true });
  await enqueueAnswer({ subjectId: 'second long', isLongRunning: true });
  await enqueueAnswer({ subjectId: 'third long', isLongRunning: true });
  await waitForPhase('queued', 'third long');
  aiEngine.defersTextResults = false;

  await enqueueAnswer({ subjectId: 'short', payload: 'short' });
  await waitForPhase('ended', 'short');

  expect(saveAnswer.mock.calls).toEqual([[EXPECTED_ANSWER, 'short']]);
});
