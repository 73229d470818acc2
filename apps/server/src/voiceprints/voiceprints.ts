import { MAX_VOICEPRINT_COUNT } from '@earmark/contract/limits';
import type { EnrolledVoiceprint } from '@earmark/contract/voiceprints';
import { and, eq } from 'drizzle-orm';

import { lockUser } from '../account/users';
import type { SpeechEngine, VoiceprintEmbedding } from '../ai/speech/speech-engine';
import type { Database } from '../database/connection';
import { voiceprints } from '../database/schema';
import { ApiError, createNotFoundError } from '../http/api-error';

interface VoiceprintKey {
  id: string;
  userId: string;
}

interface Enrolment extends VoiceprintKey {
  name: string;
  audioPath: string;
}

export async function listVoiceprints(
  database: Database,
  userId: string,
): Promise<EnrolledVoiceprint[]> {
  const { id, name, sampleSec, createdAt } = voiceprints;
  const rows = await database
    .select({ id, name, sampleSec, createdAt })
    .from(voiceprints)
    .where(eq(voiceprints.userId, userId))
    .orderBy(createdAt, id);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export function listVoiceprintEmbeddings(
  database: Database,
  userId: string,
): Promise<VoiceprintEmbedding[]> {
  const { id, name, embedding } = voiceprints;
  return database
    .select({ id, name, embedding })
    .from(voiceprints)
    .where(eq(voiceprints.userId, userId));
}

/** Returns the voiceprint if it is enrolled already; otherwise throws if the library is full. */
async function checkLibrary(
  database: Database,
  { id, userId }: VoiceprintKey,
): Promise<EnrolledVoiceprint | undefined> {
  const library = await listVoiceprints(database, userId);
  const enrolledVoiceprint = library.find((voiceprint) => voiceprint.id === id);
  if (!enrolledVoiceprint && library.length >= MAX_VOICEPRINT_COUNT) {
    throw new ApiError(
      'voiceprint_limit_reached',
      `You can keep up to ${MAX_VOICEPRINT_COUNT} voiceprints. Delete one to add another.`,
    );
  }
  return enrolledVoiceprint;
}

/** Stores the embedding of the sample. Repeating an `id` returns the stored voiceprint unchanged. */
export async function enrolVoiceprint(
  database: Database,
  speechEngine: SpeechEngine,
  { audioPath, name, ...key }: Enrolment,
): Promise<EnrolledVoiceprint> {
  const enrolledVoiceprint = await checkLibrary(database, key);
  if (enrolledVoiceprint) {
    return enrolledVoiceprint;
  }
  const { embedding, sampleSec } = await speechEngine.embedVoiceSample(audioPath);

  return database.transaction(async (transaction) => {
    await lockUser(transaction, key.userId);
    // Concurrent requests can have changed the library during inference.
    const concurrentVoiceprint = await checkLibrary(transaction, key);
    if (concurrentVoiceprint) {
      return concurrentVoiceprint;
    }
    const createdAt = new Date();
    await transaction.insert(voiceprints).values({ ...key, name, embedding, sampleSec, createdAt });
    return { id: key.id, name, sampleSec, createdAt: createdAt.toISOString() };
  });
}

export async function deleteVoiceprint(
  database: Database,
  { id, userId }: VoiceprintKey,
): Promise<void> {
  const { rowCount } = await database
    .delete(voiceprints)
    .where(and(eq(voiceprints.userId, userId), eq(voiceprints.id, id)));
  if (rowCount === 0) {
    throw createNotFoundError();
  }
}
