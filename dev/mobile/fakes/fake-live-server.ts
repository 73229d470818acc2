import { LIVE_BYTES_PER_MS } from '@earmark/contract/live';

import type {
  LiveFailure,
  LiveSession,
  LiveSessionOptions,
  OpenLiveSession,
} from '@/api/live-session';

/** The fake hears this sentence over and over, one word every `FAKE_WORD_DURATION_MS` of audio. */
export const FAKE_LIVE_SENTENCES: Record<string, string> = {
  en: 'The budget is approved.',
  es: 'El presupuesto está aprobado.',
  de: 'Das Budget ist genehmigt.',
};
export const FAKE_WORD_DURATION_MS = 400;
export const FAKE_SENTENCE_DURATION_MS = 2_000;

export interface FakeLiveServer {
  openLiveSession: OpenLiveSession;
  /** The options of every session so far. */
  sessionOptions: LiveSessionOptions[];
  /** Fails the latest session. */
  failSession(failure: LiveFailure): void;
}

function openFakeSession({ request: initialRequest, onLine, onFailure }: LiveSessionOptions) {
  let request = initialRequest;
  let startMs = 0;
  let endMs = 0;
  let hasFailed = false;

  function reportPartial(): void {
    const words = (FAKE_LIVE_SENTENCES[request.src] ?? '').split(' ');
    const text = words.slice(0, Math.floor((endMs - startMs) / FAKE_WORD_DURATION_MS)).join(' ');
    onLine({ type: 'partial', startMs, endMs, text, language: request.src });
  }

  function reportFinal(): void {
    if (endMs > startMs && !hasFailed) {
      const text = FAKE_LIVE_SENTENCES[request.src] ?? '';
      const translatedText =
        request.mode === 'translate' ? FAKE_LIVE_SENTENCES[request.dst] : undefined;
      onLine({ type: 'final', startMs, endMs, text, language: request.src, translatedText });
      startMs = endMs;
    }
  }

  const session: LiveSession = {
    sendAudio(pcmBytes) {
      endMs += pcmBytes.length / LIVE_BYTES_PER_MS;
      if (endMs - startMs >= FAKE_SENTENCE_DURATION_MS) {
        reportFinal();
      } else {
        reportPartial();
      }
    },
    setLanguagePair(pair) {
      reportFinal();
      request = { mode: 'translate', ...pair };
    },
    async finish() {
      // The last final follows the stop after a network round trip.
      await new Promise((resolve) => setTimeout(resolve, 0));
      reportFinal();
    },
  };

  function failSession(failure: LiveFailure): void {
    hasFailed = true;
    onFailure(failure);
  }

  return { session, failSession };
}

export function createFakeLiveServer(): FakeLiveServer {
  const sessionOptions: LiveSessionOptions[] = [];
  let latest: ReturnType<typeof openFakeSession> | undefined;
  return {
    openLiveSession(options) {
      sessionOptions.push(options);
      latest = openFakeSession(options);
      return latest.session;
    },
    sessionOptions,
    failSession: (failure) => latest?.failSession(failure),
  };
}
