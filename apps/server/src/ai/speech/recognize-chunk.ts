import {
  getDurationMs,
  getEnclosingRange,
  getTotalDurationMs,
  type TimeRange,
} from '../audio/time-range';
import type { SpeechChunk } from './speech-chunker';
import { removeTrailingPunctuation, type Word } from './word';

/** A range ends in a pause, so a word timed this close to its end belongs to the next range. */
const WORD_TIME_TOLERANCE_MS = 100;
/** Near the end of its input, the model can emit a word this much too early. */
const MAX_EARLY_EMISSION_MS = 400;

export interface RecognizedChunk {
  /** Timed from the start of the recording. */
  words: Word[];
  /** Absent when the chunk had no lookahead. */
  lookaheadWords?: Word[];
  endMs: number;
}

/** Converts a word's times from the concatenation of `ranges` to the recording. */
function restoreWordTimes(word: Word, ranges: TimeRange[]): Word {
  let rangeOffsetMs = 0;
  for (const range of ranges) {
    const rangeEndOffsetMs = rangeOffsetMs + getDurationMs(range);
    if (word.startMs < rangeEndOffsetMs - WORD_TIME_TOLERANCE_MS || range === ranges.at(-1)) {
      const shiftMs = range.startMs - rangeOffsetMs;
      return {
        text: word.text,
        startMs: word.startMs + shiftMs,
        endMs: Math.min(word.endMs + shiftMs, range.endMs),
      };
    }
    rangeOffsetMs = rangeEndOffsetMs;
  }
  return word;
}

/**
 * The model ends any input with a full stop. It therefore also hears the start of the next chunk,
 * and punctuates this chunk's last word knowing what follows it.
 */
export async function recognizeChunk(
  { ranges, lookaheadRange }: SpeechChunk,
  recognizeRanges: (ranges: TimeRange[]) => Promise<Word[]>,
): Promise<RecognizedChunk> {
  const words = await recognizeRanges(lookaheadRange ? [...ranges, lookaheadRange] : ranges);
  const maxStartMs = lookaheadRange
    ? getTotalDurationMs(ranges) - WORD_TIME_TOLERANCE_MS
    : Infinity;
  const chunkWords = words.filter((word) => word.startMs < maxStartMs);
  return {
    words: chunkWords.map((word) => restoreWordTimes(word, ranges)),
    lookaheadWords: lookaheadRange && words.slice(chunkWords.length),
    endMs: getEnclosingRange(ranges).endMs,
  };
}

function getLowerCaseSpelling(words: Word[]): string {
  return words.map((word) => removeTrailingPunctuation(word.text).toLowerCase()).join(' ');
}

/** Returns how many of the first `words` the previous chunk already emitted from its lookahead. */
function countRepeatedWords(words: Word[], previousChunk: RecognizedChunk): number {
  const lastStartMs = previousChunk.words.at(-1)?.startMs ?? -Infinity;
  if (previousChunk.endMs - lastStartMs >= MAX_EARLY_EMISSION_MS) {
    return 0;
  }
  const isRepeated = (wordCount: number) =>
    getLowerCaseSpelling(previousChunk.words.slice(-wordCount)) ===
    getLowerCaseSpelling(words.slice(0, wordCount));
  return [3, 2, 1].find(isRepeated) ?? 0;
}

function getContinuationWords(words: Word[], previousChunk: RecognizedChunk): Word[] {
  const [firstWord, ...otherWords] = words.slice(countRepeatedWords(words, previousChunk));
  if (!firstWord) {
    return [];
  }
  const textInContext = removeTrailingPunctuation(previousChunk.lookaheadWords?.[0]?.text ?? '');
  const isLowerCaseInContext = textInContext === getLowerCaseSpelling([firstWord]);
  return [
    isLowerCaseInContext ? { ...firstWord, text: firstWord.text.toLowerCase() } : firstWord,
    ...otherWords,
  ];
}

/** Joins consecutive chunks without repeating or capitalizing the word after each cut. */
export function joinRecognizedChunks(chunks: RecognizedChunk[]): Word[] {
  return chunks.flatMap(({ words }, index) => {
    const previousChunk = chunks[index - 1];
    return previousChunk?.lookaheadWords ? getContinuationWords(words, previousChunk) : words;
  });
}
