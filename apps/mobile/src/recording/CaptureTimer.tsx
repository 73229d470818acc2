import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { formatDuration } from '@/formatting/format-duration';
import { formatCount } from '@/formatting/format-quantity';
import { useTheme } from '@/theme/theme';
import { CONTROL_MAX_FONT_SCALE, HEADER_MAX_FONT_SCALE } from '@/theme/typography';

import { STATUS_LABELS } from './recorder-state';
import { useRecorderState } from './use-recorder';

export function CaptureTimer() {
  const { colors } = useTheme();
  const status = useRecorderState((state) => state.status);
  const durationLabel = useRecorderState((state) => formatDuration(state.durationMs));
  const bookmarkCount = useRecorderState((state) => state.bookmarkPositionsMs.length);
  const dotColor = status === 'recording' ? colors.destructive : colors.secondaryText;

  return (
    <View style={styles.timer}>
      <Text role="timer" variant="timer" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
        {durationLabel}
      </Text>
      <View aria-live="polite" style={styles.statusRow}>
        <View style={[styles.dot, { backgroundColor: dotColor }]} />
        <Text
          variant="subtitle"
          color="secondaryText"
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        >
          {STATUS_LABELS[status]}
        </Text>
        {bookmarkCount > 0 && (
          <Text
            variant="subtitle"
            color="secondaryText"
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          >
            · {formatCount(bookmarkCount, 'bookmark')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { alignItems: 'center', gap: 2 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 5,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
