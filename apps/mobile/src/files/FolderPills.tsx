import { router } from 'expo-router';

import { Pill } from '@/components/Pill';
import { PillRow } from '@/components/PillRow';
import type { Folder } from '@/storage/schema/recordings';

import { ALL_RECORDINGS_NAME, RECYCLE_BIN_NAME } from './folder-rows';

interface FolderPillsProps {
  folders: Folder[];
  selectedFolderId: string | null;
  onSelectFolder: (folderId: string | null) => void;
}

export function FolderPills({ folders, selectedFolderId, onSelectFolder }: FolderPillsProps) {
  return (
    <PillRow>
      {[{ id: null, name: ALL_RECORDINGS_NAME }, ...folders].map(({ id, name }) => (
        <Pill
          key={name}
          title={name}
          selected={id === selectedFolderId}
          onPress={() => onSelectFolder(id)}
        />
      ))}
      <Pill title={RECYCLE_BIN_NAME} icon="trash" onPress={() => router.navigate('/recycle-bin')} />
      <Pill
        title="Manage folders"
        icon="folderSettings"
        iconOnly
        onPress={() => router.navigate('/folders')}
      />
    </PillRow>
  );
}
