import { Logger as QueueLogger, runTaskList, type Task, type WorkerPool } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

/** New entries are announced by NOTIFY; polling finds delayed and unlocked ones. */
const QUEUE_POLL_INTERVAL_MS = 1_000;

interface QueueConsumerOptions {
  queueName: string;
  concurrency: number;
  runEntry: Task;
  pool: Pool;
  logger: Logger;
}

interface QueueConsumer {
  /** Returns the id with which the current worker pool locks queue entries. */
  getWorkerPoolId(): string;
  /** Takes no further entries and waits for the running ones. */
  stop(): Promise<void>;
}

function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(() => (level: string, message) => {
    logger[level === 'error' || level === 'warning' ? 'warn' : 'debug'](message);
  });
}

/**
 * Runs the entries of one queue. A graphile-worker pool shuts itself down when a database outage
 * keeps it from completing an entry, so a pool that ends before `stop` is replaced.
 */
export function startQueueConsumer(options: QueueConsumerOptions): QueueConsumer {
  const { queueName, concurrency, runEntry, pool, logger } = options;
  let isStopped = false;
  let workerPool = startWorkerPool();
  const endPromise = replaceEndedPools();

  function startWorkerPool(): WorkerPool {
    return runTaskList(
      {
        concurrency,
        pollInterval: QUEUE_POLL_INTERVAL_MS,
        noHandleSignals: true,
        logger: createQueueLogger(logger),
        // The failure of an unbatched completion is an unhandled rejection, which ends the process.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      },
      { [queueName]: runEntry },
      pool,
    );
  }

  async function replaceEndedPools(): Promise<void> {
    for (;;) {
      await workerPool.promise.catch((error: unknown) => {
        logger.warn({ err: error, queueName }, 'Worker pool failed');
      });
      if (isStopped) {
        return;
      }
      workerPool = startWorkerPool();
    }
  }

  return {
    getWorkerPoolId: () => workerPool.id,
    async stop() {
      isStopped = true;
      await workerPool.gracefulShutdown();
      await endPromise;
    },
  };
}
