import type { PropsWithChildren } from 'react';

import type { ApiConnection } from '@/api/api-client';
import { useAiEngine } from '@/api/use-ai-engine';
import { useApiConnection } from '@/api/use-api-connection';
import { showToast } from '@/components/toast-store';
import { getOrCreate } from '@/platform/get-or-create';
import { useServices } from '@/platform/services';
import { useRecorder } from '@/recording/use-recorder';
import { useLibrary } from '@/storage/use-library';

import { createLiveController, type LiveController } from './live-controller';
import { LiveContext } from './use-live';

/** A controller lasts for one sign-in, because a capture survives a remount of the app. */
const controllersByConnection = new WeakMap<ApiConnection, LiveController>();

export function LiveProvider({ children }: PropsWithChildren) {
  const { pcmRecorder, networkMonitor } = useServices();
  const library = useLibrary();
  const recorder = useRecorder();
  const { openLiveSession } = useAiEngine();
  const connection = useApiConnection();
  const controller = getOrCreate(controllersByConnection, connection, () =>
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
