import helmet from '@fastify/helmet';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyRequest,
} from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { ApiError, createNotFoundError } from './api-error';
import { handleError } from './error-handler';
import { registerWebSocketSupport } from './websocket';

declare module 'fastify' {
  interface FastifyRequest {
    /** The id of the authenticated user; empty on a public route. */
    userId: string;
  }
}

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
const MAX_REQUESTS_PER_MINUTE = 6_000;
const IDLE_SOCKET_TIMEOUT_MS = 120_000;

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

/** Many JSON serializers write an absent optional field as null. No request field is nullable. */
async function omitNullFields(request: FastifyRequest): Promise<void> {
  const { body } = request;
  if (typeof body === 'object' && body !== null && !Array.isArray(body)) {
    request.body = Object.fromEntries(Object.entries(body).filter(([, value]) => value !== null));
  }
}

/** Closing ends only the connections that are idle at that moment; others would stay alive. */
function closeConnectionsAfterShutdown(server: FastifyInstance): void {
  server.addHook('onResponse', async () => {
    if (!server.server.listening) {
      server.server.closeIdleConnections();
    }
  });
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
  server.addHook('preValidation', omitNullFields);
  closeConnectionsAfterShutdown(server);

  await server.register(helmet);
  await server.register(rateLimit, {
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.userId || normalizeIP(request.ip),
    errorResponseBuilder: () =>
      new ApiError('rate_limited', 'Too many requests. Try again in a minute.'),
  });
  await registerWebSocketSupport(server);
  return server;
}
