import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { formatDuration } from '@/formatting/format-duration';
import { CONTROL_MAX_FONT_SCALE } from '@/theme/typography';

interface SpeakerNameProps {
  label: string;
  color: string | undefined;
  timeMs: number;
}

/** A speaker's dot and name, followed by a timestamp or a talk time. */
export function SpeakerName({ label, color, timeMs }: SpeakerNameProps) {
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant="caption"
        color="secondaryText"
        tabular
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      >
        {formatDuration(timeMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 9, height: 9, borderRadius: 4.5 },
  label: { flexShrink: 1, fontWeight: '600' },
});
