import { useState } from 'react';

import { showActionSheet } from '@/components/action-sheet-store';
import { showErrorToast, showToast } from '@/components/toast-store';
import type { ActionItem } from '@/storage/schema/summaries';
import { useLibrary } from '@/storage/use-library';

import { updateActionItem } from './action-item-rows';
import { ActionItemDialog } from './ActionItemDialog';

/** Provides an action item's Edit and Delete menu. The caller renders `dialog`. */
export function useActionItemMenu() {
  const { database } = useLibrary();
  const [itemToEdit, setItemToEdit] = useState<ActionItem | null>(null);

  async function deleteItem({ id }: ActionItem) {
    await updateActionItem(database, id, { isDeleted: true });
    showToast('Action item deleted', {
      title: 'Undo',
      onPress: () =>
        void updateActionItem(database, id, { isDeleted: false }).catch(showErrorToast),
    });
  }

  function showMenu(item: ActionItem) {
    showActionSheet({
      title: item.text,
      actions: [
        { title: 'Edit', icon: 'edit', onPress: () => setItemToEdit(item) },
        {
          title: 'Delete',
          icon: 'trash',
          destructive: true,
          onPress: () => void deleteItem(item).catch(showErrorToast),
        },
      ],
    });
  }

  const dialog = itemToEdit && (
    <ActionItemDialog
      item={itemToEdit}
      onSubmit={(fields) => updateActionItem(database, itemToEdit.id, fields)}
      onClose={() => setItemToEdit(null)}
    />
  );
  return { showMenu, dialog };
}
