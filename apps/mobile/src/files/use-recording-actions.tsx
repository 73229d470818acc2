import { recordingTitleSchema } from '@earmark/contract/recordings';
import { useState } from 'react';

import type { SheetAction } from '@/components/action-sheet-store';
import { NameDialog } from '@/components/NameDialog';
import { renameRecording } from '@/storage/recording-rows';
import type { Recording } from '@/storage/schema/recordings';
import { useLibrary } from '@/storage/use-library';

import { useDeleteRecordings } from './use-delete-recordings';
import { useMoveRecordings } from './use-move-recordings';

type ActionTarget = Pick<Recording, 'id' | 'title' | 'folderId'>;

/** Provides a recording's action sheet rows. The caller renders `dialogs`. */
export function useRecordingActions({ onDeleted }: { onDeleted?: () => void } = {}) {
  const { database } = useLibrary();
  const [recordingToRename, setRecordingToRename] = useState<ActionTarget | null>(null);
  const { startMove, dialog: moveDialog } = useMoveRecordings();
  const deleteRecordings = useDeleteRecordings(onDeleted);

  function getActions(recording: ActionTarget): Record<'rename' | 'move' | 'delete', SheetAction> {
    return {
      rename: { title: 'Rename', icon: 'edit', onPress: () => setRecordingToRename(recording) },
      move: {
        title: 'Move to folder',
        icon: 'move',
        onPress: () => startMove([recording.id], recording.folderId),
      },
      delete: {
        title: 'Delete',
        icon: 'trash',
        destructive: true,
        onPress: () => deleteRecordings([recording.id]),
      },
    };
  }

  const dialogs = (
    <>
      {recordingToRename && (
        <NameDialog
          title="Rename recording"
          label="Title"
          schema={recordingTitleSchema}
          initialValue={recordingToRename.title}
          onSubmit={(title) => renameRecording(database, recordingToRename.id, title)}
          onClose={() => setRecordingToRename(null)}
        />
      )}
      {moveDialog}
    </>
  );
  return { getActions, dialogs };
}
