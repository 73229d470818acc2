import { Mutex } from 'async-mutex';
import { getTableName } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AiEngine } from '@/api/ai-engine';
import { RequestError } from '@/api/request-error';
import type { NetworkMonitor } from '@/platform/network-monitor';
import type { Library } from '@/storage/library';
import { type Job, jobs, serverResources } from '@/storage/schema/jobs';
import { recordings } from '@/storage/schema/recordings';

import type { JobActivity, JobHandlers } from './job-handler';
import { listJobs } from './job-rows';
import { selectStartableJobs } from './job-selection';
import type { QueueState } from './job-state';
import { createRunConditions, waitForConditionChange } from './run-conditions';
import { runJob } from './run-job';
import { releaseServerResources } from './server-resources';
import { updateJobStatus } from './update-job-status';

const STORAGE_RETRY_DELAY_MS = 30_000;

interface JobQueueOptions {
  library: Library;
  aiEngine: AiEngine;
  networkMonitor: NetworkMonitor;
  handlers: JobHandlers;
}

export interface JobQueue {
  store: StoreApi<QueueState>;
  /** Runs the stored jobs, and those that `enqueueJob` adds later. */
  start: () => void;
  /** Aborts the running jobs, which stay stored and resume at the next start. */
  stop: () => void;
  setInForeground: (isInForeground: boolean) => void;
  retryJob: (jobId: string) => Promise<void>;
  cancelJob: (jobId: string) => Promise<void>;
}

export function createJobQueue(options: JobQueueOptions): JobQueue {
  const { library, aiEngine, networkMonitor, handlers } = options;
  const { database } = library;
  const store = createStore<QueueState>(() => ({
    isOnline: true,
    jobs: [],
    activitiesByJobId: {},
  }));
  const conditions = createRunConditions();
  const abortControllers = new Map<Job, AbortController>();
  const schedulingMutex = new Mutex();
  const releaseMutex = new Mutex();
  let unsubscribeFunctions: (() => void)[] = [];
  let isStarted = false;

  function logQueueError(error: unknown) {
    // Deleting the account closes the library while a stopped queue's requests are still settling.
    if (isStarted) {
      console.warn('The job queue could not access the library', error);
    }
  }

  function cancelJob(jobId: string) {
    return updateJobStatus(database, handlers, jobId, { status: 'cancelled' });
  }

  function retryJob(jobId: string) {
    return updateJobStatus(database, handlers, jobId, { status: 'queued' });
  }

  async function retryJobsAtStart() {
    for (const { id, kind, errorMessage } of await listJobs(database)) {
      if (errorMessage !== null && handlers[kind]?.retriesAtStart) {
        await retryJob(id);
      }
    }
  }

  function storeActivity(job: Job, activity: JobActivity | null) {
    const { [job.id]: previousActivity, ...otherActivities } = store.getState().activitiesByJobId;
    store.setState({
      activitiesByJobId: activity ? { ...otherActivities, [job.id]: activity } : otherActivities,
    });
    if (activity?.phase === 'processing' && previousActivity?.phase !== 'processing') {
      updateJobStatus(database, handlers, job.id, { status: 'processing' }).catch(logQueueError);
    }
  }

  async function startJob(job: Job) {
    const abortController = new AbortController();
    abortControllers.set(job, abortController);
    storeActivity(job, { phase: handlers[job.kind]?.initialPhase ?? 'processing' });
    const { signal } = abortController;
    const onActivityChange = (activity: JobActivity) => storeActivity(job, activity);
    try {
      await runJob(job, {
        ...options,
        conditions,
        signal,
        onActivityChange,
        onUnauthorized: stopQueue,
      });
    } catch (error) {
      // A failure that cannot be stored, as on a full disk, leaves the job pending.
      logQueueError(error);
      onActivityChange({ phase: 'retrying' });
      await waitForConditionChange(conditions, signal, STORAGE_RETRY_DELAY_MS);
    } finally {
      // A scheduling pass that read this job before it ended would otherwise start it again.
      await schedulingMutex.runExclusive(async () => {
        abortControllers.delete(job);
        await scheduleJobs(job);
      });
    }
  }

  async function scheduleJobs(endedJob?: Job) {
    if (!isStarted) {
      return;
    }
    const storedJobs = await listJobs(database);
    for (const job of storedJobs.filter(({ recordingDeletedAt }) => recordingDeletedAt)) {
      await cancelJob(job.id);
    }
    const currentJobs = storedJobs.filter(({ recordingDeletedAt }) => !recordingDeletedAt);
    store.setState({ jobs: currentJobs });
    if (endedJob) {
      storeActivity(endedJob, null);
    }
    reconcileRuns(currentJobs.filter(({ errorMessage }) => errorMessage === null));
  }

  function reconcileRuns(pendingJobs: Job[]) {
    for (const [runningJob, abortController] of abortControllers) {
      if (!pendingJobs.some(({ id }) => id === runningJob.id)) {
        abortController.abort();
      }
    }
    // A job that started offline would run ahead of a prerequisite that is queued after it.
    if (isStarted && networkMonitor.isOnline()) {
      for (const job of selectStartableJobs(pendingJobs, [...abortControllers.keys()], handlers)) {
        startJob(job).catch(logQueueError);
      }
    }
  }

  function requestScheduling() {
    schedulingMutex.runExclusive(() => scheduleJobs()).catch(logQueueError);
  }

  function requestRelease() {
    releaseMutex
      .runExclusive(async () => {
        if (isStarted && networkMonitor.isOnline()) {
          await releaseServerResources(database, aiEngine);
        }
      })
      .catch((error: unknown) => {
        // After a failed request the rows remain, and the next release repeats it.
        if (!(error instanceof RequestError)) {
          logQueueError(error);
        }
      });
  }

  function handleTableChanges(tableNames: Set<string>) {
    if (tableNames.has(getTableName(jobs)) || tableNames.has(getTableName(recordings))) {
      requestScheduling();
    }
    if (tableNames.has(getTableName(serverResources))) {
      requestRelease();
    }
  }

  function applyNetworkState() {
    const isOnline = networkMonitor.isOnline();
    store.setState({ isOnline });
    conditions.setState({ isOnline });
    requestScheduling();
  }

  function stopQueue() {
    isStarted = false;
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    reconcileRuns([]);
  }

  return {
    store,
    start() {
      isStarted = true;
      unsubscribeFunctions = [
        library.subscribeToChanges(handleTableChanges),
        networkMonitor.subscribe(applyNetworkState),
        conditions.subscribe(requestRelease),
      ];
      applyNetworkState();
      retryJobsAtStart().catch(logQueueError);
    },
    stop: stopQueue,
    setInForeground: (isInForeground) => conditions.setState({ isInForeground }),
    retryJob,
    cancelJob,
  };
}
