import type { JobHelpers } from 'graphile-worker';
import pLimit from 'p-limit';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';

import { deleteExpiredData } from './clean-up';
import type { JobResources } from './compute-output';
import { startHeartbeat } from './heartbeat';
import { startPeriodicTask } from './periodic-task';
import { startQueueConsumer } from './queue-consumer';
import { QUEUE_CONCURRENCY } from './queues';
import { runJob } from './run-job';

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

/** Starts running queued jobs and the scheduled clean-up. Any number of workers can share both. */
export function startWorker({ pool, logger, ...resources }: WorkerDependencies): Worker {
  const shutdownController = new AbortController();
  const context = {
    ...resources,
    shutdownSignal: shutdownController.signal,
    runSerially: pLimit(1),
  };
  const runningEntryIds = new Set<string>();

  async function runEntry(payload: unknown, { job: entry }: JobHelpers): Promise<void> {
    const { jobId } = queuePayloadSchema.parse(payload);
    const jobLogger = logger.child({ jobId });
    runningEntryIds.add(entry.id);
    try {
      await runJob({ ...context, logger: jobLogger }, jobId);
    } catch (error) {
      jobLogger.error({ err: error }, 'Queue entry failed');
      // graphile-worker logs and stores the message, and that of a failed query quotes the transcript.
      throw new Error(`The queue entry of job ${jobId} failed`, { cause: error });
    } finally {
      runningEntryIds.delete(entry.id);
    }
  }

  const consumers = Object.entries(QUEUE_CONCURRENCY).map(([queueName, concurrency]) =>
    startQueueConsumer({ queueName, concurrency, runEntry, pool, logger }),
  );
  const heartbeat = startHeartbeat(resources.database, logger, () => ({
    workerPoolIds: consumers.map((consumer) => consumer.getWorkerPoolId()),
    runningEntryIds: [...runningEntryIds],
  }));
  const cleanUp = startPeriodicTask({
    intervalMs: CLEAN_UP_INTERVAL_MS,
    run: () => deleteExpiredData(resources),
    onError: (error) => logger.error({ err: error }, 'Scheduled clean-up failed'),
  });

  return {
    async stop() {
      shutdownController.abort();
      await Promise.all(consumers.map((consumer) => consumer.stop()));
      await Promise.all([heartbeat.stop(), cleanUp.stop()]);
    },
  };
}
