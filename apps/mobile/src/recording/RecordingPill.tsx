import { router } from 'expo-router';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { getPressFeedbackStyle } from '@/components/press-feedback';
import { Text } from '@/components/Text';
import { formatDuration } from '@/formatting/format-duration';
import { TOUCH_TARGET_SIZE } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { HEADER_MAX_FONT_SCALE } from '@/theme/typography';

import { listWarnings } from './capture-warnings';
import { type RecorderState, STATUS_LABELS } from './recorder-state';
import { useRecorderState } from './use-recorder';

function getPillLabel(state: RecorderState): string {
  const [warning] = listWarnings(state);
  return warning && state.status === 'recording' ? warning.label : STATUS_LABELS[state.status];
}

/** Shows the running capture on every tab, and returns to it. Renders nothing when idle. */
export function RecordingPill() {
  const { colors } = useTheme();
  const status = useRecorderState((state) => state.status);
  const source = useRecorderState((state) => state.source);
  const label = useRecorderState(getPillLabel);
  const durationLabel = useRecorderState((state) => formatDuration(state.durationMs));

  if (status === 'idle' || status === 'starting') {
    return null;
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${durationLabel}. Show recorder`}
      onPress={() => router.navigate(source === 'phone' ? '/recorder' : '/live')}
      style={({ pressed }) => [styles.target, getPressFeedbackStyle(pressed)]}
    >
      <View style={[styles.pill, { backgroundColor: colors.destructive }]}>
        <Icon name={status === 'recording' ? 'waveform' : 'pause'} size={18} color="onAccent" />
        <Text
          tabular
          variant="headline"
          color="onAccent"
          numberOfLines={1}
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          style={styles.text}
        >
          {label === STATUS_LABELS.recording ? durationLabel : `${durationLabel} · ${label}`}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'center',
    maxWidth: 210,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: 36,
    paddingHorizontal: 14,
    borderRadius: 18,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.2)',
  },
  text: { flexShrink: 1, fontSize: 15 },
});
