import type { SecretStore } from '@/platform/secret-store';

export function createFakeSecretStore(): SecretStore & { secrets: Map<string, string> } {
  const secrets = new Map<string, string>();
  return {
    secrets,
    getSecret: async (key) => secrets.get(key) ?? null,
    async setSecret(key, value) {
      if (!/^[\w.-]+$/.test(key)) {
        throw new Error(`key must hold only letters, digits, ".", "-" and "_", received "${key}"`);
      }
      secrets.set(key, value);
    },
    async deleteSecret(key) {
      secrets.delete(key);
    },
  };
}
