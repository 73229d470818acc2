import { jobStateSchema } from '@earmark/contract/jobs';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { idParamsSchema, NO_CONTENT_RESPONSE } from '../http/schemas';
import type { UploadStore } from '../uploads/uploads';
import { deleteJob, getJobState } from './jobs';

const tags = ['Jobs'];

export const jobRoutes: FastifyPluginAsyncZod<UploadStore> = async (server, store) => {
  server.get(
    '/jobs/:id',
    {
      schema: {
        tags,
        summary: 'Get the status of a job, with its result or error once it has ended',
        params: idParamsSchema,
        response: { 200: jobStateSchema },
      },
    },
    ({ params, userId }) => getJobState(store.database, { id: params.id, userId }),
  );

  server.delete(
    '/jobs/:id',
    {
      schema: {
        tags,
        summary: 'Cancel a job or confirm its result; either erases it',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ params, userId }, reply) => {
      await deleteJob(store, { id: params.id, userId });
      return reply.code(204).send();
    },
  );
};
