import { randomUUID } from 'node:crypto';

import { MAX_UPLOAD_SIZE_BYTES } from '@earmark/contract/limits';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { createNotFoundError } from '../http/api-error';
import { idParamsSchema, NO_CONTENT_RESPONSE } from '../http/schemas';
import { createTusHandler, UPLOADS_PATH } from './tus-handler';
import {
  assertUploadSize,
  deleteUploadIfUnused,
  registerUpload,
  touchUpload,
  type UploadStore,
} from './uploads';

const TUS_VERSION = '1.0.0';
const CHUNK_CONTENT_TYPE = 'application/offset+octet-stream';
const BYTE_COUNT_PATTERN = /^(0|[1-9]\d*)$/;
const tags = ['Uploads'];

const tusHeadersSchema = z.looseObject({ 'tus-resumable': z.literal(TUS_VERSION) });
const creationHeadersSchema = tusHeadersSchema.extend({
  'upload-length': z.string('must be the size of the file in bytes').regex(BYTE_COUNT_PATTERN),
});
const transferHeadersSchema = tusHeadersSchema.extend({
  'content-type': z.literal(CHUNK_CONTENT_TYPE).optional(),
  'upload-offset': z.string('must be a number of bytes').regex(BYTE_COUNT_PATTERN).optional(),
});

/** The core, creation and termination parts of the tus resumable upload protocol. */
export const uploadRoutes: FastifyPluginAsyncZod<UploadStore> = async (server, store) => {
  const handleTusRequest = createTusHandler(store.uploadDirectory);
  // The tus server reads the request stream itself.
  server.addContentTypeParser(CHUNK_CONTENT_TYPE, (_request, _body, done) => {
    done(null);
  });

  server.post(
    UPLOADS_PATH,
    {
      schema: {
        tags,
        summary: 'Create a resumable upload',
        headers: creationHeadersSchema,
        response: { 201: z.undefined().describe('Location is /uploads/{id}') },
      },
    },
    async (request, reply) => {
      const sizeBytes = Number(request.headers['upload-length']);
      assertUploadSize(sizeBytes, MAX_UPLOAD_SIZE_BYTES);
      const upload = { id: randomUUID(), userId: request.userId, sizeBytes };
      await registerUpload(store.database, upload);
      try {
        await handleTusRequest(request, reply, upload);
      } catch (error) {
        await deleteUploadIfUnused(store, upload);
        throw error;
      }
    },
  );

  server.route({
    method: ['HEAD', 'PATCH', 'POST'],
    url: `${UPLOADS_PATH}/:id`,
    schema: {
      tags,
      summary: 'Read the offset of an upload (HEAD) or append bytes at it (PATCH, POST)',
      params: idParamsSchema,
      headers: transferHeadersSchema,
    },
    handler: async (request, reply) => {
      if (request.method !== 'HEAD') {
        // A tus client that cannot send PATCH sends POST, with X-HTTP-Method-Override.
        request.raw.method = 'PATCH';
        // `ignoreContentTypeWithoutBody` has removed that of an empty chunk.
        request.raw.headers['content-type'] = CHUNK_CONTENT_TYPE;
      }
      const key = { id: request.params.id, userId: request.userId };
      await handleTusRequest(request, reply, await touchUpload(store.database, key));
    },
  });

  server.delete(
    `${UPLOADS_PATH}/:id`,
    {
      schema: {
        tags,
        summary: 'Erase an upload that no job uses',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      if (!(await deleteUploadIfUnused(store, { id: request.params.id, userId: request.userId }))) {
        throw createNotFoundError();
      }
      return reply.code(204).header('tus-resumable', TUS_VERSION).send();
    },
  );
};
