import { LanguageModelError } from '../ai/language-model/language-model-error';
import {
  AudioRejectedError,
  type SpeechEngine,
  type TranscriptionOptions,
} from '../ai/speech/speech-engine';
import type { TextEngine } from '../ai/text-analysis/text-engine';
import { runTextTask } from '../ai/text-analysis/text-task';
import { getUploadPath } from '../uploads/upload-files';
import type { UploadStore } from '../uploads/uploads';
import { listVoiceprintEmbeddings } from '../voiceprints/voiceprints';
import type { JobOutput } from './job-types';
import type { Lease } from './leases';

export interface JobResources extends UploadStore {
  engines: { speech: SpeechEngine; text: TextEngine };
}

/** Runs the engine that the job's input calls for. */
export async function computeOutput(
  { database, uploadDirectory, engines }: JobResources,
  { input, userId }: Lease,
  options: TranscriptionOptions,
): Promise<JobOutput> {
  if (input.kind !== 'transcription') {
    return { result: await runTextTask(engines.text, input, options) };
  }
  const request = {
    audioPath: getUploadPath(uploadDirectory, { userId, id: input.uploadId }),
    language: input.language,
    vocabularyTerms: input.vocabularyTerms,
    voiceprints: await listVoiceprintEmbeddings(database, userId),
  };
  return engines.speech.transcribeFile(request, options);
}

/** Returns the failure to report if another attempt would not help with `error`, else undefined. */
export function getPermanentFailure(error: unknown): JobOutput | undefined {
  if (error instanceof AudioRejectedError) {
    return { error: { code: error.code, message: error.message } };
  }
  if (error instanceof LanguageModelError) {
    const message = 'The server’s language model gave no usable reply. Try again later.';
    return { error: { code: 'job_failed', message } };
  }
  return undefined;
}
