import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createUniqueEmail } from '../../../../dev/server/sign-in';
import { advanceDatabaseTime } from '../test/advance-time';
import { dumpDatabase } from '../test/dump-database';
import { expectApiError } from '../test/expect-error';
import { startTestServer, type TestServer } from '../test/test-server';

let testServer: TestServer;

beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());

function postCode(email: string) {
  return testServer.server.inject({ method: 'POST', url: '/auth/code', payload: { email } });
}

function postVerify(email: string, code: string) {
  return testServer.server.inject({
    method: 'POST',
    url: '/auth/verify',
    payload: { email, code },
  });
}

async function requestCode(email = createUniqueEmail()) {
  expect((await postCode(email)).statusCode).toBe(204);
  const code = testServer.inbox.getLatestCode(email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function verifyConcurrently(email: string, code: string, attemptCount: number) {
  return Promise.all(Array.from({ length: attemptCount }, () => postVerify(email, code)));
}

describe('POST /auth/code', () => {
  test('mails a six-digit code', async () => {
    const { code } = await requestCode();

    expect(code).toMatch(/^\d{6}$/);
  });

  test.each(['', 'ana', 'ana@example', 'a@example.com, b@example.com', 'a@example.com\nBcc: x'])(
    'refuses the address %j',
    async (email) => {
      expectApiError(await postCode(email), 400, 'invalid_request');
    },
  );

  test('reports an address that the mail server refuses', async () => {
    expectApiError(await postCode('ana@example.invalid'), 400, 'email_rejected');
  });

  test('answers alike for a known and an unknown address', async () => {
    const { user } = await testServer.signIn();

    const responses = [await postCode(user.email), await postCode(createUniqueEmail())];

    expect(responses.map(({ statusCode, body }) => [statusCode, body])).toEqual([
      [204, ''],
      [204, ''],
    ]);
  });

  test('refuses a resend within 60 s and states the remaining time', async () => {
    const { email } = await requestCode();
    await advanceDatabaseTime(testServer.database, '20 seconds');

    const response = await postCode(email);

    expectApiError(response, 429, 'resend_too_soon');
    expect(Number(response.headers['retry-after'])).toBeCloseTo(40, -1);
  });

  test('sends one mail for concurrent requests', async () => {
    const email = createUniqueEmail();

    await Promise.all(Array.from({ length: 8 }, () => postCode(email)));

    expect(testServer.inbox.messages.filter((mail) => mail.to === email)).toHaveLength(1);
  });

  test('sends at most ten codes an hour to one address', async () => {
    const email = createUniqueEmail();
    for (let index = 0; index < 10; index += 1) {
      await requestCode(email);
      await advanceDatabaseTime(testServer.database, '61 seconds');
    }

    expectApiError(await postCode(email), 429, 'rate_limited');
  });
});

describe('POST /auth/verify', () => {
  test('creates the account, with a nickname from the address', async () => {
    const { email, code } = await requestCode('ana.silva@example.com');

    const response = await postVerify(email, code);

    expect(response.json()).toMatchObject({
      token: expect.any(String),
      user: { email, nickname: 'ana.silva', deletionRequestedAt: null },
    });
  });

  test('ignores case and surrounding spaces in the address', async () => {
    const { user } = await testServer.signIn('ben@example.com');
    const { code } = await requestCode(' Ben@Example.COM ');

    const response = await postVerify('BEN@example.com\t', code);

    expect(response.json().user.id).toBe(user.id);
  });

  test('refuses the code of another address', async () => {
    const { code } = await requestCode();

    expectApiError(await postVerify(createUniqueEmail(), code), 400, 'invalid_code');
  });

  test('refuses a code after ten minutes', async () => {
    const { email, code } = await requestCode();
    await advanceDatabaseTime(testServer.database, '10 minutes');

    expectApiError(await postVerify(email, code), 400, 'invalid_code');
  });

  test('refuses a code that a resend replaced', async () => {
    const { email, code } = await requestCode();
    await advanceDatabaseTime(testServer.database, '60 seconds');
    await requestCode(email);

    expectApiError(await postVerify(email, code), 400, 'invalid_code');
  });

  test('accepts a code once among concurrent requests', async () => {
    const { email, code } = await requestCode();

    const responses = await verifyConcurrently(email, code, 4);

    expect(responses.map(({ statusCode }) => statusCode).toSorted()).toEqual([200, 400, 400, 400]);
  });

  test('accepts the code after four wrong attempts', async () => {
    const { email, code, wrongCode } = await requestCode();
    await verifyConcurrently(email, wrongCode, 4);

    expect((await postVerify(email, code)).statusCode).toBe(200);
  });

  test('refuses the code after five concurrent wrong attempts', async () => {
    const { email, code, wrongCode } = await requestCode();
    await verifyConcurrently(email, wrongCode, 5);

    expectApiError(await postVerify(email, code), 400, 'invalid_code');
  });

  test('limits wrong attempts on one address across resent codes', async () => {
    const email = createUniqueEmail();
    for (let index = 0; index < 4; index += 1) {
      await verifyConcurrently(email, (await requestCode(email)).wrongCode, 5);
      await advanceDatabaseTime(testServer.database, '61 seconds');
    }
    const { code } = await requestCode(email);

    expectApiError(await postVerify(email, code), 429, 'rate_limited');
  });

  test('stores no code, token or unverified address in plain text', async () => {
    const { token } = await testServer.signIn();
    const { email, code } = await requestCode();

    const databaseText = JSON.stringify(await dumpDatabase(testServer.database));

    expect(databaseText).not.toContain(token.split('.')[1]);
    expect(databaseText).not.toContain(`"${code}"`);
    expect(databaseText).not.toContain(email);
  });
});

describe('sessions', () => {
  test('logout revokes only the token that it is called with', async () => {
    const firstPhone = await testServer.signIn();
    const secondPhone = await testServer.signIn(firstPhone.user.email);

    await firstPhone.request('POST', '/auth/logout');

    expectApiError(await firstPhone.request('GET', '/me'), 401, 'unauthorized');
    expect((await secondPhone.request('GET', '/me')).statusCode).toBe(200);
  });

  test('a token expires after a year without use', async () => {
    const account = await testServer.signIn();
    await advanceDatabaseTime(testServer.database, '366 days');

    expectApiError(await account.request('GET', '/me'), 401, 'unauthorized');
  });

  test('each use extends a token', async () => {
    const account = await testServer.signIn();
    await advanceDatabaseTime(testServer.database, '300 days');
    await account.request('GET', '/me');
    await advanceDatabaseTime(testServer.database, '300 days');

    expect((await account.request('GET', '/me')).statusCode).toBe(200);
  });
});
