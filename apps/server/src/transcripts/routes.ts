import { type AcceptedJob, acceptedJobSchema } from '@earmark/contract/jobs';
import { MAX_UPLOAD_SIZE_BYTES } from '@earmark/contract/limits';
import {
  transcriptFieldsSchema,
  uploadedTranscriptRequestSchema,
} from '@earmark/contract/transcripts';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ApiError, createNotFoundError } from '../http/api-error';
import { parseRequestInput } from '../http/validation';
import { receiveMultipartAudio } from '../uploads/multipart-audio';
import { deleteUploadFiles } from '../uploads/upload-files';
import {
  assertUploadQuota,
  deleteUploadIfUnused,
  registerUpload,
  type UploadStore,
} from '../uploads/uploads';
import { submitTranscription } from './submit-transcription';

const documentedFormSchema = transcriptFieldsSchema.extend({
  vocabularyTerms: z.string().optional().describe('A JSON array of strings'),
  audio: z.file(),
});

interface TranscriptRouteOptions extends UploadStore {
  languages: string[];
}

function assertLanguageSupported(languages: string[], language: string): void {
  if (!languages.includes(language)) {
    const languageName = new Intl.DisplayNames('en', { type: 'language' }).of(language) ?? language;
    throw new ApiError('unsupported_language', `This server cannot transcribe ${languageName}.`);
  }
}

function parseVocabularyField(value: unknown): unknown {
  try {
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch (error) {
    const message = 'vocabularyTerms: must be a JSON array of strings';
    throw new ApiError('invalid_request', message, { cause: error });
  }
}

async function submitForm(
  request: FastifyRequest,
  { languages, ...store }: TranscriptRouteOptions,
): Promise<AcceptedJob> {
  const { database, uploadDirectory } = store;
  const declaredSizeBytes = Number(request.headers['content-length'] ?? 0);
  await assertUploadQuota(
    database,
    request.userId,
    Math.min(declaredSizeBytes, MAX_UPLOAD_SIZE_BYTES),
  );
  const { fields, upload } = await receiveMultipartAudio(request, {
    uploadDirectory,
    maxSizeBytes: MAX_UPLOAD_SIZE_BYTES,
    parseFields: (form) =>
      parseRequestInput(transcriptFieldsSchema, {
        ...form,
        vocabularyTerms: parseVocabularyField(form.vocabularyTerms),
      }),
  });

  // The client cannot refer to this upload again, so any failure erases it.
  try {
    assertLanguageSupported(languages, fields.language);
    await registerUpload(database, upload);
  } catch (error) {
    await deleteUploadFiles(uploadDirectory, upload);
    throw error;
  }
  try {
    return await submitTranscription(store, upload, fields);
  } catch (error) {
    await deleteUploadIfUnused(store, upload);
    throw error;
  }
}

function submitUpload(
  request: FastifyRequest,
  { languages, ...store }: TranscriptRouteOptions,
): Promise<AcceptedJob> {
  const { uploadId, ...fields } = parseRequestInput(uploadedTranscriptRequestSchema, request.body);
  assertLanguageSupported(languages, fields.language);
  if (!z.uuid().safeParse(uploadId).success) {
    throw createNotFoundError();
  }
  return submitTranscription(store, { id: uploadId, userId: request.userId }, fields);
}

export const transcriptRoutes: FastifyPluginAsyncZod<TranscriptRouteOptions> = async (
  server,
  options,
) => {
  server.post(
    '/transcripts',
    {
      schema: {
        tags: ['Jobs'],
        summary: 'Queue the transcription of an attached file or of a finished upload',
        response: { 202: acceptedJobSchema },
      },
      config: {
        documentedBodies: {
          'multipart/form-data': documentedFormSchema,
          'application/json': uploadedTranscriptRequestSchema,
        },
      },
    },
    async (request, reply) => {
      const submitRequest = request.isMultipart() ? submitForm : submitUpload;
      const job = await submitRequest(request, options);
      return reply.code(202).send(job);
    },
  );
};
