import { useEffect, useEffectEvent, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SheetScreen } from '@/components/SheetScreen';
import { MindMapTab } from '@/mind-map/MindMapTab';
import { PlaybackTransport } from '@/playback/PlaybackTransport';
import { usePlayer } from '@/playback/use-player';
import type { Recording } from '@/storage/schema/recordings';
import { SummaryTab } from '@/summary/SummaryTab';
import { useIsWindowShort } from '@/theme/use-is-window-short';
import type { TranscriptMode } from '@/transcript/Transcript';
import { TranscriptTab } from '@/transcript/TranscriptTab';

import { DetailHeader } from './DetailHeader';
import { DoneButton } from './DoneButton';
import { type DetailLocation } from './open-recording';
import { RecordingMenuButton } from './RecordingMenuButton';

const MIN_REGULAR_WINDOW_HEIGHT = 700;

interface RecordingDetailProps {
  recording: Recording;
  location: DetailLocation;
}

export function RecordingDetail({ recording, location }: RecordingDetailProps) {
  const player = usePlayer();
  const isWindowShort = useIsWindowShort(MIN_REGULAR_WINDOW_HEIGHT);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [selectedTab, setSelectedTab] = useState(location.tab ?? 'transcript');
  const [transcriptMode, setTranscriptMode] = useState<TranscriptMode>('read');
  const isFinding = transcriptMode === 'find';
  const isTypingQuery = isFinding && isKeyboardVisible;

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
      footer={
        !isTypingQuery && <PlaybackTransport recording={recording} showsChapter={!isWindowShort} />
      }
    >
      {/* Find needs the height for the keyboard and the matching lines. */}
      {!isFinding && (
        <DetailHeader
          recording={recording}
          isCompact={isWindowShort}
          selectedTab={selectedTab}
          onSelectTab={setSelectedTab}
        />
      )}
      {selectedTab === 'transcript' && (
        <TranscriptTab
          recording={recording}
          segmentId={location.segmentId}
          query={location.query}
          mode={transcriptMode}
          onChangeMode={setTranscriptMode}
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
