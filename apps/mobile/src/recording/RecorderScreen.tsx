import { router } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CloseButton } from '@/components/CloseButton';
import { HeaderButton } from '@/components/HeaderButton';
import { navigateBack } from '@/components/navigate-back';
import { SheetScreen } from '@/components/SheetScreen';
import { useServices } from '@/platform/services';

import { CaptureControls } from './CaptureControls';
import { CaptureMeter } from './CaptureMeter';
import { CaptureStartError } from './CaptureStartError';
import { CaptureTimer } from './CaptureTimer';
import { CaptureWarnings } from './CaptureWarnings';
import type { RecorderState } from './recorder-state';
import { useRecorder, useRecorderState } from './use-recorder';

/** The space for the header, one warning, the timer and the controls. */
const RESERVED_HEIGHT = 440;
const MIN_METER_HEIGHT = 96;
const MAX_METER_HEIGHT = 340;

/** Leaves the sheet when a save ends, whether the user, a limit or the system stopped the capture. */
function navigateAfterSave(state: RecorderState, previousState: RecorderState): void {
  if (previousState.status !== 'saving' || state.status !== 'idle') {
    return;
  }
  if (state.savedRecordingId) {
    router.replace({ pathname: '/recording/[id]', params: { id: state.savedRecordingId } });
  } else {
    navigateBack();
  }
}

/** Starts a recording in `folderId` when it opens, unless a capture is already running. */
export function RecorderScreen({ folderId }: { folderId?: string }) {
  const { audioCapture } = useServices();
  const recorder = useRecorder();
  const title = useRecorderState((state) => state.recording?.title ?? 'New recording');
  const { height: windowHeight } = useWindowDimensions();
  const availableHeight = Math.max(MIN_METER_HEIGHT, windowHeight - RESERVED_HEIGHT);
  const [startError, setStartError] = useState<unknown>(null);

  const startIfIdle = useCallback(() => {
    if (recorder.store.getState().status === 'idle') {
      recorder
        .startRecording({ source: 'phone', capture: audioCapture, folderId })
        .catch(setStartError);
    }
  }, [recorder, audioCapture, folderId]);

  useEffect(startIfIdle, [startIfIdle]);
  useEffect(() => recorder.store.subscribe(navigateAfterSave), [recorder]);

  function retryStart() {
    setStartError(null);
    startIfIdle();
  }

  if (startError !== null) {
    return (
      <SheetScreen title={title} left={<CloseButton />}>
        <CaptureStartError error={startError} onRetry={retryStart} />
      </SheetScreen>
    );
  }
  return (
    <SheetScreen
      scrollable
      title={title}
      left={
        <HeaderButton
          icon="chevronDown"
          color="text"
          accessibilityLabel="Hide recorder"
          onPress={navigateBack}
        />
      }
      footer={
        <View style={styles.footer}>
          <CaptureTimer />
          <CaptureControls opensSavedRecording={false} />
        </View>
      }
    >
      <View style={styles.content}>
        <CaptureWarnings />
        <CaptureMeter height={Math.min(MAX_METER_HEIGHT, availableHeight)} />
      </View>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 16, paddingVertical: 8 },
  footer: { gap: 28, paddingTop: 8, paddingBottom: 20 },
});
