export const BAR_WIDTH = 2;
export const BAR_PITCH = 3;

const MAX_PEAK = 100;
const MIN_BAR_HEIGHT = 2;

export interface ColorRange {
  startFraction: number;
  endFraction: number;
  color: string;
}

/** Returns `barCount` peaks, each the maximum of the input peaks that its bar covers. */
export function resamplePeaks(peaks: ArrayLike<number>, barCount: number): number[] {
  return Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = Math.floor((barIndex * peaks.length) / barCount);
    const endIndex = Math.floor(((barIndex + 1) * peaks.length) / barCount);
    let maxPeak = peaks[startIndex] ?? 0;
    for (let index = startIndex + 1; index < endIndex; index++) {
      maxPeak = Math.max(maxPeak, peaks[index] ?? 0);
    }
    return maxPeak;
  });
}

function buildBar(peak: number, barIndex: number, height: number): string {
  const barHeight = Math.max(MIN_BAR_HEIGHT, Math.round((peak / MAX_PEAK) * height));
  return `M${barIndex * BAR_PITCH + BAR_WIDTH / 2} ${(height - barHeight) / 2}v${barHeight}`;
}

/** Returns SVG path data with one centred vertical line a peak, to be stroked at `BAR_WIDTH`. */
export function buildBarPath(peaks: ArrayLike<number>, height: number): string {
  return Array.from(peaks, (peak, barIndex) => buildBar(peak, barIndex, height)).join('');
}

/** Returns one path for each colour. A bar outside every range has `defaultColor`. */
export function buildBarPathsByColor(
  peaks: readonly number[],
  height: number,
  colorRanges: readonly ColorRange[],
  defaultColor: string,
): Map<string, string> {
  const barColors = new Array<string>(peaks.length);
  for (const { startFraction, endFraction, color } of colorRanges) {
    barColors.fill(
      color,
      Math.round(startFraction * peaks.length),
      Math.round(endFraction * peaks.length),
    );
  }

  const paths = new Map<string, string>();
  peaks.forEach((peak, barIndex) => {
    const color = barColors[barIndex] ?? defaultColor;
    paths.set(color, (paths.get(color) ?? '') + buildBar(peak, barIndex, height));
  });
  return paths;
}
