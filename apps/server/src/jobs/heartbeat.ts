import { lte, sql } from 'drizzle-orm';
import type { Logger } from 'pino';

import type { Database } from '../database/connection';
import { workerHeartbeats } from '../database/schema';
import { getDatabaseTime } from '../database/time';
import { type PeriodicTask, startPeriodicTask } from './periodic-task';

const HEARTBEAT_INTERVAL_MS = 2_000;
const HEARTBEAT_TIMEOUT_SEC = 12;

async function saveHeartbeats(database: Database, workerPoolIds: string[]): Promise<void> {
  const expiresAt = getDatabaseTime(HEARTBEAT_TIMEOUT_SEC);
  await database
    .insert(workerHeartbeats)
    .values(workerPoolIds.map((workerPoolId) => ({ workerPoolId, expiresAt })))
    .onConflictDoUpdate({ target: workerHeartbeats.workerPoolId, set: { expiresAt } });
}

/** graphile-worker itself would keep the queue entries of a killed worker locked for four hours. */
async function unlockDeadWorkers(database: Database): Promise<void> {
  await database.delete(workerHeartbeats).where(lte(workerHeartbeats.expiresAt, getDatabaseTime()));
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at <= ${getDatabaseTime(-HEARTBEAT_TIMEOUT_SEC)}
      and locked_by not in (select ${workerHeartbeats.workerPoolId} from ${workerHeartbeats})
    having count(*) > 0`);
}

/** Reports this process's worker pools as alive, and frees the jobs of pools that went silent. */
export function startHeartbeat(
  database: Database,
  workerPoolIds: string[],
  logger: Logger,
): PeriodicTask {
  let consecutiveSuccessCount = 0;
  return startPeriodicTask({
    intervalMs: HEARTBEAT_INTERVAL_MS,
    async run() {
      await saveHeartbeats(database, workerPoolIds);
      consecutiveSuccessCount += 1;
      // A database outage expires every heartbeat; live workers get two intervals to renew theirs.
      if (consecutiveSuccessCount > 2) {
        await unlockDeadWorkers(database);
      }
    },
    onError(error) {
      consecutiveSuccessCount = 0;
      logger.warn({ err: error }, 'Worker heartbeat failed');
    },
  });
}
