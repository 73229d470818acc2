import { MAX_SEGMENT_COUNT } from '@earmark/contract/limits';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { createLanguageModelEngine } from '../ai/language-model/language-model-engine';
import { startModelServer } from '../ai/language-model/test/model-server';
import { createBuiltInTextEngine } from '../ai/text-analysis/built-in-engine';
import { createSegments } from '../ai/text-analysis/test/transcripts';
import { startTestServer, type TestAccount, type TestServer } from '../test/test-server';

const JOB_TIMEOUT_MS = 30_000;
const segments = createSegments(['The rent is 900 euros.']);
/** Holds the fields of all four endpoints; each ignores those of the others. */
const BODY = {
  segments,
  language: 'en',
  template: 'general',
  title: 'Flat',
  question: 'How much is the rent?',
};

describe('with the built-in engine', () => {
  let testServer: TestServer;
  let account: TestAccount;
  beforeAll(async () => {
    testServer = await startTestServer();
    account = await testServer.signIn();
  });
  afterAll(() => testServer.close());

  test.each([
    ['/summaries', { keyPoints: ['The rent is 900 euros.'] }],
    [
      '/mindmaps',
      { nodes: [{ label: 'Flat' }, { label: 'Rent' }, { label: 'The rent is 900 euros' }] },
    ],
    ['/outlines', { suggestedTitle: 'Rent', chapters: [{ startMs: 0 }] }],
    ['/ask', { text: 'The rent is 900 euros. [1]', references: [{ segmentId: segments[0].id }] }],
  ])('POST %s replies with its result', async (url, expectedResult) => {
    const response = await account.request('POST', url, BODY);

    expect(response.json()).toMatchObject(expectedResult);
  });

  test.each(['/summaries', '/mindmaps', '/outlines', '/ask'])(
    'POST %s requires a token',
    async (url) => {
      const response = await testServer.server.inject({ method: 'POST', url, payload: BODY });

      expect(response.statusCode).toBe(401);
    },
  );

  test.each([
    ['/summaries', 'an unknown template', { template: 'poem' }],
    ['/mindmaps', 'an empty title', { title: '' }],
    ['/outlines', 'a transcript without segments', { segments: [] }],
    ['/ask', 'more than 20 segments', { segments: Array(21).fill(segments[0]) }],
  ])('POST %s refuses %s', async (url, _description, invalidFields) => {
    const response = await account.request('POST', url, { ...BODY, ...invalidFields });

    expect(response.json()).toMatchObject({ error: { code: 'invalid_request' } });
  });

  test('POST /summaries accepts the largest segment count', async () => {
    const longSegments = createSegments(Array(MAX_SEGMENT_COUNT).fill('Mm-hmm.'));

    const response = await account.request('POST', '/summaries', {
      ...BODY,
      segments: longSegments,
    });

    expect(response.statusCode).toBe(200);
  });
});

describe('with a language model', () => {
  const notes = [{ text: '900 euros.', lines: [1] }];

  test.each([
    [
      '/summaries',
      { keyPoints: notes, groups: [], actionItems: [] },
      { keyPoints: ['900 euros.'] },
    ],
    [
      '/mindmaps',
      { topics: [{ title: 'Costs', notes }] },
      { nodes: [{ label: 'Flat' }, { label: 'Costs' }, { label: '900 euros.' }] },
    ],
    ['/ask', { answer: notes }, { text: '900 euros. [1]' }],
  ])('POST %s runs as a job', async (url, modelReply, result) => {
    const { settings } = await startModelServer({ writeReply: () => modelReply });
    const text = createLanguageModelEngine(
      settings,
      createBuiltInTextEngine({ warmThreadCount: 0 }),
    );
    const testServer = await startTestServer({ engines: { text } });
    onTestFinished(() => testServer.close());
    const account = await testServer.signIn();

    const response = await account.request('POST', url, BODY);

    expect(response.statusCode).toBe(202);
    const getJob = async () =>
      (await account.request('GET', `/jobs/${response.json().jobId}`)).json();
    await expect
      .poll(getJob, { timeout: JOB_TIMEOUT_MS })
      .toMatchObject({ status: 'done', result });
  });
});
