import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { setTimeout as delay } from 'node:timers/promises';

import { getListeningPort } from '../server/listening-port';

const LOOPBACK_HOST = '127.0.0.1';
/** Late timers would lower the rate, so the link may make up this much lost time. */
const TIMER_TOLERANCE_MS = 5;

export interface LinkOptions {
  /** The rate towards the server, shared by all connections. */
  uploadBytesPerSec?: number;
  /** Delays each reply. */
  roundTripMs?: number;
  /** Drops every connection each time this many more bytes have reached the server. */
  dropIntervalBytes?: number;
}

/** Starts a loopback TCP proxy to the port of `serverUrl` that behaves like a poor mobile link. */
export async function startUnreliableProxy(
  serverUrl: string,
  { uploadBytesPerSec = Infinity, roundTripMs = 0, dropIntervalBytes = Infinity }: LinkOptions,
) {
  const statistics = { uploadedBytes: 0, dropCount: 0 };
  const clientSockets = new Set<Socket>();
  let linkIdleAtMs = 0;

  function dropConnections() {
    clientSockets.forEach((socket) => socket.destroy());
  }

  async function* throttleRequests(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) {
      const startMs = Math.max(linkIdleAtMs, performance.now() - TIMER_TOLERANCE_MS);
      linkIdleAtMs = startMs + (1000 * chunk.length) / uploadBytesPerSec;
      await delay(Math.max(0, linkIdleAtMs - performance.now()));
      statistics.uploadedBytes += chunk.length;
      yield chunk;
      if (statistics.uploadedBytes >= (statistics.dropCount + 1) * dropIntervalBytes) {
        statistics.dropCount += 1;
        dropConnections();
      }
    }
  }

  async function* delayReplies(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) {
      await delay(roundTripMs);
      yield chunk;
    }
  }

  const proxy = createServer({ noDelay: true }, (clientSocket) => {
    const port = Number(new URL(serverUrl).port);
    const serverSocket = connect({ host: LOOPBACK_HOST, port, noDelay: true });
    clientSockets.add(clientSocket);
    // A dropped connection rejects both pipelines, which closes the server's side too.
    void Promise.allSettled([
      pipeline(clientSocket, throttleRequests, serverSocket),
      pipeline(serverSocket, delayReplies, clientSocket),
    ]).then(() => clientSockets.delete(clientSocket));
  });
  await once(proxy.listen(0, LOOPBACK_HOST), 'listening');

  return {
    url: `http://${LOOPBACK_HOST}:${getListeningPort(proxy)}`,
    statistics,
    close: () => {
      proxy.close();
      dropConnections();
    },
  };
}
