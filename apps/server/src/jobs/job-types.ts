import type { ErrorDetail } from '@earmark/contract/errors';
import type { TranscriptionResult } from '@earmark/contract/transcripts';

import type { TextTask } from '../ai/text-analysis/text-task';

export type QueueName = 'short_audio' | 'medium_audio' | 'long_audio' | 'text_generation' | 'retry';

interface TranscriptionInput {
  kind: 'transcription';
  uploadId: string;
  language: string;
  vocabularyTerms: string[];
}

export type JobInput = TranscriptionInput | TextTask;

/** The fields that a finished job adds to the reply of `GET /jobs/:id`. */
export type JobOutput = TranscriptionResult | { result: object } | { error: ErrorDetail };
