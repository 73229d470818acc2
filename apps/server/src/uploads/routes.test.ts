import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { request as createHttpRequest } from 'node:http';
import { basename } from 'node:path';

import { MAX_UPLOAD_SIZE_BYTES } from '@earmark/contract/limits';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import {
  createTusClient,
  createWavFile,
  WAIT_OPTIONS,
  waitForJobStatus,
} from '../test/audio-requests';
import { expectApiError } from '../test/expect-error';
import { startTestServer, type TestAccount, type TestServer } from '../test/test-server';
import { createTestTrigger } from '../test/test-trigger';
import { getUploadPath } from './upload-files';

let testServer: TestServer;
let account: TestAccount;
let tusClient: ReturnType<typeof createTusClient>;

beforeAll(async () => {
  testServer = await startTestServer();
});
beforeEach(async () => {
  account = await testServer.signIn();
  tusClient = createTusClient(testServer, account);
});
afterAll(() => testServer.close());

function getFilePath(id: string): string {
  return getUploadPath(testServer.uploadDirectory, { id, userId: account.user.id });
}

function postUploadedTranscript(uploadId: string, recordingId = randomUUID()) {
  return account.request('POST', '/transcripts', { uploadId, recordingId, language: 'en' });
}

/** Starts a PATCH of all of `file`, and returns once the server has stored `sentByteCount` of it. */
async function startPartialRequest(uploadId: string, file: Buffer, sentByteCount: number) {
  const request = createHttpRequest(`${testServer.url}/uploads/${uploadId}`, {
    method: 'PATCH',
    headers: { ...tusClient.getPatchHeaders(0), 'content-length': file.length },
  });
  request.on('error', vi.fn());
  request.write(file.subarray(0, sentByteCount));
  await vi.waitUntil(
    async () => (await stat(getFilePath(uploadId))).size === sentByteCount,
    WAIT_OPTIONS,
  );
  return request;
}

test('returns a Location without scheme or host', async () => {
  const response = await tusClient.postUpload(100);

  expect(response.headers.get('location')).toMatch(/^\/uploads\/[\da-f-]{36}$/);
});

test('resumes from the last received byte after the connection drops', async () => {
  const file = randomBytes(300_000);
  const uploadId = await tusClient.createUpload(file.length);
  (await startPartialRequest(uploadId, file, 100_000)).destroy();

  const offset = await tusClient.getOffset(uploadId);
  await tusClient.appendBytes(uploadId, offset, file.subarray(offset));

  expect(offset).toBe(100_000);
  expect((await readFile(getFilePath(uploadId))).equals(file)).toBe(true);
});

test('resumes while the previous connection is still half-open', async () => {
  const file = randomBytes(300_000);
  const uploadId = await tusClient.createUpload(file.length);
  const stalledRequest = await startPartialRequest(uploadId, file, 100_000);

  const offset = await tusClient.getOffset(uploadId);
  await tusClient.appendBytes(uploadId, offset, file.subarray(offset));
  stalledRequest.destroy();

  expect((await readFile(getFilePath(uploadId))).equals(file)).toBe(true);
});

test('answers 409 with the API error body for a wrong offset', async () => {
  const uploadId = await tusClient.createUpload(100);

  const response = await tusClient.appendBytes(uploadId, 10, Buffer.alloc(10));

  expect(response.status).toBe(409);
  expect(response.headers.get('content-type')).toContain('application/json');
  expect(await response.json()).toMatchObject({ error: { code: 'upload_offset_conflict' } });
});

test.each([{ 'content-type': 'text/plain' }, { 'upload-offset': '0.5' }])(
  'answers the chunk header %j with the API error body',
  async (invalidHeader) => {
    const url = `${testServer.url}/uploads/${await tusClient.createUpload(100)}`;
    const headers = { ...tusClient.getPatchHeaders(0), ...invalidHeader };

    const response = await fetch(url, { method: 'PATCH', headers, body: Buffer.alloc(10) });

    expect(await response.json()).toMatchObject({ error: { code: 'invalid_request' } });
  },
);

test('accepts a chunk that is sent as POST with a method override', async () => {
  const uploadId = await tusClient.createUpload(100);
  const headers = { ...tusClient.getPatchHeaders(0), 'x-http-method-override': 'PATCH' };

  await fetch(`${testServer.url}/uploads/${uploadId}`, {
    method: 'POST',
    headers,
    body: Buffer.alloc(10),
  });

  expect(await tusClient.getOffset(uploadId)).toBe(10);
});

test('accepts an empty chunk', async () => {
  const uploadId = await tusClient.createUpload(100);

  expect((await tusClient.appendBytes(uploadId, 0, Buffer.alloc(0))).status).toBe(204);
});

test('creates an upload behind a chain of proxies', async () => {
  const response = await tusClient.postUpload(100, { 'x-forwarded-proto': 'https, http' });

  expect(response.status).toBe(201);
});

test('does not store the file name in Upload-Metadata', async () => {
  const response = await tusClient.postUpload(100, {
    'upload-metadata': `filename ${btoa('Salary review.m4a')}`,
  });

  const uploadId = basename(String(response.headers.get('location')));
  expect(await readFile(`${getFilePath(uploadId)}.json`, 'utf8')).not.toContain('Salary');
});

test('refuses bytes past the declared length', async () => {
  const uploadId = await tusClient.createUpload(100);

  expect((await tusClient.appendBytes(uploadId, 0, Buffer.alloc(101))).status).toBe(413);
});

test.each([
  [0, 'empty_audio'],
  [MAX_UPLOAD_SIZE_BYTES + 1, 'payload_too_large'],
  [-1, 'invalid_request'],
])('refuses a length of %i with %s', async (sizeBytes, code) => {
  const response = await tusClient.postUpload(sizeBytes);

  expect(await response.json()).toMatchObject({ error: { code } });
});

test('enforces the storage quota of a user under concurrent requests', async () => {
  const responses = await Promise.all(
    Array.from({ length: 6 }, () => tusClient.postUpload(MAX_UPLOAD_SIZE_BYTES)),
  );

  expect(responses.map(({ status }) => status).toSorted()).toEqual([201, 201, 201, 201, 429, 429]);
});

test('erases the file of a deleted upload', async () => {
  const uploadId = await tusClient.uploadFile();

  await account.request('DELETE', `/uploads/${uploadId}`);

  expect(existsSync(getFilePath(uploadId))).toBe(false);
});

test('transcribes a finished upload', async () => {
  const response = await postUploadedTranscript(await tusClient.uploadFile(createWavFile(3)));

  const job = await waitForJobStatus(account, response.json().jobId, 'done');
  expect(job.durationMs).toBe(3_000);
});

test('accepts an uploadId in upper case', async () => {
  const uploadId = await tusClient.uploadFile();

  expect((await postUploadedTranscript(uploadId.toUpperCase())).statusCode).toBe(202);
});

test('treats an optional field that is null as absent', async () => {
  const uploadId = await tusClient.uploadFile();
  const body = { uploadId, recordingId: randomUUID(), language: 'en', vocabularyTerms: null };

  expect((await account.request('POST', '/transcripts', body)).statusCode).toBe(202);
});

test('answers 404 for an upload that is deleted while it is probed', async () => {
  const uploadId = await tusClient.uploadFile();
  await createTestTrigger(
    testServer.database,
    'after update on uploads',
    `delete from uploads where id = '${uploadId}'`,
  );

  expectApiError(await postUploadedTranscript(uploadId), 404, 'not_found');
});

test('keeps an incomplete upload that was submitted too early', async () => {
  const uploadId = await tusClient.createUpload(100);
  await tusClient.appendBytes(uploadId, 0, Buffer.alloc(40));

  expectApiError(await postUploadedTranscript(uploadId), 409, 'upload_incomplete');
  expect(await tusClient.getOffset(uploadId)).toBe(40);
});

test('returns the finished job when its request is repeated', async () => {
  const recordingId = randomUUID();
  const uploadId = await tusClient.uploadFile();
  const { jobId } = (await postUploadedTranscript(uploadId, recordingId)).json();
  await waitForJobStatus(account, jobId, 'done');

  expect((await postUploadedTranscript(uploadId, recordingId)).json()).toEqual({ jobId });
});

test.each([randomUUID(), 'unknown'])(
  'answers 404 for an unknown uploadId (%#)',
  async (uploadId) => {
    expectApiError(await postUploadedTranscript(uploadId), 404, 'not_found');
  },
);
