import { Pill } from '@/components/Pill';
import { showToast } from '@/components/toast-store';
import { segments } from '@/storage/schema/transcripts';
import { useLibraryQuery } from '@/storage/use-library-query';

import { hasSegments } from './playback-queries';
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
    showToast(skipsSilence ? 'Skip silence is off' : 'Skip silence is on');
  }

  return (
    <Pill
      title="Skip silence"
      icon="waveform"
      iconOnly
      selected={isAvailable && skipsSilence}
      onPress={toggleSkipSilence}
    />
  );
}
