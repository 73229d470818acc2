import { useState } from 'react';

import { getErrorMessage } from '@/api/error-messages';

/** Runs a dialog's action, then calls `onClose`. A rejection keeps the dialog open with its message. */
export function useDialogSubmission(onClose: () => void) {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function submitAction(action: () => unknown) {
    setIsSubmitting(true);
    try {
      await action();
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsSubmitting(false);
    }
  }

  return { isSubmitting, errorMessage, setErrorMessage, submitAction };
}
