import { formatNumbers } from './format-numbers';
import { createVocabularyCorrector } from './vocabulary';
import type { Word } from './word';

/** Returns a function that turns recognised words into the words that the user reads. */
export function createWordFormatter(
  language: string,
  vocabularyTerms: string[],
): (words: Word[]) => Word[] {
  const correctVocabulary = createVocabularyCorrector(language, vocabularyTerms);
  if (language !== 'en') {
    return correctVocabulary;
  }
  return (words) => correctVocabulary(formatNumbers(words));
}
