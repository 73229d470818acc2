import { recordingTitleSchema } from '@earmark/contract/recordings';
import { useState } from 'react';

import type { SheetAction } from '@/components/action-sheet-store';
import { NameDialog } from '@/components/NameDialog';
import { useExportActions } from '@/export/use-export-actions';
import { renameRecording } from '@/storage/recording-rows';
import type { Recording } from '@/storage/schema/recordings';
import { useLibrary } from '@/storage/use-library';

import { useDeleteRecordings } from './use-delete-recordings';
import { useMoveRecordings } from './use-move-recordings';

type ActionName = 'export' | 'copy' | 'rename' | 'move' | 'delete';

/** Provides a recording's action sheet rows. The caller renders `dialogs`. */
export function useRecordingActions({ onDeleted }: { onDeleted?: () => void } = {}) {
  const { database } = useLibrary();
  const [recordingToRename, setRecordingToRename] = useState<Recording | null>(null);
  const { startMove, dialog: moveDialog } = useMoveRecordings();
  const deleteRecordings = useDeleteRecordings(onDeleted);
  const getExportActions = useExportActions();

  function getActions(recording: Recording): Record<ActionName, SheetAction> {
    return {
      ...getExportActions(recording),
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
