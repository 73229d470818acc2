import { concatenateSamples, convertMsToSampleCount, convertSampleCountToMs } from '../audio/pcm';
import type { TimeRange } from '../audio/time-range';
import { VOICE_FRAME_MS, type VoiceDetector } from '../speech/voice-detector';

/** A silence of this length ends an utterance, even in mid-sentence. */
export const UTTERANCE_END_PAUSE_MS = 960;
/** Recognition time and errors both grow with the length of the audio. */
export const MAX_UTTERANCE_MS = 15_000;
/** Covers the detector's delay, and the soft first and last sounds of a word, which it misses. */
const LEADING_PADDING_MS = 480;
const TRAILING_PADDING_MS = 320;
/** The model mishears a short clip, so a clip starts with up to this much finalised speech. */
const MAX_CONTEXT_MS = 4_000;
/** Bounds a stream's memory when recognition cannot keep up. */
const MAX_BUFFERED_MS = 120_000;

/** A run of speech that has not been finalised. */
export interface Utterance extends TimeRange {
  /** The length of the silence after `endMs` so far. */
  pauseMs: number;
}

/** The audio for one recognition. */
export interface Clip {
  samples: Float32Array;
  /** Converts a position in `samples` to a position in the stream. */
  getStreamMs: (clipMs: number) => number;
}

interface SampleBlock {
  startIndex: number;
  samples: Float32Array;
}

function getLastSamples(samples: Float32Array, durationMs: number): Float32Array {
  return samples.slice(Math.max(0, samples.length - convertMsToSampleCount(durationMs)));
}

/** Holds a stream's unfinalised speech, and the end of the speech before it as context. */
export function createSpeechBuffer(voiceDetector: VoiceDetector) {
  let blocks: SampleBlock[] = [];
  let sampleCount = 0;
  let speechRanges: TimeRange[] = [];
  let detectedMs = 0;
  let contextSamples: Float32Array = new Float32Array(0);
  let contextEndMs = 0;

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

    const retainedStartMs = (speechRanges[0]?.startMs ?? detectedMs) - LEADING_PADDING_MS;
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

  /** Returns the context, then the unfinalised audio up to `endMs`, without the silence between. */
  function readSpeech(endMs: number): { samples: Float32Array; speechStartMs: number } {
    const speechStartMs = Math.max(
      contextEndMs,
      (speechRanges[0]?.startMs ?? 0) - LEADING_PADDING_MS,
    );
    const speechSamples = readSamples({
      startMs: speechStartMs,
      endMs: Math.max(speechStartMs, endMs),
    });
    return { samples: concatenateSamples([contextSamples, speechSamples]), speechStartMs };
  }

  /** Returns the `durationMs` of speech before `speechEndMs`. Padding that has not arrived is silence. */
  function readClip(speechEndMs: number, durationMs: number): Clip {
    const endMs = speechEndMs + TRAILING_PADDING_MS;
    const speech = readSpeech(endMs);
    const samples = getLastSamples(speech.samples, durationMs + TRAILING_PADDING_MS);
    const offsetMs = endMs - convertSampleCountToMs(samples.length);
    const skippedMs = speech.speechStartMs - contextEndMs;
    return {
      samples,
      getStreamMs: (clipMs) =>
        offsetMs + clipMs - (offsetMs + clipMs < speech.speechStartMs ? skippedMs : 0),
    };
  }

  /** Turns the speech before `positionMs` into context. */
  function finalizeSpeechBefore(positionMs: number): void {
    contextSamples = getLastSamples(readSpeech(positionMs).samples, MAX_CONTEXT_MS);
    contextEndMs = Math.max(contextEndMs, positionMs);
    speechRanges = speechRanges
      .filter(({ endMs }) => endMs > positionMs)
      .map(({ startMs, endMs }) => ({ startMs: Math.max(startMs, positionMs), endMs }));
  }

  return { addSamples, findUtterance, readClip, finalizeSpeechBefore };
}
