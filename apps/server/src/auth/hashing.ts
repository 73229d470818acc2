import { createHmac, timingSafeEqual } from 'node:crypto';

type HashPurpose = 'token' | 'tokenSignature' | 'code' | 'codeSubject' | 'rateLimitSubject';

/** Returns an HMAC of `value`. Without `authSecret`, stored hashes cannot be brute-forced. */
export function computeHash(authSecret: string, purpose: HashPurpose, value: string): string {
  return createHmac('sha256', authSecret).update(`${purpose}:${value}`).digest('base64url');
}

/** Compares two hashes in constant time. */
export function areHashesEqual(left: string, right: string): boolean {
  const leftBytes = Buffer.from(left);
  const rightBytes = Buffer.from(right);
  return leftBytes.length === rightBytes.length && timingSafeEqual(leftBytes, rightBytes);
}
