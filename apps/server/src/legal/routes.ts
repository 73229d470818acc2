import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { type OperatorDetails, renderLegalPage } from './legal-page';
import { createPrivacyPolicy } from './privacy-policy';
import { createUserAgreement } from './user-agreement';

export const legalRoutes: FastifyPluginAsyncZod<OperatorDetails> = async (server, operator) => {
  const documentsByPath = {
    '/legal/agreement': createUserAgreement(operator),
    '/legal/privacy': createPrivacyPolicy(operator),
  };
  for (const [path, document] of Object.entries(documentsByPath)) {
    const html = renderLegalPage(document);
    server.get(
      path,
      {
        schema: {
          tags: ['Legal'],
          summary: document.title,
          produces: ['text/html'],
          response: { 200: z.string() },
        },
      },
      async (_request, reply) => reply.type('text/html; charset=utf-8').send(html),
    );
  }
};
