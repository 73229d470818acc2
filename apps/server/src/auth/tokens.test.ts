import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createToken, getSignedUserId } from './tokens';

const AUTH_SECRET = 'secret';
const USER_ID = randomUUID();

test('reads the user id from a token', () => {
  expect(getSignedUserId(AUTH_SECRET, createToken(AUTH_SECRET, USER_ID))).toBe(USER_ID);
});

test('creates a different token each time', () => {
  expect(createToken(AUTH_SECRET, USER_ID)).not.toBe(createToken(AUTH_SECRET, USER_ID));
});

test('rejects a token that another secret signed', () => {
  expect(getSignedUserId(AUTH_SECRET, createToken('other secret', USER_ID))).toBeUndefined();
});

test('rejects a token with text inserted anywhere', () => {
  const token = createToken(AUTH_SECRET, USER_ID);
  const insertedText = fc.string({ unit: 'binary', minLength: 1 });

  fc.assert(
    fc.property(fc.nat(token.length), insertedText, (index, text) => {
      const changedToken = token.slice(0, index) + text + token.slice(index);
      expect(getSignedUserId(AUTH_SECRET, changedToken)).toBeUndefined();
    }),
    { seed: 1 },
  );
});
