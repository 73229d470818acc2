import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { getListeningPort } from '../server/listening-port';

export interface ListenOptions {
  host?: string;
  port?: number;
}

export interface DeviceServer {
  port: number;
  /** `host:port`. */
  address: string;
  close: () => Promise<void>;
}

export async function startDeviceServer(
  listener: RequestListener,
  { host = '127.0.0.1', port = 0 }: ListenOptions = {},
): Promise<DeviceServer> {
  const server = createServer(listener).listen(port, host);
  await once(server, 'listening');
  const listeningPort = getListeningPort(server);
  return {
    port: listeningPort,
    address: `${host}:${listeningPort}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
