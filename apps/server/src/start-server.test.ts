import { once } from 'node:events';
import { Agent, request as createHttpRequest } from 'node:http';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';

import { type MailInbox, startMailInbox } from '../../../dev/server/mail-inbox';
import { createUniqueEmail } from '../../../dev/server/sign-in';
import { cloneTemplateDatabase } from '../../../dev/server/template-database';
import { advanceDatabaseTime } from './test/advance-time';
import { submitJob, WAIT_OPTIONS, waitForJobStatus } from './test/audio-requests';
import {
  createControlledSpeechEngine,
  TRANSCRIPTION_RESULT,
} from './test/controlled-speech-engine';
import { startDatabaseProxy } from './test/database-proxy';
import { expectApiError } from './test/expect-error';
import { startTestServer, type TestAccount, type TestServer } from './test/test-server';

describe('with PostgreSQL down', () => {
  const speech = createControlledSpeechEngine();
  let proxy: Awaited<ReturnType<typeof startDatabaseProxy>>;
  let account: TestAccount;

  beforeAll(async () => {
    const database = await cloneTemplateDatabase();
    proxy = await startDatabaseProxy(database.url);
    const testServer = await startTestServer({ databaseUrl: proxy.url, engines: { speech } });
    account = await testServer.signIn();
    return async () => {
      await testServer.close();
      proxy.stop();
      await database.drop();
    };
  });

  test.each(['/health', '/me'])('GET %s answers 503, and 200 once it is back', async (path) => {
    proxy.stop();
    const response = await account.request('GET', path);
    await proxy.restart();

    expectApiError(response, 503, 'service_unavailable');
    await expect
      .poll(async () => (await account.request('GET', path)).statusCode, WAIT_OPTIONS)
      .toBe(200);
  });

  test('the worker keeps a result until it can be stored', async () => {
    const jobId = await submitJob(account);
    const call = await speech.takeCall();

    proxy.stop();
    call.resolve(TRANSCRIPTION_RESULT);
    await account.request('GET', '/health');
    await proxy.restart();

    expect(await waitForJobStatus(account, jobId, 'done')).toMatchObject(TRANSCRIPTION_RESULT);
  });
});

describe('with SMTP down', () => {
  let inbox: MailInbox;
  let testServer: TestServer;

  beforeAll(async () => {
    inbox = await startMailInbox();
    testServer = await startTestServer({ smtpUrl: inbox.smtpUrl });
  });
  afterAll(() => Promise.all([testServer.close(), inbox.close()]));

  function postJson(url: string, payload: object, token = '') {
    const headers = { authorization: `Bearer ${token}` };
    return testServer.server.inject({ method: 'POST', url, payload, headers });
  }

  async function postDuringOutage(...parameters: Parameters<typeof postJson>) {
    await inbox.close();
    const response = await postJson(...parameters);
    inbox = await startMailInbox({ port: inbox.port });
    return response;
  }

  async function requestCode(url = '/auth/code', token = '') {
    const email = createUniqueEmail();
    await postJson(url, { email }, token);
    return { email, code: inbox.getLatestCode(email) };
  }

  test('a code request answers 503 and does not start the resend delay', async () => {
    const payload = { email: createUniqueEmail() };

    expectApiError(await postDuringOutage('/auth/code', payload), 503, 'service_unavailable');
    expect((await postJson('/auth/code', payload)).statusCode).toBe(204);
  });

  test('a failed resend keeps the previous code valid', async () => {
    const attempt = await requestCode();
    await advanceDatabaseTime(testServer.database, '60 seconds');

    await postDuringOutage('/auth/code', { email: attempt.email });

    expect((await postJson('/auth/verify', attempt)).statusCode).toBe(200);
  });

  test('an address change fails, and can be repeated with the same code', async () => {
    const { token, user } = (await postJson('/auth/verify', await requestCode())).json();
    const change = await requestCode('/me/email/code', token);

    expectApiError(await postDuringOutage('/me/email', change, token), 503, 'service_unavailable');
    expect((await postJson('/me/email', change, token)).statusCode).toBe(200);
    expect(inbox.messages).toMatchObject([{ to: user.email }]);
  });
});

test('tells live clients when it shuts down', async () => {
  const testServer = await startTestServer();
  const { token } = await testServer.signIn();
  const socket = new WebSocket(`ws://127.0.0.1:${testServer.port}/live?mode=note&src=en`, [
    'bearer',
    token,
  ]);
  await once(socket, 'open');

  const [[closeCode]] = await Promise.all([once(socket, 'close'), testServer.close()]);

  expect(closeCode).toBe(1001);
});

test('answers an open request before it shuts down, and then closes the connection', async () => {
  const testServer = await startTestServer();
  const request = createHttpRequest(`${testServer.url}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    agent: new Agent({ keepAlive: true }),
  });
  request.write('{"email":');
  await once(testServer.server.server, 'request');

  const closePromise = testServer.close();
  const [response] = await once(request.end('"ana@example.com"}'), 'response');

  expect(response.statusCode).toBe(204);
  await expect(closePromise).resolves.toBeUndefined();
});
