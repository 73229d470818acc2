import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { HeaderButton } from '@/components/HeaderButton';
import type { PlaybackState } from '@/playback/playback-state';
import { useBookmarkPositionsMs } from '@/playback/use-bookmark-positions';
import { useIsPlaying, usePlaybackPosition, usePlayer } from '@/playback/use-player';
import { type Recording } from '@/storage/schema/recordings';

import type { TranscriptSegment } from './segment-rows';
import { findBookmarkedIndexes, findSegmentIndex } from './segment-times';
import { SegmentRow } from './SegmentRow';
import { collectSpeakers } from './speakers';

/** A player reports a position slightly before the one that it was asked to seek to. */
const SEEK_TOLERANCE_MS = 50;
/** Exceeds the change in the position report that can follow a pause. */
const MIN_SEEK_DISTANCE_MS = 2_000;
/** Leaves the end of the previous segment visible above the current one. */
const CURRENT_SEGMENT_VIEW_POSITION = 0.2;

export interface SegmentListHandle {
  /** Scrolls to a segment and tints it, and stops following playback. */
  revealSegment: (segmentIndex: number) => void;
}

interface SegmentListProps {
  ref: Ref<SegmentListHandle>;
  recording: Recording;
  segments: TranscriptSegment[];
  initialSegmentId?: string;
  query?: string;
  /** When present, a tap calls it instead of playing the segment. */
  onEdit?: (segment: TranscriptSegment) => void;
  onShowMenu: (segment: TranscriptSegment) => void;
}

/** What the list keeps in view: the playing segment, the segment at an index, or nothing. */
type ScrollTarget = 'playback' | number | null;

/** Returns whether a paused player has started or seeked, which only the user causes. */
function hasPlaybackMoved(state: PlaybackState, previousState: PlaybackState): boolean {
  const hasSeeked = Math.abs(state.positionMs - previousState.positionMs) >= MIN_SEEK_DISTANCE_MS;
  return !previousState.isPlaying && (state.isPlaying || hasSeeked);
}

function useBookmarkedIndexes(recordingId: string, segments: TranscriptSegment[]): Set<number> {
  const positionsMs = useBookmarkPositionsMs(recordingId);
  return useMemo(() => findBookmarkedIndexes(segments, positionsMs ?? []), [segments, positionsMs]);
}

export function SegmentList({
  ref,
  recording,
  segments,
  initialSegmentId,
  query,
  onEdit,
  onShowMenu,
}: SegmentListProps) {
  const player = usePlayer();
  const isPlaying = useIsPlaying(recording.id);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<TranscriptSegment>>(null);
  const speakers = useMemo(() => collectSpeakers(segments), [segments]);
  const bookmarkedIndexes = useBookmarkedIndexes(recording.id, segments);
  const playingIndex = usePlaybackPosition(recording.id, (positionMs) =>
    positionMs === null ? -1 : findSegmentIndex(segments, positionMs + SEEK_TOLERANCE_MS),
  );

  const [scrollTarget, setScrollTarget] = useState<ScrollTarget>(
    () => segments.find(({ id }) => id === initialSegmentId)?.position ?? 'playback',
  );
  const tintedIndex = typeof scrollTarget === 'number' ? scrollTarget : playingIndex;
  const [initialScrollIndex] = useState(tintedIndex > 0 ? tintedIndex : undefined);
  const [isLoaded, setIsLoaded] = useState(false);
  const scrollsAutomatically = isLoaded && scrollTarget !== null && !onEdit;

  useImperativeHandle(ref, () => ({ revealSegment: setScrollTarget }), []);

  useEffect(
    () =>
      player.store.subscribe((state, previousState) => {
        if (hasPlaybackMoved(state, previousState)) {
          setScrollTarget('playback');
        }
      }),
    [player],
  );

  useEffect(() => {
    if (scrollsAutomatically && tintedIndex >= 0) {
      void listRef.current?.scrollToIndex({
        index: tintedIndex,
        viewPosition: CURRENT_SEGMENT_VIEW_POSITION,
        animated: !isMotionReduced,
      });
    }
  }, [scrollsAutomatically, tintedIndex, isMotionReduced]);

  async function playSegment({ startMs }: TranscriptSegment) {
    await player.playFrom(recording, startMs);
    setScrollTarget('playback');
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="transcript-segments"
        data={segments}
        keyExtractor={getSegmentKey}
        initialScrollIndex={initialScrollIndex}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        onLoad={() => setIsLoaded(true)}
        onScrollBeginDrag={() => setScrollTarget(null)}
        renderItem={({ item: segment, index }) => (
          <SegmentRow
            segment={segment}
            speakerColor={speakers.get(segment.speakerLabel)?.color}
            query={query}
            isCurrent={index === tintedIndex}
            isBookmarked={bookmarkedIndexes.has(index)}
            isEditing={onEdit !== undefined}
            onPress={() => (onEdit ? onEdit(segment) : void playSegment(segment))}
            onLongPress={() => onShowMenu(segment)}
          />
        )}
      />
      {isPlaying && scrollTarget !== 'playback' && !onEdit && (
        <View style={styles.followButton}>
          <HeaderButton
            filled
            title="Follow playback"
            accessibilityLabel="Follow playback"
            onPress={() => setScrollTarget('playback')}
          />
        </View>
      )}
    </View>
  );
}

function getSegmentKey({ id }: TranscriptSegment): string {
  return id;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingTop: 6, paddingBottom: 60 },
  followButton: { position: 'absolute', bottom: 8, alignSelf: 'center' },
});
