import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { JobStatus } from '@/jobs/JobStatus';
import type { JobState } from '@/jobs/job-state';
import type { Recording } from '@/storage/schema/recordings';
import { SCREEN_MARGIN } from '@/theme/layout';
import { useIsWindowShort } from '@/theme/use-is-window-short';

interface GenerationNoticeProps {
  recording: Recording;
  /** The transcript version that the current result was made from, if there is a result. */
  resultVersion: number | undefined;
  jobState: JobState | null;
  processingLabel: string;
  onRegenerate: () => void;
}

/** Shows a generation's progress or, for a stale result, the prompt to regenerate it. */
export function GenerationNotice({
  recording,
  resultVersion,
  jobState,
  processingLabel,
  onRegenerate,
}: GenerationNoticeProps) {
  const isWindowShort = useIsWindowShort();
  const canRegenerate = recording.transcriptStatus === 'done';

  if (jobState) {
    return <JobStatus state={jobState} processingLabel={processingLabel} style={styles.notice} />;
  }
  if (resultVersion === undefined || resultVersion === recording.transcriptVersion) {
    return null;
  }
  if (isWindowShort) {
    return (
      <Button
        variant="secondary"
        size="small"
        title="Out of date · Regenerate"
        accessibilityLabel="Out of date. Regenerate"
        disabled={!canRegenerate}
        onPress={onRegenerate}
        style={[styles.notice, styles.compactNotice]}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="history"
      message="Out of date: the transcript has changed."
      action={canRegenerate ? { title: 'Regenerate', onPress: onRegenerate } : undefined}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_MARGIN, marginVertical: 4 },
  compactNotice: { paddingHorizontal: 4 },
});
