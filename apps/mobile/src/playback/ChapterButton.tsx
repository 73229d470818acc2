import { Pressable, StyleSheet } from 'react-native';

import { showActionSheet } from '@/components/action-sheet-store';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { getPressFeedbackStyle } from '@/components/press-feedback';
import { Text } from '@/components/Text';
import { formatDuration } from '@/formatting/format-duration';
import { chapters } from '@/storage/schema/outlines';
import { useLibraryQuery } from '@/storage/use-library-query';
import { TOUCH_TARGET_SIZE } from '@/theme/layout';

import { listChapters } from './playback-queries';
import type { PlayableRecording } from './player';
import { usePlaybackPosition, usePlayer } from './use-player';
import { useSavedPositionMs } from './use-saved-position';

interface ChapterButtonProps {
  recording: PlayableRecording;
  iconOnly?: boolean;
}

/** Names the current chapter and opens the list of chapters; hidden with fewer than two. */
export function ChapterButton({ recording, iconOnly }: ChapterButtonProps) {
  const player = usePlayer();
  const savedPositionMs = useSavedPositionMs(recording.id);
  const { data: chapterRows = [] } = useLibraryQuery({
    key: ['chapters', recording.id],
    tables: [chapters],
    load: (database) => listChapters(database, recording.id),
  });
  const currentChapter = usePlaybackPosition(
    recording.id,
    (positionMs) =>
      chapterRows.findLast((chapter) => chapter.startMs <= (positionMs ?? savedPositionMs)) ??
      chapterRows[0],
  );

  function showChapters() {
    showActionSheet({
      title: 'Chapters',
      actions: chapterRows.map((chapter) => ({
        title: chapter.title,
        subtitle: formatDuration(chapter.startMs),
        checked: chapter === currentChapter,
        onPress: () => void player.playFrom(recording, chapter.startMs),
      })),
    });
  }

  if (!recording.isPlayable || !currentChapter || chapterRows.length < 2) {
    return null;
  }
  if (iconOnly) {
    return <IconButton icon="list" accessibilityLabel="Chapters" onPress={showChapters} />;
  }
  return (
    <Pressable
      role="button"
      aria-label="Chapters"
      aria-valuetext={currentChapter.title}
      onPress={showChapters}
      style={({ pressed }) => [styles.button, getPressFeedbackStyle(pressed)]}
    >
      <Icon name="list" size={16} />
      <Text variant="label" color="accent" numberOfLines={1} style={styles.title}>
        {currentChapter.title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  title: { flexShrink: 1 },
});
