import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { BAR_PITCH, BAR_WIDTH, buildBarPath } from '@/components/waveform-paths';
import { WaveformMarkers } from '@/components/WaveformMarkers';
import { useTheme } from '@/theme/theme';

import { LEVEL_INTERVAL_MS } from './amplitude-log';
import { TimeRuler } from './TimeRuler';

const POINTS_PER_MS = BAR_PITCH / LEVEL_INTERVAL_MS;
const PLAYHEAD_FRACTION = 0.7;
const PLAYHEAD_CAP_RADIUS = 3;
const BAR_HEIGHT_FRACTION = 0.85;

interface LevelMeterProps {
  /** The latest levels from 0 to 100, oldest first. The last one ends at `durationMs`. */
  levels: readonly number[];
  durationMs: number;
  bookmarkPositionsMs?: readonly number[];
  /** The height without the ruler. */
  height?: number;
}

/** A waveform that scrolls left from a fixed playhead, above a time ruler. */
export function LevelMeter({
  levels,
  durationMs,
  bookmarkPositionsMs = [],
  height = 96,
}: LevelMeterProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const barCount = Math.floor((width * PLAYHEAD_FRACTION) / BAR_PITCH);
  const playheadX = barCount * BAR_PITCH;
  const visibleLevels = levels.slice(Math.max(0, levels.length - barCount));
  const barHeight = height * BAR_HEIGHT_FRACTION;
  // Whole bars keep the ruler and the bookmarks still relative to the waveform.
  const startMs = (Math.ceil(durationMs / LEVEL_INTERVAL_MS) - barCount) * LEVEL_INTERVAL_MS;
  const markerFractions = bookmarkPositionsMs
    .filter((positionMs) => positionMs >= startMs)
    .map((positionMs) => ((positionMs - startMs) * POINTS_PER_MS) / width);

  return (
    <View
      accessible
      role="img"
      aria-label="Microphone level"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.meter}
    >
      <View style={{ height, backgroundColor: colors.waveformBand }}>
        <Svg width={width} height={height}>
          <Path d={`M0 ${height / 2}h${width}`} stroke={colors.waveformBar} />
          <Path
            d={buildBarPath(visibleLevels, barHeight)}
            transform={`translate(${playheadX - visibleLevels.length * BAR_PITCH} ${(height - barHeight) / 2})`}
            stroke={colors.destructive}
            strokeWidth={BAR_WIDTH}
          />
          <Path d={`M${playheadX} 0v${height}`} stroke={colors.destructive} strokeWidth={2} />
          {[PLAYHEAD_CAP_RADIUS, height - PLAYHEAD_CAP_RADIUS].map((y) => (
            <Circle
              key={y}
              cx={playheadX}
              cy={y}
              r={PLAYHEAD_CAP_RADIUS}
              fill={colors.destructive}
            />
          ))}
        </Svg>
        {width > 0 && <WaveformMarkers fractions={markerFractions} width={width} height={height} />}
      </View>
      <TimeRuler startMs={startMs} pointsPerMs={POINTS_PER_MS} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { alignSelf: 'stretch', overflow: 'hidden' },
});
