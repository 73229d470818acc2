/** Returns a random UUID. On a phone, the entry point provides `crypto.randomUUID`. */
export function createId(): string {
  return crypto.randomUUID();
}
