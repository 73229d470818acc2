import { useState } from 'react';

import { showActionSheet } from '@/components/action-sheet-store';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { GroupedRow } from '@/components/GroupedRow';
import { GroupedSection } from '@/components/GroupedSection';
import { HeaderButton } from '@/components/HeaderButton';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { formatCount } from '@/formatting/format-quantity';
import { folders, recordings } from '@/storage/schema/recordings';
import { useLibrary } from '@/storage/use-library';
import { useLibraryQuery } from '@/storage/use-library-query';

import {
  createFolder,
  deleteFolder,
  type FolderSummary,
  listFolderSummaries,
  renameFolder,
} from './folder-rows';
import { FolderNameDialog } from './FolderNameDialog';

type OpenDialog = { kind: 'create' } | { kind: 'rename' | 'delete'; folder: FolderSummary };

function formatDeletionMessage({ recordingCount }: FolderSummary): string {
  return recordingCount === 0
    ? 'This folder is empty.'
    : `Its ${formatCount(recordingCount, 'recording')} will stay in All.`;
}

export function FoldersScreen() {
  const { database } = useLibrary();
  const summaries = useLibraryQuery({
    key: ['folderSummaries'],
    tables: [folders, recordings],
    load: listFolderSummaries,
  });
  const [dialog, setDialog] = useState<OpenDialog | null>(null);

  const openCreateDialog = () => setDialog({ kind: 'create' });
  const closeDialog = () => setDialog(null);

  function showFolderActions(folder: FolderSummary) {
    showActionSheet({
      title: folder.name,
      actions: [
        { title: 'Rename', icon: 'edit', onPress: () => setDialog({ kind: 'rename', folder }) },
        {
          title: 'Delete folder',
          icon: 'trash',
          destructive: true,
          onPress: () => setDialog({ kind: 'delete', folder }),
        },
      ],
    });
  }

  return (
    <Screen
      title="Folders"
      background="grouped"
      actions={
        <HeaderButton icon="folderAdd" accessibilityLabel="New folder" onPress={openCreateDialog} />
      }
    >
      {!summaries.data && <QueryFallback query={summaries} />}
      {summaries.data?.length === 0 && (
        <EmptyState
          icon="folder"
          title="No folders yet"
          message="Keep recordings together by project, class or client."
          action={{ title: 'Create a folder', onPress: openCreateDialog }}
        />
      )}
      {summaries.data && summaries.data.length > 0 && (
        <GroupedSection footer="Tap a folder to rename or delete it. Its recordings are always kept.">
          {summaries.data.map((folder) => (
            <GroupedRow
              key={folder.id}
              icon="folder"
              title={folder.name}
              value={String(folder.recordingCount)}
              chevron
              onPress={() => showFolderActions(folder)}
            />
          ))}
        </GroupedSection>
      )}

      {dialog?.kind === 'create' && (
        <FolderNameDialog onSubmit={(name) => createFolder(database, name)} onClose={closeDialog} />
      )}
      {dialog?.kind === 'rename' && (
        <FolderNameDialog
          currentName={dialog.folder.name}
          onSubmit={(name) => renameFolder(database, dialog.folder.id, name)}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'delete' && (
        <ConfirmDialog
          title={`Delete “${dialog.folder.name}”?`}
          message={formatDeletionMessage(dialog.folder)}
          confirmTitle="Delete"
          destructive
          onConfirm={() => deleteFolder(database, dialog.folder.id)}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
