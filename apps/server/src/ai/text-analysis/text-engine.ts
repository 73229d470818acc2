import type { AskRequest, AskResponse } from '@earmark/contract/answers';
import type { MindMapRequest, MindMapResponse } from '@earmark/contract/mind-maps';
import type { OutlineResponse } from '@earmark/contract/outlines';
import type { SourceTranscript } from '@earmark/contract/segments';
import type { SummaryRequest, SummaryResponse } from '@earmark/contract/summaries';

export interface GenerationOptions {
  signal?: AbortSignal;
  onProgress?: (progressPercent: number) => void;
}

/** Writes summaries, mind maps, outlines and answers from transcript segments. */
export interface TextEngine {
  /** Whether a summary, mind map or answer can outlast the request timeout and must run as a job. */
  readonly isLongRunning: boolean;
  generateSummary(request: SummaryRequest, options?: GenerationOptions): Promise<SummaryResponse>;
  generateMindMap(request: MindMapRequest, options?: GenerationOptions): Promise<MindMapResponse>;
  generateOutline(request: SourceTranscript): Promise<OutlineResponse>;
  answerQuestion(request: AskRequest, options?: GenerationOptions): Promise<AskResponse>;
  close(): Promise<void>;
}
