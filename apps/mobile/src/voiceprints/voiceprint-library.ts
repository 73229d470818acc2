import { MAX_VOICEPRINT_COUNT } from '@earmark/contract/limits';
import { eq } from 'drizzle-orm';

import type { AiEngine } from '@/api/ai-engine';
import { getFileExtension } from '@/files/file-extension';
import { UserFacingError } from '@/platform/user-facing-error';
import { createId } from '@/storage/create-id';
import type { Database } from '@/storage/database';
import type { Library } from '@/storage/library';
import { deletedVoiceprints, type Voiceprint, voiceprints } from '@/storage/schema/voiceprints';

import { isNumberedLabel, isSameName } from './speaker-names';
import { isSampleRefusal, requestVoiceprintSync, uploadSample } from './voiceprint-sync';

export const VOICEPRINT_LIMIT_MESSAGE = `You can keep up to ${MAX_VOICEPRINT_COUNT} voiceprints. Delete one to add another.`;

export interface NewVoiceprint {
  name: string;
  samplePath: string;
  sampleSec: number;
}

/** Returns the voiceprints in alphabetical order. */
export async function listVoiceprints(database: Database): Promise<Voiceprint[]> {
  const rows = await database.select().from(voiceprints);
  return rows.sort((left, right) => left.name.localeCompare(right.name));
}

/** Returns why no voiceprint called `name` can be added, in the user's words; null if one can. */
export async function getAdditionErrorMessage(
  database: Database,
  name: string,
): Promise<string | null> {
  const existingVoiceprints = await listVoiceprints(database);
  if (isNumberedLabel(name)) {
    return "Transcripts use that name for unknown speakers. Enter the person's own name.";
  }
  if (existingVoiceprints.some((voiceprint) => isSameName(voiceprint.name, name))) {
    return `You already have a voiceprint called ${name}.`;
  }
  return existingVoiceprints.length >= MAX_VOICEPRINT_COUNT ? VOICEPRINT_LIMIT_MESSAGE : null;
}

/**
 * Adds a voiceprint with its own copy of the sample. If the server refuses the sample, it rejects
 * while the speaker is still there to record again. Any other failure leaves enrolment to the queue.
 */
export async function addVoiceprint(
  { database, fileStore, sampleDirectory }: Library,
  aiEngine: AiEngine,
  { name, samplePath: sourcePath, sampleSec }: NewVoiceprint,
): Promise<Voiceprint> {
  const errorMessage = await getAdditionErrorMessage(database, name);
  if (errorMessage !== null) {
    throw new UserFacingError(errorMessage);
  }

  const id = createId();
  let isEnrolled = true;
  try {
    await uploadSample(aiEngine, fileStore, { id, name, samplePath: sourcePath });
  } catch (error) {
    if (isSampleRefusal(error)) {
      throw error;
    }
    isEnrolled = false;
  }

  const samplePath = `${sampleDirectory}/${id}.${getFileExtension(sourcePath)}`;
  await fileStore.copyFile(sourcePath, samplePath);
  return database.transaction(async (transaction) => {
    await requestVoiceprintSync(transaction);
    return (
      transaction
        .insert(voiceprints)
        .values({ id, name, samplePath, sampleSec, isEnrolled, createdAt: new Date() })
        // A synchronisation that ran during the upload has inserted the row without its sample.
        .onConflictDoUpdate({ target: voiceprints.id, set: { samplePath } })
        .returning()
        .get()
    );
  });
}

/** Deletes a voiceprint on the phone, and queues its deletion on the server. */
export async function deleteVoiceprint(
  { database, fileStore }: Library,
  { id, samplePath }: Voiceprint,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction.delete(voiceprints).where(eq(voiceprints.id, id));
    await transaction.insert(deletedVoiceprints).values({ id }).onConflictDoNothing();
    await requestVoiceprintSync(transaction);
  });
  if (samplePath !== null) {
    await fileStore.deleteFile(samplePath);
  }
}
