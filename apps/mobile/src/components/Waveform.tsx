import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import { BAR_PITCH, resamplePeaks, type ColorRange } from './waveform-paths';
import { WaveformBars } from './WaveformBars';
import { WaveformMarkers } from './WaveformMarkers';

const VERTICAL_PADDING = 8;
const UNPLAYED_RANGE_OPACITY = 0.45;

interface WaveformProps {
  /** Amplitudes from 0 to 100, resampled to the available width. */
  peaks: ArrayLike<number>;
  height?: number;
  /** The playhead position from 0 to 1. Without it, all bars are coloured. */
  playedFraction?: number;
  color?: string;
  colorRanges?: readonly ColorRange[];
  markerFractions?: readonly number[];
  showBand?: boolean;
}

/** A change of `playedFraction` resizes a clipping view and rebuilds no path. */
export function Waveform({
  peaks,
  height = 64,
  playedFraction,
  color,
  colorRanges,
  markerFractions,
  showBand = true,
}: WaveformProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const barPeaks = useMemo(
    () => resamplePeaks(peaks, Math.floor(width / BAR_PITCH)),
    [peaks, width],
  );

  const hasColorRanges = colorRanges !== undefined && colorRanges.length > 0;
  const playedWidth = width * Math.min(1, Math.max(0, playedFraction ?? 1));
  const barProps = {
    peaks: barPeaks,
    height: showBand ? height - 2 * VERTICAL_PADDING : height,
    color: color ?? (hasColorRanges ? colors.secondaryText : colors.accent),
    colorRanges,
  };
  const accentFill = { backgroundColor: colors.accent };

  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.band, { height }, showBand && { backgroundColor: colors.waveformBand }]}
    >
      <View style={[styles.layer, { width }]}>
        {hasColorRanges ? (
          <WaveformBars {...barProps} opacity={UNPLAYED_RANGE_OPACITY} />
        ) : (
          <WaveformBars {...barProps} color={colors.waveformBar} />
        )}
      </View>
      <View style={[styles.layer, { width: playedWidth }]}>
        <WaveformBars {...barProps} />
      </View>
      {markerFractions && (
        <WaveformMarkers fractions={markerFractions} width={width} height={height} />
      )}
      {playedFraction !== undefined && (
        <View style={[styles.playhead, accentFill, { transform: [{ translateX: playedWidth }] }]}>
          <View style={[styles.playheadCap, accentFill]} />
          <View style={[styles.playheadCap, accentFill]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { alignSelf: 'stretch', borderRadius: CORNER_RADIUS, pointerEvents: 'none' },
  layer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  playhead: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    left: -1,
    width: 2,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  playheadCap: { width: 6, height: 6, borderRadius: 3 },
});
