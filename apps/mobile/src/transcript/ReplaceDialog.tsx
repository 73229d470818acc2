import { createNameSchema } from '@earmark/contract/text-fields';
import { vocabularyTermSchema } from '@earmark/contract/vocabulary';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '@/components/Checkbox';
import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { showErrorToast, showToast } from '@/components/toast-store';
import { useDialogSubmission } from '@/components/use-dialog-submission';
import { formatCount } from '@/formatting/format-quantity';
import { useLibrary } from '@/storage/use-library';
import { saveVocabularyTerm } from '@/vocabulary/vocabulary-rows';

import {
  countMatches,
  createPhrasePattern,
  replaceInSegment,
  selectMatchingSegments,
} from './replace-phrase';
import { saveSegmentTexts, type SegmentText } from './transcript-edits';

const MAX_REPLACEMENT_LENGTH = 200;
const replacementSchema = createNameSchema('Enter the replacement.', MAX_REPLACEMENT_LENGTH);
const LITERAL_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

interface ReplaceDialogProps {
  recordingId: string;
  segments: SegmentText[];
  initialPhrase: string;
  onClose: () => void;
}

export function ReplaceDialog({
  recordingId,
  segments,
  initialPhrase,
  onClose,
}: ReplaceDialogProps) {
  const { database } = useLibrary();
  const [phrase, setPhrase] = useState(initialPhrase);
  const [replacementText, setReplacementText] = useState('');
  const [matchesWholeWords, setMatchesWholeWords] = useState(true);
  const [addsToVocabulary, setAddsToVocabulary] = useState(false);
  const { isSubmitting, errorMessage, setErrorMessage, submitAction } =
    useDialogSubmission(onClose);
  const pattern = useMemo(
    () => createPhrasePattern(phrase, matchesWholeWords),
    [phrase, matchesWholeWords],
  );
  const matchCount = useMemo(
    () => (pattern ? countMatches(segments, pattern) : 0),
    [segments, pattern],
  );
  const matchCountLabel = formatCount(matchCount, 'match', 'matches');

  async function replaceMatches(phrasePattern: RegExp, replacement: string) {
    const originalTexts = selectMatchingSegments(segments, phrasePattern);
    const replacedTexts = originalTexts.map((segment) =>
      replaceInSegment(segment, phrasePattern, replacement),
    );
    if (addsToVocabulary) {
      await saveVocabularyTerm(database, replacement);
    }
    await saveSegmentTexts(database, recordingId, replacedTexts);
    showToast(`Replaced ${matchCountLabel}`, {
      title: 'Undo',
      onPress: () =>
        void saveSegmentTexts(database, recordingId, originalTexts).catch(showErrorToast),
    });
  }

  function handleSubmit() {
    const schema = addsToVocabulary ? vocabularyTermSchema : replacementSchema;
    const result = schema.safeParse(replacementText);
    setErrorMessage(result.error?.issues[0]?.message ?? null);
    if (result.success && pattern) {
      void submitAction(() => replaceMatches(pattern, result.data));
    }
  }

  return (
    <Dialog
      title="Find and replace"
      message={matchCountLabel}
      closesOnBackdropPress={replacementText === ''}
      onClose={onClose}
      actions={[
        { title: 'Cancel', onPress: onClose },
        {
          title: 'Replace all',
          emphasis: 'primary',
          disabled: matchCount === 0,
          loading: isSubmitting,
          onPress: handleSubmit,
        },
      ]}
    >
      <TextField
        {...LITERAL_INPUT_PROPS}
        autoFocus={initialPhrase === ''}
        label="Find"
        value={phrase}
        onChangeText={setPhrase}
      />
      <TextField
        {...LITERAL_INPUT_PROPS}
        autoFocus={initialPhrase !== ''}
        label="Replace with"
        value={replacementText}
        error={errorMessage}
        onChangeText={setReplacementText}
      />
      <View>
        <ReplaceOption
          label="Whole words only"
          checked={matchesWholeWords}
          onChange={setMatchesWholeWords}
        />
        <ReplaceOption
          label="Add to my vocabulary"
          checked={addsToVocabulary}
          onChange={setAddsToVocabulary}
        />
      </View>
    </Dialog>
  );
}

interface ReplaceOptionProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

function ReplaceOption({ label, ...checkboxProps }: ReplaceOptionProps) {
  return (
    <View style={styles.option}>
      <Checkbox accessibilityLabel={label} {...checkboxProps} />
      <Text
        aria-hidden
        style={styles.optionLabel}
        onPress={() => checkboxProps.onChange(!checkboxProps.checked)}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', marginLeft: -10 },
  optionLabel: { flex: 1, paddingVertical: 11 },
});
