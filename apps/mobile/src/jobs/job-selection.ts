import type { Job } from '@/storage/schema/jobs';

import type { JobHandlers } from './job-handler';

/** The limit for each kind; long-running jobs are counted apart from short ones. */
const MAX_CONCURRENT_JOB_COUNT = 2;

/** Returns the jobs among `pendingJobs` that may start beside `runningJobs`, oldest first. */
export function selectStartableJobs(
  pendingJobs: Job[],
  runningJobs: Job[],
  handlers: JobHandlers,
): Job[] {
  const pendingKinds = new Set(pendingJobs.map(({ kind }) => kind));
  const startableJobs: Job[] = [];

  for (const job of pendingJobs) {
    const handler = handlers[job.kind];
    if (!handler || (handler.prerequisiteKind && pendingKinds.has(handler.prerequisiteKind))) {
      continue;
    }
    const activeJobs = [...runningJobs, ...startableJobs].filter(({ kind }) => kind === job.kind);
    // A replaced job holds its subject until its last request has settled.
    const isSubjectActive = activeJobs.some(({ subjectId }) => subjectId === job.subjectId);
    const competingJobs = activeJobs.filter(
      ({ isLongRunning }) => isLongRunning === job.isLongRunning,
    );
    if (!isSubjectActive && competingJobs.length < MAX_CONCURRENT_JOB_COUNT) {
      startableJobs.push(job);
    }
  }
  return startableJobs;
}
