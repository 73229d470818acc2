import type { TextEngine } from '../text-analysis/text-engine';
import type { LanguageModelSettings } from './chat-client';
import { requestAnswer } from './request-answer';
import { requestMindMap } from './request-mind-map';
import { requestSummary } from './request-summary';

/**
 * Returns an engine backed by the operator's llama.cpp or Ollama server. Outlines still come from
 * `builtInEngine`, because the app requests one for every transcript and expects it at once.
 */
export function createLanguageModelEngine(
  settings: LanguageModelSettings,
  builtInEngine: TextEngine,
): TextEngine {
  return {
    isLongRunning: true,
    generateSummary: (request, options) => requestSummary(settings, request, options),
    generateMindMap: (request, options) => requestMindMap(settings, request, options),
    answerQuestion: (request, options) => requestAnswer(settings, request, options),
    generateOutline: (request) => builtInEngine.generateOutline(request),
    close: () => builtInEngine.close(),
  };
}
