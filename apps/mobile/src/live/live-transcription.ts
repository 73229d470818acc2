import type { LanguagePair } from '@earmark/contract/capabilities';
import { LIVE_BYTES_PER_MS, type LiveLine, type LiveRequest } from '@earmark/contract/live';
import type { StoreApi } from 'zustand/vanilla';

import type { LiveFailure, LiveSession, OpenLiveSession } from '@/api/live-session';

export type AudioOnlyCause = LiveFailure | 'offline';

/** The state of the running live recording, or of the latest one. Times count from its start. */
export interface LiveState {
  request: LiveRequest;
  finals: LiveLine[];
  partial: LiveLine | null;
  /** Once it is set, the recording continues without a transcript. */
  audioOnlyCause: AudioOnlyCause | null;
}

interface LiveTranscriptionOptions {
  store: StoreApi<LiveState>;
  openLiveSession: OpenLiveSession;
  vocabularyTerms: string[];
}

export interface LiveTranscription {
  /** Opens a session if none is open. */
  sendAudio: (pcmBytes: Uint8Array<ArrayBuffer>) => void;
  setLanguagePair: (pair: LanguagePair) => void;
  finishSession: () => void;
  /** Resolves once each finished session has delivered its last final or failed. */
  waitForLastFinal: () => Promise<void>;
}

/**
 * Transcribes one recording into `store`. Each stretch between pauses has a session of its own,
 * because a paused app can be suspended, and its socket would then drop.
 */
export function createLiveTranscription(options: LiveTranscriptionOptions): LiveTranscription {
  const { store, openLiveSession, vocabularyTerms } = options;
  const finishPromises: Promise<void>[] = [];
  let session: LiveSession | null = null;
  let sentByteCount = 0;

  function addLine(line: LiveLine): void {
    if (line.type === 'final') {
      store.setState(({ finals }) => ({ finals: [...finals, line], partial: null }));
    } else {
      store.setState({ partial: line.text === '' ? null : line });
    }
  }

  function openSession(): LiveSession {
    const offsetMs = Math.round(sentByteCount / LIVE_BYTES_PER_MS);
    return openLiveSession({
      request: store.getState().request,
      vocabularyTerms,
      onLine: (line) =>
        addLine({ ...line, startMs: offsetMs + line.startMs, endMs: offsetMs + line.endMs }),
      onFailure: (audioOnlyCause) => store.setState({ audioOnlyCause, partial: null }),
    });
  }

  return {
    sendAudio(pcmBytes) {
      if (store.getState().audioOnlyCause === null) {
        session ??= openSession();
        session.sendAudio(pcmBytes);
        sentByteCount += pcmBytes.length;
      }
    },
    setLanguagePair(pair) {
      store.setState({ request: { mode: 'translate', ...pair } });
      session?.setLanguagePair(pair);
    },
    finishSession() {
      if (session) {
        finishPromises.push(session.finish());
        session = null;
      }
    },
    async waitForLastFinal() {
      await Promise.all(finishPromises);
    },
  };
}
