import type { LiveLine, LiveRequest } from '@earmark/contract/live';
import pLimit from 'p-limit';

import { decodePcm } from '../audio/pcm';
import { getEnclosingRange, type TimeRange } from '../audio/time-range';
import { joinWords, removeTrailingPunctuation, type Word } from '../speech/word';
import { createWordFormatter } from '../speech/word-formatter';
import type { LiveInput, LiveStream } from './live-engine';
import type { LiveModels } from './live-models';
import { createLiveTranscriber } from './live-transcriber';
import { punctuateLine } from './sentence-boundaries';

/** A direction's first translation takes over a second, which this one spends before any speech. */
const WARM_UP_TEXT = 'Hello, how are you today?';

/** Turns one stream's audio into formatted and translated lines. */
export function createLiveStream(
  models: LiveModels,
  initialRequest: LiveRequest,
  onLine: (line: LiveLine) => void,
): LiveStream {
  let request = initialRequest;
  let vocabularyTerms: string[] = [];
  let formatWords = createWordFormatter(request.src, vocabularyTerms);
  let lastFinalEndMs = 0;

  async function translateText(text: string): Promise<string | undefined> {
    return request.mode === 'translate' ? models.translateText(request, text) : undefined;
  }

  function warmUpTranslation(): void {
    // A failure recurs with the first final, which reports it.
    void Promise.allSettled([translateText(WARM_UP_TEXT)]);
  }

  function createLine(words: Word[], range: TimeRange): Omit<LiveLine, 'type'> {
    // Lines come from separate recognitions, whose word times can overlap slightly.
    const startMs = Math.max(range.startMs, lastFinalEndMs);
    const text = joinWords(formatWords(punctuateLine(words)));
    return { startMs, endMs: Math.max(range.endMs, startMs + 1), language: request.src, text };
  }

  const transcriber = createLiveTranscriber({
    voiceDetector: models.createVoiceDetector(),
    hasIdleCore: models.hasIdleCore,
    recognizeWords: (samples) => models.recognizeWords(request.src, samples),
    onPartial(words, range) {
      const line = createLine(words, range);
      // The model ends any audio with a full stop, even in mid-sentence.
      onLine({ type: 'partial', ...line, text: removeTrailingPunctuation(line.text) });
    },
    async onFinal(words) {
      const line = createLine(words, getEnclosingRange(words));
      lastFinalEndMs = line.endMs;
      onLine({ type: 'final', ...line, translatedText: await translateText(line.text) });
    },
  });

  async function applyInput(input: LiveInput): Promise<void> {
    switch (input.type) {
      case 'audio':
        transcriber.addSamples(decodePcm(input.pcmBytes));
        break;
      case 'setVocabulary':
        vocabularyTerms = input.vocabularyTerms;
        formatWords = createWordFormatter(request.src, vocabularyTerms);
        break;
      case 'setLanguagePair':
        await transcriber.flushSpeech();
        request = { mode: 'translate', src: input.src, dst: input.dst };
        formatWords = createWordFormatter(request.src, vocabularyTerms);
        warmUpTranslation();
        break;
      case 'stop':
        await transcriber.flushSpeech();
        break;
    }
  }

  warmUpTranslation();
  const runInOrder = pLimit(1);
  return {
    writeInput: (input) => runInOrder(() => applyInput(input)),
    close: () => transcriber.close(),
  };
}
