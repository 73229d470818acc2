import {
  codeRequestSchema,
  updateUserRequestSchema,
  userSchema,
  verifyRequestSchema,
} from '@earmark/contract/account';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { AuthContext } from '../auth/auth-context';
import { sendCode } from '../auth/verification-codes';
import { ApiError } from '../http/api-error';
import { NO_CONTENT_RESPONSE } from '../http/schemas';
import { changeEmail } from './change-email';
import { deleteAccount } from './delete-account';
import { getUser, updateUser } from './users';

const tags = ['Account'];

interface AccountRouteOptions {
  authContext: AuthContext;
  uploadDirectory: string;
  contactEmail: string;
}

export const accountRoutes: FastifyPluginAsyncZod<AccountRouteOptions> = async (
  server,
  { authContext, uploadDirectory, contactEmail },
) => {
  const { database } = authContext;

  server.get(
    '/me',
    { schema: { tags, summary: 'Get the user', response: { 200: userSchema } } },
    (request) => getUser(database, request.userId),
  );

  server.patch(
    '/me',
    {
      schema: {
        tags,
        summary: 'Change the nickname',
        body: updateUserRequestSchema,
        response: { 200: userSchema },
      },
    },
    (request) => updateUser(database, request.userId, { nickname: request.body.nickname }),
  );

  server.post(
    '/me/email/code',
    {
      schema: {
        tags,
        summary: 'Mail a confirmation code to a new address',
        body: codeRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ userId, ip, body: { email } }, reply) => {
      const user = await getUser(database, userId);
      if (user.email === email) {
        throw new ApiError('invalid_request', 'This is already your e-mail address.');
      }
      await sendCode(authContext, { email, userId, clientAddress: ip });
      return reply.code(204).send();
    },
  );

  server.post(
    '/me/email',
    {
      schema: {
        tags,
        summary: 'Change the address and notify the previous one',
        body: verifyRequestSchema,
        response: { 200: userSchema },
      },
    },
    ({ userId, ip, body }) =>
      changeEmail(authContext, { ...body, userId, clientAddress: ip }, contactEmail),
  );

  server.post(
    '/me/deletion',
    {
      schema: {
        tags,
        summary: 'Erase the account with its tokens, jobs, uploads and voiceprints',
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await deleteAccount(authContext, uploadDirectory, request.userId);
      return reply.code(204).send();
    },
  );
};
