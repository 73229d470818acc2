import { type ReactNode, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { useAiEngine } from '@/api/use-ai-engine';
import { useCapabilities } from '@/api/use-capabilities';
import { useServices } from '@/platform/services';
import { useLibrary } from '@/storage/use-library';

import type { JobHandlers } from './job-handler';
import { createJobQueue } from './job-queue';
import { JobQueueContext } from './use-job-state';

interface JobQueueProviderProps {
  handlers: JobHandlers;
  children: ReactNode;
}

export function JobQueueProvider({ handlers, children }: JobQueueProviderProps) {
  const library = useLibrary();
  const aiEngine = useAiEngine();
  const { networkMonitor } = useServices();
  const queue = useMemo(
    () => createJobQueue({ library, aiEngine, networkMonitor, handlers }),
    [library, aiEngine, networkMonitor, handlers],
  );

  // Stores the server's languages while it is reachable, so that a job can be queued offline.
  useCapabilities();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      queue.setInForeground(appState === 'active'),
    );
    queue.start();
    return () => {
      queue.stop();
      subscription.remove();
    };
  }, [queue]);

  return <JobQueueContext value={queue}>{children}</JobQueueContext>;
}
