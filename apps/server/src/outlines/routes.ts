import { outlineResponseSchema } from '@earmark/contract/outlines';
import { sourceTranscriptSchema } from '@earmark/contract/segments';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { TextEngine } from '../ai/text-analysis/text-engine';
import { TRANSCRIPT_BODY_LIMIT_BYTES } from '../summaries/transcript-body-limit';

export const outlineRoutes: FastifyPluginAsyncZod<{ textEngine: TextEngine }> = async (
  server,
  { textEngine },
) => {
  server.post(
    '/outlines',
    {
      bodyLimit: TRANSCRIPT_BODY_LIMIT_BYTES,
      schema: {
        tags: ['Text'],
        summary: 'Suggest a title and chapters for a transcript',
        body: sourceTranscriptSchema,
        response: { 200: outlineResponseSchema },
      },
    },
    (request) => textEngine.generateOutline(request.body),
  );
};
