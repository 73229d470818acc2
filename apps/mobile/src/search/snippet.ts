import { findMatchRanges } from './match-ranges';

const MAX_LEADING_LENGTH = 40;

/** Drops leading text so that the first match of `query` falls within a two-line preview. */
export function createSnippet(text: string, query: string): string {
  const matchIndex = findMatchRanges(text, query)[0]?.startIndex ?? 0;
  if (matchIndex <= MAX_LEADING_LENGTH) {
    return text;
  }
  const wordStartIndex = text.indexOf(' ', matchIndex - MAX_LEADING_LENGTH) + 1;
  return `…${text.slice(wordStartIndex > 0 ? Math.min(wordStartIndex, matchIndex) : matchIndex)}`;
}
