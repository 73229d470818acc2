import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { subMinutes } from 'date-fns/subMinutes';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createUniqueEmail } from '../../../../dev/server/sign-in';
import { createStandInSpeechEngine } from '../../../../dev/server/stand-in-speech';
import { jobs, rateLimitCounters, sessions, verificationCodes } from '../database/schema';
import { advanceDatabaseTime } from '../test/advance-time';
import { createTusClient, submitJob, waitForJobStatus } from '../test/audio-requests';
import { startTestServer, type TestServer } from '../test/test-server';
import { startTestWorker } from '../test/test-worker';
import { getUploadFileName } from '../uploads/upload-files';
import { deleteExpiredData } from './clean-up';

let testServer: TestServer;

beforeAll(async () => {
  testServer = await startTestServer({ runsWorker: false });
});
afterAll(() => testServer.close());

async function cleanUpAfter(interval: string): Promise<void> {
  await advanceDatabaseTime(testServer.database, interval);
  await deleteExpiredData(testServer);
}

async function hasUserFiles(userId: string): Promise<boolean> {
  return (await readdir(testServer.uploadDirectory)).some((name) => name.startsWith(userId));
}

test('erases expired codes and rate-limit counters', async () => {
  const payload = { email: createUniqueEmail() };
  await testServer.server.inject({ method: 'POST', url: '/auth/code', payload });

  await cleanUpAfter('1 hour');

  expect(await testServer.database.$count(verificationCodes)).toBe(0);
  expect(await testServer.database.$count(rateLimitCounters)).toBe(0);
});

test('erases only the sessions that were unused for a year', async () => {
  await testServer.signIn();
  await advanceDatabaseTime(testServer.database, '200 days');
  await testServer.signIn();

  await cleanUpAfter('200 days');

  expect(await testServer.database.$count(sessions)).toBe(1);
});

test('erases an unconfirmed result after seven days', async () => {
  const account = await testServer.signIn();
  startTestWorker(testServer, createStandInSpeechEngine());
  const jobId = await submitJob(account);
  await waitForJobStatus(account, jobId, 'done');

  await cleanUpAfter('6 days');
  expect((await account.request('GET', `/jobs/${jobId}`)).statusCode).toBe(200);

  await cleanUpAfter('25 hours');
  expect(await testServer.database.$count(jobs)).toBe(0);
});

test('erases an upload that was abandoned for a day', async () => {
  const account = await testServer.signIn();
  await createTusClient(testServer, account).uploadFile();

  await cleanUpAfter('24 hours');

  expect(await hasUserFiles(account.user.id)).toBe(false);
});

test('keeps a slow upload that is still making progress', async () => {
  const tusClient = createTusClient(testServer, await testServer.signIn());
  const uploadId = await tusClient.createUpload(100);
  await advanceDatabaseTime(testServer.database, '20 hours');
  await tusClient.appendBytes(uploadId, 0, Buffer.alloc(40));

  await cleanUpAfter('20 hours');

  expect(await tusClient.getOffset(uploadId)).toBe(40);
});

test('keeps the audio of a job that is still queued', async () => {
  const account = await testServer.signIn();
  await submitJob(account);

  await cleanUpAfter('2 days');

  expect(await hasUserFiles(account.user.id)).toBe(true);
});

test('erases the audio of a job whose worker died just after finishing it', async () => {
  const account = await testServer.signIn();
  await submitJob(account);
  await testServer.database.update(jobs).set({ status: 'done', finishedAt: new Date() });

  await deleteExpiredData(testServer);

  expect(await hasUserFiles(account.user.id)).toBe(false);
});

const ORPHAN_FILE_NAME = getUploadFileName({ id: randomUUID(), userId: randomUUID() });

test.each([
  {
    description: 'erases an idle file without a row',
    fileName: ORPHAN_FILE_NAME,
    ageMinutes: 60,
    isKept: false,
  },
  {
    description: 'keeps a file that is being received',
    fileName: ORPHAN_FILE_NAME,
    ageMinutes: 1,
    isKept: true,
  },
  {
    description: 'keeps a file that is no upload',
    fileName: 'notes.txt',
    ageMinutes: 60,
    isKept: true,
  },
])('$description', async ({ fileName, ageMinutes, isKept }) => {
  const path = join(testServer.uploadDirectory, fileName);
  const modifiedAt = subMinutes(new Date(), ageMinutes);
  await writeFile(path, 'content');
  await utimes(path, modifiedAt, modifiedAt);

  await deleteExpiredData(testServer);

  expect(existsSync(path)).toBe(isKept);
});
