import { type PropsWithChildren, useState } from 'react';

import { useAiEngine } from '@/api/use-ai-engine';
import { showToast } from '@/components/toast-store';
import { useServices } from '@/platform/services';
import { useRecorder } from '@/recording/use-recorder';
import { useLibrary } from '@/storage/use-library';

import { createLiveController } from './live-controller';
import { LiveContext } from './use-live';

/** Keeps a live recording running while the user visits other screens. */
export function LiveProvider({ children }: PropsWithChildren) {
  const { pcmRecorder, networkMonitor } = useServices();
  const library = useLibrary();
  const recorder = useRecorder();
  const { openLiveSession } = useAiEngine();
  const [controller] = useState(() =>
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
