import helmet from '@fastify/helmet';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyRequest,
} from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { ApiError, createNotFoundError } from './api-error';
import { handleError } from './error-handler';

declare module 'fastify' {
  interface FastifyRequest {
    /** The id of the authenticated user; empty on a public route. */
    userId: string;
  }
}

/** A WebSocket client that cannot set headers offers this subprotocol, followed by its token. */
export const BEARER_SUBPROTOCOL = 'bearer';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
const MAX_WEBSOCKET_MESSAGE_BYTES = 1024 ** 2;
const MAX_REQUESTS_PER_MINUTE = 6_000;
const IDLE_SOCKET_TIMEOUT_MS = 120_000;
const GOING_AWAY_CLOSE_CODE = 1001;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

interface HttpServerOptions {
  logger: FastifyBaseLogger;
  trustedProxies: string[];
}

/** HTTP clients send a default Content-Type with no body, which Fastify would fail to parse. */
async function ignoreContentTypeWithoutBody({ headers }: FastifyRequest): Promise<void> {
  if (!headers['transfer-encoding'] && Number(headers['content-length'] ?? 0) === 0) {
    delete headers['content-type'];
  }
}

/** Returns a server with validation, error replies, security headers and limits, and no routes. */
export async function createHttpServer(options: HttpServerOptions): Promise<FastifyInstance> {
  const server = fastify({
    loggerInstance: options.logger,
    trustProxy: options.trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: handleError,
    routerOptions: { ignoreTrailingSlash: true },
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw createNotFoundError();
  });
  server.decorateRequest('userId', '');
  server.addHook('onRequest', ignoreContentTypeWithoutBody);
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  await server.register(helmet);
  await server.register(rateLimit, {
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.userId || normalizeIP(request.ip),
    errorResponseBuilder: () =>
      new ApiError('rate_limited', 'Too many requests. Try again in a minute.'),
  });
  await server.register(websocket, {
    options: {
      maxPayload: MAX_WEBSOCKET_MESSAGE_BYTES,
      handleProtocols: (protocols) => protocols.has(BEARER_SUBPROTOCOL) && BEARER_SUBPROTOCOL,
    },
    // The default handler destroys the socket, which can lose a close frame that is being sent.
    errorHandler(error, socket, request) {
      request.log.warn({ err: error }, 'WebSocket error');
      socket.close(INTERNAL_ERROR_CLOSE_CODE);
    },
    async preClose() {
      for (const socket of server.websocketServer.clients) {
        socket.close(GOING_AWAY_CLOSE_CODE, 'The server is restarting.');
      }
      server.websocketServer.close();
    },
  });
  return server;
}
