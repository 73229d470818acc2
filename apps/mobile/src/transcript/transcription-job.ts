import type { AcceptedJob } from '@earmark/contract/jobs';
import { type TranscriptionResult, transcriptionResultSchema } from '@earmark/contract/transcripts';
import { eq } from 'drizzle-orm';

import type { JobContext, JobHandler } from '@/jobs/job-handler';
import {
  findServerResource,
  releaseServerResources,
  saveServerResource,
} from '@/jobs/server-resources';
import { runWithOpenFile } from '@/platform/file-store';
import { UserFacingError } from '@/platform/user-facing-error';
import type { Database } from '@/storage/database';
import { insertRows } from '@/storage/insert-rows';
import { getRecording, saveWaveform } from '@/storage/recording-rows';
import { recordings } from '@/storage/schema/recordings';
import { speakerSamples } from '@/storage/schema/transcripts';
import { listVocabularyTerms } from '@/vocabulary/vocabulary-rows';

import { saveTranscriptStatus, transcriptionPayloadSchema } from './request-transcription';
import { saveTranscript } from './save-transcript';
import { deleteUnusedSpeakerSampleFiles, writeSpeakerSampleFiles } from './speaker-samples';

async function submitRecording(
  { job, library, aiEngine, signal, reportProgress }: JobContext,
  language: string,
): Promise<AcceptedJob> {
  const { database, fileStore } = library;
  const recording = await getRecording(database, job.subjectId);
  if (!recording || !(await fileStore.hasFile(recording.filePath))) {
    throw new UserFacingError("This recording's audio is no longer on this phone.");
  }
  // Until a cancelled job is deleted, the server answers with it instead of creating another.
  await releaseServerResources(database, aiEngine);

  const vocabularyTerms = await listVocabularyTerms(database);
  const uploadKey = { jobId: job.id, kind: 'upload' } as const;
  const upload = await findServerResource(database, uploadKey);
  return runWithOpenFile(fileStore.openReader(recording.filePath), (audio) =>
    aiEngine.submitTranscription({ recordingId: recording.id, language, vocabularyTerms }, audio, {
      signal,
      // A recovered recording can be converted between two attempts, which changes its size.
      uploadId: upload?.inputVersion === audio.sizeBytes ? upload.id : undefined,
      onUploadCreated: (id) =>
        saveServerResource(database, uploadKey, { id, inputVersion: audio.sizeBytes }),
      onProgress: (fraction) => reportProgress({ phase: 'uploading', fraction }),
    }),
  );
}

/** Stores what the server measured by decoding, which the phone cannot do for an imported file. */
async function saveAudioMeasurements(
  transaction: Database,
  recordingId: string,
  { durationMs, waveformPeaks }: TranscriptionResult,
): Promise<void> {
  await saveWaveform(transaction, recordingId, waveformPeaks);
  await transaction
    .update(recordings)
    .set({ durationSec: durationMs / 1000 })
    .where(eq(recordings.id, recordingId));
}

export const transcriptionJobHandler: JobHandler = {
  initialPhase: 'uploading',
  // A voiceprint that was added or deleted offline must reach the server before it matches voices.
  prerequisiteKind: 'voiceprintSync',
  saveStatus: (transaction, job, status) =>
    saveTranscriptStatus(transaction, job.subjectId, status),

  async run(context) {
    const { job, library } = context;
    const recordingId = job.subjectId;
    const { language } = transcriptionPayloadSchema.parse(job.payload);
    const result = await context.requestResult({
      schema: transcriptionResultSchema,
      submit: () => submitRecording(context, language),
    });

    try {
      const sampleRows = await writeSpeakerSampleFiles(library, recordingId, result.speakerSamples);
      await context.commitResult(async (transaction) => {
        await saveTranscript(transaction, recordingId, { language, segments: result.segments });
        await insertRows(transaction, speakerSamples, sampleRows);
        await saveAudioMeasurements(transaction, recordingId, result);
      });
    } finally {
      await deleteUnusedSpeakerSampleFiles(library, recordingId);
    }
  },
};
