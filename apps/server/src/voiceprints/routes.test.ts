import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { MAX_VOICEPRINT_COUNT } from '@earmark/contract/limits';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { AudioRejectedError } from '../ai/speech/speech-engine';
import { createAudioForm, postVoiceprint } from '../test/audio-requests';
import { createControlledSpeechEngine } from '../test/controlled-speech-engine';
import { expectApiError } from '../test/expect-error';
import { startTestServer, type TestAccount, type TestServer } from '../test/test-server';

const speech = createControlledSpeechEngine();
let testServer: TestServer;
let account: TestAccount;

beforeAll(async () => {
  testServer = await startTestServer({ engines: { speech } });
});
beforeEach(async () => {
  account = await testServer.signIn();
});
afterAll(() => testServer.close());

async function getVoiceprints() {
  return (await account.request('GET', '/voiceprints')).json().voiceprints;
}

test('lists an enrolled voiceprint without its embedding', async () => {
  const id = randomUUID();

  await postVoiceprint(account, { id, name: ' Zoë ' });

  expect(await getVoiceprints()).toEqual([
    { id, name: 'Zoë', sampleSec: 12, createdAt: expect.any(String) },
  ]);
});

test('erases the sample before it replies', async () => {
  const response = await postVoiceprint(account);

  expect(response.statusCode).toBe(201);
  expect(await readdir(testServer.uploadDirectory)).toEqual([]);
});

test('returns the advice of the engine for a refused sample', async () => {
  const error = new AudioRejectedError('insufficient_speech', 'Speak closer to the microphone.');
  vi.spyOn(speech, 'embedVoiceSample').mockRejectedValueOnce(error);

  const response = await postVoiceprint(account);

  expect(response.json()).toEqual({ error: { code: error.code, message: error.message } });
  expect(await readdir(testServer.uploadDirectory)).toEqual([]);
});

test('refuses a streamed sample that exceeds the size limit', async () => {
  const form = createAudioForm({ name: 'Ana' }, Buffer.alloc(32 * 1024 ** 2 + 1));

  const response = await account.request('POST', '/voiceprints', form);

  expectApiError(response, 413, 'payload_too_large');
  expect(await readdir(testServer.uploadDirectory)).toEqual([]);
});

test('stores one voiceprint for a repeated id', async () => {
  const id = randomUUID();

  const responses = await Promise.all([
    postVoiceprint(account, { id }),
    postVoiceprint(account, { id }),
  ]);

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([201, 201]);
  expect(await getVoiceprints()).toEqual([responses[1].json()]);
});

test('enrols an id that another account also uses', async () => {
  const id = randomUUID();
  await postVoiceprint(await testServer.signIn(), { id, name: 'Ben' });

  await postVoiceprint(account, { id, name: 'Ana' });

  expect(await getVoiceprints()).toMatchObject([{ id, name: 'Ana' }]);
});

test('enforces the library limit under concurrent requests', async () => {
  const responses = await Promise.all(
    Array.from({ length: MAX_VOICEPRINT_COUNT + 2 }, () => postVoiceprint(account)),
  );

  const errorCodes = responses.flatMap((response) => response.json().error?.code ?? []);
  expect(errorCodes).toEqual(['voiceprint_limit_reached', 'voiceprint_limit_reached']);
  expect(await getVoiceprints()).toHaveLength(MAX_VOICEPRINT_COUNT);
});

test('deletes a voiceprint', async () => {
  const { id } = (await postVoiceprint(account)).json();

  await account.request('DELETE', `/voiceprints/${id}`);

  expect(await getVoiceprints()).toEqual([]);
});
