import { getDurationMs, getEnclosingRange, type TimeRange } from '../audio/time-range';
import type { VoiceDetector } from '../speech/voice-detector';
import { joinWords, splitWords, type Word } from '../speech/word';
import {
  countConfirmedWords,
  countWordsBeforeForcedBreak,
  getFinalizingPauseMs,
  isSentenceBoundary,
  SENTENCE_END_PAUSE_MS,
} from './sentence-boundaries';
import { type Clip, createSpeechBuffer, MAX_UTTERANCE_MS, type Utterance } from './speech-buffer';
import { getWordBoundary, listWordsAfter, type WordBoundary } from './word-boundary';

/** The utterance is recognised this far into a silence, so that its final is ready in time. */
const SPECULATION_PAUSE_MS = 64;
/** An utterance is recognised with enough earlier speech to reach both of these lengths. */
const MIN_CONTEXT_MS = 320;
const MIN_CLIP_MS = 3_200;
/** A partial recognises only this much recent audio, so its delay does not grow with the sentence. */
const PARTIAL_WINDOW_MS = 1_600;
const MIN_PARTIAL_INTERVAL_MS = 160;

interface LiveTranscriberOptions {
  voiceDetector: VoiceDetector;
  /** While it returns false, only the recognition that finals need is done. */
  hasIdleCore: () => boolean;
  recognizeWords: (samples: Float32Array) => Promise<Word[]>;
  /** Receives the words since the last final; none when an earlier partial turned out to be noise. */
  onPartial: (words: Word[], range: TimeRange) => void;
  /** Receives one sentence, and is awaited before anything else is reported. */
  onFinal: (words: Word[]) => Promise<void>;
}

export interface LiveTranscriber {
  /** Throws if earlier recognition has failed. */
  addSamples(samples: Float32Array): void;
  /** Resolves once all speech so far is final. Add no samples until then. */
  flushSpeech(): Promise<void>;
  close(): void;
}

type Step = () => Promise<void>;

/** The model only estimates where a word ends, so the detected end of speech bounds it. */
function convertToStreamTime(word: Word, clip: Clip, speechEndMs: number): Word {
  const startMs = Math.min(clip.getStreamMs(word.startMs), speechEndMs - 1);
  return { text: word.text, startMs, endMs: Math.min(startMs + getDurationMs(word), speechEndMs) };
}

/**
 * Streams with a model that recognises only whole clips. Partials come from a sliding window;
 * finals always come from recognising a whole utterance. One step runs at a time, and it reads the
 * newest audio when it starts, so no stale partial is ever queued.
 */
export function createLiveTranscriber(options: LiveTranscriberOptions): LiveTranscriber {
  const buffer = createSpeechBuffer(options.voiceDetector);
  /** The words heard since the last final. */
  let pendingWords: Word[] = [];
  let finalBoundary: WordBoundary = { positionMs: 0 };
  /** The end of the speech that was last recognised. */
  let recognizedMs = 0;
  /** The end of the utterance when it was last recognised whole. */
  let recognizedUtteranceEndMs = 0;
  let partialText = '';
  let isFlushing = false;
  let isClosed = false;
  let isRunning = false;
  let currentRun = Promise.resolve();
  let failure: Error | undefined;

  /** Returns the words in the `durationMs` of speech before `endMs` that are not final yet. */
  async function recognizeClip(endMs: number, durationMs: number): Promise<Word[]> {
    const clip = buffer.readClip(endMs, durationMs);
    const words = await options.recognizeWords(clip.samples);
    recognizedMs = endMs;
    const streamWords = words.map((word) => convertToStreamTime(word, clip, endMs));
    return listWordsAfter(streamWords, finalBoundary);
  }

  function reportPartial(): void {
    if (joinWords(pendingWords) !== partialText) {
      partialText = joinWords(pendingWords);
      const emptyRange = { startMs: recognizedMs, endMs: recognizedMs };
      options.onPartial(pendingWords, partialText ? getEnclosingRange(pendingWords) : emptyRange);
    }
  }

  /** If `wordCount` covers every pending word, the speech up to `endMs` is finished too. */
  async function finalizeWords(wordCount: number, endMs: number): Promise<void> {
    const finalWords = pendingWords.slice(0, wordCount);
    finalBoundary = getWordBoundary(pendingWords, wordCount, endMs);
    pendingWords = pendingWords.slice(wordCount);
    buffer.finalizeSpeechBefore(finalBoundary.positionMs);
    for (const sentence of splitWords(finalWords, isSentenceBoundary)) {
      await options.onFinal(sentence);
      partialText = '';
    }
  }

  async function recognizeUtterance({ startMs, endMs }: Utterance): Promise<void> {
    const clipDurationMs = Math.max(MIN_CLIP_MS, MIN_CONTEXT_MS + endMs - startMs);
    pendingWords = await recognizeClip(endMs, clipDurationMs);
    recognizedUtteranceEndMs = endMs;
    const confirmedWordCount = countConfirmedWords(pendingWords, endMs);
    const lastConfirmedWord = pendingWords[confirmedWordCount - 1];
    if (lastConfirmedWord) {
      await finalizeWords(confirmedWordCount, lastConfirmedWord.endMs);
    }
  }

  async function recognizeWindow({ endMs }: Utterance): Promise<void> {
    const windowWords = await recognizeClip(endMs, MIN_CONTEXT_MS + PARTIAL_WINDOW_MS);
    const windowStartMs = endMs - PARTIAL_WINDOW_MS;
    const keptWords = pendingWords.filter((word) => word.startMs < windowStartMs);
    const boundary = getWordBoundary(pendingWords, keptWords.length, windowStartMs);
    pendingWords = [...keptWords, ...listWordsAfter(windowWords, boundary)];
  }

  /** Returns the next step towards a final that is due. */
  function findRequiredStep(): Step | undefined {
    const utterance = buffer.findUtterance();
    if (!utterance || isClosed) {
      return undefined;
    }
    const pauseMs = isFlushing ? Infinity : utterance.pauseMs;
    const isTooLong = getDurationMs(utterance) >= MAX_UTTERANCE_MS;
    if (utterance.endMs > recognizedUtteranceEndMs) {
      const isDue = isTooLong || pauseMs >= SENTENCE_END_PAUSE_MS;
      return isDue ? () => recognizeUtterance(utterance) : undefined;
    }
    if (isTooLong) {
      return () => finalizeWords(countWordsBeforeForcedBreak(pendingWords), utterance.endMs);
    }
    const isDue = pauseMs >= getFinalizingPauseMs(pendingWords);
    return isDue ? () => finalizeWords(pendingWords.length, utterance.endMs) : undefined;
  }

  /** Returns a step that only makes text appear sooner. */
  function findOptionalStep(): Step | undefined {
    const utterance = buffer.findUtterance();
    if (!utterance || utterance.endMs <= recognizedUtteranceEndMs || !options.hasIdleCore()) {
      return undefined;
    }
    const hasNewSentence =
      countConfirmedWords(pendingWords, utterance.endMs) >
      countConfirmedWords(pendingWords, recognizedUtteranceEndMs);
    if (hasNewSentence || utterance.pauseMs >= SPECULATION_PAUSE_MS) {
      return () => recognizeUtterance(utterance);
    }
    const isPartialDue =
      utterance.pauseMs === 0 && utterance.endMs - recognizedMs >= MIN_PARTIAL_INTERVAL_MS;
    return isPartialDue ? () => recognizeWindow(utterance) : undefined;
  }

  async function runSteps(): Promise<void> {
    isRunning = true;
    try {
      // Optional steps start only when audio arrives, so that streams take turns at an idle core.
      for (let step = findRequiredStep() ?? findOptionalStep(); step; step = findRequiredStep()) {
        await step();
        reportPartial();
      }
    } catch (error) {
      failure = new Error('Live transcription failed', { cause: error });
    }
    isRunning = false;
  }

  function throwIfFailed(): void {
    if (failure) {
      throw failure;
    }
  }

  return {
    addSamples(samples) {
      throwIfFailed();
      buffer.addSamples(samples);
      if (!isRunning) {
        currentRun = runSteps();
      }
    },
    async flushSpeech() {
      await currentRun;
      throwIfFailed();
      isFlushing = true;
      await runSteps();
      isFlushing = false;
      throwIfFailed();
    },
    close() {
      isClosed = true;
    },
  };
}
