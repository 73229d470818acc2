import { getDurationMs, getEnclosingRange, type TimeRange } from '../audio/time-range';
import type { VoiceDetector } from '../speech/voice-detector';
import { joinWords, splitWords, type Word } from '../speech/word';
import { type Hypothesis, recognizeWindow, type WindowSize } from './recognize-window';
import {
  countConfirmedWords,
  countWordsBeforeForcedBreak,
  getFinalizingPauseMs,
  isSentenceBoundary,
  SENTENCE_END_PAUSE_MS,
} from './sentence-boundaries';
import { type Clip, createSpeechBuffer, MAX_UTTERANCE_MS, type Utterance } from './speech-buffer';
import { getWordBoundary, listWordsAfter, type WordBoundary } from './word-boundary';

/** Shorter windows make finals faster, and raise the word error rate. */
const DRAFT_WINDOW: WindowSize = { minDurationMs: 4_000, minOverlapMs: 2_400 };
/** The model ends a sentence with a question mark only if it hears how the sentence began. */
const QUESTION_WINDOW: WindowSize = { ...DRAFT_WINDOW, minOverlapMs: Infinity };
const PARTIAL_WINDOW: WindowSize = { minDurationMs: 1_760, minOverlapMs: 960 };
/** Bounds the speech that is left to recognise when a long sentence ends. */
const MAX_DRAFT_INTERVAL_MS = 2_400;
/** About twice a partial's recognition time, so that a final seldom waits for one. */
const MIN_PARTIAL_INTERVAL_MS = 256;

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
 * Streams with a model that recognises only whole clips. Partials come from a short sliding window,
 * and finals from a longer one. One step runs at a time, and it reads the newest audio when it
 * starts, so no stale partial is ever queued.
 */
export function createLiveTranscriber(options: LiveTranscriberOptions): LiveTranscriber {
  const buffer = createSpeechBuffer(options.voiceDetector);
  /** The words since the last final from which finals are taken. */
  let draft: Hypothesis = { words: [], endMs: 0 };
  /** The draft, extended with less accurate words for display. */
  let partial = draft;
  let finalBoundary: WordBoundary = { positionMs: 0 };
  let partialText = '';
  let isFlushing = false;
  let isClosed = false;
  let isRunning = false;
  let currentRun = Promise.resolve();
  let failure: Error | undefined;

  /** Returns the words in `range` that are not final yet. */
  async function recognizeRange(range: TimeRange): Promise<Word[]> {
    const clip = buffer.readClip(range.endMs, getDurationMs(range));
    const words = await options.recognizeWords(clip.samples);
    const streamWords = words.map((word) => convertToStreamTime(word, clip, range.endMs));
    return listWordsAfter(streamWords, finalBoundary);
  }

  function reportPartial(): void {
    const { words, endMs } = partial;
    if (joinWords(words) !== partialText) {
      partialText = joinWords(words);
      options.onPartial(words, partialText ? getEnclosingRange(words) : { startMs: endMs, endMs });
    }
  }

  /** If `wordCount` covers the whole draft, the speech up to `endMs` is finished too. */
  async function finalizeWords(wordCount: number, endMs: number): Promise<void> {
    const finalWords = draft.words.slice(0, wordCount);
    finalBoundary = getWordBoundary(draft.words, wordCount, endMs);
    draft = { ...draft, words: draft.words.slice(wordCount) };
    partial = draft;
    buffer.finalizeSpeechBefore(finalBoundary.positionMs);
    for (const sentence of splitWords(finalWords, isSentenceBoundary)) {
      await options.onFinal(sentence);
      partialText = '';
    }
  }

  async function updateDraft(utterance: Utterance): Promise<void> {
    const windowSize = joinWords(draft.words).endsWith('?') ? QUESTION_WINDOW : DRAFT_WINDOW;
    draft = await recognizeWindow(draft, utterance, windowSize, recognizeRange);
    partial = draft;
    const confirmedWordCount = countConfirmedWords(draft.words, draft.endMs);
    const lastConfirmedWord = draft.words[confirmedWordCount - 1];
    if (lastConfirmedWord) {
      await finalizeWords(confirmedWordCount, lastConfirmedWord.endMs);
    }
  }

  async function updatePartial(utterance: Utterance): Promise<void> {
    partial = await recognizeWindow(partial, utterance, PARTIAL_WINDOW, recognizeRange);
  }

  /** Returns the next step towards a final that is due. */
  function findRequiredStep(): Step | undefined {
    const utterance = buffer.findUtterance();
    if (!utterance || isClosed) {
      return undefined;
    }
    const pauseMs = isFlushing ? Infinity : utterance.pauseMs;
    const isTooLong = getDurationMs(utterance) >= MAX_UTTERANCE_MS;
    if (utterance.endMs > draft.endMs) {
      const isDue = isTooLong || pauseMs >= SENTENCE_END_PAUSE_MS;
      return isDue ? () => updateDraft(utterance) : undefined;
    }
    if (isTooLong) {
      return () => finalizeWords(countWordsBeforeForcedBreak(draft.words), utterance.endMs);
    }
    const isDue = pauseMs >= getFinalizingPauseMs(draft.words);
    return isDue ? () => finalizeWords(draft.words.length, utterance.endMs) : undefined;
  }

  /** Returns a step that only makes text appear sooner. */
  function findOptionalStep(): Step | undefined {
    const utterance = buffer.findUtterance();
    if (!utterance || utterance.endMs <= draft.endMs || !options.hasIdleCore()) {
      return undefined;
    }
    const hasNewSentence =
      countConfirmedWords(partial.words, utterance.endMs) >
      countConfirmedWords(partial.words, draft.endMs);
    const isDraftStale =
      utterance.endMs - Math.max(utterance.startMs, draft.endMs) >= MAX_DRAFT_INTERVAL_MS;
    // Any pause can turn out to end the sentence, so recognition starts with its first frame.
    if (hasNewSentence || isDraftStale || utterance.pauseMs > 0) {
      return () => updateDraft(utterance);
    }
    const isPartialDue = utterance.endMs - partial.endMs >= MIN_PARTIAL_INTERVAL_MS;
    return isPartialDue ? () => updatePartial(utterance) : undefined;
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
