import { MAX_WAVEFORM_PEAK, MAX_WAVEFORM_PEAK_COUNT } from '@earmark/contract/limits';

import { convertMsToSampleCount, getPeakAmplitude } from './pcm';

const INTERVAL_SAMPLE_COUNT = convertMsToSampleCount(50);
/** Keeps a recording of room noise (under -30 dBFS) from being drawn at full height. */
const MIN_FULL_SCALE_AMPLITUDE = 0.03;

export interface WaveformCollector {
  addSamples(samples: Float32Array): void;
  /** Returns evenly spaced peaks, scaled so that the loudest is `MAX_WAVEFORM_PEAK`. */
  getPeaks(): number[];
}

export function createWaveformCollector(): WaveformCollector {
  const intervalPeaks: number[] = [];
  let sampleCount = 0;

  return {
    addSamples(samples) {
      for (let offset = 0; offset < samples.length;) {
        const intervalIndex = Math.floor(sampleCount / INTERVAL_SAMPLE_COUNT);
        const remainingCount = INTERVAL_SAMPLE_COUNT - (sampleCount % INTERVAL_SAMPLE_COUNT);
        const block = samples.subarray(offset, offset + remainingCount);
        intervalPeaks[intervalIndex] = Math.max(
          intervalPeaks[intervalIndex] ?? 0,
          getPeakAmplitude(block),
        );
        offset += block.length;
        sampleCount += block.length;
      }
    },

    getPeaks() {
      const peakCount = Math.min(intervalPeaks.length, MAX_WAVEFORM_PEAK_COUNT);
      // The mean keeps a long recording's shape, where the maximum of every bar would be alike.
      const amplitudes = Array.from({ length: peakCount }, (_, index) => {
        const barPeaks = intervalPeaks.slice(
          Math.floor((index * intervalPeaks.length) / peakCount),
          Math.floor(((index + 1) * intervalPeaks.length) / peakCount),
        );
        return barPeaks.reduce((total, peak) => total + peak, 0) / barPeaks.length;
      });
      const fullScaleAmplitude = Math.max(MIN_FULL_SCALE_AMPLITUDE, ...amplitudes);
      return amplitudes.map((amplitude) =>
        Math.round((amplitude / fullScaleAmplitude) * MAX_WAVEFORM_PEAK),
      );
    },
  };
}
