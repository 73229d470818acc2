import { Dialog } from './Dialog';
import { FieldError } from './FieldError';
import { useDialogSubmission } from './use-dialog-submission';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmTitle: string;
  cancelTitle?: string;
  destructive?: boolean;
  /** A returned promise is awaited before the dialog closes. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmDialog({
  confirmTitle,
  cancelTitle = 'Cancel',
  destructive,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps) {
  const { isSubmitting, errorMessage, submitAction } = useDialogSubmission(dialogProps.onClose);

  return (
    <Dialog
      {...dialogProps}
      actions={[
        { title: cancelTitle, onPress: dialogProps.onClose },
        {
          title: confirmTitle,
          emphasis: destructive ? 'destructive' : 'primary',
          loading: isSubmitting,
          onPress: () => void submitAction(onConfirm),
        },
      ]}
    >
      {errorMessage !== null && <FieldError message={errorMessage} />}
    </Dialog>
  );
}
