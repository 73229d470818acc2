import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/Text';
import { formatDuration } from '@/formatting/format-duration';
import { useTheme } from '@/theme/theme';

const TICK_INTERVAL_MS = 500;
const LABEL_INTERVAL_MS = 2000;
const LABEL_WIDTH = 56;
const TICK_HEIGHT = 4;
const LABELLED_TICK_HEIGHT = 8;

interface TimeRulerProps {
  /** The position at the left edge; negative while the recording starts further right. */
  startMs: number;
  pointsPerMs: number;
  width: number;
}

/** Returns the multiples of `intervalMs` from the last one before `startMs`, and none below 0. */
function listPositions(startMs: number, endMs: number, intervalMs: number): number[] {
  const firstIndex = Math.max(0, Math.floor(startMs / intervalMs));
  const positionCount = Math.ceil(endMs / intervalMs) - firstIndex;
  return Array.from({ length: positionCount }, (_, index) => (firstIndex + index) * intervalMs);
}

export function TimeRuler({ startMs, pointsPerMs, width }: TimeRulerProps) {
  const { colors } = useTheme();
  const endMs = startMs + (width + LABEL_WIDTH / 2) / pointsPerMs;
  const getX = (positionMs: number) => (positionMs - startMs) * pointsPerMs;
  const ticks = listPositions(startMs, endMs, TICK_INTERVAL_MS).map((positionMs) => {
    const tickHeight = positionMs % LABEL_INTERVAL_MS === 0 ? LABELLED_TICK_HEIGHT : TICK_HEIGHT;
    return `M${getX(positionMs)} 0v${tickHeight}`;
  });

  return (
    <View aria-hidden style={styles.ruler}>
      <Svg width={width} height={LABELLED_TICK_HEIGHT}>
        <Path d={ticks.join('')} stroke={colors.separator} />
      </Svg>
      {listPositions(startMs, endMs, LABEL_INTERVAL_MS).map((positionMs) => (
        <Text
          key={positionMs}
          tabular
          color="secondaryText"
          allowFontScaling={false}
          style={[styles.label, { transform: [{ translateX: getX(positionMs) }] }]}
        >
          {formatDuration(positionMs)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { height: 26 },
  label: {
    position: 'absolute',
    top: 10,
    left: -LABEL_WIDTH / 2,
    width: LABEL_WIDTH,
    textAlign: 'center',
    fontSize: 11,
    lineHeight: 14,
  },
});
