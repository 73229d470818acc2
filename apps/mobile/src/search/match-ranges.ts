import { foldSearchText } from '@earmark/contract/search-text';
import { normalizeSingleLine } from '@earmark/contract/text-fields';

const MAX_TERM_COUNT = 12;
const MAX_QUERY_LENGTH = 200;

export interface TextRange {
  startIndex: number;
  endIndex: number;
}

/** Returns the folded words of `query`. A text matches when it contains all of them. */
export function parseSearchTerms(query: string): string[] {
  const words = foldSearchText(normalizeSingleLine(query).slice(0, MAX_QUERY_LENGTH)).split(' ');
  return [...new Set(words)].filter((word) => word !== '').slice(0, MAX_TERM_COUNT);
}

/** Folds `text` and returns, for each folded code unit, the range of the character it came from. */
function foldWithSourceRanges(text: string): { foldedText: string; sourceRanges: TextRange[] } {
  let foldedText = '';
  const sourceRanges: TextRange[] = [];
  for (const match of text.matchAll(/\P{M}\p{M}*|\p{M}+/gu)) {
    foldedText += foldSearchText(match[0]);
    while (sourceRanges.length < foldedText.length) {
      sourceRanges.push({ startIndex: match.index, endIndex: match.index + match[0].length });
    }
  }
  return { foldedText, sourceRanges };
}

/** Returns the ranges of `text` that match a word of `query`, in order and without overlap. */
export function findMatchRanges(text: string, query: string): TextRange[] {
  const { foldedText, sourceRanges } = foldWithSourceRanges(text);
  const isMatched = new Array<boolean>(foldedText.length).fill(false);
  for (const term of parseSearchTerms(query)) {
    for (
      let index = foldedText.indexOf(term);
      index >= 0;
      index = foldedText.indexOf(term, index + 1)
    ) {
      isMatched.fill(true, index, index + term.length);
    }
  }

  const ranges: TextRange[] = [];
  for (const sourceRange of sourceRanges.filter((_, index) => isMatched[index])) {
    const lastRange = ranges.at(-1);
    if (lastRange && sourceRange.startIndex <= lastRange.endIndex) {
      lastRange.endIndex = sourceRange.endIndex;
    } else {
      ranges.push({ ...sourceRange });
    }
  }
  return ranges;
}

export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldSearchText(text);
  const terms = parseSearchTerms(query);
  return terms.length > 0 && terms.every((term) => foldedText.includes(term));
}
