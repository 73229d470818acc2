import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { z } from 'zod';

import { PROJECT_DIRECTORY } from '../paths';

const ENTRY_PATH = join(import.meta.dirname, 'server-process-main.ts');

export interface ServerProcess {
  url: string;
  pid: number;
  close(): Promise<void>;
}

/** Starts a temporary server in a child process; without `modelDirectory`, with stand-in speech. */
export async function startServerProcess({
  modelDirectory,
}: { modelDirectory?: string } = {}): Promise<ServerProcess> {
  const entryArguments = modelDirectory === undefined ? [] : [modelDirectory];
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH, ...entryArguments], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit');

  const firstLine = await createInterface(child.stdout)[Symbol.asyncIterator]().next();
  if (firstLine.done || child.pid === undefined) {
    throw new Error('The server process exited before it was listening');
  }
  const { url } = z.object({ url: z.url() }).parse(JSON.parse(firstLine.value));
  return {
    url,
    pid: child.pid,
    async close() {
      child.stdin.end();
      await exitPromise;
    },
  };
}
