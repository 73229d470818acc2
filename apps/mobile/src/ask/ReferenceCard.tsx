import { Pressable, StyleSheet, View } from 'react-native';

import { getPressFeedbackStyle } from '@/components/press-feedback';
import { Text } from '@/components/Text';
import { formatDuration } from '@/formatting/format-duration';
import { openRecording } from '@/recording-detail/open-recording';
import { CORNER_RADIUS } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import type { TitledReference } from './answer-rows';

export function ReferenceCard({ reference }: { reference: TitledReference }) {
  const { colors } = useTheme();
  const { number, recordingId, recordingTitle, segmentId, startMs, speakerLabel, quote } =
    reference;
  const time = formatDuration(startMs);

  return (
    <Pressable
      role="button"
      aria-label={`Reference ${number}: ${recordingTitle}, ${speakerLabel} at ${time}. ${quote}`}
      onPress={() => openRecording({ id: recordingId, segmentId, startMs })}
      style={({ pressed }) => [
        styles.card,
        { backgroundColor: colors.field },
        getPressFeedbackStyle(pressed),
      ]}
    >
      <View style={[styles.number, { backgroundColor: colors.accent }]}>
        <Text variant="label" color="onAccent" tabular>
          {number}
        </Text>
      </View>
      <View style={styles.details}>
        <Text variant="subtitle" numberOfLines={1} style={styles.title}>
          {recordingTitle}
        </Text>
        <Text variant="caption" color="secondaryText" tabular>
          {speakerLabel} · {time}
        </Text>
        <Text variant="subtitle" numberOfLines={2}>
          “{quote}”
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: 12,
    borderRadius: CORNER_RADIUS,
  },
  number: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 4,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
  },
  details: { flex: 1, gap: 2 },
  title: { fontWeight: '600' },
});
