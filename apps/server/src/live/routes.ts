import { hasLanguagePair, type LiveRequest, liveRequestSchema } from '@earmark/contract/live';
import type { WebSocket } from '@fastify/websocket';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { LiveEngine } from '../ai/live/live-engine';
import { ApiError } from '../http/api-error';
import { closeSocket } from './close-socket';
import { serveLiveSocket } from './serve-live-socket';

/** Keeps one account from filling the server. */
const MAX_STREAM_SHARE_PER_USER = 0.5;

interface LiveRouteOptions {
  liveEngine: LiveEngine;
  /** Returns the id of the user whose token `request` carries, or throws a 401 `ApiError`. */
  authenticateRequest: (request: FastifyRequest) => Promise<string>;
}

function isRequestSupported(liveEngine: LiveEngine, liveRequest: LiveRequest): boolean {
  return liveRequest.mode === 'translate'
    ? hasLanguagePair(liveEngine.translationPairs, liveRequest)
    : liveEngine.languages.includes(liveRequest.src);
}

/** A WebSocket client cannot read a refused handshake, so every refusal is a close frame. */
export const liveRoutes: FastifyPluginAsyncZod<LiveRouteOptions> = async (
  server,
  { liveEngine, authenticateRequest },
) => {
  const userIdsBySocket = new Map<WebSocket, string>();

  /** Leaves `request.userId` empty when the token is refused. */
  async function identifyUser(request: FastifyRequest): Promise<void> {
    try {
      request.userId = await authenticateRequest(request);
    } catch (error) {
      if (!request.ws || !(error instanceof ApiError) || error.statusCode !== 401) {
        throw error;
      }
    }
  }

  function countUserStreams(userId: string): number {
    return [...userIdsBySocket.values()].filter((ownerId) => ownerId === userId).length;
  }

  function handleSocket(socket: WebSocket, { userId, query, log }: FastifyRequest): void {
    const liveRequest = liveRequestSchema.safeParse(query).data;
    if (!userId) {
      closeSocket(socket, 'unauthorized');
    } else if (!liveRequest) {
      const reason = 'Use mode=note, or mode=translate with src and dst as ISO 639 language codes.';
      closeSocket(socket, 'invalidRequest', reason);
    } else if (!isRequestSupported(liveEngine, liveRequest)) {
      closeSocket(socket, 'unsupportedLanguage');
    } else if (userIdsBySocket.size >= liveEngine.maxStreamCount) {
      closeSocket(socket, 'serverFull');
    } else if (countUserStreams(userId) >= liveEngine.maxStreamCount * MAX_STREAM_SHARE_PER_USER) {
      closeSocket(socket, 'serverFull', 'This account has too many live streams open.');
    } else {
      const onEnd = () => userIdsBySocket.delete(socket);
      serveLiveSocket(socket, { liveEngine, liveRequest, logger: log, onEnd });
      userIdsBySocket.set(socket, userId);
    }
  }

  server.route({
    method: 'GET',
    url: '/live',
    schema: {
      tags: ['Live'],
      summary: 'Stream audio over a WebSocket for live transcription and translation',
      description:
        'Connect to `/live?mode=note` or `/live?mode=translate&src=en&dst=es`, send binary frames of 16 kHz mono PCM s16le, and end with the text frame `{"type":"stop"}`. docs/live.md has the protocol.',
      security: [{ bearerToken: [] }],
    },
    onRequest: identifyUser,
    wsHandler: handleSocket,
    handler() {
      throw new ApiError('invalid_request', 'Connect to this address with a WebSocket.');
    },
  });
};
