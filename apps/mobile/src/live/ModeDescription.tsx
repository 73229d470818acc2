import type { LiveRequest } from '@earmark/contract/live';

import { getErrorMessage } from '@/api/error-messages';
import { getLanguageName } from '@/api/language-names';
import { useCapabilities } from '@/api/use-capabilities';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { useIsOnline } from '@/platform/services';

/** Says what the record button will do. `request` is null when no translation pair is available. */
export function ModeDescription({ request }: { request: LiveRequest | null }) {
  const isOnline = useIsOnline();
  const { isPending, error, refetch } = useCapabilities();

  if (!isOnline) {
    return (
      <EmptyState
        icon="offline"
        title="You're offline"
        message="Live text needs a connection. You can still record the audio and transcribe it later."
      />
    );
  }
  if (request?.mode === 'note') {
    return (
      <EmptyState
        icon="voiceNote"
        title="Say it, see it"
        message="Your words appear as you speak, and are saved with the recording."
      />
    );
  }
  if (request) {
    return (
      <EmptyState
        icon="translate"
        title="Translate as you talk"
        message={`Speak ${getLanguageName(request.src)} and read each sentence in ${getLanguageName(request.dst)}. Both are saved with the recording.`}
      />
    );
  }
  if (isPending) {
    return <LoadingState message="Loading languages…" />;
  }
  if (error) {
    return (
      <ErrorState
        title="Can't load languages"
        message={getErrorMessage(error)}
        onRetry={() => void refetch()}
      />
    );
  }
  return (
    <EmptyState
      icon="translate"
      title="No languages to translate"
      message="Your Earmark server has no translation languages installed. You can still record a voice note."
    />
  );
}
