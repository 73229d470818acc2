import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { SecretStore } from '@/platform/secret-store';

const tokenEntriesSchema = z.array(z.tuple([z.string(), z.string()]));
const writeMutex = new Mutex();

/** An account's tokens share one secret, because a secret store cannot enumerate its keys. */
function getSecretKey(userId: string): string {
  return `pairing-tokens.${userId}`;
}

async function readTokensByDeviceId(secretStore: SecretStore, userId: string) {
  const secret = await secretStore.getSecret(getSecretKey(userId));
  return new Map(secret === null ? [] : tokenEntriesSchema.parse(JSON.parse(secret)));
}

export async function getPairingToken(
  secretStore: SecretStore,
  userId: string,
  deviceId: string,
): Promise<string | null> {
  return (await readTokensByDeviceId(secretStore, userId)).get(deviceId) ?? null;
}

/** Stores `token`; null removes the device's token. */
export function setPairingToken(
  secretStore: SecretStore,
  userId: string,
  deviceId: string,
  token: string | null,
): Promise<void> {
  return writeMutex.runExclusive(async () => {
    const tokensByDeviceId = await readTokensByDeviceId(secretStore, userId);
    if (token === null) {
      tokensByDeviceId.delete(deviceId);
    } else {
      tokensByDeviceId.set(deviceId, token);
    }
    await secretStore.setSecret(getSecretKey(userId), JSON.stringify([...tokensByDeviceId]));
  });
}

export function deletePairingTokens(secretStore: SecretStore, userId: string): Promise<void> {
  return writeMutex.runExclusive(() => secretStore.deleteSecret(getSecretKey(userId)));
}
