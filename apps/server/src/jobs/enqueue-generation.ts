import type { AcceptedJob } from '@earmark/contract/jobs';

import { lockUser } from '../account/users';
import type { TextTask } from '../ai/text-analysis/text-task';
import type { Database } from '../database/connection';
import { insertJob } from './jobs';

/** Queues `task` for a worker. Its value becomes `result` in the reply of `GET /jobs/:id`. */
export type EnqueueGeneration = (userId: string, task: TextTask) => Promise<AcceptedJob>;

export function createEnqueueGeneration(database: Database): EnqueueGeneration {
  return (userId, task) =>
    database.transaction(async (transaction) => {
      await lockUser(transaction, userId);
      return insertJob(transaction, { userId, queueName: 'text_generation', input: task });
    });
}
