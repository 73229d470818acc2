import { randomUUID } from 'node:crypto';
import { request as createHttpRequest } from 'node:http';

import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import {
  createAudioForm,
  createWavFile,
  postTranscript,
  submitJob,
  WAIT_OPTIONS,
} from '../test/audio-requests';
import { expectApiError } from '../test/expect-error';
import { startTestServer, type TestAccount, type TestServer } from '../test/test-server';
import { listUploadFiles } from '../uploads/upload-files';

let testServer: TestServer;
let account: TestAccount;

beforeAll(async () => {
  testServer = await startTestServer({ runsWorker: false });
});
beforeEach(async () => {
  account = await testServer.signIn();
});
afterAll(() => testServer.close());

async function countUserFiles(): Promise<number> {
  const files = await listUploadFiles(testServer.uploadDirectory);
  return files.filter((file) => file.userId === account.user.id).length;
}

async function encodeForm(audio = createWavFile()) {
  const form = new Response(createAudioForm({ recordingId: randomUUID(), language: 'en' }, audio));
  return {
    headers: { ...Object.fromEntries(form.headers), authorization: `Bearer ${account.token}` },
    body: Buffer.from(await form.arrayBuffer()),
  };
}

test('queues a job for a file above the resumable upload threshold', async () => {
  const jobId = await submitJob(account, {}, createWavFile(20 * 60));

  const response = await account.request('GET', `/jobs/${jobId}`);

  expect(response.json()).toEqual({ status: 'queued', progressPercent: 0 });
});

test('accepts the fields after the file', async () => {
  const form = createAudioForm({});
  form.append('recordingId', randomUUID());
  form.append('language', 'en');

  expect((await account.request('POST', '/transcripts', form)).statusCode).toBe(202);
});

test.each<Record<string, string>>([
  { language: 'en-US' },
  { vocabularyTerms: '' },
  { recordingId: 'AAAAAAAA-1111-1111-1111-111111111111' },
])('accepts the form field %j', async (fields) => {
  expect((await postTranscript(account, fields)).statusCode).toBe(202);
});

test('keeps one job and one file for concurrent requests about one recording', async () => {
  const recordingId = randomUUID();

  const jobIds = await Promise.all(
    Array.from({ length: 4 }, () => submitJob(account, { recordingId })),
  );

  expect(new Set(jobIds).size).toBe(1);
  expect(await countUserFiles()).toBe(1);
});

test('gives two users separate jobs for the same recordingId', async () => {
  const recordingId = randomUUID();
  const jobId = await submitJob(account, { recordingId });

  expect(await submitJob(await testServer.signIn(), { recordingId })).not.toBe(jobId);
});

test.each([
  { code: 'empty_audio', statusCode: 400, audio: Buffer.alloc(0) },
  { code: 'unsupported_audio', statusCode: 415, audio: Buffer.from('Minutes of the meeting') },
  { code: 'audio_too_long', statusCode: 413, audio: createWavFile(9 * 3600, 100) },
  { code: 'unsupported_language', statusCode: 400, fields: { language: 'ja' } },
  { code: 'invalid_request', statusCode: 400, fields: { recordingId: '../recording' } },
  { code: 'invalid_request', statusCode: 400, fields: { vocabularyTerms: 'Ana, Ben' } },
] as const)('answers $code and keeps no file (%#)', async ({ code, statusCode, fields, audio }) => {
  const response = await postTranscript(account, fields, audio);

  expectApiError(response, statusCode, code);
  expect(await countUserFiles()).toBe(0);
});

test('refuses a form without the audio file', async () => {
  const form = createAudioForm({ recordingId: randomUUID(), language: 'en' });
  form.delete('audio');

  expectApiError(await account.request('POST', '/transcripts', form), 400, 'invalid_request');
});

test('refuses a form with two files, and keeps neither', async () => {
  const form = createAudioForm({ recordingId: randomUUID(), language: 'en' });
  form.append('audio', new Blob([createWavFile()]), 'second.wav');

  expectApiError(await account.request('POST', '/transcripts', form), 400, 'invalid_request');
  expect(await countUserFiles()).toBe(0);
});

test('refuses a form that is cut off anywhere, and keeps no file', async () => {
  const { headers, body } = await encodeForm(createWavFile(1, 100));

  await fc.assert(
    fc.asyncProperty(fc.nat(body.length - 10), async (byteCount) => {
      const options = { method: 'POST', headers, body: body.subarray(0, byteCount) };
      const response = await fetch(`${testServer.url}/transcripts`, options);
      expect(await response.json()).toMatchObject({ error: { code: 'invalid_request' } });
    }),
    { seed: 1, numRuns: 40 },
  );
  expect(await countUserFiles()).toBe(0);
});

test('erases the partial file when the client disconnects', async () => {
  const { headers, body } = await encodeForm();
  const request = createHttpRequest(`${testServer.url}/transcripts`, { method: 'POST', headers });
  request.on('error', vi.fn());
  request.write(body.subarray(0, 4_000));
  await expect.poll(countUserFiles, WAIT_OPTIONS).toBe(1);

  request.destroy();

  await expect.poll(countUserFiles, WAIT_OPTIONS).toBe(0);
});
