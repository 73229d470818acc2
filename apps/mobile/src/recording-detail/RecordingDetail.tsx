import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Pill } from '@/components/Pill';
import { PillRow } from '@/components/PillRow';
import { SheetScreen } from '@/components/SheetScreen';
import { MindMapTab } from '@/mind-map/MindMapTab';
import { SuggestedTitle } from '@/outline/SuggestedTitle';
import { PlaybackTransport } from '@/playback/PlaybackTransport';
import { PlaybackWaveform } from '@/playback/PlaybackWaveform';
import { usePlayer } from '@/playback/use-player';
import type { Recording } from '@/storage/schema/recordings';
import { SummaryTab } from '@/summary/SummaryTab';
import { SCREEN_MARGIN } from '@/theme/layout';
import { TranscriptTab } from '@/transcript/TranscriptTab';
import { useSpeakerColorRanges } from '@/transcript/use-speaker-color-ranges';

import { DoneButton } from './DoneButton';
import { DETAIL_TABS, type DetailLocation } from './open-recording';
import { RecordingMenuButton } from './RecordingMenuButton';

const TAB_TITLES = { transcript: 'Transcript', summary: 'Summary', mindMap: 'Mind map' };
/** On a shorter window the waveform shrinks, to leave room for text. */
const MIN_REGULAR_WINDOW_HEIGHT = 700;

interface RecordingDetailProps {
  recording: Recording;
  location: DetailLocation;
}

export function RecordingDetail({ recording, location }: RecordingDetailProps) {
  const player = usePlayer();
  const colorRanges = useSpeakerColorRanges(recording);
  const isWindowShort = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const [selectedTab, setSelectedTab] = useState(location.tab ?? 'transcript');

  const seekToLocation = useEffectEvent(() => {
    if (location.startMs !== undefined) {
      void player.seekTo(recording, location.startMs);
    }
  });

  useEffect(() => {
    seekToLocation();
    return () => void player.stop();
  }, [player]);

  return (
    <SheetScreen
      title={recording.title}
      left={<RecordingMenuButton recording={recording} />}
      right={<DoneButton />}
      footer={<PlaybackTransport recording={recording} />}
    >
      <View style={styles.header}>
        <SuggestedTitle recording={recording} />
        <PlaybackWaveform
          recording={recording}
          colorRanges={colorRanges}
          height={isWindowShort ? 44 : 80}
        />
      </View>
      <PillRow role="tablist">
        {DETAIL_TABS.map((tab) => (
          <Pill
            key={tab}
            role="tab"
            title={TAB_TITLES[tab]}
            selected={tab === selectedTab}
            onPress={() => setSelectedTab(tab)}
          />
        ))}
      </PillRow>
      {selectedTab === 'transcript' && (
        <TranscriptTab
          recording={recording}
          segmentId={location.segmentId}
          query={location.query}
        />
      )}
      {selectedTab === 'summary' && (
        <SummaryTab
          recording={recording}
          match={
            location.query
              ? { query: location.query, startMs: location.startMs ?? null }
              : undefined
          }
        />
      )}
      {selectedTab === 'mindMap' && <MindMapTab recording={recording} />}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: 8, paddingHorizontal: SCREEN_MARGIN } });
