import { REQUEST_TIMEOUT_MS } from '@earmark/contract/limits';
import {
  LIVE_CLOSE_CODES,
  type LiveCommand,
  liveMessageSchema,
  type LiveRequest,
  parseTextFrame,
} from '@earmark/contract/live';

import type { ApiConnection } from './api-client';
import { startHeartbeat } from './heartbeat';
import type { LiveFailure, LiveSession, LiveSessionOptions } from './live-session';

const FAILURES_BY_CLOSE_CODE: Record<number, LiveFailure> = {
  [LIVE_CLOSE_CODES.serverFull]: 'serverFull',
  [LIVE_CLOSE_CODES.unsupportedLanguage]: 'unsupportedLanguage',
};

type Frame = string | Uint8Array<ArrayBuffer>;

function connectSocket({ baseUrl, token = '' }: ApiConnection, request: LiveRequest): WebSocket {
  const query = new URLSearchParams(request).toString();
  return new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/live?${query}`, ['bearer', token]);
}

/** Opens a session on the backend's `WS /live`. */
export function openSocketLiveSession(
  connection: ApiConnection,
  { request, vocabularyTerms, onLine, onFailure }: LiveSessionOptions,
): LiveSession {
  const socket = connectSocket(connection, request);
  const unsentFrames: Frame[] = [];
  let state: 'connecting' | 'open' | 'ended' = 'connecting';
  let resolveFinish: (() => void) | undefined;
  const heartbeat = startHeartbeat({
    sendPing: () => sendCommand({ type: 'ping' }),
    onTimeout: () => endSession(getConnectionFailure()),
  });

  function getConnectionFailure(): LiveFailure {
    return state === 'connecting' ? 'unreachable' : 'dropped';
  }

  function endSession(failure: LiveFailure | null): void {
    if (state === 'ended') {
      return;
    }
    state = 'ended';
    heartbeat.stop();
    socket.close();
    if (failure) {
      onFailure(failure);
    }
    resolveFinish?.();
  }

  function sendFrame(frame: Frame): void {
    if (state === 'connecting') {
      unsentFrames.push(frame);
    } else if (state === 'open') {
      socket.send(frame);
    }
  }

  function sendCommand(command: LiveCommand): void {
    sendFrame(JSON.stringify(command));
  }

  socket.onopen = () => {
    if (state === 'connecting') {
      state = 'open';
      unsentFrames.splice(0).forEach(sendFrame);
    }
  };
  socket.onmessage = ({ data }) => {
    heartbeat.recordReply();
    const message = parseTextFrame(liveMessageSchema, String(data));
    if (state === 'open' && message && message.type !== 'pong') {
      onLine(message);
    }
  };
  socket.onerror = () => endSession(getConnectionFailure());
  socket.onclose = ({ code }) => {
    const isComplete = code === LIVE_CLOSE_CODES.finished && resolveFinish !== undefined;
    endSession(isComplete ? null : (FAILURES_BY_CLOSE_CODE[code] ?? getConnectionFailure()));
    if (code === LIVE_CLOSE_CODES.unauthorized) {
      connection.onUnauthorized?.();
    }
  };
  sendCommand({ type: 'setVocabulary', vocabularyTerms });

  return {
    sendAudio(pcmBytes) {
      sendFrame(pcmBytes);
      heartbeat.checkConnection();
    },
    setLanguagePair: ({ src, dst }) => sendCommand({ type: 'setLanguagePair', src, dst }),
    async finish() {
      if (state !== 'ended') {
        sendCommand({ type: 'stop' });
        // A server that answers pings but never finishes would keep the recorder saving forever.
        const timer = setTimeout(() => endSession(getConnectionFailure()), REQUEST_TIMEOUT_MS);
        await new Promise<void>((resolve) => {
          resolveFinish = resolve;
        });
        clearTimeout(timer);
      }
    },
  };
}
