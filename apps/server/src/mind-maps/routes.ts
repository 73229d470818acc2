import { acceptedJobSchema } from '@earmark/contract/jobs';
import { mindMapRequestSchema, mindMapResponseSchema } from '@earmark/contract/mind-maps';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { TextEngine } from '../ai/text-analysis/text-engine';
import type { TextTask } from '../ai/text-analysis/text-task';
import type { EnqueueGeneration } from '../jobs/enqueue-generation';
import { TRANSCRIPT_BODY_LIMIT_BYTES } from '../summaries/transcript-body-limit';

export const mindMapRoutes: FastifyPluginAsyncZod<{
  textEngine: TextEngine;
  enqueueGeneration: EnqueueGeneration;
}> = async (server, { textEngine, enqueueGeneration }) => {
  server.post(
    '/mindmaps',
    {
      bodyLimit: TRANSCRIPT_BODY_LIMIT_BYTES,
      schema: {
        tags: ['Text'],
        summary: 'Build the mind map of a transcript',
        body: mindMapRequestSchema,
        response: { 200: mindMapResponseSchema, 202: acceptedJobSchema },
      },
    },
    async (request, reply) => {
      if (!textEngine.isLongRunning) {
        return textEngine.generateMindMap(request.body);
      }
      const task: TextTask = { kind: 'mindMap', request: request.body };
      return reply.code(202).send(await enqueueGeneration(request.userId, task));
    },
  );
};
