import type { JobState } from '@earmark/contract/jobs';
import { expect, onTestFinished, vi } from 'vitest';

import { createLanguageModelEngine } from '../../ai/language-model/language-model-engine';
import { startModelServer } from '../../ai/language-model/test/model-server';
import { createBuiltInTextEngine } from '../../ai/text-analysis/built-in-engine';
import { startTestServer } from '../../test/test-server';

const JOB_TIMEOUT_MS = 30_000;

/** Posts `body` to a server whose language model replies `modelReply`, and returns the ended job. */
export async function runGenerationJob(
  url: string,
  body: object,
  modelReply: object,
): Promise<JobState> {
  const { settings } = await startModelServer({ writeReply: () => modelReply });
  const text = createLanguageModelEngine(settings, createBuiltInTextEngine({ warmThreadCount: 0 }));
  const testServer = await startTestServer({ engines: { text } });
  onTestFinished(() => testServer.close());
  const account = await testServer.signIn();

  const response = await account.request('POST', url, body);
  expect(response.statusCode).toBe(202);
  return vi.waitUntil(async () => {
    const job = (await account.request('GET', `/jobs/${response.json().jobId}`)).json<JobState>();
    return ['done', 'failed'].includes(job.status) && job;
  }, JOB_TIMEOUT_MS);
}
