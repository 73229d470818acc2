import { openAskForRecording } from '@/ask/open-ask';
import { showActionSheet } from '@/components/action-sheet-store';
import { HeaderButton } from '@/components/HeaderButton';
import { navigateBack } from '@/components/navigate-back';
import { useRecordingActions } from '@/files/use-recording-actions';
import type { Recording } from '@/storage/schema/recordings';

export function RecordingMenuButton({ recording }: { recording: Recording }) {
  const { getActions, dialogs } = useRecordingActions({ onDeleted: navigateBack });

  function showMenu() {
    const fileActions = getActions(recording);
    showActionSheet({
      title: recording.title,
      actions: [
        {
          title: 'Ask about this recording',
          icon: 'ask',
          disabled: recording.transcriptStatus !== 'done',
          onPress: () => openAskForRecording(recording.id),
        },
        fileActions.export,
        fileActions.copy,
        fileActions.rename,
        fileActions.move,
        fileActions.delete,
      ],
    });
  }

  return (
    <>
      <HeaderButton icon="more" accessibilityLabel="Recording options" onPress={showMenu} />
      {dialogs}
    </>
  );
}
