import { buildBarPath, buildBarPathsByColor, resamplePeaks } from './waveform-paths';

test('keeps the loudest peak of each bar when downsampling', () => {
  expect(resamplePeaks([10, 90, 20, 30, 0, 40], 2)).toEqual([90, 40]);
});

test('repeats peaks when upsampling', () => {
  expect(resamplePeaks([10, 90], 4)).toEqual([10, 10, 90, 90]);
});

test('resamples no peaks to silence', () => {
  expect(resamplePeaks([], 3)).toEqual([0, 0, 0]);
});

test('centres each bar and gives silence a visible height', () => {
  expect(buildBarPath([100, 50, 0], 40)).toBe('M1 0v40M4 10v20M7 19v2');
});

test('builds one path a colour, however many ranges have that colour', () => {
  const colorRanges = [
    { startFraction: 0, endFraction: 0.25, color: 'red' },
    { startFraction: 0.5, endFraction: 0.75, color: 'red' },
  ];

  const paths = buildBarPathsByColor([100, 100, 100, 100], 10, colorRanges, 'gray');

  expect(Object.fromEntries(paths)).toEqual({ red: 'M1 0v10M7 0v10', gray: 'M4 0v10M10 0v10' });
});
