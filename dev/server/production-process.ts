import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import { z } from 'zod';

import { PROJECT_DIRECTORY } from '../paths';

const LOG_POLL_INTERVAL_MS = 50;

const logEntrySchema = z.object({
  time: z.number(),
  msg: z.string().default(''),
  jobId: z.string().optional(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

export interface ProductionProcess {
  child: ChildProcess;
  logEntries: LogEntry[];
  /** Returns the first log message that starts with `prefix`; throws if the process exits first. */
  waitForLogMessage(prefix: string): Promise<string>;
  waitForExit(): Promise<{ exitCode: number | null; errorOutput: string }>;
}

/** Runs a production entry point with only `environment` and PATH set, and collects its log. */
export function startProductionProcess(
  entryName: 'main' | 'worker',
  environment: Record<string, string>,
): ProductionProcess {
  const entryPath = join(PROJECT_DIRECTORY, 'apps/server/src', `${entryName}.ts`);
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: PROJECT_DIRECTORY,
    env: { PATH: process.env.PATH, NODE_ENV: 'production', ...environment },
  });
  const logEntries: LogEntry[] = [];
  createInterface(child.stdout).on('line', (line) => {
    logEntries.push(logEntrySchema.parse(JSON.parse(line)));
  });
  const errorOutputPromise = text(child.stderr);
  const closePromise = once(child, 'close');

  return {
    child,
    logEntries,
    async waitForLogMessage(prefix) {
      while (child.exitCode === null && child.signalCode === null) {
        const entry = logEntries.find(({ msg }) => msg.startsWith(prefix));
        if (entry) {
          return entry.msg;
        }
        await setTimeout(LOG_POLL_INTERVAL_MS);
      }
      throw new Error(
        `${entryName} exited before logging "${prefix}": ${await errorOutputPromise}`,
      );
    },
    async waitForExit() {
      await closePromise;
      return { exitCode: child.exitCode, errorOutput: await errorOutputPromise };
    },
  };
}
