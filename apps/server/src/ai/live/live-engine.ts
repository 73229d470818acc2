import type { LanguagePair } from '@earmark/contract/capabilities';
import type { LiveLine, LiveRequest } from '@earmark/contract/live';

export type LiveInput =
  | { type: 'audio'; pcmBytes: Uint8Array }
  | { type: 'setVocabulary'; vocabularyTerms: string[] }
  /** Finalises the speech so far in the previous pair. */
  | ({ type: 'setLanguagePair' } & LanguagePair)
  /** Finalises the speech so far. */
  | { type: 'stop' };

export interface LiveStream {
  /**
   * Applies inputs in the order of the calls. A `stop` resolves after the last final has been
   * reported. After a rejection the stream is unusable.
   */
  writeInput(input: LiveInput): Promise<void>;
  /** Discards unfinished work. Every stream must be closed. */
  close(): void;
}

export interface LiveEngine {
  /** The languages that can be spoken. */
  languages: string[];
  translationPairs: LanguagePair[];
  /** The most streams for which the engine delivers partials and finals without falling behind. */
  maxStreamCount: number;
  openStream(request: LiveRequest, onLine: (line: LiveLine) => void): LiveStream;
  close(): Promise<void>;
}
