import { Logger as QueueLogger, runTaskList } from 'graphile-worker';
import pLimit from 'p-limit';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';

import { deleteExpiredData } from './clean-up';
import type { JobResources } from './compute-output';
import { startHeartbeat } from './heartbeat';
import { startPeriodicTask } from './periodic-task';
import { QUEUE_CONCURRENCY } from './queues';
import { runJob } from './run-job';

/** New entries are announced by NOTIFY; polling finds delayed and unlocked ones. */
const QUEUE_POLL_INTERVAL_MS = 1_000;
const CLEAN_UP_INTERVAL_MS = 10 * 60_000;

const queuePayloadSchema = z.object({ jobId: z.uuid() });

interface WorkerDependencies extends JobResources {
  pool: Pool;
  logger: Logger;
}

export interface Worker {
  /** Interrupts the running jobs and returns them to their queues for the next worker. */
  stop(): Promise<void>;
}

function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(() => (level: string, message) => {
    logger[level === 'error' || level === 'warning' ? 'warn' : 'debug'](message);
  });
}

/** Starts running queued jobs and the scheduled clean-up. Any number of workers can share both. */
export function startWorker({ pool, logger, ...resources }: WorkerDependencies): Worker {
  const shutdownController = new AbortController();
  const context = {
    ...resources,
    shutdownSignal: shutdownController.signal,
    runSerially: pLimit(1),
  };

  async function runQueueEntry(payload: unknown): Promise<void> {
    const { jobId } = queuePayloadSchema.parse(payload);
    await runJob({ ...context, logger: logger.child({ jobId }) }, jobId);
  }

  const workerPools = Object.entries(QUEUE_CONCURRENCY).map(([queueName, concurrency]) =>
    runTaskList(
      {
        concurrency,
        pollInterval: QUEUE_POLL_INTERVAL_MS,
        noHandleSignals: true,
        logger: createQueueLogger(logger),
        // Only batched completions are retried; an unbatched one fails during a database outage.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      },
      { [queueName]: runQueueEntry },
      pool,
    ),
  );
  const workerPoolIds = workerPools.map((workerPool) => workerPool.id);
  const heartbeat = startHeartbeat(resources.database, workerPoolIds, logger);
  const cleanUp = startPeriodicTask({
    intervalMs: CLEAN_UP_INTERVAL_MS,
    run: () => deleteExpiredData(resources),
    onError: (error) => logger.error({ err: error }, 'Scheduled clean-up failed'),
  });

  return {
    async stop() {
      shutdownController.abort();
      await Promise.all(workerPools.map(async (workerPool) => workerPool.gracefulShutdown()));
      await Promise.all([heartbeat.stop(), cleanUp.stop()]);
    },
  };
}
