import { GroupedRow } from '@/components/GroupedRow';
import { GroupedSection } from '@/components/GroupedSection';
import { ProgressBar } from '@/components/ProgressBar';
import { formatCount, formatSize } from '@/formatting/format-quantity';
import type { DeviceFile } from '@/platform/device-link';

import { getBaseName } from './device-file-rules';
import type { SyncState } from './sync-state';
import { getOverallProgress } from './sync-summary';

const VISIBLE_FILE_COUNT = 5;

interface SyncProgressProps {
  syncState: SyncState;
  onCancel: () => void;
}

export function SyncProgress({ syncState, onCancel }: SyncProgressProps) {
  const { newFiles, fileIndex } = syncState;
  const firstIndex = Math.max(0, Math.min(fileIndex - 1, newFiles.length - VISIBLE_FILE_COUNT));
  const visibleFiles = newFiles.slice(firstIndex, firstIndex + VISIBLE_FILE_COUNT);
  const hiddenCount = newFiles.length - firstIndex - visibleFiles.length;

  return (
    <>
      <GroupedSection footer="You can leave this screen. Keep Earmark open until the sync ends.">
        <OverallProgressRow syncState={syncState} />
        <GroupedRow icon="close" title="Cancel sync" destructive onPress={onCancel} />
      </GroupedSection>
      {visibleFiles.length > 0 && (
        <GroupedSection
          header="Files"
          footer={hiddenCount > 0 ? `${formatCount(hiddenCount, 'more file')} waiting.` : undefined}
        >
          {visibleFiles.map((file, offset) => (
            <FileProgressRow
              key={file.name}
              file={file}
              index={firstIndex + offset}
              syncState={syncState}
            />
          ))}
        </GroupedSection>
      )}
    </>
  );
}

function OverallProgressRow({ syncState }: { syncState: SyncState }) {
  const { phase, newFiles, fileIndex } = syncState;
  if (phase !== 'downloading') {
    const title = phase === 'connecting' ? 'Connecting…' : 'Looking for new files…';
    return <GroupedRow icon="sync" title={title} loading />;
  }
  const { completedBytes, totalBytes } = getOverallProgress(syncState);
  return (
    <GroupedRow
      icon="sync"
      title={`Syncing file ${fileIndex + 1} of ${newFiles.length}`}
      subtitle={`${formatSize(completedBytes)} of ${formatSize(totalBytes)}`}
    >
      <ProgressBar fraction={completedBytes / totalBytes} accessibilityLabel="Sync progress" />
    </GroupedRow>
  );
}

interface FileProgressRowProps {
  file: DeviceFile;
  index: number;
  syncState: SyncState;
}

function FileProgressRow({ file, index, syncState }: FileProgressRowProps) {
  const title = getBaseName(file);
  if (index > syncState.fileIndex) {
    return <GroupedRow icon="clock" title={title} value="Waiting" />;
  }
  if (syncState.failures.some((failure) => failure.file === file)) {
    return <GroupedRow icon="error" title={title} value="Failed" destructive />;
  }
  if (index < syncState.fileIndex) {
    return <GroupedRow icon="checkCircle" title={title} value="Imported" />;
  }
  const fraction = syncState.fileReceivedBytes / file.sizeBytes;
  return (
    <GroupedRow icon="arrowDown" title={title} value={`${Math.floor(fraction * 100)}%`}>
      <ProgressBar fraction={fraction} accessibilityLabel={`Progress of ${title}`} />
    </GroupedRow>
  );
}
