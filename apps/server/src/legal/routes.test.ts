import { expect, test } from 'vitest';

import { createRouteServer } from '../test/route-server';
import type { OperatorDetails } from './legal-page';
import { legalRoutes } from './routes';

async function getPage(path: string, details: Partial<OperatorDetails> = {}) {
  const server = await createRouteServer();
  await server.register(legalRoutes, {
    operatorName: undefined,
    contactEmail: 'privacy@example.com',
    hasLanguageModel: false,
    ...details,
  });
  return server.inject(path);
}

test.each(['/legal/agreement', '/legal/privacy'])(
  '%s is HTML with the contact address',
  async (path) => {
    const response = await getPage(path);

    expect(response.headers['content-type']).toBe('text/html; charset=utf-8');
    expect(response.body).toMatch(/^<!doctype html>.*privacy@example\.com/s);
  },
);

test('shows the operator name as text', async () => {
  const { body } = await getPage('/legal/agreement', { operatorName: 'Smith & <Sons>' });

  expect(body).toContain('Smith &amp; &lt;Sons&gt;');
});

test.each([true, false])(
  'states whether a language model is in use: %s',
  async (hasLanguageModel) => {
    const { body } = await getPage('/legal/privacy', { hasLanguageModel });

    expect(body.includes('a language model that we run ourselves')).toBe(hasLanguageModel);
  },
);
