import { StyleSheet, View } from 'react-native';

import { Separator } from '@/components/Separator';
import { SCREEN_MARGIN } from '@/theme/layout';

import { ChapterButton } from './ChapterButton';
import type { PlayableRecording } from './player';
import { SkipSilenceButton } from './SkipSilenceButton';
import { TransportRow } from './TransportRow';

interface PlaybackTransportProps {
  recording: PlayableRecording;
  showsChapter: boolean;
}

export function PlaybackTransport({ recording, showsChapter }: PlaybackTransportProps) {
  return (
    <>
      <Separator />
      <View style={styles.transport}>
        {showsChapter && <ChapterButton recording={recording} />}
        <TransportRow
          recording={recording}
          trailing={recording.isPlayable && <SkipSilenceButton recordingId={recording.id} />}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  transport: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
});
