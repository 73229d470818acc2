import { readdir } from 'node:fs/promises';

import { afterEach, beforeEach, expect, test } from 'vitest';

import { createUniqueEmail } from '../../../../dev/server/sign-in';
import {
  createTusClient,
  postVoiceprint,
  submitJob,
  WAIT_OPTIONS,
  waitForJobStatus,
} from '../test/audio-requests';
import {
  createControlledSpeechEngine,
  TRANSCRIPTION_RESULT,
} from '../test/controlled-speech-engine';
import { dumpDatabase } from '../test/dump-database';
import { expectApiError } from '../test/expect-error';
import { startTestServer, type TestServer } from '../test/test-server';
import { createTestTrigger } from '../test/test-trigger';

const speech = createControlledSpeechEngine();
let testServer: TestServer;

beforeEach(async () => {
  testServer = await startTestServer({ engines: { speech } });
});
afterEach(() => testServer.close());

/** Returns an account with two sessions, both kinds of code, an upload, a voiceprint and two jobs. */
async function createPopulatedAccount() {
  const account = await testServer.signIn();
  await testServer.signIn(account.user.email);
  await account.request('POST', '/auth/code', { email: account.user.email });
  await account.request('POST', '/me/email/code', { email: createUniqueEmail() });
  await createTusClient(testServer, account).uploadFile();
  await postVoiceprint(account);
  const finishedJobId = await submitJob(account);
  (await speech.takeCall()).resolve(TRANSCRIPTION_RESULT);
  await waitForJobStatus(account, finishedJobId, 'done');
  await submitJob(account);
  return { account, runningCall: await speech.takeCall() };
}

/** Omits the tables that belong to no account: worker liveness and counters by hashed address. */
async function getStoredData() {
  const { worker_heartbeats, rate_limit_counters, ...tables } = await dumpDatabase(
    testServer.database,
  );
  return { tables, fileNames: await readdir(testServer.uploadDirectory) };
}

test('leaves no row or file', async () => {
  const { account } = await createPopulatedAccount();
  expect(Object.keys((await getStoredData()).tables)).toHaveLength(6);

  const response = await account.request('POST', '/me/deletion');

  expect(response.statusCode).toBe(204);
  expect(await getStoredData()).toEqual({ tables: {}, fileNames: [] });
});

test('leaves no rate-limit counter of the address', async () => {
  const account = await testServer.signIn();
  await account.request('POST', '/auth/code', { email: account.user.email });

  await account.request('POST', '/me/deletion');

  expect(JSON.stringify(await dumpDatabase(testServer.database))).not.toContain('address_');
});

test('keeps the data of other accounts', async () => {
  await createPopulatedAccount();
  const expectedData = await getStoredData();
  const { account } = await createPopulatedAccount();

  await account.request('POST', '/me/deletion');

  expect(await getStoredData()).toEqual(expectedData);
});

test('stops a running transcription', async () => {
  const { account, runningCall } = await createPopulatedAccount();

  await account.request('POST', '/me/deletion');

  await expect.poll(() => runningCall.signal.aborted, WAIT_OPTIONS).toBe(true);
});

test('answers account_deleted when the request is repeated after a lost reply', async () => {
  const account = await testServer.signIn();
  await account.request('POST', '/me/deletion');

  expectApiError(await account.request('POST', '/me/deletion'), 401, 'account_deleted');
});

test('does not accept an old token for a new account with the same address', async () => {
  const account = await testServer.signIn();
  await account.request('POST', '/me/deletion');

  await testServer.signIn(account.user.email);

  expectApiError(await account.request('GET', '/me'), 401, 'account_deleted');
});

test('answers account_deleted to a request that was under way', async () => {
  const account = await testServer.signIn();
  // The request counts its rate limits after it has checked the user, and then stores the code.
  await createTestTrigger(
    testServer.database,
    'after insert on rate_limit_counters',
    'delete from users',
  );

  const response = await account.request('POST', '/me/email/code', { email: createUniqueEmail() });

  expectApiError(response, 401, 'account_deleted');
});
