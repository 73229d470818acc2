import { MAX_SEGMENT_COUNT } from '@earmark/contract/limits';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createSegments } from '../ai/text-analysis/test/transcripts';
import { runGenerationJob } from './test/generation-job';
import { startTestServer, type TestAccount, type TestServer } from '../test/test-server';

const segments = createSegments(['The rent is 900 euros.']);
const REQUEST = { template: 'general', language: 'en', segments };

let testServer: TestServer;
let account: TestAccount;
beforeAll(async () => {
  testServer = await startTestServer();
  account = await testServer.signIn();
});
afterAll(() => testServer.close());

test('replies with the result of the built-in engine', async () => {
  const response = await account.request('POST', '/summaries', REQUEST);

  expect(response.statusCode).toBe(200);
  expect(response.json()).toMatchObject({ keyPoints: ['The rent is 900 euros.'] });
});

test('requires a token', async () => {
  const response = await testServer.server.inject({
    method: 'POST',
    url: '/summaries',
    payload: REQUEST,
  });

  expect(response.statusCode).toBe(401);
});

test('refuses an unknown template', async () => {
  const response = await account.request('POST', '/summaries', { ...REQUEST, template: 'poem' });

  expect(response.json()).toMatchObject({ error: { code: 'invalid_request' } });
});

test('runs as a job when a language model is configured', async () => {
  const modelReply = {
    keyPoints: [{ text: 'Rent: 900 euros.', lines: [1] }],
    groups: [],
    actionItems: [],
  };

  expect(await runGenerationJob('/summaries', REQUEST, modelReply)).toMatchObject({
    status: 'done',
    result: { keyPoints: ['Rent: 900 euros.'] },
  });
});

test('accepts the largest segment count', async () => {
  const longSegments = createSegments(Array(MAX_SEGMENT_COUNT).fill('Mm-hmm.'));

  const response = await account.request('POST', '/summaries', {
    ...REQUEST,
    segments: longSegments,
  });

  expect(response.statusCode).toBe(200);
});
