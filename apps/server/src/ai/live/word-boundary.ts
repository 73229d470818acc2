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

/** Locates `boundary` by its previous word, or by its time if that word was heard differently. */
export function listWordsAfter(words: Word[], { positionMs, previousWord }: WordBoundary): Word[] {
  const shiftsMs = words.map((word) =>
    previousWord && getSpelling(word) === getSpelling(previousWord)
      ? Math.abs(word.startMs - previousWord.startMs)
      : Infinity,
  );
  const minShiftMs = Math.min(...shiftsMs);
  return minShiftMs <= MAX_START_SHIFT_MS
    ? words.slice(shiftsMs.indexOf(minShiftMs) + 1)
    : words.filter((word) => word.startMs >= positionMs);
}
