import type { FastifyInstance, FastifyRequest } from 'fastify';

import { BEARER_SUBPROTOCOL } from '../http/websocket';
import type { AuthContext } from './auth-context';
import { verifySession } from './sessions';

/** Returns the token in the Authorization header or the WebSocket subprotocols, or ''. */
export function getRequestToken({ headers }: FastifyRequest): string {
  const credentials = headers.authorization ?? headers['sec-websocket-protocol'] ?? '';
  const [scheme, token = ''] = credentials.split(/[\s,]+/);
  return scheme?.toLowerCase() === BEARER_SUBPROTOCOL ? token : '';
}

/** Makes every route of `scope` check the token, before reading the body, and set `userId`. */
export function requireAuthentication(scope: FastifyInstance, context: AuthContext): void {
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearerToken: [] }] };
  });
  scope.addHook('onRequest', async (request) => {
    request.userId = await verifySession(context, getRequestToken(request));
  });
}
