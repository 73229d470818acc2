import { distance } from 'fastest-levenshtein';

import { getPhraseWords, joinWords, replaceWordSpans, type Word } from './word';

function normalizeSpelling(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function createVocabularyCorrector(terms: string[]): (words: Word[]) => Word[] {
  return (words) =>
    replaceWordSpans(words, (index) =>
      terms
        .map((text) => ({ text, wordCount: text.split(' ').length }))
        .find(({ text, wordCount }) => {
          const span = getPhraseWords(words, index, wordCount);
          const editCount = distance(normalizeSpelling(text), normalizeSpelling(joinWords(span)));
          return span.length === wordCount && editCount <= text.length / 8;
        }),
    );
}
