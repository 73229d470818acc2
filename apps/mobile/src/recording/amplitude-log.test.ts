import { createAmplitudeLog } from './amplitude-log';

test('keeps the loudest report of an interval', () => {
  const amplitudeLog = createAmplitudeLog();

  amplitudeLog.addAmplitude(40, 1);
  amplitudeLog.addAmplitude(80, 0.04);
  amplitudeLog.addAmplitude(120, 0.04);

  expect(amplitudeLog.getRecentLevels()).toEqual([100, 20]);
});

test('reduces five hours to 600 evenly spaced peaks', () => {
  const amplitudeLog = createAmplitudeLog();

  amplitudeLog.addAmplitude(3_600_000, 0.8);
  amplitudeLog.addAmplitude(18_000_000, 0.2);

  expect(amplitudeLog.getWaveformPeaks()).toEqual([
    ...Array(120).fill(100),
    ...Array(480).fill(25),
  ]);
});

test('does not scale room noise to the full height', () => {
  const amplitudeLog = createAmplitudeLog();

  amplitudeLog.addAmplitude(200, 0.003);

  expect(amplitudeLog.getWaveformPeaks()).toEqual([10, 10]);
});
