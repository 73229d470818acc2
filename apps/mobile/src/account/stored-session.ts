import { type Session, sessionSchema } from '@earmark/contract/account';
import { z } from 'zod';

import type { SecretStore } from '@/platform/secret-store';

const SESSION_KEY = 'session';
const PENDING_DELETIONS_KEY = 'pending-deletions';

/** A deletion that this phone has requested and whose local wipe has not finished. */
const pendingDeletionSchema = z.object({
  userId: z.string(),
  token: z.string(),
  isConfirmed: z.boolean(),
});
export type PendingDeletion = z.infer<typeof pendingDeletionSchema>;

export async function readSession(secretStore: SecretStore): Promise<Session | null> {
  const json = await secretStore.getSecret(SESSION_KEY);
  return json === null ? null : sessionSchema.parse(JSON.parse(json));
}

export function writeSession(secretStore: SecretStore, session: Session): Promise<void> {
  return secretStore.setSecret(SESSION_KEY, JSON.stringify(session));
}

export function deleteSession(secretStore: SecretStore): Promise<void> {
  return secretStore.deleteSecret(SESSION_KEY);
}

export async function listPendingDeletions(secretStore: SecretStore): Promise<PendingDeletion[]> {
  const json = await secretStore.getSecret(PENDING_DELETIONS_KEY);
  return json === null ? [] : z.array(pendingDeletionSchema).parse(JSON.parse(json));
}

async function listOtherDeletions(secretStore: SecretStore, userId: string) {
  return (await listPendingDeletions(secretStore)).filter((deletion) => deletion.userId !== userId);
}

export async function savePendingDeletion(
  secretStore: SecretStore,
  deletion: PendingDeletion,
): Promise<void> {
  const otherDeletions = await listOtherDeletions(secretStore, deletion.userId);
  await secretStore.setSecret(PENDING_DELETIONS_KEY, JSON.stringify([...otherDeletions, deletion]));
}

export async function removePendingDeletion(
  secretStore: SecretStore,
  userId: string,
): Promise<void> {
  const otherDeletions = await listOtherDeletions(secretStore, userId);
  await secretStore.setSecret(PENDING_DELETIONS_KEY, JSON.stringify(otherDeletions));
}
