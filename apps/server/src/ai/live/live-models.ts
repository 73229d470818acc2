import pLimit from 'p-limit';

import { getVoiceActivityModelPath, listRecognitionModels } from '../models/model-paths';
import { createRecognizer, type Recognizer } from '../speech/recognizer';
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
  const recognizers = new Map<string, Recognizer>();
  for (const model of listRecognitionModels(modelDirectory)) {
    const recognizer = await createRecognizer(model);
    for (const language of model.languages) {
      recognizers.set(language, recognizer);
    }
  }
  const limitToCores = pLimit(coreCount);

  return {
    createVoiceDetector: () => createVoiceDetector(getVoiceActivityModelPath(modelDirectory)),
    hasIdleCore: () => limitToCores.activeCount + limitToCores.pendingCount < coreCount,
    async recognizeWords(language, samples) {
      const recognizer = recognizers.get(language);
      if (!recognizer) {
        throw new RangeError(`No recognition model is installed for language "${language}"`);
      }
      return limitToCores(() => recognizer.recognizeWords(samples));
    },
    translateText: createTranslator((direction) =>
      startDirectionProcess(modelDirectory, direction),
    ),
  };
}
