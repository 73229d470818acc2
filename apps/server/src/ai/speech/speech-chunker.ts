import { getDurationMs, getTotalDurationMs, padRanges, type TimeRange } from '../audio/time-range';
import { getFrameRange, VOICE_FRAME_MS } from './voice-detector';

/** Keeps the soft first and last sounds of a word, which the detector misses. */
const SPEECH_PADDING_MS = 160;
/** The model is most accurate between these lengths, and its memory use grows quadratically. */
const MIN_CHUNK_MS = 9_000;
const MAX_CHUNK_MS = 20_000;
/** A pause this long ends a chunk of any length. */
const FINAL_PAUSE_MS = 2_000;
const LOOKAHEAD_MS = 800;
/** Longer than the closure of a plosive, so that the quietest interval lies between two words. */
const QUIET_INTERVAL_MS = 160;

/** The audio of one recognition call. */
export interface SpeechChunk {
  /** Padded speech. The silence between two ranges is not sent to the model. */
  ranges: TimeRange[];
  /** The start of the next chunk, when a sentence may continue into it. */
  lookaheadRange?: TimeRange;
}

interface SpeechChunker {
  /** Consumes the voice detector's next results, and returns the chunks that they complete. */
  addFrames(speechFlags: boolean[]): SpeechChunk[];
  /** Returns the open chunk, if any. Call it at the end of the audio. */
  flushChunks(): SpeechChunk[];
}

/** Groups detected speech into chunks. `getLevel` returns how loud a past range of the audio is. */
export function createSpeechChunker(getLevel: (range: TimeRange) => number): SpeechChunker {
  let speechRuns: TimeRange[] = [];
  let frameCount = 0;
  let positionMs = 0;
  let previousCutMs = 0;

  function getPaddedRanges(cutMs: number): TimeRange[] {
    const precedingRuns = speechRuns.filter((run) => run.startMs < cutMs);
    return padRanges(precedingRuns, SPEECH_PADDING_MS, { startMs: previousCutMs, endMs: cutMs });
  }

  function cutRanges(cutMs: number): TimeRange[] {
    const ranges = getPaddedRanges(cutMs);
    speechRuns = speechRuns.filter((run) => run.endMs > cutMs);
    previousCutMs = cutMs;
    return ranges;
  }

  function findLongestPause(maxCutMs: number): TimeRange | undefined {
    return speechRuns
      .map((run, index) => ({
        startMs: run.endMs,
        endMs: speechRuns[index + 1]?.startMs ?? Infinity,
      }))
      .filter((pause) => pause.endMs <= maxCutMs)
      .filter((pause) => getTotalDurationMs(getPaddedRanges(pause.startMs)) >= MIN_CHUNK_MS)
      .sort((left, right) => getDurationMs(left) - getDurationMs(right))
      .at(-1);
  }

  function findQuietestInterval(maxCutMs: number): TimeRange {
    let quietestInterval = { startMs: maxCutMs - QUIET_INTERVAL_MS, endMs: maxCutMs };
    const minCutMs = positionMs - (MAX_CHUNK_MS - MIN_CHUNK_MS);
    for (let endMs = maxCutMs; endMs > minCutMs; endMs -= VOICE_FRAME_MS) {
      const interval = { startMs: endMs - QUIET_INTERVAL_MS, endMs };
      if (getLevel(interval) < getLevel(quietestInterval)) {
        quietestInterval = interval;
      }
    }
    return quietestInterval;
  }

  function cutFullChunk(): SpeechChunk {
    const maxCutMs = positionMs - LOOKAHEAD_MS;
    const pause = findLongestPause(maxCutMs) ?? findQuietestInterval(maxCutMs);
    const cutMs = Math.round((pause.startMs + pause.endMs) / 2);
    const lookaheadStartMs = Math.max(cutMs, pause.endMs - SPEECH_PADDING_MS);
    return {
      ranges: cutRanges(cutMs),
      lookaheadRange: { startMs: lookaheadStartMs, endMs: lookaheadStartMs + LOOKAHEAD_MS },
    };
  }

  function flushChunks(): SpeechChunk[] {
    return speechRuns.length > 0 ? [{ ranges: cutRanges(frameCount * VOICE_FRAME_MS) }] : [];
  }

  function addFrame(isSpeech: boolean): SpeechChunk[] {
    const frame = getFrameRange(frameCount);
    const lastRun = speechRuns.at(-1);
    frameCount += 1;
    positionMs = frame.endMs;
    if (!isSpeech) {
      return lastRun && positionMs - lastRun.endMs >= FINAL_PAUSE_MS
        ? [{ ranges: cutRanges(positionMs) }]
        : [];
    }

    if (lastRun?.endMs === frame.startMs) {
      lastRun.endMs = frame.endMs;
    } else {
      speechRuns.push(frame);
    }
    return getTotalDurationMs(getPaddedRanges(positionMs)) >= MAX_CHUNK_MS ? [cutFullChunk()] : [];
  }

  return { addFrames: (speechFlags) => speechFlags.flatMap(addFrame), flushChunks };
}
