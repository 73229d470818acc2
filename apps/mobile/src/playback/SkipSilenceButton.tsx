import { Pressable, StyleSheet } from 'react-native';

import { playHaptic } from '@/components/haptics';
import { Icon } from '@/components/Icon';
import { getPressFeedbackStyle } from '@/components/press-feedback';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast-store';
import { segments } from '@/storage/schema/transcripts';
import { useLibraryQuery } from '@/storage/use-library-query';
import { TOUCH_TARGET_SIZE } from '@/theme/layout';
import { HEADER_MAX_FONT_SCALE } from '@/theme/typography';
import { hasSegments } from '@/transcript/segment-rows';

import { usePlaybackState, usePlayer } from './use-player';

export function SkipSilenceButton({ recordingId }: { recordingId: string }) {
  const player = usePlayer();
  const skipsSilence = usePlaybackState((state) => state.skipsSilence);
  const { data: isAvailable = false } = useLibraryQuery({
    key: ['hasSegments', recordingId],
    tables: [segments],
    load: (database) => hasSegments(database, recordingId),
  });

  function toggleSkipSilence() {
    if (!isAvailable) {
      showToast('Transcribe this recording to skip its silences.');
      return;
    }
    void player.setSkipsSilence(!skipsSilence);
    playHaptic('selection');
  }

  const isEnabled = isAvailable && skipsSilence;
  const color = isEnabled ? 'accent' : 'secondaryText';
  return (
    <Pressable
      role="switch"
      aria-label="Skip silence"
      aria-checked={isEnabled}
      onPress={toggleSkipSilence}
      style={({ pressed }) => [styles.button, getPressFeedbackStyle(pressed)]}
    >
      <Icon name={isEnabled ? 'checkCircle' : 'waveform'} size={20} color={color} />
      <Text
        variant="caption"
        color={color}
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        style={styles.title}
      >
        Skip silence
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  title: { fontSize: 11, lineHeight: 14, textAlign: 'center' },
});
