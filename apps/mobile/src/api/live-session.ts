import type { LanguagePair } from '@earmark/contract/capabilities';
import type { LiveLine, LiveRequest } from '@earmark/contract/live';

/** Why a session ended before its transcript was complete. */
export type LiveFailure = 'unreachable' | 'dropped' | 'serverFull' | 'unsupportedLanguage';

export interface LiveSessionOptions {
  request: LiveRequest;
  vocabularyTerms: string[];
  onLine: (line: LiveLine) => void;
  /** Called at most once. The session ignores all input afterwards. */
  onFailure: (failure: LiveFailure) => void;
}

export interface LiveSession {
  /** Takes 16 kHz mono PCM. Audio sent while the session is connecting is not lost. */
  sendAudio(pcmBytes: Uint8Array<ArrayBuffer>): void;
  setLanguagePair(pair: LanguagePair): void;
  /** Ends the audio, and resolves after the last final or after `onFailure`. */
  finish(): Promise<void>;
}

export type OpenLiveSession = (options: LiveSessionOptions) => LiveSession;
