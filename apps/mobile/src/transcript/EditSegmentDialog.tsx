import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Dialog } from '@/components/Dialog';
import { FieldError } from '@/components/FieldError';
import { TextField } from '@/components/TextField';
import { useDialogSubmission } from '@/components/use-dialog-submission';
import { useLibrary } from '@/storage/use-library';
import { offerCorrectedTerm } from '@/vocabulary/offer-corrected-term';

import type { TranscriptSegment } from './segment-rows';
import { SpeakerField } from './SpeakerField';
import { editSegment, type SegmentEdit, segmentEditSchema } from './transcript-edits';

interface EditSegmentDialogProps {
  segment: TranscriptSegment;
  speakerLabels: string[];
  onClose: () => void;
}

export function EditSegmentDialog({ segment, speakerLabels, onClose }: EditSegmentDialogProps) {
  const { database } = useLibrary();
  const [draft, setDraft] = useState<SegmentEdit>(segment);
  const [fieldErrors, setFieldErrors] = useState<Partial<Record<keyof SegmentEdit, string[]>>>({});
  const { isSubmitting, errorMessage, submitAction } = useDialogSubmission(onClose);

  function getFieldProps(fieldName: keyof SegmentEdit) {
    return {
      value: draft[fieldName] ?? '',
      error: fieldErrors[fieldName]?.[0],
      onChangeText: (value: string) => {
        setDraft((currentDraft) => ({ ...currentDraft, [fieldName]: value }));
        setFieldErrors({});
      },
    };
  }

  function handleSave() {
    const translatedText = segment.translatedText ? draft.translatedText : null;
    const result = segmentEditSchema.safeParse({ ...draft, translatedText });
    if (!result.success) {
      setFieldErrors(z.flattenError(result.error).fieldErrors);
      return;
    }
    void submitAction(async () => {
      await editSegment(database, segment, result.data);
      await offerCorrectedTerm(database, segment.text, result.data.text);
    });
  }

  return (
    <Dialog
      title="Edit line"
      closesOnBackdropPress={draft === segment}
      onClose={onClose}
      actions={[
        { title: 'Cancel', onPress: onClose },
        { title: 'Save', emphasis: 'primary', loading: isSubmitting, onPress: handleSave },
      ]}
    >
      <TextField
        autoFocus
        multiline
        label="Text"
        style={styles.textInput}
        {...getFieldProps('text')}
      />
      {segment.translatedText ? (
        <TextField
          multiline
          label="Translation"
          style={styles.textInput}
          {...getFieldProps('translatedText')}
        />
      ) : null}
      <SpeakerField speakerLabels={speakerLabels} {...getFieldProps('speakerLabel')} />
      {errorMessage !== null && <FieldError message={errorMessage} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  textInput: { minHeight: 110, maxHeight: 180, verticalAlign: 'top' },
});
