import type { LanguagePair } from '@earmark/contract/capabilities';
import { LRUCache } from 'lru-cache';

import { listTranslationSteps } from './translation-pairs';

/** A direction takes about 350 MB. A conversation in two languages besides English uses four. */
export const MAX_LOADED_DIRECTION_COUNT = 6;
const IDLE_DIRECTION_TIMEOUT_MS = 15 * 60 * 1000;

export interface LoadedDirection {
  translateText(text: string): Promise<string>;
  /** Frees the model once the translations already requested have finished. */
  unload(): Promise<void>;
}

export type TranslateText = (pair: LanguagePair, text: string) => Promise<string>;

/** Returns a function that translates any pair, and keeps recently used directions loaded. */
export function createTranslator(
  loadDirection: (direction: LanguagePair) => LoadedDirection,
): TranslateText {
  const loadedDirections = new LRUCache<string, LoadedDirection>({
    max: MAX_LOADED_DIRECTION_COUNT,
    ttl: IDLE_DIRECTION_TIMEOUT_MS,
    ttlAutopurge: true,
    dispose: (loadedDirection) => void loadedDirection.unload(),
  });

  function getLoadedDirection(direction: LanguagePair): LoadedDirection {
    const key = `${direction.src}-${direction.dst}`;
    const loadedDirection = loadedDirections.get(key) ?? loadDirection(direction);
    // Setting an entry again restarts its idle timeout.
    loadedDirections.set(key, loadedDirection);
    return loadedDirection;
  }

  return async (pair, text) => {
    let translatedText = text;
    for (const direction of listTranslationSteps(pair)) {
      translatedText = await getLoadedDirection(direction).translateText(translatedText);
    }
    return translatedText;
  };
}
