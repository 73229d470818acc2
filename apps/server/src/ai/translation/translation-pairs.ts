import type { LanguagePair } from '@earmark/contract/capabilities';
import { hasLanguagePair } from '@earmark/contract/live';

/** Every Bergamot model translates to or from this language. */
const PIVOT_LANGUAGE = 'en';

/** Returns the model directions that translate `src` into `dst`, in order. */
export function listTranslationSteps({ src, dst }: LanguagePair): LanguagePair[] {
  return [
    { src, dst: PIVOT_LANGUAGE },
    { src: PIVOT_LANGUAGE, dst },
  ].filter((step) => step.src !== step.dst);
}

/** Returns the pairs from one of `spokenLanguages` that the `installedDirections` can translate. */
export function listTranslationPairs(
  spokenLanguages: string[],
  installedDirections: LanguagePair[],
): LanguagePair[] {
  const targetLanguages = [...new Set(installedDirections.map(({ dst }) => dst))];
  return spokenLanguages
    .flatMap((src) => targetLanguages.filter((dst) => dst !== src).map((dst) => ({ src, dst })))
    .filter((pair) =>
      listTranslationSteps(pair).every((step) => hasLanguagePair(installedDirections, step)),
    );
}
