import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { formatCount } from '@/formatting/format-quantity';
import type { Recording } from '@/storage/schema/recordings';

import { ListRow } from './ListRow';
import { RecordingDescription } from './RecordingDescription';
import { getDaysUntilPurge } from './recycle-bin';

const WARNING_DAY_COUNT = 3;

interface DeletedRecordingRowProps {
  recording: Recording;
  now: Date;
  onShowActions: () => void;
}

export function DeletedRecordingRow({ recording, now, onShowActions }: DeletedRecordingRowProps) {
  const dayCount = getDaysUntilPurge(recording.deletedAt ?? now, now);
  return (
    <ListRow
      onPress={onShowActions}
      buttons={
        <IconButton
          icon="more"
          color="secondaryText"
          accessibilityLabel={`Actions for ${recording.title}`}
          onPress={onShowActions}
        />
      }
    >
      <RecordingDescription recording={recording}>
        <Badge
          title={`${formatCount(dayCount, 'day')} left`}
          tone={dayCount <= WARNING_DAY_COUNT ? 'warning' : 'neutral'}
        />
      </RecordingDescription>
    </ListRow>
  );
}
