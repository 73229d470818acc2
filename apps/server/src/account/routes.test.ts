import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createUniqueEmail } from '../../../../dev/server/sign-in';
import { expectApiError } from '../test/expect-error';
import { startTestServer, type TestAccount, type TestServer } from '../test/test-server';
import { updateUser } from './users';

let testServer: TestServer;

beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());

async function requestChangeCode(account: TestAccount, email = createUniqueEmail()) {
  expect((await account.request('POST', '/me/email/code', { email })).statusCode).toBe(204);
  return { email, code: testServer.inbox.getLatestCode(email) };
}

describe('PATCH /me', () => {
  test('stores the nickname as one trimmed line', async () => {
    const account = await testServer.signIn();

    await account.request('PATCH', '/me', { nickname: "  Zoë\n\u0000O'Neil 🎙 " });

    expect((await account.request('GET', '/me')).json().nickname).toBe("Zoë O'Neil 🎙");
  });

  test.each([' ', 'n'.repeat(31)])('refuses the nickname %j', async (nickname) => {
    const account = await testServer.signIn();

    expectApiError(await account.request('PATCH', '/me', { nickname }), 400, 'invalid_request');
  });

  test('does not change the address', async () => {
    const account = await testServer.signIn();

    const body = { nickname: 'Ana', email: createUniqueEmail() };
    const response = await account.request('PATCH', '/me', body);

    expect(response.json().email).toBe(account.user.email);
  });
});

describe('POST /me/email', () => {
  test('moves the account to the new address', async () => {
    const account = await testServer.signIn();
    const change = await requestChangeCode(account);

    await account.request('POST', '/me/email', change);

    expect((await testServer.signIn(change.email)).user.id).toBe(account.user.id);
  });

  test('notifies the previous address', async () => {
    const account = await testServer.signIn();
    const change = await requestChangeCode(account);

    await account.request('POST', '/me/email', change);

    expect(testServer.inbox.messages.at(-1)).toMatchObject({
      to: account.user.email,
      text: expect.stringContaining(change.email),
    });
  });

  test('succeeds when the previous mailbox no longer exists', async () => {
    const account = await testServer.signIn();
    await updateUser(testServer.database, account.user.id, { email: 'ana@closed.invalid' });
    const change = await requestChangeCode(account);

    const response = await account.request('POST', '/me/email', change);

    expect(response.json().email).toBe(change.email);
  });

  test('reveals that an address is taken only to the holder of its code', async () => {
    const account = await testServer.signIn();
    const change = await requestChangeCode(account, (await testServer.signIn()).user.email);

    expectApiError(await account.request('POST', '/me/email', change), 409, 'email_in_use');
  });

  test('refuses a code that another user requested', async () => {
    const change = await requestChangeCode(await testServer.signIn());
    const otherAccount = await testServer.signIn();

    expectApiError(await otherAccount.request('POST', '/me/email', change), 400, 'invalid_code');
  });

  test('sends a code that cannot be used to sign in', async () => {
    const account = await testServer.signIn();
    const change = await requestChangeCode(account);

    expectApiError(await account.request('POST', '/auth/verify', change), 400, 'invalid_code');
  });

  test('refuses the current address', async () => {
    const account = await testServer.signIn();

    const response = await account.request('POST', '/me/email/code', { email: account.user.email });

    expectApiError(response, 400, 'invalid_request');
  });
});
