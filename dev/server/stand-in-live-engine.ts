/** A stand-in for the live engine, for a server without models. It recognises nothing. */
import { LIVE_BYTES_PER_MS, type LiveLine, type LiveRequest } from '@earmark/contract/live';
import type { LiveEngine, LiveStream } from '@earmark/server/ai/live/live-engine';

const LINE_DURATION_MS = 3_000;

const NOTICES: Record<string, string> = {
  en: 'This is stand-in text: the development server has no speech models.',
  es: 'Este es un texto de prueba: el servidor de desarrollo no tiene modelos de voz.',
};

/** Reports the notice as a partial when a line's audio starts, and as a final when it ends. */
function openStream(initialRequest: LiveRequest, onLine: (line: LiveLine) => void): LiveStream {
  let request = initialRequest;
  let startMs = 0;
  let byteCount = 0;

  function getEndMs(): number {
    return Math.floor(byteCount / LIVE_BYTES_PER_MS);
  }

  function createLine(type: LiveLine['type']): LiveLine {
    return {
      type,
      startMs,
      endMs: getEndMs(),
      text: NOTICES[request.src] ?? '',
      language: request.src,
    };
  }

  function finalizeLine(): void {
    if (getEndMs() > startMs) {
      const translatedText = request.mode === 'translate' ? NOTICES[request.dst] : undefined;
      onLine({ ...createLine('final'), translatedText });
      startMs = getEndMs();
    }
  }

  function addAudio(pcmBytes: Uint8Array): void {
    const isLineStart = getEndMs() === startMs;
    byteCount += pcmBytes.length;
    if (isLineStart) {
      onLine(createLine('partial'));
    }
    if (getEndMs() - startMs >= LINE_DURATION_MS) {
      finalizeLine();
    }
  }

  return {
    async writeInput(input) {
      if (input.type === 'audio') {
        addAudio(input.pcmBytes);
      } else if (input.type === 'stop') {
        finalizeLine();
      } else if (input.type === 'setLanguagePair') {
        finalizeLine();
        request = { mode: 'translate', src: input.src, dst: input.dst };
      }
    },
    close: () => undefined,
  };
}

export function createStandInLiveEngine(): LiveEngine {
  return {
    languages: ['en', 'es'],
    translationPairs: [
      { src: 'en', dst: 'es' },
      { src: 'es', dst: 'en' },
    ],
    maxStreamCount: 16,
    openStream,
    close: async () => undefined,
  };
}
