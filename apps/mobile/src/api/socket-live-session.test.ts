import { once } from 'node:events';

import { REQUEST_TIMEOUT_MS } from '@earmark/contract/limits';
import { LIVE_CLOSE_CODES } from '@earmark/contract/live';

import { registerCleanup } from '@/test/cleanups';

import type { LiveFailure } from './live-session';
import { openSocketLiveSession } from './socket-live-session';

const FINAL_LINE = { type: 'final', startMs: 0, endMs: 900, text: 'Hello.', language: 'en' };

/** Opens a session to a real socket server. In tests, the global WebSocket is the `ws` package. */
async function openTestSession() {
  const server = new WebSocket.WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  registerCleanup(() => {
    server.clients.forEach((client) => client.terminate());
    server.close();
  });
  const onLine = jest.fn();
  const onFailure = jest.fn();
  const onUnauthorized = jest.fn();
  const failure = new Promise<LiveFailure>((resolve) => onFailure.mockImplementation(resolve));
  const session = openSocketLiveSession(
    { baseUrl: `http://127.0.0.1:${server.address().port}`, token: 'secret', onUnauthorized },
    {
      request: { mode: 'translate', src: 'en', dst: 'es' },
      vocabularyTerms: ['Siobhán'],
      onLine,
      onFailure,
    },
  );

  /** Resolves to the frames before the stop frame, after answering it with a final. */
  async function serveUntilStop() {
    const [socket] = await once(server, 'connection');
    const frames: unknown[] = [];
    await new Promise((resolve) => {
      socket.on('message', (data, isBinary) => {
        const frame = isBinary ? [...data] : JSON.parse(String(data));
        return frame.type === 'stop' ? resolve(undefined) : frames.push(frame);
      });
    });
    socket.send(JSON.stringify(FINAL_LINE));
    socket.close(1000);
    return frames;
  }

  return { server, session, serveUntilStop, failure, onLine, onFailure, onUnauthorized };
}

test('keeps the token and the vocabulary out of the URL', async () => {
  const { server } = await openTestSession();

  const [, request] = await once(server, 'connection');

  expect(request.url).toBe('/live?mode=translate&src=en&dst=es');
  expect(request.headers['sec-websocket-protocol']).toBe('bearer,secret');
});

test('sends the vocabulary, then everything from while it was connecting, in order', async () => {
  const { session, serveUntilStop } = await openTestSession();

  session.sendAudio(new Uint8Array([1, 2]));
  session.setLanguagePair({ src: 'es', dst: 'en' });
  session.sendAudio(new Uint8Array([3, 4]));
  const [frames] = await Promise.all([serveUntilStop(), session.finish()]);

  expect(frames).toEqual([
    { type: 'setVocabulary', vocabularyTerms: ['Siobhán'] },
    [1, 2],
    { type: 'setLanguagePair', src: 'es', dst: 'en' },
    [3, 4],
  ]);
});

test('finishes only after the last final', async () => {
  const { session, serveUntilStop, onLine, onFailure } = await openTestSession();
  void serveUntilStop();

  await session.finish();

  expect(onLine).toHaveBeenCalledWith(FINAL_LINE);
  expect(onFailure).not.toHaveBeenCalled();
});

test.each([
  [LIVE_CLOSE_CODES.serverFull, 'serverFull'],
  [LIVE_CLOSE_CODES.unsupportedLanguage, 'unsupportedLanguage'],
  [LIVE_CLOSE_CODES.internalError, 'dropped'],
  [LIVE_CLOSE_CODES.finished, 'dropped'],
])('reports close code %i before the stop as %s', async (closeCode, expectedFailure) => {
  const { server, failure } = await openTestSession();

  server.on('connection', (socket) => socket.close(closeCode));

  expect(await failure).toBe(expectedFailure);
});

test('signs the user out when the token is refused', async () => {
  const { server, failure, onUnauthorized } = await openTestSession();

  server.on('connection', (socket) => socket.close(LIVE_CLOSE_CODES.unauthorized));
  await failure;

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('reports a server that refuses the connection as unreachable', async () => {
  const { server, failure } = await openTestSession();

  server.close();

  expect(await failure).toBe('unreachable');
});

test('counts a silent connection as dropped within 10 s of audio, without timers', async () => {
  const { server, session, onFailure } = await openTestSession();
  const [socket] = await once(server, 'connection');
  await once(socket, 'message');
  const startMs = performance.now();
  const clock = jest.spyOn(performance, 'now');

  for (let elapsedMs = 0; elapsedMs < 10_000; elapsedMs += 40) {
    clock.mockReturnValueOnce(startMs + elapsedMs);
    session.sendAudio(new Uint8Array(2));
  }

  expect(onFailure.mock.calls).toEqual([['dropped']]);
});

test('gives up on a server that stays connected but does not finish after stop', async () => {
  const { server, session, onFailure } = await openTestSession();
  const [socket] = await once(server, 'connection');
  await once(socket, 'message');
  jest.useFakeTimers();
  registerCleanup(jest.useRealTimers);

  const finishPromise = session.finish();
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  await finishPromise;

  expect(onFailure).toHaveBeenCalledWith('dropped');
});
