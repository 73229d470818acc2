import { StyleSheet, View } from 'react-native';

import { showActionSheet } from '@/components/action-sheet-store';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast-store';
import { JobStatus } from '@/jobs/JobStatus';
import { useJobState } from '@/jobs/use-job-state';
import { useLibrary } from '@/storage/use-library';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '@/theme/layout';

import { requestAnswer } from './answer-job';
import { type AnswerWithReferences, deleteAnswer } from './answer-rows';
import { ReferenceCard } from './ReferenceCard';

/** The capture group puts each marker at an odd index of the split text. */
const MARKER_PATTERN = /(\[\d+\])/;

interface AnswerCardProps {
  answer: AnswerWithReferences;
  /** True while `answer` is read again, as it is when its job has saved the text. */
  isReloading: boolean;
}

export function AnswerCard({ answer, isReloading }: AnswerCardProps) {
  const { database } = useLibrary();
  const jobState = useJobState('answer', answer.id);
  const { question, text, references } = answer;

  function showMenu() {
    showActionSheet({
      title: question,
      actions: [
        {
          title: 'Delete',
          icon: 'trash',
          destructive: true,
          onPress: () => void deleteAnswer(database, answer.id).catch(showErrorToast),
        },
      ],
    });
  }

  return (
    <View style={styles.card}>
      <View style={styles.questionRow}>
        <Text role="heading" variant="headline" style={styles.question}>
          {question}
        </Text>
        {!jobState && (
          <IconButton
            icon="more"
            color="secondaryText"
            accessibilityLabel={`Options for ${question}`}
            onPress={showMenu}
          />
        )}
      </View>
      {jobState && <JobStatus state={jobState} processingLabel="Looking through your recordings" />}
      {!jobState && !isReloading && text === null && (
        <Banner
          tone="neutral"
          message="Not answered yet."
          action={{
            title: 'Ask again',
            onPress: () => void requestAnswer(database, answer).catch(showErrorToast),
          }}
        />
      )}
      {text !== null && (
        <Text selectable color={references.length > 0 ? 'text' : 'secondaryText'}>
          {text.split(MARKER_PATTERN).map((part, index) =>
            index % 2 === 0 ? (
              part
            ) : (
              <Text key={index} variant="label" color="accent">
                {part}
              </Text>
            ),
          )}
        </Text>
      )}
      {references.map((reference) => (
        <ReferenceCard key={reference.number} reference={reference} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 16 },
  questionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    marginRight: -10,
    marginBottom: -6,
  },
  question: { flex: 1 },
});
