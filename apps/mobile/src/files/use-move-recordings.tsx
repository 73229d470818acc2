import { useState } from 'react';

import { type SheetAction, showActionSheet } from '@/components/action-sheet-store';
import { showErrorToast, showToast } from '@/components/toast-store';
import { useLibrary } from '@/storage/use-library';

import { ALL_RECORDINGS_NAME, createFolder, listFolders } from './folder-rows';
import { FolderNameDialog } from './FolderNameDialog';
import { moveRecordings } from './recording-list';

interface Destination {
  id: string | null;
  name: string;
}

const NO_FOLDER: Destination = { id: null, name: ALL_RECORDINGS_NAME };

/** Moves recordings to a folder that the user picks or creates. The caller renders `dialog`. */
export function useMoveRecordings(onMoved?: () => void) {
  const { database } = useLibrary();
  const [idsForNewFolder, setIdsForNewFolder] = useState<string[] | null>(null);

  async function moveToDestination(recordingIds: string[], destination: Destination) {
    await moveRecordings(database, recordingIds, destination.id);
    showToast(`Moved to ${destination.name}`);
    onMoved?.();
  }

  async function showDestinations(recordingIds: string[], currentFolderId?: string | null) {
    const createAction = (destination: Destination): SheetAction => ({
      title: destination.name,
      icon: 'folder',
      checked: destination.id === currentFolderId,
      onPress: () => void moveToDestination(recordingIds, destination).catch(showErrorToast),
    });
    showActionSheet({
      title: 'Move to folder',
      actions: [
        { ...createAction(NO_FOLDER), title: 'No folder', icon: 'waveform' },
        ...(await listFolders(database)).map(createAction),
        { title: 'New folder', icon: 'folderAdd', onPress: () => setIdsForNewFolder(recordingIds) },
      ],
    });
  }

  function startMove(recordingIds: string[], currentFolderId?: string | null) {
    showDestinations(recordingIds, currentFolderId).catch(showErrorToast);
  }

  const dialog = idsForNewFolder && (
    <FolderNameDialog
      onSubmit={async (name) =>
        moveToDestination(idsForNewFolder, await createFolder(database, name))
      }
      onClose={() => setIdsForNewFolder(null)}
    />
  );
  return { startMove, dialog };
}
