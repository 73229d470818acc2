import type { Job, JobKind } from '@/storage/schema/jobs';

import type { JobActivity } from './job-handler';

export interface QueueState {
  isOnline: boolean;
  jobs: Job[];
  /** Has an entry for each running job. */
  activitiesByJobId: Record<string, JobActivity>;
}

export interface JobState {
  jobId: string;
  payload: unknown;
  phase: JobActivity['phase'] | 'failed';
  fraction?: number;
  errorMessage: string | null;
}

/** Returns null when the subject has no job of `kind`: none was requested, or it has ended. */
export function selectJobState(
  { isOnline, jobs, activitiesByJobId }: QueueState,
  kind: JobKind,
  subjectId: string,
): JobState | null {
  const job = jobs.find(
    (candidate) => candidate.kind === kind && candidate.subjectId === subjectId,
  );
  if (!job) {
    return null;
  }
  const state = { jobId: job.id, payload: job.payload, errorMessage: job.errorMessage };
  if (job.errorMessage !== null) {
    return { ...state, phase: 'failed' };
  }
  if (!isOnline) {
    return { ...state, phase: 'waitingForNetwork' };
  }
  const isServerUnreachable = Object.values(activitiesByJobId).some(
    ({ phase }) => phase === 'waitingForNetwork',
  );
  const phaseBeforeStart = isServerUnreachable ? 'waitingForNetwork' : 'queued';
  return { ...state, phase: phaseBeforeStart, ...activitiesByJobId[job.id] };
}

/** Returns, for example, "Uploading 40%". `processingLabel` names the server's work. */
export function formatJobPhase({ phase, fraction }: JobState, processingLabel: string): string {
  const labels: Record<JobState['phase'], string> = {
    queued: 'Queued',
    waitingForNetwork: 'Waiting for network',
    uploading: 'Uploading',
    processing: processingLabel,
    retrying: 'Trying again',
    failed: 'Failed',
  };
  return fraction === undefined ? labels[phase] : `${labels[phase]} ${Math.round(fraction * 100)}%`;
}
