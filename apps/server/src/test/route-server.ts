import { randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import { createHttpServer } from '../http/create-http-server';
import { createLogger } from '../logger';

/** Returns a server without a database or routes, on which every request belongs to one user. */
export async function createRouteServer(userId: string = randomUUID()): Promise<FastifyInstance> {
  const server = await createHttpServer({ logger: createLogger('silent'), trustedProxies: [] });
  server.addHook('onRequest', async (request) => {
    request.userId = userId;
  });
  return server;
}
