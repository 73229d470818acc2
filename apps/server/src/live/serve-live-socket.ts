import {
  hasLanguagePair,
  LIVE_BYTES_PER_MS,
  LIVE_BYTES_PER_SAMPLE,
  type LiveCloseCause,
  type LiveCommand,
  liveCommandSchema,
  type LiveMessage,
  type LiveRequest,
  MAX_LIVE_FRAME_BYTES,
  parseTextFrame,
} from '@earmark/contract/live';
import type { WebSocket } from '@fastify/websocket';
import type { FastifyBaseLogger } from 'fastify';

import type { LiveEngine, LiveInput } from '../ai/live/live-engine';
import { createAudioRateLimit } from './audio-rate-limit';
import { closeSocket } from './close-socket';

export const IDLE_TIMEOUT_MS = 20_000;
/** Commands and tiny frames count as this much audio, which limits their rate too. */
const COMMAND_COST_MS = 250;
const MIN_AUDIO_FRAME_COST_MS = 5;

interface LiveSocketOptions {
  liveEngine: LiveEngine;
  liveRequest: LiveRequest;
  logger: FastifyBaseLogger;
  /** Called when the engine's stream has been released, possibly more than once. */
  onEnd: () => void;
}

/** Connects an accepted socket to a stream of `liveEngine` until either side ends it. */
export function serveLiveSocket(socket: WebSocket, options: LiveSocketOptions): void {
  const { liveEngine, liveRequest, logger } = options;
  const stream = liveEngine.openStream(liveRequest, sendMessage);
  const isWithinRateLimit = createAudioRateLimit();
  let idleTimer = startIdleTimer();

  function startIdleTimer() {
    return setTimeout(() => endSession('idleTimeout'), IDLE_TIMEOUT_MS);
  }

  function sendMessage(message: LiveMessage): void {
    socket.send(JSON.stringify(message));
  }

  function stopReceiving(): void {
    clearTimeout(idleTimer);
    socket.off('message', handleFrame);
  }

  function releaseStream(): void {
    stopReceiving();
    stream.close();
    options.onEnd();
  }

  /** Releases the stream at once, because a dead client never completes the closing handshake. */
  function endSession(cause: LiveCloseCause, reason?: string): void {
    releaseStream();
    closeSocket(socket, cause, reason);
  }

  async function writeInput(input: LiveInput): Promise<void> {
    try {
      await stream.writeInput(input);
      if (input.type === 'stop') {
        endSession('finished');
      }
    } catch (error) {
      // Every input in flight rejects with the same error; the first one closes the socket.
      if (socket.readyState === socket.OPEN) {
        logger.error({ err: error }, 'Live stream failed');
        endSession('internalError');
      }
    }
  }

  function handleCommand(command: LiveCommand | undefined): void {
    if (!command) {
      const reason = 'A text frame must be a valid setVocabulary, setLanguagePair, ping or stop.';
      endSession('invalidRequest', reason);
    } else if (command.type === 'ping') {
      sendMessage({ type: 'pong' });
    } else if (command.type === 'stop') {
      stopReceiving();
      void writeInput(command);
    } else if (
      command.type === 'setLanguagePair' &&
      !hasLanguagePair(liveEngine.translationPairs, command)
    ) {
      endSession('unsupportedLanguage');
    } else {
      void writeInput(command);
    }
  }

  function handleFrame(frame: Buffer, isBinary: boolean): void {
    clearTimeout(idleTimer);
    idleTimer = startIdleTimer();
    const audioCostMs = Math.max(frame.length / LIVE_BYTES_PER_MS, MIN_AUDIO_FRAME_COST_MS);
    if (frame.length > MAX_LIVE_FRAME_BYTES) {
      endSession('frameTooLarge');
    } else if (!isWithinRateLimit(isBinary ? audioCostMs : COMMAND_COST_MS, performance.now())) {
      endSession('audioTooFast');
    } else if (!isBinary) {
      handleCommand(parseTextFrame(liveCommandSchema, frame.toString()));
    } else if (frame.length % LIVE_BYTES_PER_SAMPLE !== 0) {
      endSession('invalidRequest', 'A binary frame must hold whole 16-bit samples.');
    } else {
      void writeInput({ type: 'audio', pcmBytes: frame });
    }
  }

  socket.on('message', handleFrame);
  socket.once('close', releaseStream);
}
