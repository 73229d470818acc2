import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  font,
  foregroundStyle,
  frame,
  lineLimit,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment } from 'expo-widgets';

export interface RecordingActivityProps {
  title: string;
  statusLabel: string;
  durationLabel: string;
  /** The epoch times between which the system counts up; null shows `durationLabel` instead. */
  timerRange: { startMs: number; endMs: number } | null;
}

/** The widget extension evaluates this function's source alone: it can use nothing declared outside. */
export function RecordingActivityLayout(
  props: RecordingActivityProps,
  environment: LiveActivityEnvironment,
) {
  'widget';

  const timerRange = environment.isStale ? null : props.timerRange;
  const statusLabel = environment.isStale ? 'Open Earmark to check' : props.statusLabel;
  const tintColor = timerRange ? '#FF453A' : '#8E8E93';
  const icon = <Image systemName={timerRange ? 'waveform' : 'pause.fill'} color={tintColor} />;

  function renderDuration(fontSize: number) {
    const modifiers = [
      font({ size: fontSize }),
      monospacedDigit(),
      foregroundStyle(tintColor),
      multilineTextAlignment('trailing'),
      // Timer text takes all the width that it is offered.
      frame({ maxWidth: fontSize * 4, alignment: 'trailing' }),
    ];
    if (!timerRange) {
      return <Text modifiers={modifiers}>{props.durationLabel}</Text>;
    }
    const timerInterval = {
      lower: new Date(timerRange.startMs),
      upper: new Date(timerRange.endMs),
    };
    return <Text timerInterval={timerInterval} countsDown={false} modifiers={modifiers} />;
  }

  const summary = (
    <HStack spacing={12} modifiers={[padding({ all: 16 })]}>
      {icon}
      <VStack alignment="leading" spacing={2}>
        <Text modifiers={[font({ size: 15, weight: 'semibold' }), lineLimit(1)]}>
          {props.title}
        </Text>
        <Text modifiers={[font({ size: 13 }), foregroundStyle(tintColor)]}>{statusLabel}</Text>
      </VStack>
      <Spacer />
      {renderDuration(28)}
    </HStack>
  );

  return {
    banner: summary,
    compactLeading: icon,
    compactTrailing: renderDuration(14),
    minimal: icon,
    expandedBottom: summary,
  };
}
