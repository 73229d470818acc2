import { languageSchema } from '@earmark/contract/capabilities';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import type { JobStatusChange } from '@/jobs/job-handler';
import { enqueueJob } from '@/jobs/job-rows';
import type { Database } from '@/storage/database';
import { getRecording, isLiveSource } from '@/storage/recording-rows';
import { type Recording, recordings } from '@/storage/schema/recordings';

const MAX_SHORT_DURATION_SEC = 10 * 60;
const MAX_SHORT_SIZE_BYTES = 20 * 1024 ** 2;

export const PENDING_TRANSCRIPT_STATUSES: Recording['transcriptStatus'][] = [
  'queued',
  'processing',
];

export const transcriptionPayloadSchema = z.object({ language: languageSchema });

export function hasTranscript({ transcriptVersion }: Pick<Recording, 'transcriptVersion'>) {
  return transcriptVersion > 0;
}

export function isTranscriptionPending({ transcriptStatus }: Pick<Recording, 'transcriptStatus'>) {
  return PENDING_TRANSCRIPT_STATUSES.includes(transcriptStatus);
}

/** The language of a recording is known once it is transcribed, or if it was captured live. */
export function getSpokenLanguage(recording: Recording, defaultLanguage: string): string {
  return isLiveSource(recording.source) || hasTranscript(recording)
    ? recording.language
    : defaultLanguage;
}

function getTranscriptStatus(
  recording: Recording,
  jobStatus: JobStatusChange,
): Recording['transcriptStatus'] {
  if (jobStatus === 'queued' || jobStatus === 'processing') {
    return jobStatus;
  }
  // The earlier transcript stays in use when its replacement does not arrive.
  if (hasTranscript(recording)) {
    return 'done';
  }
  return jobStatus === 'failed' ? 'failed' : 'none';
}

export async function saveTranscriptStatus(
  transaction: Database,
  recordingId: string,
  jobStatus: JobStatusChange,
): Promise<void> {
  const recording = await getRecording(transaction, recordingId);
  if (recording) {
    await transaction
      .update(recordings)
      .set({ transcriptStatus: getTranscriptStatus(recording, jobStatus) })
      .where(eq(recordings.id, recordingId));
  }
}

/** Queues a recording's transcription, unless one is already pending. */
export async function requestTranscription(
  database: Database,
  recordingId: string,
  language: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const recording = await getRecording(transaction, recordingId);
    if (!recording || isTranscriptionPending(recording)) {
      return;
    }
    await enqueueJob(transaction, {
      kind: 'transcription',
      subjectId: recordingId,
      recordingId,
      payload: transcriptionPayloadSchema.parse({ language }),
      isLongRunning:
        recording.durationSec > MAX_SHORT_DURATION_SEC ||
        recording.sizeBytes > MAX_SHORT_SIZE_BYTES,
    });
    await saveTranscriptStatus(transaction, recordingId, 'queued');
  });
}
