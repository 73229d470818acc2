import { convertMsToSampleCount, getPeakAmplitude } from './pcm';

const FRAME_SAMPLE_COUNT = convertMsToSampleCount(32);
/** About a word on each side, so that the gain follows speakers and not syllables. */
const ENVELOPE_RADIUS_FRAME_COUNT = 8;
/** A passage is raised to this fraction (-14 dB) of the loudest one. */
const MIN_RELATIVE_LEVEL = 0.2;
const MAX_GAIN = 10;
/** -54 dB relative to the peak. */
const RELATIVE_DITHER_AMPLITUDE = 0.002;

/** Seeded white noise (a Lehmer generator), so that the same audio always gives the same text. */
function createNoise(sampleCount: number): Float32Array {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return Float32Array.from({ length: sampleCount }, () => {
    state = (state * 16_807) % modulus;
    return (2 * state) / modulus - 1;
  });
}

const NOISE = createNoise(convertMsToSampleCount(5_000));

/**
 * Prepares speech for the recognizer, which normalises each frequency band over its whole input.
 * That makes a quiet speaker beside a loud one look like silence, so quiet passages are raised. It
 * also magnifies the bands that a lossy codec emptied, so faint noise is added to fill them.
 */
export function conditionSpeech(samples: Float32Array): Float32Array {
  const framePeaks = Array.from(
    { length: Math.ceil(samples.length / FRAME_SAMPLE_COUNT) },
    (_, index) =>
      getPeakAmplitude(
        samples.subarray(index * FRAME_SAMPLE_COUNT, (index + 1) * FRAME_SAMPLE_COUNT),
      ),
  );
  const overallPeak = Math.max(...framePeaks);
  const frameGains = framePeaks.map((_, index) => {
    const localPeak = Math.max(
      ...framePeaks.slice(
        Math.max(0, index - ENVELOPE_RADIUS_FRAME_COUNT),
        index + ENVELOPE_RADIUS_FRAME_COUNT + 1,
      ),
    );
    const minPeak = overallPeak * MIN_RELATIVE_LEVEL;
    return localPeak < minPeak ? Math.min(MAX_GAIN, minPeak / localPeak) : 1;
  });

  const ditherAmplitude = overallPeak * RELATIVE_DITHER_AMPLITUDE;
  const output = new Float32Array(samples.length);
  for (let index = 0; index < samples.length; index += 1) {
    const gain = frameGains[Math.floor(index / FRAME_SAMPLE_COUNT)] ?? 1;
    output[index] =
      (samples[index] ?? 0) * gain + (NOISE[index % NOISE.length] ?? 0) * ditherAmplitude;
  }
  return output;
}
