import { MAX_WAVEFORM_PEAK, MAX_WAVEFORM_PEAK_COUNT } from '@earmark/contract/limits';

import { convertMsToSampleCount, convertSampleCountToMs, getPeakAmplitude } from './pcm';
import type { TimeRange } from './time-range';

const INTERVAL_MS = 32;
const INTERVAL_SAMPLE_COUNT = convertMsToSampleCount(INTERVAL_MS);
/** Keeps a recording of room noise (under -30 dBFS) from being drawn at full height. */
const MIN_FULL_SCALE_LEVEL = 0.03;

/** The amplitude envelope of an audio stream. */
export interface Waveform {
  addSamples: (samples: Float32Array) => void;
  getDurationMs: () => number;
  /** Returns the mean peak amplitude of the intervals that `range` touches, between 0 and 1. */
  getLevel: (range: TimeRange) => number;
}

export function createWaveform(): Waveform {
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
    getDurationMs: () => convertSampleCountToMs(sampleCount),
    getLevel({ startMs, endMs }) {
      const peaks = intervalPeaks.slice(
        Math.floor(startMs / INTERVAL_MS),
        Math.ceil(endMs / INTERVAL_MS),
      );
      return peaks.reduce((total, peak) => total + peak, 0) / Math.max(1, peaks.length);
    },
  };
}

/** Returns evenly spaced bar heights for display, scaled so that the loudest is `MAX_WAVEFORM_PEAK`. */
export function getWaveformPeaks(waveform: Waveform): number[] {
  const durationMs = waveform.getDurationMs();
  const peakCount = Math.min(Math.ceil(durationMs / INTERVAL_MS), MAX_WAVEFORM_PEAK_COUNT);
  const barMs = durationMs / peakCount;
  const levels = Array.from({ length: peakCount }, (_, index) =>
    waveform.getLevel({ startMs: index * barMs, endMs: (index + 1) * barMs }),
  );
  const fullScaleLevel = Math.max(MIN_FULL_SCALE_LEVEL, ...levels);
  return levels.map((level) => Math.round((level / fullScaleLevel) * MAX_WAVEFORM_PEAK));
}
