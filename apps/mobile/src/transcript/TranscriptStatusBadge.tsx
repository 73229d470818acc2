import { Badge } from '@/components/Badge';
import { formatJobPhase } from '@/jobs/job-state';
import { useJobState } from '@/jobs/use-job-state';
import type { Recording } from '@/storage/schema/recordings';

interface TranscriptStatusBadgeProps {
  recording: Pick<Recording, 'id' | 'transcriptStatus'>;
}

export function TranscriptStatusBadge({ recording }: TranscriptStatusBadgeProps) {
  const jobState = useJobState('transcription', recording.id);

  if (jobState === null) {
    return recording.transcriptStatus === 'done' && <Badge title="Transcribed" icon="transcript" />;
  }
  if (jobState.phase === 'failed') {
    return <Badge title="Transcription failed" tone="destructive" icon="error" />;
  }
  const title = formatJobPhase(jobState, 'Transcribing');
  return jobState.phase === 'waitingForNetwork' ? (
    <Badge title={title} tone="warning" icon="offline" />
  ) : (
    <Badge title={title} tone="accent" />
  );
}
