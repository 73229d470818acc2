import { speakerNameSchema } from '@earmark/contract/voiceprints';
import { useState } from 'react';

import { Dialog } from '@/components/Dialog';
import { useDialogSubmission } from '@/components/use-dialog-submission';
import { useLibrary } from '@/storage/use-library';
import { isSameName } from '@/voiceprints/speaker-names';

import { SpeakerField } from './SpeakerField';
import { renameSpeaker } from './transcript-edits';

interface RenameSpeakerDialogProps {
  recordingId: string;
  speakerLabel: string;
  otherLabels: string[];
  onRenamed: (name: string) => void;
  onClose: () => void;
}

export function RenameSpeakerDialog(props: RenameSpeakerDialogProps) {
  const { recordingId, speakerLabel, otherLabels, onRenamed, onClose } = props;
  const { database } = useLibrary();
  const [text, setText] = useState(speakerLabel);
  const { isSubmitting, errorMessage, setErrorMessage, submitAction } =
    useDialogSubmission(onClose);
  const { data: name, error } = speakerNameSchema.safeParse(text);
  const mergedLabel = otherLabels.find((label) => isSameName(label, name ?? ''));

  function handleSubmit() {
    setErrorMessage(error?.issues[0]?.message ?? null);
    if (name !== undefined && !isSubmitting) {
      void submitAction(async () => {
        await renameSpeaker(database, recordingId, speakerLabel, name);
        onRenamed(mergedLabel ?? name);
      });
    }
  }

  return (
    <Dialog
      title={`Rename ${speakerLabel}`}
      message={
        mergedLabel
          ? `${speakerLabel} and ${mergedLabel} will become one speaker. This can't be undone.`
          : "Changes every line. Choose another speaker's name to merge the two."
      }
      closesOnBackdropPress={text === speakerLabel}
      onClose={onClose}
      actions={[
        { title: 'Cancel', onPress: onClose },
        {
          title: mergedLabel ? 'Merge' : 'Save',
          emphasis: 'primary',
          loading: isSubmitting,
          onPress: handleSubmit,
        },
      ]}
    >
      <SpeakerField
        autoFocus
        value={text}
        speakerLabels={otherLabels}
        error={errorMessage}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
    </Dialog>
  );
}
