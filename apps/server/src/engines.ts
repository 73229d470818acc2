import { createLanguageModelEngine } from './ai/language-model/language-model-engine';
import type { LiveEngine } from './ai/live/live-engine';
import type { SpeechEngine } from './ai/speech/speech-engine';
import { createBuiltInTextEngine } from './ai/text-analysis/built-in-engine';
import type { TextEngine } from './ai/text-analysis/text-engine';
import type { WorkerConfiguration } from './configuration';

export interface Engines {
  speech: SpeechEngine;
  text: TextEngine;
  live: LiveEngine;
}

/** Returns the operator's language model if one is configured, otherwise the built-in engine. */
export function createTextEngine(languageModel: WorkerConfiguration['languageModel']): TextEngine {
  const builtInEngine = createBuiltInTextEngine();
  return languageModel ? createLanguageModelEngine(languageModel, builtInEngine) : builtInEngine;
}
