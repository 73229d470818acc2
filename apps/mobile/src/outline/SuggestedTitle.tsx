import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { getPressFeedbackStyle } from '@/components/press-feedback';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast-store';
import { renameRecording } from '@/storage/recording-rows';
import { suggestedTitles } from '@/storage/schema/outlines';
import type { Recording } from '@/storage/schema/recordings';
import { useLibrary } from '@/storage/use-library';
import { useLibraryQuery } from '@/storage/use-library-query';
import { CORNER_RADIUS, TOUCH_TARGET_SIZE } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { HEADER_MAX_FONT_SCALE } from '@/theme/typography';

import { deleteSuggestedTitle, getSuggestedTitle } from './outline-rows';

/** Offers a title from the transcript while the recording has its default title. */
export function SuggestedTitle({ recording }: { recording: Recording }) {
  const { colors } = useTheme();
  const { database } = useLibrary();
  const { data: title } = useLibraryQuery({
    key: ['suggestedTitle', recording.id],
    tables: [suggestedTitles],
    load: () => getSuggestedTitle(database, recording.id),
  });

  if (!recording.hasDefaultTitle || !title) {
    return null;
  }
  return (
    <View style={[styles.banner, { backgroundColor: colors.accentTint }]}>
      <Pressable
        role="button"
        aria-label={`Rename to ${title}`}
        onPress={() => void renameRecording(database, recording.id, title).catch(showErrorToast)}
        style={({ pressed }) => [styles.suggestion, getPressFeedbackStyle(pressed)]}
      >
        <Icon name="sparkles" size={18} />
        <Text
          variant="subtitle"
          numberOfLines={2}
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          style={styles.text}
        >
          Rename to “{title}”
        </Text>
      </Pressable>
      <IconButton
        icon="close"
        size={16}
        color="secondaryText"
        accessibilityLabel="Dismiss suggested title"
        onPress={() => void deleteSuggestedTitle(database, recording.id).catch(showErrorToast)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', borderRadius: CORNER_RADIUS },
  suggestion: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 12,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
