import { randomBytes } from 'node:crypto';

import { areHashesEqual, computeHash } from './hashing';

const TOKEN_SECRET_BYTES = 32;

/**
 * Returns `userId.secret.signature`. The signed user id lets the server recognize the token of a
 * deleted account without keeping any record of that account.
 */
export function createToken(authSecret: string, userId: string): string {
  const payload = `${userId}.${randomBytes(TOKEN_SECRET_BYTES).toString('base64url')}`;
  return `${payload}.${computeHash(authSecret, 'tokenSignature', payload)}`;
}

/** Returns the user id in `token`, or undefined unless `authSecret` signed it. */
export function getSignedUserId(authSecret: string, token: string): string | undefined {
  const separatorIndex = token.lastIndexOf('.');
  const payload = token.slice(0, separatorIndex);
  const signature = token.slice(separatorIndex + 1);
  const isSigned = areHashesEqual(signature, computeHash(authSecret, 'tokenSignature', payload));
  return isSigned ? payload.split('.')[0] : undefined;
}
