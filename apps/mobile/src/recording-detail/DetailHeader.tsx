import { StyleSheet, View } from 'react-native';

import { openAskForRecording } from '@/ask/open-ask';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { PillRow } from '@/components/PillRow';
import { SuggestedTitle } from '@/outline/SuggestedTitle';
import { ChapterButton } from '@/playback/ChapterButton';
import { PlaybackWaveform } from '@/playback/PlaybackWaveform';
import type { Recording } from '@/storage/schema/recordings';
import { SCREEN_MARGIN } from '@/theme/layout';
import { useSpeakerColorRanges } from '@/transcript/use-speaker-color-ranges';

import { DETAIL_TABS, type DetailTab } from './open-recording';

const TAB_TITLES = { transcript: 'Transcript', summary: 'Summary', mindMap: 'Mind map' };

interface DetailHeaderProps {
  recording: Recording;
  /** Shrinks the waveform and puts the chapter button beside it, to leave room for text. */
  isCompact: boolean;
  selectedTab: DetailTab;
  onSelectTab: (tab: DetailTab) => void;
}

export function DetailHeader({
  recording,
  isCompact,
  selectedTab,
  onSelectTab,
}: DetailHeaderProps) {
  const colorRanges = useSpeakerColorRanges(recording);

  return (
    <>
      <View style={styles.header}>
        <SuggestedTitle recording={recording} />
        <View style={styles.row}>
          <View style={styles.fill}>
            <PlaybackWaveform
              recording={recording}
              colorRanges={colorRanges}
              height={isCompact ? 40 : 80}
            />
          </View>
          {isCompact && <ChapterButton iconOnly recording={recording} />}
        </View>
      </View>
      <View style={[styles.row, styles.tabRow]}>
        <View style={styles.fill}>
          <PillRow role="tablist">
            {DETAIL_TABS.map((tab) => (
              <Pill
                key={tab}
                role="tab"
                title={TAB_TITLES[tab]}
                selected={tab === selectedTab}
                onPress={() => onSelectTab(tab)}
              />
            ))}
          </PillRow>
        </View>
        {!isCompact && recording.transcriptStatus === 'done' && (
          <IconButton
            icon="ask"
            accessibilityLabel={`Ask about ${recording.title}`}
            onPress={() => openAskForRecording(recording.id)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1 },
  tabRow: { paddingRight: 4 },
});
