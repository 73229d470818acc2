import { StyleSheet, View } from 'react-native';

import { HeaderButton } from '@/components/HeaderButton';
import { Separator } from '@/components/Separator';
import { recordings } from '@/storage/schema/recordings';
import { useLibraryQuery } from '@/storage/use-library-query';
import { SCREEN_MARGIN } from '@/theme/layout';

import { listRecordingIds } from './recording-list';
import { useDeleteRecordings } from './use-delete-recordings';
import { useMoveRecordings } from './use-move-recordings';
import type { Selection } from './use-selection';

interface SelectionToolbarProps {
  selection: Selection;
  folderId: string | null;
}

export function SelectionToolbar({ selection, folderId }: SelectionToolbarProps) {
  const { data: allIds = [] } = useLibraryQuery({
    key: ['recordingIds', folderId],
    tables: [recordings],
    load: (database) => listRecordingIds(database, folderId),
  });
  const { startMove, dialog } = useMoveRecordings(selection.endSelection);
  const deleteRecordings = useDeleteRecordings(selection.endSelection);
  const selectedIds = allIds.filter((id) => selection.selectedIds?.has(id));
  const isEmpty = selectedIds.length === 0;
  const isAllSelected = !isEmpty && selectedIds.length === allIds.length;
  const selectAllTitle = isAllSelected ? 'Deselect all' : 'Select all';

  return (
    <>
      <Separator />
      <View style={styles.toolbar}>
        <HeaderButton
          title={selectAllTitle}
          accessibilityLabel={selectAllTitle}
          disabled={allIds.length === 0}
          onPress={() => selection.selectIds(isAllSelected ? [] : allIds)}
        />
        <View style={styles.spacer} />
        <HeaderButton
          icon="move"
          accessibilityLabel="Move selected"
          disabled={isEmpty}
          onPress={() => startMove(selectedIds)}
        />
        <HeaderButton
          icon="trash"
          color="destructive"
          accessibilityLabel="Delete selected"
          disabled={isEmpty}
          onPress={() => deleteRecordings(selectedIds)}
        />
      </View>
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
  spacer: { flex: 1 },
});
