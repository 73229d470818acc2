import type { AcceptedJob } from '@earmark/contract/jobs';
import type { ZodType } from 'zod';

import type { AiEngine } from '@/api/ai-engine';
import type { Database } from '@/storage/database';
import type { Library } from '@/storage/library';
import type { Job, JobKind } from '@/storage/schema/jobs';

/** What a job that has not failed is doing. */
export interface JobActivity {
  phase: 'queued' | 'waitingForNetwork' | 'uploading' | 'processing' | 'retrying';
  /** The finished share of the phase, from 0 to 1, where it is known. */
  fraction?: number;
}

export interface ResultRequest<Result> {
  schema: ZodType<Result>;
  /** A server job that was created from another version is discarded instead of resumed. */
  inputVersion?: number;
  submit: () => Promise<Result | AcceptedJob>;
}

export interface JobContext {
  job: Job;
  library: Library;
  aiEngine: AiEngine;
  /** Aborts when the job is cancelled or the queue stops. */
  signal: AbortSignal;
  /** Shows `activity` to the user. Progress also resets the retry count. */
  reportProgress: (activity: JobActivity) => void;
  /** Submits a request. If the server answers with a job, polls it, across restarts too. */
  requestResult: <Result extends object>(request: ResultRequest<Result>) => Promise<Result>;
  /** Runs `saveResult` in the transaction that ends the job, unless the job was cancelled. */
  commitResult: (saveResult: (transaction: Database) => Promise<unknown>) => Promise<void>;
}

export type JobStatusChange = 'queued' | 'processing' | 'failed' | 'cancelled';

export interface JobHandler {
  /** Makes one attempt. It runs again from the start after a transient failure or a restart. */
  run: (context: JobContext) => Promise<void>;
  /** Mirrors a status in the feature's own rows, in the transaction that changes the job. */
  saveStatus?: (transaction: Database, job: Job, status: JobStatusChange) => Promise<void>;
  /** The phase until `run` reports progress; `processing` by default. */
  initialPhase?: JobActivity['phase'];
  /** A job does not start while a job of this kind is pending. */
  prerequisiteKind?: JobKind;
  /** Queues a failed job again whenever the queue starts, for a kind that has no Retry button. */
  retriesAtStart?: boolean;
}

/** A job whose kind has no handler stays queued. */
export type JobHandlers = Partial<Record<JobKind, JobHandler>>;
