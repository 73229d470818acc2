import { getErrorMessage } from '@/api/error-messages';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { logFailure } from '@/platform/log-failure';
import { useServices } from '@/platform/services';

import { MicrophonePermissionError } from './microphone';

interface CaptureStartErrorProps {
  error: unknown;
  onRetry: () => void;
}

export function CaptureStartError({ error, onRetry }: CaptureStartErrorProps) {
  const { permissions } = useServices();

  if (!(error instanceof MicrophonePermissionError)) {
    return <ErrorState title="Can't record" message={getErrorMessage(error)} onRetry={onRetry} />;
  }
  return (
    <EmptyState icon="microphoneOff" title="No microphone access" message={error.message}>
      <Button
        title="Open Settings"
        accessibilityLabel="Open Settings"
        onPress={() => void logFailure('Opening the settings', permissions.openSettings())}
      />
      <Button title="Try again" accessibilityLabel="Try again" variant="plain" onPress={onRetry} />
    </EmptyState>
  );
}
