import { afterAll, beforeAll, expect, test } from 'vitest';

import { createSegments } from '../ai/text-analysis/test/transcripts';
import { runGenerationJob } from '../summaries/test/generation-job';
import { startTestServer, type TestAccount, type TestServer } from '../test/test-server';

const segments = createSegments(['The rent is 900 euros.']);
const REQUEST = { title: 'Flat', language: 'en', segments };

let testServer: TestServer;
let account: TestAccount;
beforeAll(async () => {
  testServer = await startTestServer();
  account = await testServer.signIn();
});
afterAll(() => testServer.close());

test('replies with the result of the built-in engine', async () => {
  const response = await account.request('POST', '/mindmaps', REQUEST);

  expect(response.statusCode).toBe(200);
  expect(response.json()).toMatchObject({
    nodes: [{ label: 'Flat' }, { label: 'Rent' }, { label: 'The rent is 900 euros' }],
  });
});

test('requires a token', async () => {
  const response = await testServer.server.inject({
    method: 'POST',
    url: '/mindmaps',
    payload: REQUEST,
  });

  expect(response.statusCode).toBe(401);
});

test('refuses an empty title', async () => {
  const response = await account.request('POST', '/mindmaps', { ...REQUEST, title: '' });

  expect(response.json()).toMatchObject({ error: { code: 'invalid_request' } });
});

test('runs as a job when a language model is configured', async () => {
  const modelReply = { topics: [{ title: 'Costs', notes: [{ text: '900 euros', lines: [1] }] }] };

  expect(await runGenerationJob('/mindmaps', REQUEST, modelReply)).toMatchObject({
    status: 'done',
    result: { nodes: [{ label: 'Flat' }, { label: 'Costs' }, { label: '900 euros' }] },
  });
});
