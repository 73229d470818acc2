import type { EnrolledVoiceprint } from '@earmark/contract/voiceprints';
import { eq } from 'drizzle-orm';

import type { AiEngine } from '@/api/ai-engine';
import { getErrorMessage } from '@/api/error-messages';
import { recoverFromNotFound } from '@/api/not-found';
import { getRefusal } from '@/api/request-error';
import type { JobContext, JobHandler } from '@/jobs/job-handler';
import { enqueueJob } from '@/jobs/job-rows';
import { assertNotAborted } from '@/jobs/run-conditions';
import { type FileStore, runWithOpenFile } from '@/platform/file-store';
import type { Database } from '@/storage/database';
import { deletedVoiceprints, type Voiceprint, voiceprints } from '@/storage/schema/voiceprints';

export const VOICEPRINT_SYNC_SUBJECT_ID = 'voiceprints';

/** The codes with which the server refuses one sample, as opposed to failing the whole request. */
const SAMPLE_REFUSAL_CODES = [
  'empty_audio',
  'unsupported_audio',
  'payload_too_large',
  'invalid_sample_duration',
  'insufficient_speech',
  'voiceprint_limit_reached',
];

export function isSampleRefusal(error: unknown): boolean {
  return SAMPLE_REFUSAL_CODES.includes(getRefusal(error)?.code ?? '');
}

/** Queues the job that makes the phone's voiceprints and the server's agree. */
export function requestVoiceprintSync(database: Database): Promise<void> {
  return enqueueJob(database, { kind: 'voiceprintSync', subjectId: VOICEPRINT_SYNC_SUBJECT_ID });
}

export function uploadSample(
  aiEngine: AiEngine,
  fileStore: FileStore,
  { id, name, samplePath }: { id: string; name: string; samplePath: string },
): Promise<EnrolledVoiceprint> {
  return runWithOpenFile(fileStore.openReader(samplePath), (audio) =>
    aiEngine.enrolVoiceprint({ id, name }, audio),
  );
}

async function reconcileServerOnlyVoiceprint(
  { library: { database }, aiEngine }: JobContext,
  { createdAt, ...voiceprint }: EnrolledVoiceprint,
): Promise<void> {
  const isDeleted = eq(deletedVoiceprints.id, voiceprint.id);
  if ((await database.$count(deletedVoiceprints, isDeleted)) > 0) {
    await aiEngine.deleteVoiceprint(voiceprint.id).catch(recoverFromNotFound);
    return;
  }
  await database
    .insert(voiceprints)
    .values({ ...voiceprint, createdAt: new Date(createdAt), isEnrolled: true })
    .onConflictDoNothing();
}

async function reconcilePhoneOnlyVoiceprint(
  { library: { database, fileStore }, aiEngine }: JobContext,
  { id, name, samplePath }: Voiceprint,
): Promise<void> {
  if (samplePath === null || !(await fileStore.hasFile(samplePath))) {
    await database.delete(voiceprints).where(eq(voiceprints.id, id));
    return;
  }
  try {
    await uploadSample(aiEngine, fileStore, { id, name, samplePath });
    await saveEnrolment(database, id, null);
  } catch (error) {
    if (!isSampleRefusal(error)) {
      throw error;
    }
    await saveEnrolment(database, id, getErrorMessage(error));
  }
}

async function saveEnrolment(database: Database, id: string, refusalMessage: string | null) {
  await database
    .update(voiceprints)
    .set({ isEnrolled: refusalMessage === null, refusalMessage })
    .where(eq(voiceprints.id, id));
}

export const voiceprintSyncJobHandler: JobHandler = {
  async run(context) {
    const { database } = context.library;
    const serverVoiceprints = await context.aiEngine.listVoiceprints();
    const phoneVoiceprints = await database.select().from(voiceprints);
    const serverIds = new Set(serverVoiceprints.map(({ id }) => id));
    const phoneIds = new Set(phoneVoiceprints.map(({ id }) => id));

    // Deletions come first, because they make room under the server's limit.
    for (const voiceprint of serverVoiceprints.filter(({ id }) => !phoneIds.has(id))) {
      assertNotAborted(context.signal);
      await reconcileServerOnlyVoiceprint(context, voiceprint);
    }
    for (const voiceprint of phoneVoiceprints) {
      assertNotAborted(context.signal);
      if (!serverIds.has(voiceprint.id)) {
        await reconcilePhoneOnlyVoiceprint(context, voiceprint);
      } else if (!voiceprint.isEnrolled) {
        await saveEnrolment(database, voiceprint.id, null);
      }
    }
  },
};
