import { router } from 'expo-router';

import { GroupedRow } from '@/components/GroupedRow';
import { GroupedSection } from '@/components/GroupedSection';
import { Icon } from '@/components/Icon';
import { formatCount } from '@/formatting/format-quantity';

import { getBaseName } from './device-file-rules';
import type { SyncState } from './sync-state';
import { formatSyncOutcome } from './sync-summary';

const VISIBLE_FAILURE_COUNT = 20;

export function SyncOutcome({ syncState }: { syncState: SyncState }) {
  const { phase, importedCount, failures, unreadableEntryCount } = syncState;
  const { title, detail } = formatSyncOutcome(syncState);
  const isComplete = phase === 'finished' && failures.length === 0 && unreadableEntryCount === 0;
  const hiddenFailureCount = failures.length - VISIBLE_FAILURE_COUNT;
  const warningIcon = <Icon name="warning" color="warning" />;
  const errorIcon = <Icon name="error" color="destructive" />;

  return (
    <GroupedSection>
      <GroupedRow
        leading={isComplete ? <Icon name="checkCircle" color="success" /> : warningIcon}
        title={title}
        subtitle={detail}
      />
      {failures.slice(0, VISIBLE_FAILURE_COUNT).map(({ file, message }) => (
        <GroupedRow
          key={file.name}
          leading={errorIcon}
          title={getBaseName(file)}
          subtitle={message}
        />
      ))}
      {hiddenFailureCount > 0 && (
        <GroupedRow
          leading={errorIcon}
          title={`${formatCount(hiddenFailureCount, 'more file')} failed`}
        />
      )}
      {unreadableEntryCount > 0 && (
        <GroupedRow
          leading={errorIcon}
          title={`${formatCount(unreadableEntryCount, 'item')} on the recorder couldn't be read`}
          subtitle="Check its memory card before you erase it."
        />
      )}
      {importedCount > 0 && (
        <GroupedRow
          icon="folder"
          title="Show in Files"
          chevron
          onPress={() => router.dismissTo('/')}
        />
      )}
    </GroupedSection>
  );
}
