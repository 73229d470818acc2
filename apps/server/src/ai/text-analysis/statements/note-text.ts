import { joinWords, type SpokenWord } from './statement';

/** Leaves a word with an inner capital, such as "iPhone", as it is. */
export function capitalizeText(text: string): string {
  return text.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase());
}

function removeUnpairedQuote(text: string): string {
  const quoteCount = text.match(/["“”]/g)?.length ?? 0;
  return quoteCount % 2 === 0 ? text : text.replace(/["“”]/g, '');
}

/** Returns `words` as a capitalized phrase without closing punctuation. */
export function formatPhrase(words: SpokenWord[]): string {
  const text = removeUnpairedQuote(joinWords(words));
  const endsWithAbbreviation = /\b\p{L}\.\p{L}\.$/u.test(text);
  return capitalizeText(
    endsWithAbbreviation ? text : text.replace(/[.,;:!?—…]{1,4}(["”']?)\.?$/, '$1'),
  );
}

export function formatSentence(words: SpokenWord[], isQuestion: boolean): string {
  return formatPhrase(words).replace(/\.?$/, isQuestion ? '?' : '.');
}

/** Returns `text` cut at a word boundary to at most `maxLength` characters, with an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  return `${text.slice(0, maxLength - 1).replace(/[,;:]?\s\S*$|[\uD800-\uDBFF]$/, '')}…`;
}
