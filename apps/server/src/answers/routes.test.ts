import { afterAll, beforeAll, expect, test } from 'vitest';

import { createSegments } from '../ai/text-analysis/test/transcripts';
import { runGenerationJob } from '../summaries/test/generation-job';
import { startTestServer, type TestAccount, type TestServer } from '../test/test-server';

const segments = createSegments(['The rent is 900 euros.']);
const REQUEST = { question: 'How much is the rent?', segments };

let testServer: TestServer;
let account: TestAccount;
beforeAll(async () => {
  testServer = await startTestServer();
  account = await testServer.signIn();
});
afterAll(() => testServer.close());

test('replies with the result of the built-in engine', async () => {
  const response = await account.request('POST', '/ask', REQUEST);

  expect(response.statusCode).toBe(200);
  expect(response.json()).toMatchObject({
    text: 'The rent is 900 euros. [1]',
    references: [{ segmentId: segments[0].id }],
  });
});

test('requires a token', async () => {
  const response = await testServer.server.inject({
    method: 'POST',
    url: '/ask',
    payload: REQUEST,
  });

  expect(response.statusCode).toBe(401);
});

test('refuses more than 20 segments', async () => {
  const response = await account.request('POST', '/ask', {
    ...REQUEST,
    segments: Array(21).fill(segments[0]),
  });

  expect(response.json()).toMatchObject({ error: { code: 'invalid_request' } });
});

test('runs as a job when a language model is configured', async () => {
  const modelReply = { answer: [{ text: '900 euros.', lines: [1] }] };

  expect(await runGenerationJob('/ask', REQUEST, modelReply)).toMatchObject({
    status: 'done',
    result: { text: '900 euros. [1]' },
  });
});
