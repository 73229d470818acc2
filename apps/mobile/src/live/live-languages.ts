import type { Capabilities, LanguagePair } from '@earmark/contract/capabilities';
import type { LiveMode, LiveRequest } from '@earmark/contract/live';

interface LanguageSettings {
  transcriptionLanguage: string;
  translationPair: LanguagePair | null;
}

/** Returns `preferredPair` if it is one of `pairs`, else one with the same source, else the first. */
export function findClosestPair(
  pairs: LanguagePair[],
  preferredPair: LanguagePair | null,
): LanguagePair | undefined {
  const sameSourcePairs = pairs.filter(({ src }) => src === preferredPair?.src);
  return (
    sameSourcePairs.find(({ dst }) => dst === preferredPair?.dst) ?? sameSourcePairs[0] ?? pairs[0]
  );
}

/**
 * Returns the request for `mode` in the remembered languages, or null if no pair is available.
 * Without `capabilities`, the remembered languages are assumed to be installed.
 */
export function createLiveRequest(
  mode: LiveMode,
  { transcriptionLanguage, translationPair }: LanguageSettings,
  capabilities: Capabilities | undefined,
): LiveRequest | null {
  if (mode === 'note') {
    const languages = capabilities?.transcriptionLanguages ?? [];
    const [defaultLanguage = transcriptionLanguage] = languages;
    return {
      mode,
      src: languages.includes(transcriptionLanguage) ? transcriptionLanguage : defaultLanguage,
    };
  }
  const pair = capabilities
    ? findClosestPair(capabilities.translationPairs, translationPair)
    : translationPair;
  return pair ? { mode, ...pair } : null;
}
