import { once } from 'node:events';

import { createLogger } from '@earmark/server/logger';

import { startTemporaryServer } from './temporary-server';

// Usage: server-process-main.ts [modelDirectory]. Prints {"url"} and runs until standard input
// closes, so that the server never outlives its parent.
const server = await startTemporaryServer({
  modelDirectory: process.argv[2],
  logger: createLogger('warn', process.stderr),
});
console.log(JSON.stringify({ url: server.url }));

await Promise.race([
  once(process.stdin.resume(), 'end'),
  once(process, 'SIGINT'),
  once(process, 'SIGTERM'),
]);
await server.close();
process.exit();
