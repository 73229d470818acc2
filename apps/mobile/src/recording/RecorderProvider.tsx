import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { SessionManager } from '@/account/session-manager';
import { useSessionManager } from '@/account/use-session';
import { getOrCreate } from '@/platform/get-or-create';
import { logFailure } from '@/platform/log-failure';
import { type Services, useServices } from '@/platform/services';
import type { Library } from '@/storage/library';
import { useLibrary } from '@/storage/use-library';
import { transcribeIfAutomatic } from '@/transcript/transcribe-if-automatic';

import { createMicrophone } from './microphone';
import { createRecorder, type Recorder } from './recorder';
import { RecorderNoticeDialog } from './RecorderNoticeDialog';
import { SOURCE_RETENTION_MS } from './recover-captures';
import { connectSystemIndicators } from './system-indicators';
import { RecorderContext } from './use-recorder';

const CLEANUP_DELAY_MS = SOURCE_RETENTION_MS + 15_000;

/**
 * A capture outlives its provider: Android unmounts the app, but keeps its process, when the user
 * swipes it away or changes a system setting such as the font size.
 */
const controllersByLibrary = new WeakMap<Library, ReturnType<typeof createControllers>>();

function createControllers(services: Services, library: Library, sessionManager: SessionManager) {
  const microphone = createMicrophone(services);
  const recorder = createRecorder({
    library,
    microphone,
    battery: services.battery,
    onSaved: (recording) => transcribeIfAutomatic(library, recording.id),
  });
  void logFailure('Hiding a stale lock-screen timer', services.lockScreenTimer.hideTimer());
  connectSystemIndicators(recorder.store, services);
  sessionManager.store.subscribe(({ status }) => {
    // The library stays open for this save.
    if (status === 'signedOut') {
      void recorder.stopRecording();
    }
  });
  return { microphone, recorder };
}

function startRecovery(recorder: Recorder): void {
  void logFailure('Recovering recordings', recorder.recoverRecordings());
}

export function RecorderProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const library = useLibrary();
  const sessionManager = useSessionManager();
  const controllers = getOrCreate(controllersByLibrary, library, () =>
    createControllers(services, library, sessionManager),
  );
  const { recorder } = controllers;
  const savedRecordingId = useStore(recorder.store, (state) => state.savedRecordingId);

  useEffect(() => {
    startRecovery(recorder);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        startRecovery(recorder);
      }
    });
    return () => subscription.remove();
  }, [recorder]);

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
