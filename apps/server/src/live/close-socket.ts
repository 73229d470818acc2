import {
  LIVE_CLOSE_CODES,
  type LiveCloseCause,
  MAX_LIVE_FRAME_BYTES,
} from '@earmark/contract/live';
import type { WebSocket } from '@fastify/websocket';

/** A close frame holds a reason of at most 123 bytes. */
const DEFAULT_REASONS: Record<LiveCloseCause, string> = {
  finished: 'The transcript is complete.',
  frameTooLarge: `The frame is too large; the limit is ${MAX_LIVE_FRAME_BYTES} bytes.`,
  internalError: 'Live transcription failed on the server.',
  serverFull: 'The server is full. Try again later.',
  invalidRequest: 'The request is invalid.',
  unauthorized: 'The bearer token is missing, invalid or expired.',
  idleTimeout: 'The socket was idle for too long.',
  unsupportedLanguage: 'The language or language pair is unsupported; see GET /capabilities.',
  audioTooFast: 'Audio arrived far faster than real time.',
};

export function closeSocket(
  socket: WebSocket,
  cause: LiveCloseCause,
  reason = DEFAULT_REASONS[cause],
): void {
  socket.close(LIVE_CLOSE_CODES[cause], reason);
}
