import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatDuration } from '@/formatting/format-duration';
import { HighlightedText } from '@/search/HighlightedText';
import { CORNER_RADIUS, SCREEN_MARGIN } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import type { TranscriptSegment } from './segment-rows';
import { SpeakerName } from './SpeakerName';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'More options' }];

interface SegmentRowProps {
  segment: TranscriptSegment;
  speakerColor: string | undefined;
  query: string | undefined;
  isCurrent: boolean;
  isBookmarked: boolean;
  isEditing: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

export function SegmentRow({
  segment,
  speakerColor,
  query,
  isCurrent,
  isBookmarked,
  isEditing,
  onPress,
  onLongPress,
}: SegmentRowProps) {
  const { colors } = useTheme();
  const { speakerLabel, startMs, text, translatedText } = segment;
  const labelParts = [
    speakerLabel,
    formatDuration(startMs),
    isBookmarked && 'bookmarked',
    text,
    translatedText,
  ];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isCurrent}
      accessibilityHint={isEditing ? 'Edits this line' : 'Plays from this line'}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onLongPress}
      onPress={onPress}
      onLongPress={onLongPress}
      style={({ pressed }) => [
        styles.row,
        isCurrent && { backgroundColor: colors.accentTint },
        pressed && { backgroundColor: colors.pressed },
      ]}
    >
      <View style={styles.header}>
        <SpeakerName label={speakerLabel} color={speakerColor} timeMs={startMs} />
        {isBookmarked && <Icon name="bookmark" size={15} color="bookmark" />}
        {isEditing && <Icon name="edit" size={15} />}
      </View>
      <Text style={styles.text}>
        <HighlightedText text={text} query={query} />
      </Text>
      {translatedText ? (
        <Text color="accent" style={styles.text}>
          <HighlightedText text={translatedText} query={query} />
        </Text>
      ) : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 3,
    marginHorizontal: SCREEN_MARGIN / 2,
    padding: SCREEN_MARGIN / 2,
    borderRadius: CORNER_RADIUS,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { lineHeight: 24 },
});
