import { afterAll, beforeAll, expect, test } from 'vitest';

import { createSegments } from '../ai/text-analysis/test/transcripts';

import { startTestServer, type TestAccount, type TestServer } from '../test/test-server';

const segments = createSegments(['The rent is 900 euros.']);
const REQUEST = { language: 'en', segments };

let testServer: TestServer;
let account: TestAccount;
beforeAll(async () => {
  testServer = await startTestServer();
  account = await testServer.signIn();
});
afterAll(() => testServer.close());

test('replies with the result of the built-in engine', async () => {
  const response = await account.request('POST', '/outlines', REQUEST);

  expect(response.statusCode).toBe(200);
  expect(response.json()).toMatchObject({ suggestedTitle: 'Rent', chapters: [{ startMs: 0 }] });
});

test('requires a token', async () => {
  const response = await testServer.server.inject({
    method: 'POST',
    url: '/outlines',
    payload: REQUEST,
  });

  expect(response.statusCode).toBe(401);
});

test('refuses a transcript without segments', async () => {
  const response = await account.request('POST', '/outlines', { ...REQUEST, segments: [] });

  expect(response.json()).toMatchObject({ error: { code: 'invalid_request' } });
});
