import type { TimeRange } from '../audio/time-range';
import type { Word } from '../speech/word';
import { mergeWords } from './word-boundary';

/** The model mishears the first word of a clip, so a clip starts at least this long before it. */
const MIN_CONTEXT_MS = 800;

/** The words of an utterance, as recognised from its speech up to `endMs`. */
export interface Hypothesis {
  words: Word[];
  endMs: number;
}

export interface WindowSize {
  minDurationMs: number;
  /** How much of the previous hypothesis's speech is recognised again. */
  minOverlapMs: number;
}

/**
 * Extends `previous` to the end of `utterance` by recognising only recent speech. The two results
 * are merged in the middle of their overlap, where both have the most context.
 */
export async function recognizeWindow(
  previous: Hypothesis,
  utterance: TimeRange,
  { minDurationMs, minOverlapMs }: WindowSize,
  recognizeRange: (range: TimeRange) => Promise<Word[]>,
): Promise<Hypothesis> {
  const { endMs } = utterance;
  const contextStartMs = utterance.startMs - MIN_CONTEXT_MS;
  const overlapStartMs = Math.max(previous.endMs - minOverlapMs, contextStartMs);
  const startMs = Math.min(overlapStartMs, endMs - minDurationMs);
  const windowWords = await recognizeRange({ startMs, endMs });
  if (startMs <= contextStartMs) {
    return { words: windowWords, endMs };
  }
  return { words: mergeWords(previous.words, windowWords, (startMs + previous.endMs) / 2), endMs };
}
