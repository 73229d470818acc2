import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';

import { PlaybackWaveform } from './PlaybackWaveform';
import type { PlayableRecording } from './player';
import { TransportRow } from './TransportRow';
import { usePlayer } from './use-player';

export function InlinePlayer({ recording }: { recording: PlayableRecording }) {
  const player = usePlayer();
  return (
    <View>
      <PlaybackWaveform recording={recording} />
      <TransportRow
        recording={recording}
        trailing={
          <IconButton
            icon="chevronUp"
            accessibilityLabel="Close player"
            onPress={() => void player.stop()}
          />
        }
      />
    </View>
  );
}
