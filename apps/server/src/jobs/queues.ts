import { sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { getDatabaseTime } from '../database/time';
import type { QueueName } from './job-types';

const MAX_SHORT_AUDIO_SEC = 10 * 60;
const MAX_MEDIUM_AUDIO_SEC = 90 * 60;

/**
 * The jobs that one worker process runs at once from each queue. Each queue has its own slots, so
 * a recording waits only for recordings of a similar duration, and an interrupted job does not
 * wait for the job that took its slot.
 */
export const QUEUE_CONCURRENCY: Record<QueueName, number> = {
  short_audio: 4,
  medium_audio: 1,
  long_audio: 1,
  text_generation: 2,
  // The sum of the others, so that one worker can take over the jobs of another.
  retry: 8,
};

interface QueueEntry {
  jobId: string;
  queueName: QueueName;
  /** Entries with a lower value run first. */
  priority?: number;
  delaySec?: number;
}

export function selectAudioQueue(durationSec: number): QueueName {
  if (durationSec <= MAX_SHORT_AUDIO_SEC) {
    return 'short_audio';
  }
  return durationSec <= MAX_MEDIUM_AUDIO_SEC ? 'medium_audio' : 'long_audio';
}

/** Adds a graphile-worker task that runs the job, replacing the job's waiting task if it has one. */
export async function addQueueEntry(
  transaction: Database,
  { jobId, queueName, priority = 0, delaySec = 0 }: QueueEntry,
): Promise<void> {
  await transaction.execute(sql`
    select graphile_worker.add_job(
      ${queueName},
      payload => ${JSON.stringify({ jobId })}::json,
      job_key => ${jobId},
      priority => ${priority},
      run_at => ${getDatabaseTime(delaySec)}
    )`);
}
