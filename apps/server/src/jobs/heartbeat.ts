import { inArray, lte, notInArray, sql } from 'drizzle-orm';
import type { Logger } from 'pino';

import type { Database } from '../database/connection';
import { workerHeartbeats } from '../database/schema';
import { getDatabaseTime } from '../database/time';
import { type PeriodicTask, startPeriodicTask } from './periodic-task';
import { addQueueEntry } from './queues';

const HEARTBEAT_INTERVAL_MS = 2_000;
const HEARTBEAT_TIMEOUT_SEC = 12;

interface WorkerActivity {
  workerPoolIds: string[];
  runningEntryIds: string[];
}

async function saveHeartbeats(database: Database, workerPoolIds: string[]): Promise<void> {
  const expiresAt = getDatabaseTime(HEARTBEAT_TIMEOUT_SEC);
  await database
    .insert(workerHeartbeats)
    .values(workerPoolIds.map((workerPoolId) => ({ workerPoolId, expiresAt })))
    .onConflictDoUpdate({ target: workerHeartbeats.workerPoolId, set: { expiresAt } });
}

/** graphile-worker itself would keep the queue entries of a killed worker locked for four hours. */
async function requeueAbandonedJobs(transaction: Database): Promise<void> {
  // Without the lock, two live workers could each requeue the same job.
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('earmark_job_recovery'))`);
  await transaction
    .delete(workerHeartbeats)
    .where(lte(workerHeartbeats.expiresAt, getDatabaseTime()));
  const { rows } = await transaction.execute<{ key: string | null; locked_by: string }>(sql`
    select key, locked_by from graphile_worker.jobs
    where locked_at <= ${getDatabaseTime(-HEARTBEAT_TIMEOUT_SEC)}
      and locked_by not in (select ${workerHeartbeats.workerPoolId} from ${workerHeartbeats})`);

  for (const { key: jobId, locked_by: workerPoolId } of rows) {
    await transaction.execute(
      sql`select graphile_worker.force_unlock_workers(array[${workerPoolId}])`,
    );
    // An entry has no key if its worker requeued the job before it died.
    if (jobId !== null) {
      await addQueueEntry(transaction, { jobId, queueName: 'retry' });
    }
  }
}

/** A connection that drops while a live pool takes an entry leaves it locked but never run. */
async function requeueUndeliveredJobs(database: Database, activity: WorkerActivity): Promise<void> {
  const { rows } = await database.execute<{ key: string }>(sql`
    select key from graphile_worker.jobs
    where key is not null
      and locked_at <= ${getDatabaseTime(-HEARTBEAT_TIMEOUT_SEC)}
      and ${inArray(sql`locked_by`, activity.workerPoolIds)}
      and ${notInArray(sql`id`, activity.runningEntryIds)}`);
  for (const { key: jobId } of rows) {
    await addQueueEntry(database, { jobId, queueName: 'retry' });
  }
}

/** Reports this process's worker pools as alive, and requeues the locked jobs that no pool runs. */
export function startHeartbeat(
  database: Database,
  logger: Logger,
  getActivity: () => WorkerActivity,
): PeriodicTask {
  let consecutiveSuccessCount = 0;
  return startPeriodicTask({
    intervalMs: HEARTBEAT_INTERVAL_MS,
    async run() {
      await saveHeartbeats(database, getActivity().workerPoolIds);
      consecutiveSuccessCount += 1;
      // A database outage expires every heartbeat; live workers get two intervals to renew theirs.
      if (consecutiveSuccessCount > 2) {
        await database.transaction(requeueAbandonedJobs);
        await requeueUndeliveredJobs(database, getActivity());
      }
    },
    onError(error) {
      consecutiveSuccessCount = 0;
      logger.warn({ err: error }, 'Worker heartbeat failed');
    },
  });
}
