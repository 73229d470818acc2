import { acceptedJobSchema } from '@earmark/contract/jobs';
import { summaryRequestSchema, summaryResponseSchema } from '@earmark/contract/summaries';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { TextEngine } from '../ai/text-analysis/text-engine';
import type { TextTask } from '../ai/text-analysis/text-task';
import type { EnqueueGeneration } from '../jobs/enqueue-generation';
import { TRANSCRIPT_BODY_LIMIT_BYTES } from './transcript-body-limit';

export const summaryRoutes: FastifyPluginAsyncZod<{
  textEngine: TextEngine;
  enqueueGeneration: EnqueueGeneration;
}> = async (server, { textEngine, enqueueGeneration }) => {
  server.post(
    '/summaries',
    {
      bodyLimit: TRANSCRIPT_BODY_LIMIT_BYTES,
      schema: {
        tags: ['Text'],
        summary: 'Summarize a transcript and list its action items',
        body: summaryRequestSchema,
        response: { 200: summaryResponseSchema, 202: acceptedJobSchema },
      },
    },
    async (request, reply) => {
      if (!textEngine.isLongRunning) {
        return textEngine.generateSummary(request.body);
      }
      const task: TextTask = { kind: 'summary', request: request.body };
      return reply.code(202).send(await enqueueGeneration(request.userId, task));
    },
  );
};
