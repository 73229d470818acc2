import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icon-symbols';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/formatting/format-date';
import { formatDuration } from '@/formatting/format-duration';
import type { Recording } from '@/storage/schema/recordings';

const SOURCES: Record<Recording['source'], { icon: IconName; label: string }> = {
  phone: { icon: 'microphone', label: 'From this phone' },
  device: { icon: 'device', label: 'From a recording device' },
  voiceNote: { icon: 'voiceNote', label: 'From a voice note' },
  translation: { icon: 'translate', label: 'From a live translation' },
};

function formatDetails({ createdAt, durationSec }: Recording): string {
  // Without the year, the status badge fits on the same line.
  const date = isThisYear(createdAt)
    ? format(createdAt, "d MMM 'at' HH:mm")
    : formatDateTime(createdAt);
  return durationSec > 0 ? `${date} · ${formatDuration(durationSec * 1000)}` : date;
}

/** A list row's title, source, date and duration. `children` are its badges. */
export function RecordingDescription({
  recording,
  children,
}: PropsWithChildren<{ recording: Recording }>) {
  const source = SOURCES[recording.source];
  return (
    <View style={styles.description}>
      <Text variant="rowTitle" numberOfLines={2}>
        {recording.title}
      </Text>
      <View style={styles.secondLine}>
        <View style={styles.details}>
          <View role="img" aria-label={source.label}>
            <Icon name={source.icon} size={15} color="secondaryText" />
          </View>
          <Text variant="subtitle" color="secondaryText" style={styles.detailsText}>
            {formatDetails(recording)}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  description: { flex: 1, gap: 2 },
  secondLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 4 },
  details: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  detailsText: { flexShrink: 1 },
});
