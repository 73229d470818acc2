import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast-store';
import { useToneColors } from '@/components/tones';
import { CORNER_RADIUS } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { CONTROL_MAX_FONT_SCALE } from '@/theme/typography';

import { formatJobPhase, type JobState } from './job-state';
import { useJobQueue } from './use-job-state';

const ACTIVE_APPEARANCE = { tone: 'accent', icon: null } as const;
const PHASE_APPEARANCES = {
  queued: { tone: 'neutral', icon: 'clock' },
  waitingForNetwork: { tone: 'warning', icon: 'offline' },
  uploading: ACTIVE_APPEARANCE,
  processing: ACTIVE_APPEARANCE,
  retrying: ACTIVE_APPEARANCE,
  failed: { tone: 'destructive', icon: 'error' },
} as const;

interface JobStatusProps {
  state: JobState;
  /** Names the server's work, for example "Transcribing". */
  processingLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows a job's progress with Cancel, or its failure with Dismiss and Retry. */
export function JobStatus({ state, processingLabel, style }: JobStatusProps) {
  const { colors } = useTheme();
  const { cancelJob, retryJob } = useJobQueue();
  const { tone, icon } = PHASE_APPEARANCES[state.phase];
  const { foreground, backgroundColor } = useToneColors(tone);
  const isFailed = state.phase === 'failed';

  function renderAction(title: string, updateJob: (jobId: string) => Promise<void>) {
    function handlePress() {
      updateJob(state.jobId).catch(showErrorToast);
    }
    return (
      <Button
        title={title}
        accessibilityLabel={title}
        variant="plain"
        size="small"
        onPress={handlePress}
      />
    );
  }

  return (
    <View style={[styles.card, { backgroundColor }, style]}>
      <View style={[styles.content, isFailed && styles.failedContent]}>
        {icon ? (
          <Icon name={icon} size={20} color={foreground} />
        ) : (
          <ActivityIndicator aria-hidden color={colors.accent} />
        )}
        <View style={styles.description}>
          <Text
            role={isFailed ? 'alert' : 'status'}
            variant="subtitle"
            tabular
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          >
            {state.errorMessage ?? formatJobPhase(state, processingLabel)}
          </Text>
          {state.fraction !== undefined && (
            <ProgressBar fraction={state.fraction} accessibilityLabel="Progress" />
          )}
        </View>
      </View>
      <View style={styles.actions}>
        {renderAction(isFailed ? 'Dismiss' : 'Cancel', cancelJob)}
        {isFailed && renderAction('Retry', retryJob)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: CORNER_RADIUS,
  },
  content: { flexGrow: 1, flexBasis: 160, flexDirection: 'row', alignItems: 'center', padding: 12 },
  failedContent: { flexBasis: '100%', paddingBottom: 0 },
  description: { flex: 1, gap: 6, marginLeft: 10 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
