import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { registerCleanup } from '@/test/cleanups';

import { getListeningPort } from '../../../../../dev/server/listening-port';

interface ConnectionDrop {
  /** The response bytes, headers included, that pass before the drop. */
  precedingBytes: number;
  /** Also refuses new connections, until `endOutage` is called. */
  startsOutage: boolean;
}

/** Starts a TCP proxy to `targetPort` on loopback that applies each of `pendingDrops` in turn. */
export async function startUnreliableProxy(targetPort: number) {
  const pendingDrops: ConnectionDrop[] = [];
  const sockets = new Set<Socket>();
  let isInOutage = false;

  function forwardResponse(chunk: Buffer, client: Socket, target: Socket) {
    const [drop] = pendingDrops;
    if (drop && chunk.length > drop.precedingBytes) {
      pendingDrops.shift();
      isInOutage = drop.startsOutage;
      target.destroy();
      client.end(chunk.subarray(0, drop.precedingBytes));
      return;
    }
    if (drop) {
      drop.precedingBytes -= chunk.length;
    }
    client.write(chunk);
  }

  const server = createServer((client) => {
    sockets.add(client);
    if (isInOutage) {
      client.destroy();
      return;
    }
    const target = connect(targetPort, '127.0.0.1');
    client.pipe(target);
    target.on('data', (chunk) => forwardResponse(chunk, client, target));
    target.on('error', () => client.destroy()).on('end', () => client.end());
    client.on('error', () => target.destroy()).on('close', () => target.destroy());
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  registerCleanup(() => {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  });

  return {
    address: `127.0.0.1:${getListeningPort(server)}`,
    pendingDrops,
    endOutage() {
      isInOutage = false;
    },
  };
}
