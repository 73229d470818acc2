import { z } from 'zod';

import { errorDetailSchema } from './errors';
import { transcriptionResultSchema } from './transcripts';

export const acceptedJobSchema = z.object({ jobId: z.uuid() });
export type AcceptedJob = z.infer<typeof acceptedJobSchema>;

export const JOB_STATUSES = ['queued', 'processing', 'done', 'failed'] as const;

/**
 * The reply of `GET /jobs/:id`. A finished transcription adds the transcription result's fields.
 * A finished text generation adds `result`, the body that its endpoint returns with status 200.
 */
export const jobStateSchema = transcriptionResultSchema.partial().extend({
  status: z.enum(JOB_STATUSES),
  progressPercent: z.int().min(0).max(100),
  error: errorDetailSchema.optional(),
  result: z.unknown().optional(),
});
export type JobState = z.infer<typeof jobStateSchema>;
