import { GroupedRow } from '@/components/GroupedRow';
import { GroupedSection } from '@/components/GroupedSection';
import { Icon } from '@/components/Icon';
import { useAnnouncement } from '@/components/use-announcement';

import type { BackupOutcome } from './backup-outcome';

export function BackupOutcomeSection({ outcome }: { outcome: BackupOutcome }) {
  const statusIcon = outcome.isSuccessful ? (
    <Icon name="checkCircle" color="success" />
  ) : (
    <Icon name="warning" color="warning" />
  );
  useAnnouncement(outcome.title);

  return (
    <GroupedSection>
      <GroupedRow leading={statusIcon} title={outcome.title} subtitle={outcome.detail} />
      {outcome.notices.map(({ title, detail }) => (
        <GroupedRow
          key={title}
          leading={<Icon name="info" color="warning" />}
          title={title}
          subtitle={detail}
        />
      ))}
    </GroupedSection>
  );
}
