import type { Word } from '../word';

export const WORD_MS = 400;

/** Returns the words of `text`, spoken without pauses from `startMs`. */
export function createWords(text: string, startMs = 0): Word[] {
  return text.split(' ').map((wordText, index) => ({
    text: wordText,
    startMs: startMs + index * WORD_MS,
    endMs: startMs + (index + 1) * WORD_MS,
  }));
}
