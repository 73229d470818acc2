import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Badge } from '@/components/Badge';
import { playHaptic } from '@/components/haptics';
import { IconButton } from '@/components/IconButton';
import { InlinePlayer } from '@/playback/InlinePlayer';
import { PlayButton } from '@/playback/PlayButton';
import { useIsLoaded } from '@/playback/use-player';
import type { Recording } from '@/storage/schema/recordings';
import { SCREEN_MARGIN } from '@/theme/layout';
import { FADE_IN } from '@/theme/motion';
import { TranscriptStatusBadge } from '@/transcript/TranscriptStatusBadge';

import { ListRow } from './ListRow';
import { RecordingDescription } from './RecordingDescription';

interface RecordingRowProps {
  recording: Recording;
  onShowActions: () => void;
}

export function RecordingRow({ recording, onShowActions }: RecordingRowProps) {
  const isExpanded = useIsLoaded(recording.id);

  function handleLongPress() {
    playHaptic('longPress');
    onShowActions();
  }

  return (
    <ListRow
      onPress={() => router.navigate({ pathname: '/recording/[id]', params: { id: recording.id } })}
      onLongPress={handleLongPress}
      buttons={
        <>
          {recording.isPlayable && !isExpanded && (
            <PlayButton recording={recording} size={18} accessibilityTitle={recording.title} />
          )}
          <IconButton
            icon="more"
            color="secondaryText"
            accessibilityLabel={`Actions for ${recording.title}`}
            onPress={onShowActions}
          />
        </>
      }
      expandedContent={
        isExpanded && (
          <Animated.View entering={FADE_IN} style={styles.player}>
            <InlinePlayer recording={recording} />
          </Animated.View>
        )
      }
    >
      <RecordingDescription recording={recording}>
        <TranscriptStatusBadge recording={recording} />
        {!recording.isPlayable && <Badge title="Can't play on this phone" />}
      </RecordingDescription>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  player: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
