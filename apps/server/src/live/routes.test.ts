import { once } from 'node:events';

import {
  LIVE_BYTES_PER_MS,
  LIVE_CLOSE_CODES,
  type LiveMessage,
  MAX_LIVE_FRAME_BYTES,
} from '@earmark/contract/live';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';

import { createStandInLiveEngine } from '../../../../dev/server/stand-in-live-engine';
import type { LiveEngine } from '../ai/live/live-engine';
import { getRequestToken } from '../auth/authenticate';
import { ApiError } from '../http/api-error';
import { WAIT_OPTIONS } from '../test/audio-requests';
import { createRouteServer } from '../test/route-server';
import { liveRoutes } from './routes';
import { IDLE_TIMEOUT_MS } from './serve-live-socket';

const ONE_SECOND_OF_AUDIO = Buffer.alloc(1000 * LIVE_BYTES_PER_MS);
const STOP_FRAME = '{"type":"stop"}';
const TRANSLATION_QUERY = 'mode=translate&src=en&dst=es';

/** Starts the route on a server where any token is valid and is its user's id. */
async function startLiveServer(engineOverrides: Partial<LiveEngine> = {}) {
  const server = await createRouteServer('');
  await server.register(liveRoutes, {
    liveEngine: { ...createStandInLiveEngine(), ...engineOverrides },
    authenticateRequest: async (request) =>
      getRequestToken(request) || Promise.reject(new ApiError('unauthorized', 'Sign in.')),
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());

  async function connectClient({ query = 'mode=note', token = 'ana' } = {}) {
    const socket = new WebSocket(`${url}/live?${query}`, {
      headers: token ? { authorization: `Bearer ${token}` } : {},
    });
    const messages: LiveMessage[] = [];
    socket.on('message', (frame) => messages.push(JSON.parse(String(frame))));
    const closed = once(socket, 'close').then(([code, reason]) => ({
      code,
      reason: String(reason),
    }));
    await once(socket, 'open');
    const sendFrames = (...frames: (string | Buffer)[]) =>
      frames.forEach((frame) => socket.send(frame));
    return { socket, messages, closed, sendFrames };
  }

  return { server, connectClient };
}

async function startServerWithMockStream() {
  const stream = { writeInput: vi.fn(async () => undefined), close: vi.fn() };
  const { connectClient } = await startLiveServer({ openStream: () => stream });
  return { stream, client: await connectClient() };
}

describe('a stream', () => {
  test('gets partials, then the last final and a normal close after stop', async () => {
    const { connectClient } = await startLiveServer();
    const client = await connectClient();

    client.sendFrames(ONE_SECOND_OF_AUDIO, STOP_FRAME);

    expect(await client.closed).toMatchObject({ code: 1000 });
    expect(client.messages).toMatchObject([
      { type: 'partial' },
      { type: 'final', startMs: 0, endMs: 1000 },
    ]);
  });

  test('accepts blank language parameters for a note', async () => {
    const { connectClient } = await startLiveServer();
    const client = await connectClient({ query: 'mode=note&src=&dst=' });

    client.sendFrames(STOP_FRAME);

    expect(await client.closed).toMatchObject({ code: 1000 });
  });

  test('changes direction on setLanguagePair', async () => {
    const { connectClient } = await startLiveServer();
    const client = await connectClient({ query: TRANSLATION_QUERY });

    client.sendFrames(ONE_SECOND_OF_AUDIO, '{"type":"setLanguagePair","src":"es","dst":"en"}');
    client.sendFrames(ONE_SECOND_OF_AUDIO, STOP_FRAME);
    await client.closed;

    expect(client.messages.filter(({ type }) => type === 'final')).toMatchObject([
      { language: 'en' },
      { language: 'es' },
    ]);
  });

  test('passes vocabulary terms to the engine', async () => {
    const { stream, client } = await startServerWithMockStream();
    const command = { type: 'setVocabulary', vocabularyTerms: ['Siobhán'] };

    client.sendFrames(JSON.stringify(command), STOP_FRAME);
    await client.closed;

    expect(stream.writeInput).toHaveBeenCalledWith(command);
  });

  test('gets a pong for a ping', async () => {
    const { client } = await startServerWithMockStream();

    client.sendFrames('{"type":"ping"}', STOP_FRAME);
    await client.closed;

    expect(client.messages).toEqual([{ type: 'pong' }]);
  });

  test('is released when the client disappears', async () => {
    const { stream, client } = await startServerWithMockStream();

    client.socket.terminate();

    await vi.waitFor(() => expect(stream.close).toHaveBeenCalled(), WAIT_OPTIONS);
  });
});

describe('the close reason', () => {
  test.each([
    ['a missing token', { token: '' }, 'unauthorized', 'token'],
    ['an unknown mode', { query: 'mode=sing' }, 'invalidRequest', 'mode=note'],
    ['a translation without a target', { query: 'mode=translate&src=en' }, 'invalidRequest', 'dst'],
    [
      'an unsupported pair',
      { query: 'mode=translate&src=en&dst=zh' },
      'unsupportedLanguage',
      'pair',
    ],
    [
      'an unsupported note language',
      { query: 'mode=note&src=zh' },
      'unsupportedLanguage',
      'language',
    ],
  ])('names %s', async (_description, clientOptions, cause, expectedText) => {
    const { connectClient } = await startLiveServer();

    const client = await connectClient(clientOptions);

    expect(await client.closed).toEqual({
      code: LIVE_CLOSE_CODES[cause],
      reason: expect.stringContaining(expectedText),
    });
  });

  test.each([
    ['an oversized frame', [Buffer.alloc(MAX_LIVE_FRAME_BYTES + 2)], 'frameTooLarge', 'too large'],
    ['a frame too large to buffer', [Buffer.alloc(4 * 1024 ** 2)], 'frameTooLarge', ''],
    [
      'a minute of audio sent at once',
      Array(60).fill(ONE_SECOND_OF_AUDIO),
      'audioTooFast',
      'real time',
    ],
    ['a flood of commands', Array(1000).fill('{"type":"ping"}'), 'audioTooFast', 'real time'],
    ['half a sample', [Buffer.alloc(3)], 'invalidRequest', '16-bit'],
    ['a text frame that is not JSON', ['stop'], 'invalidRequest', 'text frame'],
    [
      'a change to an unsupported pair',
      ['{"type":"setLanguagePair","src":"en","dst":"zh"}'],
      'unsupportedLanguage',
      'pair',
    ],
  ])('names %s', async (_description, frames, cause, expectedText) => {
    const { client } = await startServerWithMockStream();

    client.sendFrames(...frames);

    expect(await client.closed).toEqual({
      code: LIVE_CLOSE_CODES[cause],
      reason: expect.stringContaining(expectedText),
    });
  });

  test('names an idle socket', async () => {
    const { connectClient } = await startLiveServer();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    const client = await connectClient();

    vi.advanceTimersByTime(IDLE_TIMEOUT_MS);
    vi.useRealTimers();

    expect(await client.closed).toEqual({
      code: LIVE_CLOSE_CODES.idleTimeout,
      reason: expect.stringContaining('idle'),
    });
  });

  test('hides the details of an engine failure', async () => {
    const { stream, client } = await startServerWithMockStream();
    stream.writeInput.mockRejectedValue(new Error('live-process.ts exited with SIGABRT'));

    client.sendFrames(ONE_SECOND_OF_AUDIO);

    expect(await client.closed).toEqual({
      code: 1011,
      reason: 'Live transcription failed on the server.',
    });
  });
});

describe('capacity', () => {
  test('refuses a stream when the server is full', async () => {
    const { connectClient } = await startLiveServer({ maxStreamCount: 1 });
    await connectClient({ token: 'ana' });

    const client = await connectClient({ token: 'ben' });

    expect(await client.closed).toEqual({
      code: LIVE_CLOSE_CODES.serverFull,
      reason: expect.stringContaining('full'),
    });
  });

  test('keeps one account from filling the server', async () => {
    const { connectClient } = await startLiveServer({ maxStreamCount: 2 });
    await connectClient();

    const client = await connectClient();

    expect(await client.closed).toMatchObject({ reason: expect.stringContaining('This account') });
  });

  test('accepts a stream once another has ended', async () => {
    const { connectClient } = await startLiveServer({ maxStreamCount: 1 });
    const firstClient = await connectClient();
    firstClient.sendFrames(STOP_FRAME);
    await firstClient.closed;

    const secondClient = await connectClient();
    secondClient.sendFrames(STOP_FRAME);

    expect(await secondClient.closed).toMatchObject({ code: 1000 });
  });
});

test('answers a plain HTTP request without a token with 401', async () => {
  const { server } = await startLiveServer();

  expect(await server.inject('/live?mode=note')).toMatchObject({ statusCode: 401 });
});
