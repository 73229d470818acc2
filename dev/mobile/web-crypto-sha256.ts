import type { ComputeSha256 } from '@/platform/sha256';

/** Works in Node and in the browser. */
export const computeWebCryptoSha256: ComputeSha256 = (bytes) =>
  crypto.subtle.digest('SHA-256', bytes);
