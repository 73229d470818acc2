import { codeRequestSchema, sessionSchema, verifyRequestSchema } from '@earmark/contract/account';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { findOrCreateUser } from '../account/users';
import { NO_CONTENT_RESPONSE } from '../http/schemas';
import type { AuthContext } from './auth-context';
import { getRequestToken } from './authenticate';
import { createSession, revokeSession } from './sessions';
import { redeemCode, sendCode } from './verification-codes';

const tags = ['Sign-in'];

export const signInRoutes: FastifyPluginAsyncZod<AuthContext> = async (server, context) => {
  server.post(
    '/auth/code',
    {
      schema: {
        tags,
        summary: 'Mail a sign-in code',
        body: codeRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await sendCode(context, { email: request.body.email, clientAddress: request.ip });
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/verify',
    {
      schema: {
        tags,
        summary: 'Exchange a code for a token; the first sign-in creates the account',
        body: verifyRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => {
      const attempt = { ...request.body, clientAddress: request.ip };
      return redeemCode(context, attempt, async (transactionContext) => {
        const user = await findOrCreateUser(transactionContext.database, attempt.email);
        return { token: await createSession(transactionContext, user.id), user };
      });
    },
  );
};

export const signOutRoutes: FastifyPluginAsyncZod<AuthContext> = async (server, context) => {
  server.post(
    '/auth/logout',
    { schema: { tags, summary: 'Revoke the token', response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await revokeSession(context, getRequestToken(request));
      return reply.code(204).send();
    },
  );
};
