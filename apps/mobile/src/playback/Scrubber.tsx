import { type ReactNode, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/Text';
import { formatDuration } from '@/formatting/format-duration';
import { HEADER_MAX_FONT_SCALE } from '@/theme/typography';

import { SKIP_INTERVAL_MS } from './playback-state';

/** A drag must move this far horizontally, so that a vertical one scrolls the list or the sheet. */
const DRAG_THRESHOLD = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => Promise<void>;
  renderTrack: (playedFraction: number) => ReactNode;
}

/** Previews the position during a drag and seeks once, on release. */
export function Scrubber({ positionMs, durationMs, onSeek, renderTrack }: ScrubberProps) {
  const [width, setWidth] = useState(0);
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const displayedMs = dragPositionMs ?? positionMs;

  function getPositionAt(x: number): number {
    return width > 0 ? Math.min(1, Math.max(0, x / width)) * durationMs : 0;
  }

  async function finishGesture(x: number, isCompleted: boolean) {
    if (isCompleted) {
      await onSeek(getPositionAt(x));
    }
    setDragPositionMs(null);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    void onSeek(positionMs + direction * SKIP_INTERVAL_MS);
  }

  const dragGesture = Gesture.Pan()
    .withTestId('scrubber-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate((event) => setDragPositionMs(getPositionAt(event.x)))
    .onEnd((event, isCompleted) => void finishGesture(event.x, isCompleted));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd((event, isCompleted) => void finishGesture(event.x, isCompleted));

  return (
    <View>
      <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label="Playback position"
          aria-valuetext={`${formatDuration(displayedMs)} of ${formatDuration(durationMs)}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={styles.track}
        >
          {renderTrack(durationMs > 0 ? displayedMs / durationMs : 0)}
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.times}>
        <Text
          variant="caption"
          color="secondaryText"
          tabular
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        >
          {formatDuration(displayedMs)}
        </Text>
        <Text
          variant="caption"
          color="secondaryText"
          tabular
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        >
          {formatDuration(durationMs)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { paddingVertical: 4 },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
