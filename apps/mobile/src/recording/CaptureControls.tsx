import { StyleSheet, View } from 'react-native';

import { playHaptic } from '@/components/haptics';
import { HeaderButton } from '@/components/HeaderButton';
import { RecordButton } from '@/components/RecordButton';
import { showErrorToast } from '@/components/toast-store';
import { openRecording } from '@/recording-detail/open-recording';

import { isCaptureOpen } from './recorder-state';
import { useRecorder, useRecorderState } from './use-recorder';

interface CaptureControlsProps {
  /** False for a screen that navigates by itself when the capture ends. */
  opensSavedRecording?: boolean;
}

function showCommandFeedback(command: Promise<void>): void {
  playHaptic('selection');
  command.catch(showErrorToast);
}

export function CaptureControls({ opensSavedRecording = true }: CaptureControlsProps) {
  const recorder = useRecorder();
  const status = useRecorderState((state) => state.status);
  const isDisabled = !isCaptureOpen(status);
  const isPaused = status === 'paused';

  async function stopRecording() {
    const recording = await recorder.stopRecording();
    if (recording && opensSavedRecording) {
      openRecording({ id: recording.id });
    }
  }

  return (
    <View style={styles.controls}>
      <HeaderButton
        icon="bookmarkAdd"
        accessibilityLabel="Add bookmark"
        disabled={isDisabled}
        onPress={() => showCommandFeedback(recorder.addBookmark())}
      />
      <RecordButton
        form="stop"
        accessibilityLabel="Stop recording"
        disabled={isDisabled}
        onPress={() => void stopRecording()}
      />
      <HeaderButton
        icon={isPaused ? 'microphone' : 'pause'}
        filled={isPaused}
        accessibilityLabel={isPaused ? 'Resume recording' : 'Pause recording'}
        disabled={isDisabled}
        onPress={() =>
          showCommandFeedback(isPaused ? recorder.resumeRecording() : recorder.pauseRecording())
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 36 },
});
