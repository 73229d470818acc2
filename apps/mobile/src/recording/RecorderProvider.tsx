import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { type Services, useServices } from '@/platform/services';
import type { Library } from '@/storage/library';
import { useLibrary } from '@/storage/use-library';
import { transcribeIfAutomatic } from '@/transcript/transcribe-if-automatic';

import { logFailure } from './log-failure';
import { createMicrophone } from './microphone';
import { createRecorder, type Recorder } from './recorder';
import { RecorderNoticeDialog } from './RecorderNoticeDialog';
import { SOURCE_RETENTION_MS } from './recover-captures';
import { connectSystemIndicators } from './system-indicators';
import { RecorderContext } from './use-recorder';

const CLEANUP_DELAY_MS = SOURCE_RETENTION_MS + 15_000;

function createControllers(services: Services, library: Library) {
  const microphone = createMicrophone(services);
  const recorder = createRecorder({
    library,
    microphone,
    battery: services.battery,
    onSaved: (recording) => transcribeIfAutomatic(library, recording.id),
  });
  connectSystemIndicators(recorder.store, services);
  return { microphone, recorder };
}

function startRecovery(recorder: Recorder): void {
  void logFailure('Recovering recordings', recorder.recoverRecordings());
}

export function RecorderProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const library = useLibrary();
  const [controllers] = useState(() => createControllers(services, library));
  const { recorder } = controllers;
  const { lockScreenTimer } = services;
  const savedRecordingId = useStore(recorder.store, (state) => state.savedRecordingId);

  useEffect(() => {
    void logFailure('Hiding a stale lock-screen timer', lockScreenTimer.hideTimer());
    startRecovery(recorder);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        startRecovery(recorder);
      }
    });
    return () => {
      // A sign-out or a 401 unmounts the provider. The library stays open for this save.
      void recorder.stopRecording();
      subscription.remove();
    };
  }, [recorder, lockScreenTimer]);

  // Deletes the sources of the latest save once their retention has passed.
  useEffect(() => {
    const timeoutId = setTimeout(() => startRecovery(recorder), CLEANUP_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [recorder, savedRecordingId]);

  return (
    <RecorderContext value={controllers}>
      {children}
      <RecorderNoticeDialog />
    </RecorderContext>
  );
}
