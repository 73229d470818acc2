import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { Client } from 'pg';

import { getListeningPort } from '../../../../dev/server/listening-port';

/** Starts a TCP proxy to the test database, so that a test can cut it off without stopping it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  const proxy = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = getListeningPort(proxy);

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxyPort}`;
  proxyUrl.searchParams.delete('host');
  return {
    url: proxyUrl.href,
    stop() {
      proxy.close();
      sockets.forEach((socket) => socket.destroy());
    },
    restart: () => once(proxy.listen(proxyPort, '127.0.0.1'), 'listening'),
  };
}
