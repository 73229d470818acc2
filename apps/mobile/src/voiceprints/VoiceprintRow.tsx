import { format } from 'date-fns/format';

import { Badge } from '@/components/Badge';
import { FieldError } from '@/components/FieldError';
import { GroupedRow } from '@/components/GroupedRow';
import { IconButton } from '@/components/IconButton';
import { formatJobPhase, type JobState } from '@/jobs/job-state';
import type { Voiceprint } from '@/storage/schema/voiceprints';

interface VoiceprintRowProps {
  voiceprint: Voiceprint;
  syncState: JobState | null;
  onDelete: () => void;
}

export function VoiceprintRow({ voiceprint, syncState, onDelete }: VoiceprintRowProps) {
  const { name, createdAt, sampleSec, isEnrolled, refusalMessage } = voiceprint;
  const enrolmentStatus = refusalMessage ? (
    <FieldError message={refusalMessage} />
  ) : (
    <Badge
      tone="warning"
      title={syncState ? formatJobPhase(syncState, 'Adding') : 'Not in use yet'}
    />
  );

  return (
    <GroupedRow
      icon="person"
      title={name}
      subtitle={`${format(createdAt, 'd MMM yyyy')} · ${Math.round(sampleSec)} s sample`}
      trailing={
        <IconButton
          icon="trash"
          size={20}
          color="secondaryText"
          accessibilityLabel={`Delete ${name}`}
          onPress={onDelete}
        />
      }
    >
      {!isEnrolled && enrolmentStatus}
    </GroupedRow>
  );
}
