import { inspect } from 'node:util';

import { expect, test } from 'vitest';
import { z } from 'zod';

import { requestReply } from './chat-client';
import { MODEL_NAME, startModelServer } from './test/model-server';

const REQUEST = {
  instructions: 'Reply with a title.',
  input: '[1] The merger is confidential.',
  replySchema: z.object({ title: z.string() }),
};
const REPLY = { title: 'Merger' };

test('sends the model name and the JSON schema of the reply', async () => {
  const { settings, requestBodies } = await startModelServer({ writeReply: () => REPLY });

  await requestReply(settings, REQUEST);

  expect(requestBodies).toMatchObject([
    {
      model: MODEL_NAME,
      response_format: {
        type: 'json_schema',
        json_schema: { strict: true, schema: { required: ['title'] } },
      },
    },
  ]);
});

test.each(['/', '/v1', '/v1/'])('accepts a base URL that ends in %s', async (suffix) => {
  const { settings } = await startModelServer({ writeReply: () => REPLY });

  expect(await requestReply({ ...settings, baseUrl: settings.baseUrl + suffix }, REQUEST)).toEqual(
    REPLY,
  );
});

test('reads JSON after a reasoning block and inside a code fence', async () => {
  const { settings } = await startModelServer({
    writeReply: () => '<think>Use {title}.</think>\n```json\n{"title":"Merger"}\n```',
  });

  expect(await requestReply(settings, REQUEST)).toEqual(REPLY);
});

test('asks again after an invalid reply', async () => {
  const replies = [{ title: 7 }, REPLY];
  const { settings } = await startModelServer({ writeReply: () => replies.shift() });

  expect(await requestReply(settings, REQUEST)).toEqual(REPLY);
});

test('rejects when the second reply is invalid too', async () => {
  const { settings } = await startModelServer({ writeReply: () => 'Certainly!' });

  await expect(requestReply(settings, REQUEST)).rejects.toMatchObject({ reason: 'invalid_reply' });
});

test('names the settings to check when Ollama lacks the model', async () => {
  const { settings } = await startModelServer({ program: 'ollama', writeReply: () => REPLY });

  await expect(requestReply({ ...settings, model: 'missing' }, REQUEST)).rejects.toThrow(
    'HTTP 404; check LLM_BASE_URL and LLM_MODEL',
  );
});

test('keeps the prompt out of a request error', async () => {
  const { settings } = await startModelServer({
    writeReply: () => Promise.reject(new Error('crashed')),
  });

  const error = await requestReply(settings, REQUEST).catch((reason: unknown) => reason);

  expect(error).toMatchObject({ reason: 'request_failed' });
  expect(inspect(error, { depth: null })).not.toContain('confidential');
});

test('stops waiting when the signal aborts', async () => {
  const controller = new AbortController();
  const { settings } = await startModelServer({
    writeReply: () => new Promise(() => controller.abort(new Error('cancelled'))),
  });

  await expect(requestReply(settings, { ...REQUEST, signal: controller.signal })).rejects.toThrow(
    'cancelled',
  );
});
