import { expect, test } from 'vitest';

import { readServerConfiguration, readWorkerConfiguration } from './configuration';

const WORKER_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/earmark',
  MODEL_DIRECTORY: '/srv/models',
  UPLOAD_DIRECTORY: '/srv/uploads',
};
const ENVIRONMENT = {
  ...WORKER_ENVIRONMENT,
  SMTP_URL: 'smtps://user:password@localhost:465',
  MAIL_FROM: 'Earmark <sign-in@example.com>',
  AUTH_SECRET: 's'.repeat(32),
};

test('listens on loopback, trusts no proxy and contacts no language model by default', () => {
  expect(readServerConfiguration(ENVIRONMENT)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: [],
    languageModel: undefined,
  });
});

test('needs no mail or secret settings for a worker', () => {
  expect(readWorkerConfiguration(WORKER_ENVIRONMENT).uploadDirectory).toBe('/srv/uploads');
});

test('treats a blank variable as unset', () => {
  const configuration = readServerConfiguration({ ...ENVIRONMENT, PORT: ' ', LLM_MODEL: '' });

  expect(configuration).toMatchObject({ port: 3000, languageModel: undefined });
});

test('reads a list of trusted proxies', () => {
  const environment = { ...ENVIRONMENT, TRUSTED_PROXIES: 'loopback, 192.0.2.0/24' };

  expect(readServerConfiguration(environment).trustedProxies).toEqual(['loopback', '192.0.2.0/24']);
});

test('reads the language model settings', () => {
  const { languageModel } = readWorkerConfiguration({
    ...WORKER_ENVIRONMENT,
    LLM_BASE_URL: 'http://127.0.0.1:8080',
    LLM_MODEL: 'local',
    LLM_CONTEXT_TOKENS: '8192',
  });

  expect(languageModel).toEqual({
    baseUrl: 'http://127.0.0.1:8080',
    model: 'local',
    contextTokens: 8192,
  });
});

test('requires every language model setting once one is set', () => {
  expect(() => readServerConfiguration({ ...ENVIRONMENT, LLM_MODEL: 'local' })).toThrow(
    /^LLM_BASE_URL: .*\nLLM_CONTEXT_TOKENS: /,
  );
});

test.each(Object.keys(ENVIRONMENT))('names the missing variable %s', (name) => {
  expect(() => readServerConfiguration({})).toThrow(`${name}: must`);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/earmark'],
  ['SMTP_URL', 'localhost:25'],
  ['AUTH_SECRET', 'short'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['RUN_WORKER', 'sometimes'],
])('explains the invalid setting %s=%s', (name, value) => {
  expect(() => readServerConfiguration({ ...ENVIRONMENT, [name]: value })).toThrow(`${name}: must`);
});
