import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';

/** A WebSocket client that cannot set headers offers this subprotocol, followed by its token. */
export const BEARER_SUBPROTOCOL = 'bearer';

const MAX_WEBSOCKET_MESSAGE_BYTES = 1024 ** 2;
const GOING_AWAY_CLOSE_CODE = 1001;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

export async function registerWebSocketSupport(server: FastifyInstance): Promise<void> {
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
}
