import { getDurationMs, getTotalDurationMs, type TimeRange } from '../audio/time-range';
import { VOICE_FRAME_MS } from './voice-detector';

/** Covers the detector's delay and soft word onsets. */
const LEADING_PADDING_MS = 320;
const TRAILING_PADDING_MS = 160;
const MIN_CHUNK_MS = 10_000;
const MAX_CHUNK_MS = 18_000;

export interface SpeechChunk {
  ranges: TimeRange[];
}

export function createSpeechChunker() {
  let ranges: TimeRange[] = [];
  let positionMs = 0;
  let emittedMs = 0;
  function flushChunks(): SpeechChunk[] {
    const chunks = ranges.length > 0 ? [{ ranges }] : [];
    emittedMs = ranges.at(-1)?.endMs ?? emittedMs;
    ranges = [];
    return chunks;
  }
  function addFrame(isSpeech: boolean): SpeechChunk[] {
    positionMs += VOICE_FRAME_MS;
    const lastRange = ranges.at(-1);
    const range = {
      startMs: Math.max(emittedMs, positionMs - LEADING_PADDING_MS),
      endMs: positionMs + TRAILING_PADDING_MS,
    };
    if (isSpeech && lastRange && range.startMs <= lastRange.endMs) {
      lastRange.endMs = range.endMs;
    } else if (isSpeech && getDurationMs(range) > 0) {
      ranges.push(range);
    }
    const isPause = !isSpeech && positionMs >= (lastRange?.endMs ?? 0);
    return getTotalDurationMs(ranges) >= (isPause ? MIN_CHUNK_MS : MAX_CHUNK_MS)
      ? flushChunks()
      : [];
  }
  return { addFrames: (speechFlags: boolean[]) => speechFlags.flatMap(addFrame), flushChunks };
}
