import { accessSync } from 'node:fs';

import sherpaOnnx from 'sherpa-onnx-node';

import {
  concatenateSamples,
  convertMsToSampleCount,
  getPeakAmplitude,
  SAMPLE_RATE_HZ,
} from '../audio/pcm';
import type { TimeRange } from '../audio/time-range';

export const VOICE_FRAME_MS = 32;
const FRAME_SAMPLE_COUNT = convertMsToSampleCount(VOICE_FRAME_MS);
const DELAY_FRAME_COUNT = 2;
/** Silero's default of 0.5 misses quiet and distant speech. */
const SPEECH_PROBABILITY_THRESHOLD = 0.3;
/** Turns off the library's own smoothing; it treats 0 as "use the default". */
const MIN_STATE_DURATION_SEC = 0.001;
const MAX_SPEECH_DURATION_SEC = 30;
// The model takes a quiet voice that follows a loud one for background, so quiet audio is raised.
const MIN_PEAK_AMPLITUDE = 0.07;
const MAX_GAIN = 20;
const PEAK_DECAY_PER_FRAME = 0.9;

export interface VoiceDetector {
  /**
   * Consumes the next `samples` of a stream, in blocks of any size, and returns whether each
   * `VOICE_FRAME_MS` frame that they complete holds speech. Results are not smoothed, and speech
   * is reported two to three frames after it starts.
   */
  detectSpeechFrames(samples: Float32Array): boolean[];
}

/** Returns the audio that the detector's result number `frameIndex` describes. */
export function getFrameRange(frameIndex: number): TimeRange {
  const startMs = (frameIndex - DELAY_FRAME_COUNT) * VOICE_FRAME_MS;
  return { startMs, endMs: startMs + VOICE_FRAME_MS };
}

/** Creates a detector for one audio stream. */
export function createVoiceDetector(modelPath: string): VoiceDetector {
  // Given a missing file, the library finds no speech instead of throwing.
  accessSync(modelPath);
  const vad = new sherpaOnnx.Vad(
    {
      sileroVad: {
        model: modelPath,
        threshold: SPEECH_PROBABILITY_THRESHOLD,
        minSilenceDuration: MIN_STATE_DURATION_SEC,
        minSpeechDuration: MIN_STATE_DURATION_SEC,
        maxSpeechDuration: MAX_SPEECH_DURATION_SEC,
        windowSize: FRAME_SAMPLE_COUNT,
      },
      sampleRate: SAMPLE_RATE_HZ,
      numThreads: 1,
    },
    2 * MAX_SPEECH_DURATION_SEC,
  );
  let pendingSamples: Float32Array = new Float32Array(0);
  let recentPeakAmplitude = 0;

  function amplifyQuietFrame(frame: Float32Array): Float32Array {
    recentPeakAmplitude = Math.max(
      getPeakAmplitude(frame),
      recentPeakAmplitude * PEAK_DECAY_PER_FRAME,
    );
    const gain = Math.min(MAX_GAIN, MIN_PEAK_AMPLITUDE / recentPeakAmplitude);
    return gain > 1 ? frame.map((sample) => sample * gain) : frame;
  }

  return {
    detectSpeechFrames(samples) {
      pendingSamples = concatenateSamples([pendingSamples, samples]);
      const speechFlags: boolean[] = [];
      while (pendingSamples.length >= FRAME_SAMPLE_COUNT) {
        vad.acceptWaveform(amplifyQuietFrame(pendingSamples.subarray(0, FRAME_SAMPLE_COUNT)));
        speechFlags.push(vad.isDetected());
        pendingSamples = pendingSamples.subarray(FRAME_SAMPLE_COUNT);
      }
      // Frees the copies of finished speech segments that the library queues.
      vad.clear();
      return speechFlags;
    },
  };
}
