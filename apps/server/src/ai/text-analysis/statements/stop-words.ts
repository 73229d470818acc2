import { foldSearchText } from '@earmark/contract/search-text';
import stopWordLists from 'stopwords-iso' with { type: 'json' };

const STOP_WORDS_BY_LANGUAGE = new Map(
  Object.entries(stopWordLists).map(([language, words]) => [
    language,
    new Set(words.map(foldSearchText)),
  ]),
);

/** Returns the folded function words of `language`; none if it has no list. */
export function getStopWords(language: string): ReadonlySet<string> {
  return STOP_WORDS_BY_LANGUAGE.get(language) ?? new Set();
}

/** Returns the language whose stop list holds most of `foldedWords`, preferring English in a tie. */
export function guessLanguage(foldedWords: string[]): string {
  const countStopWords = (language: string) => {
    const stopWords = getStopWords(language);
    return foldedWords.filter((word) => stopWords.has(word)).length;
  };
  return ['en', ...STOP_WORDS_BY_LANGUAGE.keys()]
    .map((language) => ({ language, count: countStopWords(language) }))
    .reduce((best, candidate) => (candidate.count > best.count ? candidate : best)).language;
}
