import { NameDialog } from '@/components/NameDialog';

import { folderNameSchema } from './folder-rows';

interface FolderNameDialogProps {
  /** The name being changed; absent for a new folder. */
  currentName?: string;
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function FolderNameDialog({ currentName, ...handlers }: FolderNameDialogProps) {
  const isNewFolder = currentName === undefined;
  return (
    <NameDialog
      title={isNewFolder ? 'New folder' : 'Rename folder'}
      submitTitle={isNewFolder ? 'Create' : 'Save'}
      label="Folder name"
      schema={folderNameSchema}
      initialValue={currentName}
      {...handlers}
    />
  );
}
