import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/icon-symbols';

import type { JobState } from './job-state';

interface PendingResultProps {
  icon: IconName;
  title: string;
  jobPhase: JobState['phase'] | undefined;
}

function getPendingMessage(jobPhase: JobState['phase'] | undefined): string {
  switch (jobPhase) {
    case 'waitingForNetwork':
      return "It carries on by itself when you're connected again.";
    case 'uploading':
      return 'The upload continues while Earmark is open, and resumes if it is interrupted.';
    default:
      return 'You can leave this screen. It will be here when it is ready.';
  }
}

/** Fills a tab while a job creates its first content. */
export function PendingResult({ icon, title, jobPhase }: PendingResultProps) {
  return <EmptyState icon={icon} title={title} message={getPendingMessage(jobPhase)} />;
}
