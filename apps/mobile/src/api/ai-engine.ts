import type { AskRequest, AskResponse } from '@earmark/contract/answers';
import type { Capabilities } from '@earmark/contract/capabilities';
import type { AcceptedJob, JobState } from '@earmark/contract/jobs';
import type { MindMapRequest, MindMapResponse } from '@earmark/contract/mind-maps';
import type { OutlineResponse } from '@earmark/contract/outlines';
import type { SourceTranscript } from '@earmark/contract/segments';
import type { SummaryRequest, SummaryResponse } from '@earmark/contract/summaries';
import type { TranscriptFields } from '@earmark/contract/transcripts';
import type { EnrolledVoiceprint } from '@earmark/contract/voiceprints';

import type { FileReader } from '@/platform/file-store';

import type { OpenLiveSession } from './live-session';

export interface UploadOptions {
  signal: AbortSignal;
  /** An earlier upload of the same audio, which is resumed if the server still has it. */
  uploadId?: string;
  /** Awaited before the first byte is sent, so that the caller can persist `uploadId`. */
  onUploadCreated: (uploadId: string) => Promise<void>;
  /** Receives the share of the audio that the server has stored, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Resolves to the result, or to a job to poll when the generation would outlast the timeout. */
type TextGeneration<Request, Result> = (
  request: Request,
  signal: AbortSignal,
) => Promise<Result | AcceptedJob>;

/** The backend's AI work. A failed call rejects with `RequestError`. */
export interface AiEngine {
  getCapabilities: () => Promise<Capabilities>;
  submitTranscription: (
    fields: TranscriptFields,
    audio: FileReader,
    options: UploadOptions,
  ) => Promise<AcceptedJob>;
  deleteUpload: (uploadId: string) => Promise<void>;
  getJob: (jobId: string, signal: AbortSignal) => Promise<JobState>;
  /** Cancels a job or confirms its result. Either erases it from the server. */
  deleteJob: (jobId: string) => Promise<void>;
  listVoiceprints: () => Promise<EnrolledVoiceprint[]>;
  enrolVoiceprint: (
    fields: { id: string; name: string },
    audio: FileReader,
  ) => Promise<EnrolledVoiceprint>;
  deleteVoiceprint: (voiceprintId: string) => Promise<void>;
  generateSummary: TextGeneration<SummaryRequest, SummaryResponse>;
  generateMindMap: TextGeneration<MindMapRequest, MindMapResponse>;
  generateOutline: TextGeneration<SourceTranscript, OutlineResponse>;
  answerQuestion: TextGeneration<AskRequest, AskResponse>;
  openLiveSession: OpenLiveSession;
}
