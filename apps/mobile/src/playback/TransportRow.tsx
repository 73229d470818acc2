import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';

import { SKIP_INTERVAL_MS } from './playback-state';
import { PlayButton } from './PlayButton';
import type { PlayableRecording } from './player';
import { RateButton } from './RateButton';
import { usePlayer } from './use-player';

interface TransportRowProps {
  recording: PlayableRecording;
  trailing: ReactNode;
}

export function TransportRow({ recording, trailing }: TransportRowProps) {
  const player = usePlayer();
  const skipButtonProps = { size: 28, color: 'text', disabled: !recording.isPlayable } as const;
  return (
    <View style={styles.row}>
      <View style={styles.leading}>{recording.isPlayable && <RateButton />}</View>
      <View style={styles.controls}>
        <IconButton
          {...skipButtonProps}
          icon="skipBack"
          accessibilityLabel="Back 15 seconds"
          onPress={() => void player.seekBy(recording, -SKIP_INTERVAL_MS)}
        />
        <PlayButton recording={recording} />
        <IconButton
          {...skipButtonProps}
          icon="skipForward"
          accessibilityLabel="Forward 15 seconds"
          onPress={() => void player.seekBy(recording, SKIP_INTERVAL_MS)}
        />
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  leading: { flex: 1, alignItems: 'flex-start' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  trailing: { flex: 1, alignItems: 'flex-end' },
});
