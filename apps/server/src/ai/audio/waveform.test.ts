import { MAX_WAVEFORM_PEAK_COUNT } from '@earmark/contract/limits';
import { expect, test } from 'vitest';

import { SAMPLE_RATE_HZ } from './pcm';
import { createWaveform, getWaveformPeaks } from './waveform';

function getPeaks(amplitudes: number[], durationSec: number): number[] {
  const waveform = createWaveform();
  for (const amplitude of amplitudes) {
    waveform.addSamples(new Float32Array(durationSec * SAMPLE_RATE_HZ).fill(amplitude));
  }
  return getWaveformPeaks(waveform);
}

test('scales peaks to the loudest part', () => {
  const peaks = getPeaks([0.1, -0.4], 1);

  expect([peaks[0], peaks.at(-1)]).toEqual([25, 100]);
});

test('limits the number of peaks', () => {
  expect(getPeaks([0.5], 60)).toHaveLength(MAX_WAVEFORM_PEAK_COUNT);
});

test('keeps faint noise low', () => {
  expect(Math.max(...getPeaks([0.001], 1))).toBeLessThan(5);
});
