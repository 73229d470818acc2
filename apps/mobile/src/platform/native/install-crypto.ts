import { getRandomValues, randomUUID } from 'expo-crypto';

/** Defines the `crypto` global, which Hermes lacks. */
export function installCrypto(): void {
  Object.assign(globalThis, { crypto: { getRandomValues, randomUUID } });
}
