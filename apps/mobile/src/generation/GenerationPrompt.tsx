import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/icon-symbols';
import { LoadingState } from '@/components/LoadingState';
import type { JobState } from '@/jobs/job-state';
import { PendingResult } from '@/jobs/PendingResult';
import type { Recording } from '@/storage/schema/recordings';
import { isTranscriptionPending } from '@/transcript/request-transcription';

interface GenerationPromptProps {
  recording: Recording;
  jobState: JobState | null;
  /** True while the tab reads its result, which a job may have just saved. */
  isLoading: boolean;
  icon: IconName;
  title: string;
  pendingTitle: string;
  message: string;
  buttonTitle: string;
  onGenerate: () => void;
}

/** The empty state of a tab whose content is generated from the transcript. */
export function GenerationPrompt({
  recording,
  jobState,
  isLoading,
  icon,
  title,
  pendingTitle,
  message,
  buttonTitle,
  onGenerate,
}: GenerationPromptProps) {
  if (jobState && jobState.phase !== 'failed') {
    return <PendingResult icon={icon} title={pendingTitle} jobPhase={jobState.phase} />;
  }
  if (isLoading) {
    return <LoadingState />;
  }

  const hasTranscript = recording.transcriptStatus === 'done';
  const missingTranscriptMessage = isTranscriptionPending(recording)
    ? 'This needs a finished transcript, which is on its way.'
    : 'This needs a finished transcript. Start from the Transcript tab.';
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={hasTranscript ? message : missingTranscriptMessage}
    >
      <Button
        title={buttonTitle}
        accessibilityLabel={buttonTitle}
        disabled={!hasTranscript}
        onPress={onGenerate}
      />
    </EmptyState>
  );
}
