import { setTimeout as delay } from 'node:timers/promises';

import type { JobKind } from '@/storage/schema/jobs';
import { registerCleanup } from '@/test/cleanups';
import { openTestLibrary } from '@/test/test-library';

import { createFakeAiEngine } from '../../../../../dev/mobile/fakes/fake-ai-engine';
import { createFakeNetworkMonitor } from '../../../../../dev/mobile/fakes/fake-network-monitor';
import type { JobHandlers } from '../job-handler';
import { createJobQueue } from '../job-queue';
import { type JobState, selectJobState } from '../job-state';

const WAIT_TIMEOUT_MS = 10_000;

/** The first check runs after the queue has handled every write made so far. */
export async function waitUntil(isSatisfied: () => boolean): Promise<void> {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  do {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms waiting for ${isSatisfied}`);
    }
    await delay(2);
  } while (!isSatisfied());
}

/** Starts a queue on real SQLite and the fake engine. */
export async function startTestQueue(handlers: JobHandlers) {
  const library = await openTestLibrary();
  const networkMonitor = createFakeNetworkMonitor();
  const aiEngine = createFakeAiEngine(networkMonitor);

  function startQueue() {
    const newQueue = createJobQueue({ library, aiEngine, networkMonitor, handlers });
    newQueue.start();
    registerCleanup(newQueue.stop);
    return newQueue;
  }
  let queue = startQueue();

  function getJobState(kind: JobKind, subjectId: string) {
    return selectJobState(queue.store.getState(), kind, subjectId);
  }

  return {
    library,
    database: library.database,
    networkMonitor,
    aiEngine,
    getJobState,
    retryJob: (jobId: string) => queue.retryJob(jobId),
    cancelJob: (jobId: string) => queue.cancelJob(jobId),
    /** Replaces the queue with one that shares nothing with it but SQLite. */
    restartQueue() {
      queue.stop();
      queue = startQueue();
    },
    async waitForPhase(kind: JobKind, subjectId: string, phase: JobState['phase'] | 'ended') {
      await waitUntil(() => (getJobState(kind, subjectId)?.phase ?? 'ended') === phase);
      return getJobState(kind, subjectId);
    },
  };
}
