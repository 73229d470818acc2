import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { getPriority, setPriority } from 'node:os';
import { pathToFileURL } from 'node:url';

import { type BirpcReturn, createBirpc } from 'birpc';

const TYPESCRIPT_LOADER_URL = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
const MAX_NICE_VALUE = 19;
/** A call has no timeout because a transcription can take many minutes. */
const NO_TIMEOUT = -1;

interface RpcProcessOptions {
  /** A TypeScript module that calls `serveParentProcess`. */
  entryUrl: URL;
  processArguments?: string[];
  /** Added to the parent's environment. */
  environment?: Record<string, string>;
  /** Added to the parent's nice value; a higher value gets less CPU time under contention. */
  niceIncrement?: number;
  /** The functions that the child can call. */
  parentFunctions?: object;
}

export interface RpcProcess<ChildFunctions extends object> {
  /**
   * Returns a proxy for the child's functions, starting a child if none is running. When a child
   * exits, its calls in flight reject, and the next `getClient` starts another.
   */
  getClient(): BirpcReturn<ChildFunctions, object>;
  close(): Promise<void>;
}

function startChild<ChildFunctions extends object>(options: RpcProcessOptions) {
  const child = fork(options.entryUrl, options.processArguments, {
    execArgv: ['--expose-gc', '--import', TYPESCRIPT_LOADER_URL],
    env: { ...process.env, ...options.environment },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  // On Linux a thread inherits its priority at creation, so set it before the child starts any.
  if (options.niceIncrement && child.pid !== undefined) {
    setPriority(child.pid, Math.min(getPriority() + options.niceIncrement, MAX_NICE_VALUE));
  }

  const client = createBirpc<ChildFunctions, object>(options.parentFunctions ?? {}, {
    post: (message: object) => child.send(message),
    on: (listener) => child.on('message', listener),
    timeout: NO_TIMEOUT,
  });
  child.on('error', (error) => {
    client.$close(error);
    child.kill('SIGKILL');
  });
  const closed = new Promise<void>((resolve) => {
    child.once('close', (exitCode, signal) => {
      client.$close(
        new Error(`${options.entryUrl.href} exited with ${String(signal ?? exitCode)}`),
      );
      resolve();
    });
  });
  return { child, client, closed };
}

/** Runs native code in a child process, so that an abort there cannot take this process down. */
export function createRpcProcess<ChildFunctions extends object>(
  options: RpcProcessOptions,
): RpcProcess<ChildFunctions> {
  let connection: ReturnType<typeof startChild<ChildFunctions>> | undefined;
  let isClosed = false;

  return {
    getClient() {
      if (isClosed) {
        throw new Error(`The process for ${options.entryUrl.href} is closed`);
      }
      if (!connection || connection.client.$closed) {
        connection = startChild<ChildFunctions>(options);
      }
      return connection.client;
    },
    async close() {
      isClosed = true;
      connection?.child.kill('SIGKILL');
      await connection?.closed;
    },
  };
}

/** Exposes `childFunctions` to the parent, and returns a proxy for its `parentFunctions`. */
export function serveParentProcess<ParentFunctions extends object>(
  childFunctions: object,
): BirpcReturn<ParentFunctions, object> {
  // `process.exit` would wait for native calls that are still running on other threads.
  process.once('disconnect', () => process.kill(process.pid, 'SIGKILL'));
  return createBirpc<ParentFunctions, object>(childFunctions, {
    post: (message: object) => process.send?.(message),
    on: (listener) => process.on('message', listener),
    timeout: NO_TIMEOUT,
  });
}
