import { randomUUID } from 'node:crypto';

import { type Session, sessionSchema, verifyRequestSchema } from '@earmark/contract/account';

/** Returns `response` if its status is 2xx; otherwise throws with its body. */
export async function requireSuccess(response: Response): Promise<Response> {
  if (!response.ok) {
    throw new Error(`${response.url} answered ${response.status}: ${await response.text()}`);
  }
  return response;
}

export function postJson(url: string, body: object): Promise<Response> {
  const headers = { 'content-type': 'application/json' };
  return fetch(url, { method: 'POST', headers, body: JSON.stringify(body) }).then(requireSuccess);
}

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in to the development server at `serverUrl` with the code that it mails to its inbox. */
export async function signIn(serverUrl: string, email = createUniqueEmail()): Promise<Session> {
  await postJson(`${serverUrl}/auth/code`, { email });
  const inboxUrl = `${serverUrl}/dev/inbox?email=${encodeURIComponent(email)}`;
  const inboxResponse = await fetch(inboxUrl).then(requireSuccess);
  const { code } = verifyRequestSchema.pick({ code: true }).parse(await inboxResponse.json());
  const response = await postJson(`${serverUrl}/auth/verify`, { email, code });
  return sessionSchema.parse(await response.json());
}
