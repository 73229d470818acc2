import { convertMsToSampleCount, convertSampleCountToMs } from '../audio/pcm';
import type { TimeRange } from '../audio/time-range';
import { VOICE_FRAME_MS, type VoiceDetector } from '../speech/voice-detector';

/** A silence of this length ends an utterance, even in mid-sentence. */
export const UTTERANCE_END_PAUSE_MS = 960;
/** Recognition time and errors both grow with the length of the audio. */
export const MAX_UTTERANCE_MS = 15_000;
/** The audio before an utterance that is kept, to be recognised with it. */
export const MAX_LEADING_CONTEXT_MS = 2_000;
/** Bounds a stream's memory when recognition cannot keep up. */
const MAX_BUFFERED_MS = 120_000;

/** A run of speech that has not been finalised. */
export interface Utterance extends TimeRange {
  /** The length of the silence after `endMs` so far. */
  pauseMs: number;
}

interface SampleBlock {
  startIndex: number;
  samples: Float32Array;
}

/** Holds a stream's audio from just before its oldest unfinalised speech. */
export function createSpeechBuffer(voiceDetector: VoiceDetector) {
  let blocks: SampleBlock[] = [];
  let sampleCount = 0;
  let speechRanges: TimeRange[] = [];
  let detectedMs = 0;

  function getEndMs(): number {
    return convertSampleCountToMs(sampleCount);
  }

  function addVoiceFrame(isSpeech: boolean): void {
    const frame = { startMs: detectedMs, endMs: detectedMs + VOICE_FRAME_MS };
    const lastRange = speechRanges.at(-1);
    if (isSpeech && lastRange?.endMs === frame.startMs) {
      lastRange.endMs = frame.endMs;
    } else if (isSpeech) {
      speechRanges.push(frame);
    }
    detectedMs = frame.endMs;
  }

  function addSamples(samples: Float32Array): void {
    blocks.push({ startIndex: sampleCount, samples });
    sampleCount += samples.length;
    voiceDetector.detectSpeechFrames(samples).forEach(addVoiceFrame);

    const retainedStartMs = (speechRanges[0]?.startMs ?? detectedMs) - MAX_LEADING_CONTEXT_MS;
    if (detectedMs - retainedStartMs > MAX_BUFFERED_MS) {
      throw new RangeError(`Recognition is more than ${MAX_BUFFERED_MS} ms behind the audio`);
    }
    const retainedStartIndex = convertMsToSampleCount(retainedStartMs);
    blocks = blocks.filter((block) => block.startIndex + block.samples.length > retainedStartIndex);
  }

  function readSamples({ startMs, endMs }: TimeRange): Float32Array {
    const startIndex = convertMsToSampleCount(startMs);
    const output = new Float32Array(convertMsToSampleCount(endMs - startMs));
    for (const block of blocks) {
      const offset = block.startIndex - startIndex;
      if (offset < output.length) {
        const samples = block.samples.subarray(Math.max(0, -offset), output.length - offset);
        output.set(samples, Math.max(0, offset));
      }
    }
    return output;
  }

  /** Returns the oldest utterance, cut to `MAX_UTTERANCE_MS`. */
  function findUtterance(): Utterance | undefined {
    const startMs = speechRanges[0]?.startMs ?? 0;
    for (const [index, { endMs }] of speechRanges.entries()) {
      if (endMs - startMs >= MAX_UTTERANCE_MS) {
        return { startMs, endMs: startMs + MAX_UTTERANCE_MS, pauseMs: 0 };
      }
      const nextRange = speechRanges[index + 1];
      const pauseMs = (nextRange?.startMs ?? detectedMs) - endMs;
      if (!nextRange || pauseMs >= UTTERANCE_END_PAUSE_MS) {
        return { startMs, endMs, pauseMs };
      }
    }
    return undefined;
  }

  function discardSpeechBefore(positionMs: number): void {
    speechRanges = speechRanges
      .filter(({ endMs }) => endMs > positionMs)
      .map(({ startMs, endMs }) => ({ startMs: Math.max(startMs, positionMs), endMs }));
  }

  return { addSamples, readSamples, getEndMs, findUtterance, discardSpeechBefore };
}
