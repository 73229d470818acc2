import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => void;
}

export function ErrorState({ title = 'Something went wrong', message, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon="warning"
      title={title}
      message={message}
      action={onRetry && { title: 'Try again', onPress: onRetry }}
    />
  );
}
