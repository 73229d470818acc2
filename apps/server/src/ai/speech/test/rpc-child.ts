import { getPriority } from 'node:os';

import { serveParentProcess } from '../rpc-process';

const childFunctions = {
  getPid: () => process.pid,
  getPriority: () => getPriority(),
  killProcess: () => process.kill(process.pid, 'SIGKILL'),
  /** Keeps the event loop alive, as a thread pool does, and closes the channel as a dying parent does. */
  disconnectParent() {
    setInterval(() => undefined, 1_000);
    process.disconnect();
    return new Promise(() => undefined);
  },
};

export type ChildFunctions = typeof childFunctions;

serveParentProcess(childFunctions);
