import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRequiredContext } from '@/platform/use-required-context';
import type { JobKind } from '@/storage/schema/jobs';

import type { JobQueue } from './job-queue';
import { type JobState, type QueueState, selectJobState } from './job-state';

export const JobQueueContext = createContext<JobQueue | null>(null);

export function useJobQueue(): JobQueue {
  return useRequiredContext(JobQueueContext, 'JobQueueContext');
}

/** Returns null when the subject has no job of `kind`: none was requested, or it has ended. */
export function useJobState(kind: JobKind, subjectId: string): JobState | null {
  return useStore(
    useJobQueue().store,
    useShallow((state: QueueState) => selectJobState(state, kind, subjectId)),
  );
}
