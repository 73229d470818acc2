import pLimit from 'p-limit';

import { getVoiceActivityModelPath } from '../models/model-paths';
import { loadRecognizers } from '../speech/recognizer';
import { createVoiceDetector, type VoiceDetector } from '../speech/voice-detector';
import type { Word } from '../speech/word';
import { startDirectionProcess } from '../translation/direction-process';
import { createTranslator, type TranslateText } from '../translation/translator';

/** The models that all live streams of a process share. */
export interface LiveModels {
  createVoiceDetector: () => VoiceDetector;
  /** Whether a call to `recognizeWords` would start at once. */
  hasIdleCore: () => boolean;
  /** Calls wait for a core in the order in which they were made. */
  recognizeWords: (language: string, samples: Float32Array) => Promise<Word[]>;
  translateText: TranslateText;
}

export async function loadLiveModels(
  modelDirectory: string,
  coreCount: number,
): Promise<LiveModels> {
  const getRecognizer = await loadRecognizers(modelDirectory);
  const limitToCores = pLimit(coreCount);

  return {
    createVoiceDetector: () => createVoiceDetector(getVoiceActivityModelPath(modelDirectory)),
    hasIdleCore: () => limitToCores.activeCount + limitToCores.pendingCount < coreCount,
    async recognizeWords(language, samples) {
      return limitToCores(() => getRecognizer(language).recognizeWords(samples));
    },
    translateText: createTranslator((direction) =>
      startDirectionProcess(modelDirectory, direction),
    ),
  };
}
