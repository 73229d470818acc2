import { getEnclosingRange, type TimeRange } from '../audio/time-range';

/** A recognised word. `text` includes its trailing punctuation. */
export interface Word extends TimeRange {
  text: string;
}

const TRAILING_PUNCTUATION_PATTERN = /[.,?!]*$/;
/** When choosing where to split, a boundary counts as a pause of this length. */
const WORD_BOUNDARY_MS = 200;
const COMMA_BOUNDARY_MS = 700;

export function getTrailingPunctuation(text: string): string {
  return TRAILING_PUNCTUATION_PATTERN.exec(text)?.[0] ?? '';
}

export function removeTrailingPunctuation(text: string): string {
  return text.replace(TRAILING_PUNCTUATION_PATTERN, '');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function isSentenceEnd(word: Word): boolean {
  return /[.?!]$/.test(word.text);
}

export function joinWords(words: Word[]): string {
  return words.map((word) => word.text).join(' ');
}

/** Returns up to `maxWordCount` words from `startIndex`, ending at the first punctuation mark. */
export function getPhraseWords(words: Word[], startIndex: number, maxWordCount: number): Word[] {
  const candidates = words.slice(startIndex, startIndex + maxWordCount);
  const endIndex = candidates.findIndex((word) => getTrailingPunctuation(word.text) !== '');
  return endIndex === -1 ? candidates : candidates.slice(0, endIndex + 1);
}

export interface WordReplacement {
  text: string;
  /** The number of consecutive words that `text` replaces. */
  wordCount: number;
}

/** Replaces spans from left to right. A replacement keeps its span's times and final punctuation. */
export function replaceWordSpans(
  words: Word[],
  findReplacement: (startIndex: number) => WordReplacement | undefined,
): Word[] {
  const outputWords: Word[] = [];
  for (let index = 0; index < words.length;) {
    const replacement = findReplacement(index);
    const span = words.slice(index, index + (replacement?.wordCount ?? 1));
    const spanText = joinWords(span);
    const text = replacement ? replacement.text + getTrailingPunctuation(spanText) : spanText;
    outputWords.push({ ...getEnclosingRange(span), text });
    index += span.length;
  }
  return outputWords;
}

/** Splits `words` between each two neighbours for which `isBoundary` holds. */
export function splitWords<Item extends Word>(
  words: Item[],
  isBoundary: (word: Item, nextWord: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  let group: Item[] = [];
  words.forEach((word, index) => {
    const nextWord = words[index + 1];
    group.push(word);
    if (!nextWord || isBoundary(word, nextWord)) {
      groups.push(group);
      group = [];
    }
  });
  return groups;
}

/** Splits `words` at pauses and commas near the middle until no part exceeds `maxDurationMs`. */
export function splitWordsByDuration<Item extends Word>(
  words: Item[],
  maxDurationMs: number,
): Item[][] {
  const { startMs, endMs } = getEnclosingRange(words);
  if (words.length === 1 || endMs - startMs <= maxDurationMs) {
    return [words];
  }
  const scores = words.slice(0, -1).map((word, index) => {
    const pauseMs = (words[index + 1]?.startMs ?? word.endMs) - word.endMs;
    const shorterPartMs = Math.min(word.endMs - startMs, endMs - word.endMs - pauseMs);
    const boundaryMs = word.text.endsWith(',') ? COMMA_BOUNDARY_MS : WORD_BOUNDARY_MS;
    return (pauseMs + boundaryMs) * shorterPartMs;
  });
  const splitIndex = scores.indexOf(Math.max(...scores)) + 1;
  return [words.slice(0, splitIndex), words.slice(splitIndex)].flatMap((part) =>
    splitWordsByDuration(part, maxDurationMs),
  );
}
