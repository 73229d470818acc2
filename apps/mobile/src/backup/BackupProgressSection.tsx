import { GroupedRow } from '@/components/GroupedRow';
import { GroupedSection } from '@/components/GroupedSection';
import { ProgressBar } from '@/components/ProgressBar';
import { formatSize } from '@/formatting/format-quantity';

import type { TransferProgress } from './backup-context';
import type { BackupOperation } from './backup-outcome';

const LABELS_BY_OPERATION = {
  backup: { icon: 'export', title: 'Backing up…', cancelTitle: 'Cancel backup' },
  restore: { icon: 'import', title: 'Restoring…', cancelTitle: 'Cancel restore' },
} as const;

interface BackupProgressSectionProps {
  operation: BackupOperation;
  progress: TransferProgress | null;
  onCancel: () => void;
}

export function BackupProgressSection({
  operation,
  progress,
  onCancel,
}: BackupProgressSectionProps) {
  const { icon, title, cancelTitle } = LABELS_BY_OPERATION[operation];
  return (
    <GroupedSection footer="You can leave this screen. Keep Earmark open until it finishes.">
      {progress ? (
        <GroupedRow
          icon={icon}
          title={title}
          subtitle={`${formatSize(progress.completedBytes)} of ${formatSize(progress.totalBytes)}`}
        >
          <ProgressBar
            fraction={progress.completedBytes / progress.totalBytes}
            accessibilityLabel={title}
          />
        </GroupedRow>
      ) : (
        <GroupedRow icon={icon} title={title} loading />
      )}
      <GroupedRow icon="close" title={cancelTitle} destructive onPress={onCancel} />
    </GroupedSection>
  );
}
