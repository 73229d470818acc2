import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { BAR_PITCH, BAR_WIDTH, buildBarPathsByColor, type ColorRange } from './waveform-paths';

interface WaveformBarsProps {
  /** One peak a bar. */
  peaks: readonly number[];
  height: number;
  color: string;
  colorRanges?: readonly ColorRange[];
  opacity?: number;
}

export const WaveformBars = memo(function WaveformBars({
  peaks,
  height,
  color,
  colorRanges = [],
  opacity,
}: WaveformBarsProps) {
  const paths = buildBarPathsByColor(peaks, height, colorRanges, color);
  return (
    <Svg width={peaks.length * BAR_PITCH} height={height}>
      {Array.from(paths, ([pathColor, path]) => (
        <Path
          key={pathColor}
          d={path}
          stroke={pathColor}
          strokeWidth={BAR_WIDTH}
          strokeOpacity={opacity}
        />
      ))}
    </Svg>
  );
});
