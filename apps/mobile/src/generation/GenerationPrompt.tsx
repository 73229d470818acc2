import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/icon-symbols';
import type { Recording } from '@/storage/schema/recordings';

interface GenerationPromptProps {
  recording: Recording;
  icon: IconName;
  title: string;
  message: string;
  buttonTitle: string;
  onGenerate: () => void;
}

/** The empty state of a tab whose content is generated from the transcript. */
export function GenerationPrompt({
  recording,
  icon,
  title,
  message,
  buttonTitle,
  onGenerate,
}: GenerationPromptProps) {
  const hasTranscript = recording.transcriptStatus === 'done';
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={
        hasTranscript ? message : 'This needs a finished transcript. Start from the Transcript tab.'
      }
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
