import { MAX_WAVEFORM_PEAK, MAX_WAVEFORM_PEAK_COUNT } from '@earmark/contract/limits';

/** The audio that one amplitude, and one bar of the level meter, stands for. */
export const LEVEL_INTERVAL_MS = 100;

const RECENT_LEVEL_COUNT = 200;
/** Quieter audio (under -30 dBFS) is room noise, which is not scaled up to the full height. */
const MIN_FULL_SCALE_AMPLITUDE = 0.03;

interface AmplitudeLog {
  /** Records `amplitude`, from 0 to 1, for the audio between the previous call and `durationMs`. */
  addAmplitude(durationMs: number, amplitude: number): void;
  /** Returns the level meter's bars, oldest first. */
  getRecentLevels(): number[];
  /** Returns evenly spaced peaks for the whole capture, scaled to the loudest one. */
  getWaveformPeaks(): number[];
}

/** Converts amplitudes from 0 to 1 into waveform peaks, scaled to the loudest one. */
export function scaleToPeaks(amplitudes: number[]): number[] {
  const scale = MAX_WAVEFORM_PEAK / Math.max(MIN_FULL_SCALE_AMPLITUDE, ...amplitudes);
  return amplitudes.map((amplitude) => Math.round(amplitude * scale));
}

export function createAmplitudeLog(): AmplitudeLog {
  const amplitudes: number[] = [];

  function getMeanAmplitude(startIndex: number, endIndex: number): number {
    const range = amplitudes.slice(Math.round(startIndex), Math.round(endIndex));
    return range.reduce((total, amplitude) => total + amplitude, 0) / range.length;
  }

  return {
    addAmplitude(durationMs, amplitude) {
      const intervalCount = Math.ceil(durationMs / LEVEL_INTERVAL_MS);
      if (intervalCount > 0 && intervalCount === amplitudes.length) {
        amplitudes.push(Math.max(amplitudes.pop() ?? 0, amplitude));
      }
      while (amplitudes.length < intervalCount) {
        amplitudes.push(amplitude);
      }
    },

    // The square root makes quiet speech visible on a meter that cannot be scaled afterwards.
    getRecentLevels: () =>
      amplitudes
        .slice(-RECENT_LEVEL_COUNT)
        .map((amplitude) => Math.round(Math.sqrt(amplitude) * MAX_WAVEFORM_PEAK)),

    getWaveformPeaks() {
      const peakCount = Math.min(amplitudes.length, MAX_WAVEFORM_PEAK_COUNT);
      const step = amplitudes.length / peakCount;
      const means = Array.from({ length: peakCount }, (_, index) =>
        getMeanAmplitude(index * step, (index + 1) * step),
      );
      return scaleToPeaks(means);
    },
  };
}
