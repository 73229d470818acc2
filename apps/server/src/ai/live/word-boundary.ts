import { removeTrailingPunctuation, type Word } from '../speech/word';

/** How far a word's start can move when its audio is recognised with other context. */
const MAX_START_SHIFT_MS = 400;

/** A point between two words that can be found again in another recognition of the same audio. */
export interface WordBoundary {
  positionMs: number;
  previousWord?: Word;
}

export function getSpelling(word: Word): string {
  return removeTrailingPunctuation(word.text).toLowerCase();
}

/** Returns the boundary after the first `wordCount` of `words`; at `endMs` if none is left. */
export function getWordBoundary(words: Word[], wordCount: number, endMs: number): WordBoundary {
  const previousWord = words[wordCount - 1];
  const nextWord = words[wordCount];
  if (!previousWord || !nextWord) {
    return { positionMs: endMs, previousWord };
  }
  return { positionMs: Math.round((previousWord.startMs + nextWord.startMs) / 2), previousWord };
}

/** Returns the index of `word` in another recognition of its audio, or -1. */
function findWordIndex(words: Word[], word: Word): number {
  const shiftsMs = words.map((candidate) =>
    getSpelling(candidate) === getSpelling(word)
      ? Math.abs(candidate.startMs - word.startMs)
      : Infinity,
  );
  const minShiftMs = Math.min(...shiftsMs);
  return minShiftMs <= MAX_START_SHIFT_MS ? shiftsMs.indexOf(minShiftMs) : -1;
}

/** Locates `boundary` by its previous word, or by its time if that word was heard differently. */
export function listWordsAfter(words: Word[], { positionMs, previousWord }: WordBoundary): Word[] {
  const previousIndex = previousWord ? findWordIndex(words, previousWord) : -1;
  return previousIndex === -1
    ? words.filter((word) => word.startMs >= positionMs)
    : words.slice(previousIndex + 1);
}

/**
 * Merges two recognitions of overlapping audio at `positionMs`. Where they disagree, a cut can repeat
 * or drop a word, so it moves to after the next word that both contain.
 */
export function mergeWords(earlierWords: Word[], laterWords: Word[], positionMs: number): Word[] {
  const minWordCount = earlierWords.filter((word) => word.startMs < positionMs).length;
  if (minWordCount === 0) {
    return laterWords;
  }
  // The last word's punctuation comes from the end of its clip.
  const sharedIndex = earlierWords
    .slice(0, -1)
    .findIndex(
      (word, index) => index + 1 >= minWordCount && findWordIndex(laterWords, word) !== -1,
    );
  const wordCount = Math.max(minWordCount, sharedIndex + 1);
  const boundary = getWordBoundary(earlierWords, wordCount, positionMs);
  return [...earlierWords.slice(0, wordCount), ...listWordsAfter(laterWords, boundary)];
}
