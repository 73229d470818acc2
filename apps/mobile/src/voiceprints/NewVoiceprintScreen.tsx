import { MAX_VOICEPRINT_SAMPLE_SEC, MIN_VOICEPRINT_SAMPLE_SEC } from '@earmark/contract/limits';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { CloseButton } from '@/components/CloseButton';
import { RecordButton } from '@/components/RecordButton';
import { SheetScreen } from '@/components/SheetScreen';
import { Text } from '@/components/Text';
import { formatDuration } from '@/formatting/format-duration';
import { CaptureStartError } from '@/recording/CaptureStartError';
import { LevelMeter } from '@/recording/LevelMeter';
import { STATUS_LABELS } from '@/recording/recorder-state';
import type { SampleCommands, SampleState } from '@/recording/sample-recorder';
import { useSampleRecorder } from '@/recording/use-sample-recorder';
import { CORNER_RADIUS, SCREEN_MARGIN } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { HEADER_MAX_FONT_SCALE } from '@/theme/typography';
import { useIsWindowShort } from '@/theme/use-is-window-short';

import { VoiceprintNameForm } from './VoiceprintNameForm';

/** The saved audio can be slightly shorter than the timer shows. */
const MIN_STOP_DURATION_MS = MIN_VOICEPRINT_SAMPLE_SEC * 1000 + 500;
/** A shorter window needs smaller parts to show both the prompt and the level meter. */
const MIN_REGULAR_WINDOW_HEIGHT = 750;

const READING_PROMPT =
  'Every Thursday morning I walk through the park to the old bridge, where a small shop sells ' +
  'fresh bread and good coffee. If the weather is warm, I usually choose a quiet table outside, ' +
  'watch the boats go by, and enjoy planning the week ahead.';

export function NewVoiceprintScreen() {
  const recorder = useSampleRecorder(MAX_VOICEPRINT_SAMPLE_SEC);
  const { sample, error, startSample } = recorder;
  const [name, setName] = useState('');
  const isCompact = useIsWindowShort(MIN_REGULAR_WINDOW_HEIGHT);
  const sheetProps = {
    title: 'New voiceprint',
    left: <CloseButton />,
  };

  if (error !== null) {
    return (
      <SheetScreen {...sheetProps}>
        <CaptureStartError error={error} onRetry={() => void startSample()} />
      </SheetScreen>
    );
  }
  if (sample && sample.durationSec >= MIN_VOICEPRINT_SAMPLE_SEC) {
    return (
      <SheetScreen {...sheetProps} scrollable>
        <VoiceprintNameForm
          sample={sample}
          name={name}
          onChangeName={setName}
          onRecordAgain={() => void startSample()}
        />
      </SheetScreen>
    );
  }
  return (
    <SheetScreen {...sheetProps} scrollable footer={<SampleControls {...recorder} />}>
      <View style={styles.instructions}>
        {sample && (
          <Banner
            tone="warning"
            message={`The recording stopped before ${MIN_VOICEPRINT_SAMPLE_SEC} seconds. Please try again.`}
          />
        )}
        <ReadingPrompt isCompact={isCompact} />
      </View>
      <LevelMeter
        levels={recorder.levels}
        durationMs={recorder.durationMs}
        height={isCompact ? 48 : 120}
      />
    </SheetScreen>
  );
}

function ReadingPrompt({ isCompact }: { isCompact: boolean }) {
  const { colors } = useTheme();
  return (
    <>
      <Text
        variant="subtitle"
        color="secondaryText"
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        style={styles.centeredText}
      >
        Somewhere quiet, ask the speaker to read this aloud in their normal voice.
      </Text>
      <View style={[styles.promptCard, { backgroundColor: colors.accentTint }]}>
        <Text style={!isCompact && styles.largePromptText}>{READING_PROMPT}</Text>
      </View>
    </>
  );
}

function SampleControls({
  status,
  durationMs,
  startSample,
  stopSample,
}: SampleState & SampleCommands) {
  const isIdle = status === 'idle';
  const isLongEnough = durationMs >= MIN_STOP_DURATION_MS;
  const hintsByStatus = {
    ...STATUS_LABELS,
    idle: `Record ${MIN_VOICEPRINT_SAMPLE_SEC} to ${MAX_VOICEPRINT_SAMPLE_SEC} seconds`,
    recording: isLongEnough ? 'Stop at the end of the text' : 'Keep reading',
  };

  return (
    <View style={styles.controls}>
      <Text variant="timer" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
        {formatDuration(durationMs)}
      </Text>
      <Text
        aria-live="polite"
        variant="subtitle"
        color="secondaryText"
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        style={styles.hint}
      >
        {hintsByStatus[status]}
      </Text>
      {isIdle ? (
        <RecordButton
          form="record"
          accessibilityLabel="Record sample"
          onPress={() => void startSample()}
        />
      ) : (
        <RecordButton
          form="stop"
          accessibilityLabel="Stop sample"
          disabled={status !== 'recording' || !isLongEnough}
          onPress={() => void stopSample()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  instructions: { flexGrow: 1, gap: 14, padding: SCREEN_MARGIN, paddingTop: 4 },
  centeredText: { textAlign: 'center' },
  promptCard: { padding: SCREEN_MARGIN, borderRadius: CORNER_RADIUS },
  largePromptText: { fontSize: 20, lineHeight: 29 },
  controls: { alignItems: 'center', paddingTop: 8, paddingBottom: 20 },
  hint: { marginBottom: 14, textAlign: 'center' },
});
