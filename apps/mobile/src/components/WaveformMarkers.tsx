import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

interface WaveformMarkersProps {
  fractions: readonly number[];
  width: number;
  height: number;
}

/** Draws a bookmark ribbon on a vertical line at each of `fractions`. */
export const WaveformMarkers = memo(function WaveformMarkers({
  fractions,
  width,
  height,
}: WaveformMarkersProps) {
  const { colors } = useTheme();
  const offsets = fractions.map((fraction) => Math.round(fraction * width));
  const linePath = offsets.map((x) => `M${x} 0v${height}`).join('');
  const ribbonPath = offsets.map((x) => `M${x - 4} 0h8v12l-4-3l-4 3z`).join('');

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={linePath} stroke={colors.bookmark} />
      <Path d={ribbonPath} fill={colors.bookmark} />
    </Svg>
  );
});
