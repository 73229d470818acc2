import type { ApiErrorCode } from '@earmark/contract/errors';
import type { TranscriptionResult } from '@earmark/contract/transcripts';

export interface VoiceprintEmbedding {
  id: string;
  name: string;
  embedding: number[];
}

export interface TranscriptionRequest {
  audioPath: string;
  language: string;
  voiceprints: VoiceprintEmbedding[];
  vocabularyTerms: string[];
}

export interface TranscriptionOptions {
  signal: AbortSignal;
  onProgress: (progressPercent: number) => void;
}

export interface VoiceSample {
  embedding: number[];
  sampleSec: number;
}

/** Reports audio that no retry can process. Its message is shown to the user. */
export class AudioRejectedError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/**
 * Speech recognition and speaker identification on audio files. Concurrent calls share the cores.
 * A call rejects with `AudioRejectedError` for unusable audio; any other error can be retried.
 */
export interface SpeechEngine {
  readonly languages: string[];
  transcribeFile(
    request: TranscriptionRequest,
    options: TranscriptionOptions,
  ): Promise<TranscriptionResult>;
  embedVoiceSample(audioPath: string): Promise<VoiceSample>;
  close(): Promise<void>;
}
