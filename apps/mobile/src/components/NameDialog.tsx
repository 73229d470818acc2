import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import type { ZodType } from 'zod';

import { Dialog } from './Dialog';
import { TextField } from './TextField';
import { useDialogSubmission } from './use-dialog-submission';

interface NameDialogProps {
  title: string;
  label: string;
  schema: ZodType<string>;
  initialValue?: string;
  message?: string;
  submitTitle?: string;
  destructive?: boolean;
  inputProps?: TextInputProps;
  /** Receives the output of `schema`. A returned promise is awaited before the dialog closes. */
  onSubmit: (value: string) => unknown;
  onClose: () => void;
}

export function NameDialog({
  label,
  schema,
  initialValue = '',
  submitTitle = 'Save',
  destructive,
  inputProps,
  onSubmit,
  ...dialogProps
}: NameDialogProps) {
  const [text, setText] = useState(initialValue);
  const { isSubmitting, errorMessage, setErrorMessage, submitAction } = useDialogSubmission(
    dialogProps.onClose,
  );

  function handleChangeText(newText: string) {
    setText(newText);
    setErrorMessage(null);
  }

  function handleSubmit() {
    const result = schema.safeParse(text);
    if (!result.success) {
      setErrorMessage(result.error.issues[0]?.message ?? null);
    } else if (!isSubmitting) {
      void submitAction(() => onSubmit(result.data));
    }
  }

  return (
    <Dialog
      {...dialogProps}
      closesOnBackdropPress={text === initialValue}
      actions={[
        { title: 'Cancel', onPress: dialogProps.onClose },
        {
          title: submitTitle,
          emphasis: destructive ? 'destructive' : 'primary',
          loading: isSubmitting,
          onPress: handleSubmit,
        },
      ]}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        {...inputProps}
        label={label}
        value={text}
        error={errorMessage}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
    </Dialog>
  );
}
