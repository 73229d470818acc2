import { randomUUID } from 'node:crypto';

import {
  enrolledVoiceprintSchema,
  voiceprintFieldsSchema,
  voiceprintListSchema,
} from '@earmark/contract/voiceprints';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { SpeechEngine } from '../ai/speech/speech-engine';
import { idParamsSchema, NO_CONTENT_RESPONSE } from '../http/schemas';
import { parseRequestInput } from '../http/validation';
import { receiveMultipartAudio } from '../uploads/multipart-audio';
import { deleteUploadFiles, getUploadPath } from '../uploads/upload-files';
import type { UploadStore } from '../uploads/uploads';
import { deleteVoiceprint, enrolVoiceprint, listVoiceprints } from './voiceprints';

/** Thirty seconds of 96 kHz, 32-bit stereo WAV take 23 MB. */
const MAX_SAMPLE_SIZE_BYTES = 32 * 1024 ** 2;
const MAX_ENROLMENTS_PER_MINUTE = 60;
const tags = ['Voiceprints'];

interface VoiceprintRouteOptions extends UploadStore {
  speechEngine: SpeechEngine;
}

export const voiceprintRoutes: FastifyPluginAsyncZod<VoiceprintRouteOptions> = async (
  server,
  { database, uploadDirectory, speechEngine },
) => {
  server.post(
    '/voiceprints',
    {
      schema: {
        tags,
        summary: 'Enrol a voice from a sample; only its embedding is kept',
        response: { 201: enrolledVoiceprintSchema },
      },
      config: {
        rateLimit: { max: MAX_ENROLMENTS_PER_MINUTE },
        documentedBodies: {
          'multipart/form-data': voiceprintFieldsSchema.extend({ audio: z.file() }),
        },
      },
    },
    async (request, reply) => {
      const { fields, upload } = await receiveMultipartAudio(request, {
        uploadDirectory,
        maxSizeBytes: MAX_SAMPLE_SIZE_BYTES,
        parseFields: (form) => parseRequestInput(voiceprintFieldsSchema, form),
      });
      const voiceprint = await enrolVoiceprint(database, speechEngine, {
        id: fields.id?.toLowerCase() ?? randomUUID(),
        userId: request.userId,
        name: fields.name,
        audioPath: getUploadPath(uploadDirectory, upload),
      }).finally(() => deleteUploadFiles(uploadDirectory, upload));
      return reply.code(201).send(voiceprint);
    },
  );

  server.get(
    '/voiceprints',
    { schema: { tags, summary: 'List the voiceprints', response: { 200: voiceprintListSchema } } },
    async (request) => ({ voiceprints: await listVoiceprints(database, request.userId) }),
  );

  server.delete(
    '/voiceprints/:id',
    {
      schema: {
        tags,
        summary: 'Delete a voiceprint',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ params, userId }, reply) => {
      await deleteVoiceprint(database, { id: params.id, userId });
      return reply.code(204).send();
    },
  );
};
