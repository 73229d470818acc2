import type { ReactNode } from 'react';

import { BackupProvider } from '@/backup/BackupProvider';
import { DevicesProvider } from '@/devices/DevicesProvider';
import { RecycleBinProvider } from '@/files/RecycleBinProvider';
import { JobQueueProvider } from '@/jobs/JobQueueProvider';
import { LiveProvider } from '@/live/LiveProvider';
import { PlayerProvider } from '@/playback/PlayerProvider';
import { RecorderProvider } from '@/recording/RecorderProvider';
import { VoiceprintSyncProvider } from '@/voiceprints/VoiceprintSyncProvider';

import { JOB_HANDLERS } from './job-handlers';

/** Mounts the work that continues while the user moves between screens. */
export function FeatureProviders({ children }: { children: ReactNode }) {
  return (
    <RecorderProvider>
      <LiveProvider>
        <PlayerProvider>
          <JobQueueProvider handlers={JOB_HANDLERS}>
            <VoiceprintSyncProvider>
              <RecycleBinProvider>
                <DevicesProvider>
                  <BackupProvider>{children}</BackupProvider>
                </DevicesProvider>
              </RecycleBinProvider>
            </VoiceprintSyncProvider>
          </JobQueueProvider>
        </PlayerProvider>
      </LiveProvider>
    </RecorderProvider>
  );
}
