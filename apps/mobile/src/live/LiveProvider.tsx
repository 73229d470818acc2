import type { PropsWithChildren } from 'react';

import { useAiEngine } from '@/api/use-ai-engine';
import { showToast } from '@/components/toast-store';
import { getOrCreate } from '@/platform/get-or-create';
import { useServices } from '@/platform/services';
import type { Recorder } from '@/recording/recorder';
import { useRecorder } from '@/recording/use-recorder';
import { useLibrary } from '@/storage/use-library';

import { createLiveController, type LiveController } from './live-controller';
import { LiveContext } from './use-live';

/** A controller lives as long as its recorder, whose capture survives a remount of the app. */
const controllersByRecorder = new WeakMap<Recorder, LiveController>();

export function LiveProvider({ children }: PropsWithChildren) {
  const { pcmRecorder, networkMonitor } = useServices();
  const library = useLibrary();
  const recorder = useRecorder();
  const { openLiveSession } = useAiEngine();
  const controller = getOrCreate(controllersByRecorder, recorder, () =>
    createLiveController({
      library,
      recorder,
      pcmRecorder,
      networkMonitor,
      openLiveSession,
      onSavedWithoutTranscript: () => showToast('Saved as audio only'),
    }),
  );
  return <LiveContext value={controller}>{children}</LiveContext>;
}
