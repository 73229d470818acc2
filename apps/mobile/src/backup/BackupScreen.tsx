import { useStore } from 'zustand';

import { GroupedRow } from '@/components/GroupedRow';
import { GroupedSection } from '@/components/GroupedSection';
import { Screen } from '@/components/Screen';
import { showErrorToast } from '@/components/toast-store';
import { formatSize } from '@/formatting/format-quantity';
import { useForegroundStore } from '@/platform/use-foreground-store';
import { recordings } from '@/storage/schema/recordings';
import { segments } from '@/storage/schema/transcripts';
import { useLibraryQuery } from '@/storage/use-library-query';

import { estimateBackupSizeBytes } from './backup-file';
import { BackupOutcomeSection } from './BackupOutcomeSection';
import { BackupProgressSection } from './BackupProgressSection';
import { useBackupController } from './use-backup-controller';

/** Separate from the screen, so that a progress update renders only this section. */
function BackupStatus() {
  const controller = useBackupController();
  const { operation, progress, outcome } = useForegroundStore(controller.store, (state) => state);
  if (operation) {
    return (
      <BackupProgressSection
        operation={operation}
        progress={progress}
        onCancel={() => controller.cancelOperation()}
      />
    );
  }
  return outcome && <BackupOutcomeSection outcome={outcome} />;
}

export function BackupScreen() {
  const controller = useBackupController();
  const isRunning = useStore(controller.store, ({ operation }) => operation !== null);
  const { data: sizeBytes } = useLibraryQuery({
    key: ['backupSize'],
    tables: [recordings, segments],
    load: estimateBackupSizeBytes,
  });

  return (
    <Screen title="Backup" background="grouped">
      <BackupStatus />
      <GroupedSection footer="Saves your audio, transcripts, summaries and voiceprints as one file, in a folder that you choose. The file isn't encrypted, so keep it somewhere private, and off this phone.">
        <GroupedRow
          icon="export"
          title="Back up library"
          value={sizeBytes ? `About ${formatSize(sizeBytes)}` : undefined}
          chevron
          disabled={isRunning}
          onPress={() => void controller.startOperation('backup').catch(showErrorToast)}
        />
      </GroupedSection>
      <GroupedSection footer="Adds what this phone doesn't have yet. Recordings that are already here keep your latest changes.">
        <GroupedRow
          icon="import"
          title="Restore"
          chevron
          disabled={isRunning}
          onPress={() => void controller.startOperation('restore').catch(showErrorToast)}
        />
      </GroupedSection>
    </Screen>
  );
}
