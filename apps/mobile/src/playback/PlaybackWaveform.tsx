import { useMemo } from 'react';

import { Banner } from '@/components/Banner';
import { Waveform } from '@/components/Waveform';
import type { ColorRange } from '@/components/waveform-paths';
import { waveforms } from '@/storage/schema/recordings';
import { useLibraryQuery } from '@/storage/use-library-query';

import { UNPLAYABLE_FORMAT_MESSAGE } from './playback-messages';
import { getWaveformPeaks } from './playback-queries';
import type { PlayableRecording } from './player';
import { Scrubber } from './Scrubber';
import { useBookmarkPositionsMs } from './use-bookmark-positions';
import { usePlaybackPosition, usePlaybackState, usePlayer } from './use-player';
import { useSavedPositionMs } from './use-saved-position';

const NO_PEAKS: number[] = [];

interface PlaybackWaveformProps {
  recording: PlayableRecording;
  /** Must be referentially stable; a new array rebuilds the waveform's paths. */
  colorRanges?: readonly ColorRange[];
  height?: number;
}

export function PlaybackWaveform({ recording, colorRanges, height }: PlaybackWaveformProps) {
  const player = usePlayer();
  const { data: peaks = NO_PEAKS } = useLibraryQuery({
    key: ['waveformPeaks', recording.id],
    tables: [waveforms],
    load: (database) => getWaveformPeaks(database, recording.id),
  });
  const bookmarkPositionsMs = useBookmarkPositionsMs(recording.id);
  const savedPositionMs = useSavedPositionMs(recording.id);
  const positionMs = usePlaybackPosition(recording.id, (loadedMs) => loadedMs ?? savedPositionMs);
  const durationMs = usePlaybackState((state) =>
    state.recordingId === recording.id ? state.durationMs : recording.durationSec * 1000,
  );

  const markerFractions = useMemo(
    () => (durationMs > 0 ? bookmarkPositionsMs?.map((bookmarkMs) => bookmarkMs / durationMs) : []),
    [bookmarkPositionsMs, durationMs],
  );

  if (!recording.isPlayable) {
    return <Banner tone="neutral" message={UNPLAYABLE_FORMAT_MESSAGE} />;
  }
  return (
    <Scrubber
      positionMs={positionMs}
      durationMs={durationMs}
      onSeek={(targetMs) => player.seekTo(recording, targetMs)}
      renderTrack={(playedFraction) => (
        <Waveform
          peaks={peaks}
          height={height}
          playedFraction={playedFraction}
          colorRanges={colorRanges}
          markerFractions={markerFractions}
        />
      )}
    />
  );
}
