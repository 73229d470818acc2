import { afterAll, beforeAll, expect, test } from 'vitest';

import { createUniqueEmail } from '../../../../dev/server/sign-in';
import { startTestServer, type TestServer } from '../test/test-server';

// Requests are injected, so these documentation addresses never reach a network.
const PROXY_ADDRESS = '192.0.2.1';

let testServer: TestServer;

beforeAll(async () => {
  testServer = await startTestServer({ clientCodeLimit: 1, trustedProxies: [PROXY_ADDRESS] });
});
afterAll(() => testServer.close());

async function getStatusCode(url: string, remoteAddress: string, forwardedFor?: string) {
  const response = await testServer.server.inject({
    method: 'POST',
    url,
    remoteAddress,
    headers: forwardedFor ? { 'x-forwarded-for': forwardedFor } : {},
    payload: { email: createUniqueEmail(), code: '123456' },
  });
  return response.statusCode;
}

test('limits the codes that one client requests for different addresses', async () => {
  await getStatusCode('/auth/code', '198.51.100.1');

  expect(await getStatusCode('/auth/code', '198.51.100.1')).toBe(429);
});

test('limits the attempts of one client on different addresses', async () => {
  await getStatusCode('/auth/verify', '198.51.100.2');
  await getStatusCode('/auth/verify', '198.51.100.2');

  expect(await getStatusCode('/auth/verify', '198.51.100.2')).toBe(429);
});

test('counts an IPv6 /64 network as one client', async () => {
  await getStatusCode('/auth/code', '2001:db8::1');

  expect(await getStatusCode('/auth/code', '2001:db8::2')).toBe(429);
});

test('distinguishes the clients behind a trusted proxy', async () => {
  await getStatusCode('/auth/code', PROXY_ADDRESS, '203.0.113.1');

  expect(await getStatusCode('/auth/code', PROXY_ADDRESS, '203.0.113.2')).toBe(204);
});

test('ignores X-Forwarded-For from any other peer', async () => {
  await getStatusCode('/auth/code', '198.51.100.3', '203.0.113.3');

  expect(await getStatusCode('/auth/code', '198.51.100.3', '203.0.113.4')).toBe(429);
});
