import { askRequestSchema, askResponseSchema } from '@earmark/contract/answers';
import { acceptedJobSchema } from '@earmark/contract/jobs';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { TextEngine } from '../ai/text-analysis/text-engine';
import type { TextTask } from '../ai/text-analysis/text-task';
import type { EnqueueGeneration } from '../jobs/enqueue-generation';

/** Holds 20 segments of the maximum length at three bytes a character. */
const BODY_LIMIT_BYTES = 1024 ** 2;

export const answerRoutes: FastifyPluginAsyncZod<{
  textEngine: TextEngine;
  enqueueGeneration: EnqueueGeneration;
}> = async (server, { textEngine, enqueueGeneration }) => {
  server.post(
    '/ask',
    {
      bodyLimit: BODY_LIMIT_BYTES,
      schema: {
        tags: ['Text'],
        summary: 'Answer a question from transcript segments, with references',
        body: askRequestSchema,
        response: { 200: askResponseSchema, 202: acceptedJobSchema },
      },
    },
    async (request, reply) => {
      if (!textEngine.isLongRunning) {
        return textEngine.answerQuestion(request.body);
      }
      const task: TextTask = { kind: 'answer', request: request.body };
      return reply.code(202).send(await enqueueGeneration(request.userId, task));
    },
  );
};
