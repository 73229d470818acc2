import { fork } from 'node:child_process';
import { once } from 'node:events';

import { eq, type SQL, sql } from 'drizzle-orm';
import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { jobs, workerHeartbeats } from '../database/schema';
import { createLogger } from '../logger';
import { createWavFile, submitJob, WAIT_OPTIONS, waitForJobStatus } from '../test/audio-requests';
import {
  createControlledSpeechEngine,
  TRANSCRIPTION_RESULT,
} from '../test/controlled-speech-engine';
import { startTestServer, type TestAccount, type TestServer } from '../test/test-server';
import { createTestTrigger } from '../test/test-trigger';
import { startTestWorker } from '../test/test-worker';
import { acquireLease, finishJob } from './leases';
import { MAX_ATTEMPT_COUNT } from './run-job';

const FIVE_HOUR_FILE = createWavFile(5 * 3600, 10);

let testServer: TestServer;
let account: TestAccount;
let speech: ReturnType<typeof createControlledSpeechEngine>;

beforeEach(async (context) => {
  testServer = await startTestServer({ runsWorker: false });
  // Runs after the callbacks that stop the workers of the test.
  context.onTestFinished(() => testServer.close());
  account = await testServer.signIn();
  speech = createControlledSpeechEngine();
});

/** Returns the array to which the new worker appends its warnings and errors. */
function startLoggingWorker(): string[] {
  const logLines: string[] = [];
  const logger = createLogger('warn', { write: (line) => logLines.push(line) });
  startTestWorker(testServer, speech, logger);
  return logLines;
}

function countQueueEntries(condition?: SQL): Promise<number> {
  return testServer.database.$count(sql`graphile_worker.jobs`, condition);
}

test('runs a short memo while five-hour files fill their queue', async () => {
  for (let index = 0; index < 3; index += 1) {
    await submitJob(account, {}, FIVE_HOUR_FILE);
  }
  startTestWorker(testServer, speech);
  await speech.takeCall();
  const otherAccount = await testServer.signIn();

  await submitJob(otherAccount);

  expect((await speech.takeCall()).request.audioPath).toContain(otherAccount.user.id);
});

test('runs the first job of a user before the backlog of another', async () => {
  const otherAccount = await testServer.signIn();
  await submitJob(account, {}, FIVE_HOUR_FILE);
  await submitJob(account, {}, FIVE_HOUR_FILE);
  await submitJob(otherAccount, {}, FIVE_HOUR_FILE);
  startTestWorker(testServer, speech);

  (await speech.takeCall()).resolve(TRANSCRIPTION_RESULT);

  expect((await speech.takeCall()).request.audioPath).toContain(otherAccount.user.id);
});

test('shares a queue between two workers without repeating a job', async () => {
  const otherSpeech = createControlledSpeechEngine();
  startTestWorker(testServer, speech);
  startTestWorker(testServer, otherSpeech);

  await Promise.all(Array.from({ length: 8 }, () => submitJob(account)));

  const getCalls = () => [...speech.pendingCalls, ...otherSpeech.pendingCalls];
  await expect.poll(getCalls, WAIT_OPTIONS).toHaveLength(8);
  expect(new Set(getCalls().map((call) => call.request.audioPath)).size).toBe(8);
});

test('requeues a running job on shutdown without counting the attempt', async () => {
  const worker = startTestWorker(testServer, speech);
  await submitJob(account);
  await speech.takeCall();

  await worker.stop();
  startTestWorker(testServer, speech);
  await speech.takeCall();

  expect(await testServer.database.select().from(jobs)).toMatchObject([{ attemptCount: 1 }]);
});

test('restarts the job of a killed worker within 30 s, although its queue is busy', async () => {
  const stalledWorker = fork(
    new URL('./test/stalled-worker.ts', import.meta.url),
    [testServer.databaseUrl, testServer.uploadDirectory],
    { execArgv: ['--import', 'tsx'] },
  );
  onTestFinished(() => void stalledWorker.kill('SIGKILL'));
  await once(stalledWorker, 'message');
  const jobId = await submitJob(account, {}, FIVE_HOUR_FILE);
  await waitForJobStatus(account, jobId, 'processing');
  await submitJob(account, {}, FIVE_HOUR_FILE);
  startTestWorker(testServer, speech);
  await speech.takeCall();

  stalledWorker.kill('SIGKILL');
  (await speech.takeCall()).resolve(TRANSCRIPTION_RESULT);

  expect(await waitForJobStatus(account, jobId, 'done')).toMatchObject(TRANSCRIPTION_RESULT);
});

test('runs a job whose queue entry a live worker locked but never received', async () => {
  const { database } = testServer;
  await submitJob(account);
  await database.execute(sql`
    update graphile_worker._private_jobs set locked_by = 'test', locked_at = now() + '1 hour'`);
  startTestWorker(testServer, speech);
  await expect.poll(() => database.$count(workerHeartbeats), WAIT_OPTIONS).toBeGreaterThan(0);

  await database.execute(sql`
    update graphile_worker._private_jobs
    set locked_by = (select min(worker_pool_id) from worker_heartbeats),
      locked_at = now() - interval '1 minute'`);

  expect((await speech.takeCall()).request.audioPath).toContain(account.user.id);
});

test('keeps serving a queue after it failed to complete an entry', async () => {
  await createTestTrigger(
    testServer.database,
    'after delete on graphile_worker._private_jobs',
    'raise admin_shutdown',
  );
  const logLines = startLoggingWorker();
  await submitJob(account);
  (await speech.takeCall()).resolve(TRANSCRIPTION_RESULT);
  await expect.poll(() => logLines.join(''), WAIT_OPTIONS).toContain('Failed to complete jobs');

  const jobId = await submitJob(account);

  expect((await waitForJobStatus(account, jobId, 'processing')).status).toBe('processing');
});

test('logs no transcript text when a result cannot be stored', async () => {
  await testServer.database.execute(sql`alter table jobs add check (output is null)`);
  const logLines = startLoggingWorker();
  await submitJob(account);

  (await speech.takeCall()).resolve(TRANSCRIPTION_RESULT);

  await expect.poll(() => logLines.join(''), WAIT_OPTIONS).toContain('Failed task');
  expect(logLines.join('')).not.toContain('Hello');
});

test('fails a job whose worker died in every attempt, without running it again', async () => {
  const jobId = await submitJob(account);
  await testServer.database.update(jobs).set({ attemptCount: MAX_ATTEMPT_COUNT });

  startTestWorker(testServer, speech);

  expect((await waitForJobStatus(account, jobId, 'failed')).error?.code).toBe('job_failed');
  expect(speech.pendingCalls).toEqual([]);
});

test('runs the last attempts of repeatedly crashed jobs one at a time', async () => {
  await Promise.all([submitJob(account), submitJob(account)]);
  await testServer.database.update(jobs).set({ attemptCount: MAX_ATTEMPT_COUNT - 1 });
  startTestWorker(testServer, speech);
  const firstCall = await speech.takeCall();
  await expect.poll(() => countQueueEntries(sql`locked_at is not null`), WAIT_OPTIONS).toBe(2);
  expect(await testServer.database.$count(jobs, eq(jobs.attemptCount, MAX_ATTEMPT_COUNT))).toBe(1);

  firstCall.reject(new Error('The speech process exited with SIGABRT'));

  expect((await speech.takeCall()).request.audioPath).not.toBe(firstCall.request.audioPath);
});

test('discards the result of an attempt that a later one replaced', async () => {
  const jobId = await submitJob(account);
  const staleLease = await acquireLease(testServer.database, jobId);
  await acquireLease(testServer.database, jobId);
  expect.assert(staleLease);

  expect(await finishJob(testServer.database, staleLease, TRANSCRIPTION_RESULT)).toBe(false);
});

test('drops the queue entry of a job that was cancelled while queued', async () => {
  await account.request('DELETE', `/jobs/${await submitJob(account)}`);

  startTestWorker(testServer, speech);

  await expect.poll(() => countQueueEntries(), WAIT_OPTIONS).toBe(0);
  expect(speech.pendingCalls).toEqual([]);
});
