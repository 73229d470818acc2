import type { AcceptedJob } from '@earmark/contract/jobs';
import type { TranscriptFields } from '@earmark/contract/transcripts';
import { and, eq, isNull, or } from 'drizzle-orm';
import pLimit from 'p-limit';

import { lockUser } from '../account/users';
import { probeAudioFile } from '../ai/audio/probe-audio-file';
import { AudioRejectedError } from '../ai/speech/speech-engine';
import type { Database } from '../database/connection';
import { isUniqueViolation } from '../database/errors';
import { jobs } from '../database/schema';
import { ApiError, createNotFoundError } from '../http/api-error';
import { insertJob } from '../jobs/jobs';
import { selectAudioQueue } from '../jobs/queues';
import { findFileStats, getUploadPath, type UploadKey } from '../uploads/upload-files';
import { deleteUploadIfUnused, touchUpload, type UploadStore } from '../uploads/uploads';

/** Each probe is an ffprobe process, so a burst of requests must not start them all at once. */
const MAX_CONCURRENT_PROBE_COUNT = 8;
const limitProbes = pLimit(MAX_CONCURRENT_PROBE_COUNT);

/** Returns the recording's unfinished job, or the job that this same upload already started. */
async function findExistingJob(
  database: Database,
  upload: UploadKey,
  recordingId: string,
): Promise<AcceptedJob | undefined> {
  const [job] = await database
    .select({ jobId: jobs.id })
    .from(jobs)
    .where(
      and(
        eq(jobs.userId, upload.userId),
        eq(jobs.recordingId, recordingId),
        or(isNull(jobs.finishedAt), eq(jobs.uploadId, upload.id)),
      ),
    );
  return job;
}

/** Returns the duration of the upload; throws unless it is complete and holds usable audio. */
async function probeUpload(store: UploadStore, key: UploadKey): Promise<number> {
  const { sizeBytes } = await touchUpload(store.database, key);
  const audioPath = getUploadPath(store.uploadDirectory, key);
  const stats = await findFileStats(audioPath);
  if (!stats) {
    throw createNotFoundError();
  }
  if (stats.size < sizeBytes) {
    throw new ApiError('upload_incomplete', 'The recording has not finished uploading.');
  }
  try {
    const { durationSec } = await limitProbes(probeAudioFile, audioPath);
    return durationSec;
  } finally {
    // Throws `not_found`, whatever the probe reported, if the upload was deleted meanwhile.
    await touchUpload(store.database, key);
  }
}

async function createJob(
  store: UploadStore,
  upload: UploadKey,
  { recordingId, language, vocabularyTerms }: TranscriptFields,
): Promise<AcceptedJob> {
  const durationSec = await probeUpload(store, upload);
  return store.database.transaction(async (transaction) => {
    await lockUser(transaction, upload.userId);
    // A concurrent request can have created the job while the audio was probed.
    const existingJob = await findExistingJob(transaction, upload, recordingId);
    if (existingJob) {
      return existingJob;
    }
    return insertJob(transaction, {
      userId: upload.userId,
      recordingId,
      uploadId: upload.id,
      queueName: selectAudioQueue(durationSec),
      input: { kind: 'transcription', uploadId: upload.id, language, vocabularyTerms },
    });
  });
}

/**
 * Queues the transcription of `upload`, or returns the job that the recording already has.
 * An upload that turns out to be a duplicate or unusable is erased.
 */
export async function submitTranscription(
  store: UploadStore,
  upload: UploadKey,
  fields: TranscriptFields,
): Promise<AcceptedJob> {
  try {
    const job =
      (await findExistingJob(store.database, upload, fields.recordingId)) ??
      (await createJob(store, upload, fields));
    await deleteUploadIfUnused(store, upload);
    return job;
  } catch (error) {
    if (error instanceof AudioRejectedError) {
      await deleteUploadIfUnused(store, upload);
    }
    if (isUniqueViolation(error)) {
      const message = 'uploadId: the upload belongs to another recording';
      throw new ApiError('invalid_request', message, { cause: error });
    }
    throw error;
  }
}
