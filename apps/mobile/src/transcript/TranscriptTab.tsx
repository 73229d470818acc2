import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/error-messages';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import type { JobState } from '@/jobs/job-state';
import { JobStatus } from '@/jobs/JobStatus';
import { PendingResult } from '@/jobs/PendingResult';
import { useJobState } from '@/jobs/use-job-state';
import type { Recording } from '@/storage/schema/recordings';
import { SCREEN_MARGIN } from '@/theme/layout';

import { hasTranscript, isTranscriptionPending } from './request-transcription';
import { TranscribePrompt } from './TranscribePrompt';
import { Transcript, type TranscriptMode } from './Transcript';
import { useSegments } from './use-segments';

interface TranscriptTabProps {
  recording: Recording;
  /** The segment to open at. */
  segmentId?: string;
  /** A search query to highlight. */
  query?: string;
  mode: TranscriptMode;
  onChangeMode: (mode: TranscriptMode) => void;
}

export function TranscriptTab(props: TranscriptTabProps) {
  const jobState = useJobState('transcription', props.recording.id);
  return (
    <View style={styles.tab}>
      {jobState && (
        <JobStatus state={jobState} processingLabel="Transcribing" style={styles.status} />
      )}
      <TabContent {...props} jobPhase={jobState?.phase} />
    </View>
  );
}

function TabContent({ jobPhase, ...props }: TranscriptTabProps & { jobPhase?: JobState['phase'] }) {
  const { recording, segmentId } = props;
  const { data: segments = [], error, isFetching, refetch } = useSegments(recording.id);

  if (error) {
    return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
  }
  if (segments.length > 0) {
    // A new transcript would replace, without asking, any edit made while its job exists.
    return <Transcript key={segmentId} {...props} segments={segments} isEditable={!jobPhase} />;
  }
  if (isTranscriptionPending(recording)) {
    return <PendingResult icon="transcript" title="Transcript on its way" jobPhase={jobPhase} />;
  }
  if (isFetching && hasTranscript(recording)) {
    return <LoadingState />;
  }
  return <TranscribePrompt recording={recording} />;
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  status: { marginHorizontal: SCREEN_MARGIN, marginVertical: 6 },
});
