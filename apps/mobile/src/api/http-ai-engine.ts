import { askResponseSchema } from '@earmark/contract/answers';
import { capabilitiesSchema } from '@earmark/contract/capabilities';
import { acceptedJobSchema, jobStateSchema } from '@earmark/contract/jobs';
import { RESUMABLE_UPLOAD_THRESHOLD_BYTES } from '@earmark/contract/limits';
import { mindMapResponseSchema } from '@earmark/contract/mind-maps';
import { outlineResponseSchema } from '@earmark/contract/outlines';
import { summaryResponseSchema } from '@earmark/contract/summaries';
import type { TranscriptFields } from '@earmark/contract/transcripts';
import { enrolledVoiceprintSchema, voiceprintListSchema } from '@earmark/contract/voiceprints';
import type { AxiosInstance, AxiosResponse } from 'axios';
import type { ZodType } from 'zod';

import type { FileReader } from '@/platform/file-store';

import type { AiEngine, UploadOptions } from './ai-engine';
import { type ApiConnection, createApiClient, parseResponse } from './api-client';
import { postAudioForm } from './audio-form';
import { RequestError } from './request-error';
import { uploadResumably } from './resumable-upload';
import { openSocketLiveSession } from './socket-live-session';

function isConnectionError(error: unknown): boolean {
  return error instanceof RequestError && ['timeout', 'unreachable'].includes(error.failure.kind);
}

/**
 * Sends small audio in one request, and resumably if it is large or that request does not get
 * through. The request that creates the job is never aborted: its reply is needed to cancel it.
 */
async function postTranscriptRequest(
  client: AxiosInstance,
  fields: TranscriptFields,
  audio: FileReader,
  options: UploadOptions,
): Promise<AxiosResponse<unknown>> {
  if (audio.sizeBytes <= RESUMABLE_UPLOAD_THRESHOLD_BYTES && options.uploadId === undefined) {
    const formFields = { ...fields, vocabularyTerms: JSON.stringify(fields.vocabularyTerms) };
    try {
      return await postAudioForm(client, '/transcripts', formFields, audio);
    } catch (error) {
      if (!isConnectionError(error)) {
        throw error;
      }
    }
  }
  const uploadId = await uploadResumably(client, audio, options);
  return client.post('/transcripts', { ...fields, uploadId });
}

export function createHttpAiEngine(connection: ApiConnection): AiEngine {
  const client = createApiClient(connection);

  function createTextGeneration<Result>(path: string, resultSchema: ZodType<Result>) {
    return async (request: object, signal: AbortSignal) => {
      const response = await client.post(path, request, { signal });
      return response.status === 202
        ? parseResponse(acceptedJobSchema, response)
        : parseResponse(resultSchema, response);
    };
  }

  return {
    getCapabilities: async () =>
      parseResponse(capabilitiesSchema, await client.get('/capabilities')),
    submitTranscription: async (fields, audio, options) =>
      parseResponse(acceptedJobSchema, await postTranscriptRequest(client, fields, audio, options)),
    async deleteUpload(uploadId) {
      await client.delete(`/uploads/${uploadId}`);
    },
    getJob: async (jobId, signal) =>
      parseResponse(jobStateSchema, await client.get(`/jobs/${jobId}`, { signal })),
    async deleteJob(jobId) {
      await client.delete(`/jobs/${jobId}`);
    },
    listVoiceprints: async () =>
      parseResponse(voiceprintListSchema, await client.get('/voiceprints')).voiceprints,
    enrolVoiceprint: async ({ id, name }, audio) =>
      parseResponse(
        enrolledVoiceprintSchema,
        await postAudioForm(client, '/voiceprints', { id, name }, audio),
      ),
    async deleteVoiceprint(voiceprintId) {
      await client.delete(`/voiceprints/${voiceprintId}`);
    },
    generateSummary: createTextGeneration('/summaries', summaryResponseSchema),
    generateMindMap: createTextGeneration('/mindmaps', mindMapResponseSchema),
    generateOutline: createTextGeneration('/outlines', outlineResponseSchema),
    answerQuestion: createTextGeneration('/ask', askResponseSchema),
    openLiveSession: (options) => openSocketLiveSession(connection, options),
  };
}
