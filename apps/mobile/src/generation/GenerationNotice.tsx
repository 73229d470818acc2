import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { JobStatus } from '@/jobs/JobStatus';
import type { JobState } from '@/jobs/job-state';
import type { Recording } from '@/storage/schema/recordings';
import { SCREEN_MARGIN } from '@/theme/layout';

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
  if (jobState) {
    return <JobStatus state={jobState} processingLabel={processingLabel} style={styles.notice} />;
  }
  if (resultVersion === undefined || resultVersion === recording.transcriptVersion) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="history"
      message="Out of date: the transcript has changed."
      action={
        recording.transcriptStatus === 'done'
          ? { title: 'Regenerate', onPress: onRegenerate }
          : undefined
      }
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_MARGIN, marginVertical: 4 },
});
