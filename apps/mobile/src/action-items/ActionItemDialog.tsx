import { MAX_SEGMENT_TEXT_LENGTH, MAX_SPEAKER_NAME_LENGTH } from '@earmark/contract/limits';
import { createNameSchema, normalizeSingleLine } from '@earmark/contract/text-fields';
import { useState } from 'react';
import { z } from 'zod';

import { getErrorMessage } from '@/api/error-messages';
import { Dialog } from '@/components/Dialog';
import { FieldError } from '@/components/FieldError';
import { TextField } from '@/components/TextField';
import { useDialogSubmission } from '@/components/use-dialog-submission';

import type { ActionItemFields } from './action-item-rows';
import { formatDueDate, parseDueDate } from './due-date';

const formSchema = z.object({
  text: createNameSchema('Enter the task.', MAX_SEGMENT_TEXT_LENGTH),
  assigneeName: z
    .string()
    .overwrite(normalizeSingleLine)
    .max(MAX_SPEAKER_NAME_LENGTH, `Use ${MAX_SPEAKER_NAME_LENGTH} characters or fewer.`)
    .transform((name) => name || null),
  dueDate: z.string().transform((text, context) => {
    try {
      return parseDueDate(text, new Date());
    } catch (error) {
      context.addIssue(getErrorMessage(error));
      return null;
    }
  }),
});
type FieldName = keyof ActionItemFields;

interface ActionItemDialogProps {
  /** Absent for a new item. */
  item?: ActionItemFields;
  onSubmit: (fields: ActionItemFields) => Promise<void>;
  onClose: () => void;
}

export function ActionItemDialog({ item, onSubmit, onClose }: ActionItemDialogProps) {
  const { isSubmitting, errorMessage, submitAction } = useDialogSubmission(onClose);
  const [fieldErrors, setFieldErrors] = useState<Partial<Record<FieldName, string[]>>>({});
  const [form, setForm] = useState({
    text: item?.text ?? '',
    assigneeName: item?.assigneeName ?? '',
    dueDate: item?.dueDate ? formatDueDate(item.dueDate) : '',
  });

  function getFieldProps(name: FieldName) {
    return {
      value: form[name],
      error: fieldErrors[name]?.[0],
      onChangeText: (text: string) => setForm((currentForm) => ({ ...currentForm, [name]: text })),
    };
  }

  function submitForm() {
    const result = formSchema.safeParse(form);
    setFieldErrors(result.error ? z.flattenError(result.error).fieldErrors : {});
    if (result.success) {
      void submitAction(() => onSubmit(result.data));
    }
  }

  return (
    <Dialog
      title={item ? 'Edit action item' : 'New action item'}
      closesOnBackdropPress={false}
      onClose={onClose}
      actions={[
        { title: 'Cancel', onPress: onClose },
        { title: 'Save', emphasis: 'primary', loading: isSubmitting, onPress: submitForm },
      ]}
    >
      <TextField label="Task" autoFocus multiline {...getFieldProps('text')} />
      <TextField
        label="Assignee"
        placeholder="Optional"
        autoCapitalize="words"
        {...getFieldProps('assigneeName')}
      />
      <TextField label="Due date" placeholder="Friday, or 12 March" {...getFieldProps('dueDate')} />
      {errorMessage !== null && <FieldError message={errorMessage} />}
    </Dialog>
  );
}
