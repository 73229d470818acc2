import { getDurationMs, getEnclosingRange } from '../audio/time-range';
import {
  capitalizeText,
  getTrailingPunctuation,
  isSentenceEnd,
  splitWordsByDuration,
  type Word,
} from '../speech/word';
import { UTTERANCE_END_PAUSE_MS } from './speech-buffer';
import { getSpelling } from './word-boundary';

export const SENTENCE_END_PAUSE_MS = 256;
/** A few words before a pause are often only the start of a sentence. */
const SHORT_SENTENCE_END_PAUSE_MS = 384;
const SHORT_SENTENCE_WORD_COUNT = 3;
/** The model puts a full stop at the end of any audio, so one counts only with this much after it. */
const CONFIRMING_AUDIO_MS = 480;

/** English words after which a full stop marks a hesitation or an abbreviation. */
const CONTINUING_WORDS = new Set(
  `a an the and but or because if than of to for with from at by my your our their its
  i i'm i'll i've we we'll we're we've they he she it's that's very uh um mr mrs ms dr`.split(
    /\s+/,
  ),
);

export function isSentenceBoundary(word: Word): boolean {
  const isQuestion = word.text.endsWith('?');
  return isQuestion || (isSentenceEnd(word) && !CONTINUING_WORDS.has(getSpelling(word)));
}

/** Returns the length of the silence after `words` that makes them final. */
export function getFinalizingPauseMs(words: Word[]): number {
  const lastWord = words.at(-1);
  if (!lastWord || !isSentenceBoundary(lastWord)) {
    return UTTERANCE_END_PAUSE_MS;
  }
  return words.length > SHORT_SENTENCE_WORD_COUNT
    ? SENTENCE_END_PAUSE_MS
    : SHORT_SENTENCE_END_PAUSE_MS;
}

/** Counts the words of the sentences that ended well before `audioEndMs`. */
export function countConfirmedWords(words: Word[], audioEndMs: number): number {
  const lastIndex = words.findLastIndex((word, index) => {
    const nextStartMs = words[index + 1]?.startMs ?? word.endMs;
    return isSentenceBoundary(word) && nextStartMs + CONFIRMING_AUDIO_MS <= audioEndMs;
  });
  return lastIndex + 1;
}

/** Counts the words before the best comma or pause in a sentence that is too long to wait for. */
export function countWordsBeforeForcedBreak(words: Word[]): number {
  if (words.length === 0) {
    return 0;
  }
  const [firstPart = words] = splitWordsByDuration(
    words,
    getDurationMs(getEnclosingRange(words)) - 1,
  );
  return firstPart.length;
}

/** Starts a line with a capital and ends it with a mark. Translation is much worse without them. */
export function punctuateLine(words: Word[]): Word[] {
  return words.map((word, index) => {
    const text = index === 0 ? capitalizeText(word.text) : word.text;
    const needsFullStop = index === words.length - 1 && getTrailingPunctuation(text) === '';
    return { ...word, text: needsFullStop ? `${text}.` : text };
  });
}
