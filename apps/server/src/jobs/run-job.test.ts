import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';

import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { LanguageModelError } from '../ai/language-model/language-model-error';
import { AudioRejectedError } from '../ai/speech/speech-engine';
import { createBuiltInTextEngine } from '../ai/text-analysis/built-in-engine';
import { jobs } from '../database/schema';
import { postVoiceprint, submitJob, WAIT_OPTIONS, waitForJobStatus } from '../test/audio-requests';
import {
  createControlledSpeechEngine,
  TRANSCRIPTION_RESULT,
} from '../test/controlled-speech-engine';
import { dumpDatabase } from '../test/dump-database';
import { expectApiError } from '../test/expect-error';
import { startTestServer, type TestAccount, type TestServer } from '../test/test-server';
import { MAX_ATTEMPT_COUNT } from './run-job';

const ENGINE_CRASH = new Error('The speech process exited with SIGABRT');

const speech = createControlledSpeechEngine();
const answerQuestion = vi.fn();
let testServer: TestServer;
let account: TestAccount;

beforeAll(async () => {
  const builtInEngine = createBuiltInTextEngine({ warmThreadCount: 0 });
  const text = { ...builtInEngine, isLongRunning: true, answerQuestion };
  testServer = await startTestServer({ engines: { speech, text } });
});
beforeEach(async () => {
  account = await testServer.signIn();
  // Cancels the jobs that a test leaves running.
  return () => account.request('POST', '/me/deletion');
});
afterAll(() => testServer.close());

async function startJob(fields?: Record<string, string>) {
  const jobId = await submitJob(account, fields);
  return { jobId, call: await speech.takeCall() };
}

describe('a transcription job', () => {
  test('receives the vocabulary and only the voiceprints of its user', async () => {
    const { id } = (await postVoiceprint(account, { name: 'Ana' })).json();
    await postVoiceprint(await testServer.signIn(), { name: 'Ben' });

    const { call } = await startJob({ vocabularyTerms: '["Kubernetes"]' });

    expect(call.request).toMatchObject({
      language: 'en',
      vocabularyTerms: ['Kubernetes'],
      voiceprints: [{ id, name: 'Ana', embedding: [0.5, -0.25] }],
    });
  });

  test('reports progress', async () => {
    const { jobId, call } = await startJob();

    call.onProgress(42.7);

    await expect
      .poll(async () => (await account.request('GET', `/jobs/${jobId}`)).json(), WAIT_OPTIONS)
      .toEqual({ status: 'processing', progressPercent: 42 });
  });

  test('returns the result', async () => {
    const { jobId, call } = await startJob();

    call.resolve(TRANSCRIPTION_RESULT);

    const job = await waitForJobStatus(account, jobId, 'done');
    expect(job).toEqual({ status: 'done', progressPercent: 100, ...TRANSCRIPTION_RESULT });
  });

  test('erases its audio and input when it ends', async () => {
    const { jobId, call } = await startJob({ vocabularyTerms: '["Kubernetes"]' });

    call.resolve(TRANSCRIPTION_RESULT);

    await expect.poll(() => existsSync(call.request.audioPath), WAIT_OPTIONS).toBe(false);
    const rows = await testServer.database.select().from(jobs).where(eq(jobs.id, jobId));
    expect(rows).toMatchObject([{ input: null }]);
  });

  test('allows a new job for the recording once it has ended', async () => {
    const recordingId = randomUUID();
    const { jobId, call } = await startJob({ recordingId });
    call.resolve(TRANSCRIPTION_RESULT);
    await waitForJobStatus(account, jobId, 'done');

    expect((await startJob({ recordingId })).jobId).not.toBe(jobId);
  });

  test('fails without a retry for rejected audio', async () => {
    const { jobId, call } = await startJob();

    call.reject(new AudioRejectedError('unsupported_audio', 'This file is damaged.'));

    const job = await waitForJobStatus(account, jobId, 'failed');
    expect(job.error).toEqual({ code: 'unsupported_audio', message: 'This file is damaged.' });
  });

  test('is retried after the engine crashes', async () => {
    const { jobId, call } = await startJob();

    call.reject(ENGINE_CRASH);
    (await speech.takeCall()).resolve(TRANSCRIPTION_RESULT);

    expect(await waitForJobStatus(account, jobId, 'done')).toMatchObject(TRANSCRIPTION_RESULT);
  });

  test('fails with a message for the user when every attempt crashes', async () => {
    const jobId = await submitJob(account);

    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
      (await speech.takeCall()).reject(ENGINE_CRASH);
    }

    const job = await waitForJobStatus(account, jobId, 'failed');
    expect(job.error).toEqual({
      code: 'job_failed',
      message: expect.not.stringContaining('SIGABRT'),
    });
  });

  test('stops inference and is erased when deleted', async () => {
    const { jobId, call } = await startJob();

    await account.request('DELETE', `/jobs/${jobId}`);

    expect(existsSync(call.request.audioPath)).toBe(false);
    await expect.poll(() => call.signal.aborted, WAIT_OPTIONS).toBe(true);
    expectApiError(await account.request('GET', `/jobs/${jobId}`), 404, 'not_found');
  });
});

describe('a text generation job', () => {
  const SEGMENT = {
    id: randomUUID(),
    recordingId: randomUUID(),
    startMs: 0,
    endMs: 900,
    speakerLabel: 'Ana',
    text: 'The confidential launch is in May.\u0000',
  };
  const ANSWER = { text: 'In May.', references: [] };

  async function submitQuestion(): Promise<string> {
    const body = { question: 'When is the launch?', segments: [SEGMENT] };
    const response = await account.request('POST', '/ask', body);
    expect(response.statusCode).toBe(202);
    return response.json().jobId;
  }

  test('returns the reply of the engine as its result', async () => {
    answerQuestion.mockResolvedValueOnce(ANSWER);

    const job = await waitForJobStatus(account, await submitQuestion(), 'done');

    expect(job.result).toEqual(ANSWER);
  });

  test('erases the transcript text when it ends', async () => {
    answerQuestion.mockResolvedValueOnce(ANSWER);

    await waitForJobStatus(account, await submitQuestion(), 'done');

    expect(JSON.stringify(await dumpDatabase(testServer.database))).not.toContain('confidential');
  });

  test('fails when the language model does', async () => {
    answerQuestion.mockRejectedValueOnce(new LanguageModelError('HTTP status 500'));

    const job = await waitForJobStatus(account, await submitQuestion(), 'failed');

    expect(job.error?.code).toBe('job_failed');
  });
});
