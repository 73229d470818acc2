import { codeRequestSchema } from '@earmark/contract/account';
import { createNotFoundError } from '@earmark/server/http/api-error';
import { parseRequestInput } from '@earmark/server/http/validation';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { findLatestCode, type MailInbox } from './mail-inbox';

const LOOPBACK_ORIGIN_PATTERN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const LOOPBACK_ADDRESS_PATTERN = /^(::1$|(::ffff:)?127\.)/;

/** Lets the browser preview call the API, and lets local tools read the mailed codes. */
export async function registerDevelopmentRoutes(
  server: FastifyInstance,
  inbox: MailInbox,
): Promise<void> {
  await server.register(cors, {
    origin: LOOPBACK_ORIGIN_PATTERN,
    methods: ['GET', 'HEAD', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: '*',
  });

  server.get('/dev/inbox', (request) => {
    const { email } = parseRequestInput(codeRequestSchema, request.query);
    const code = findLatestCode(inbox.messages, email);
    if (code === undefined || !LOOPBACK_ADDRESS_PATTERN.test(request.socket.remoteAddress ?? '')) {
      throw createNotFoundError();
    }
    return { code };
  });
}
