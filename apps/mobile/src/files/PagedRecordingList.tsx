import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryFallback } from '@/components/QueryFallback';
import type { Database } from '@/storage/database';
import { type Recording, recordings } from '@/storage/schema/recordings';
import { useLibraryQuery } from '@/storage/use-library-query';

import { FIRST_PAGE_ROW_COUNT } from './recording-list';

/** FlashList's default would keep a newly inserted first row scrolled out of view. */
const VISIBLE_POSITION_OPTIONS = { disabled: true };

interface PagedRecordingListProps {
  /** Identifies the rows that `loadRows` returns. */
  queryKey: unknown[];
  loadRows: (database: Database, rowCount: number) => Promise<Recording[]>;
  renderItem: ListRenderItem<Recording>;
  /** Scrolls with the rows, and is hidden when there are none. */
  header?: ReactElement;
  emptyState: ReactNode;
  /** The height of controls that float over the end of the list. */
  bottomPadding?: number;
}

export function PagedRecordingList({
  queryKey,
  loadRows,
  renderItem,
  header,
  emptyState,
  bottomPadding = 0,
}: PagedRecordingListProps) {
  const paddingBottom = useSafeAreaInsets().bottom + bottomPadding;
  const [rowCount, setRowCount] = useState(FIRST_PAGE_ROW_COUNT);
  const query = useLibraryQuery({
    key: [...queryKey, rowCount],
    tables: [recordings],
    load: (database) => loadRows(database, rowCount),
    keepsPreviousData: true,
  });
  const rows = query.data;

  function loadMoreRows() {
    if (rows?.length === rowCount) {
      // Doubling keeps the total work linear, although each load starts at the first row.
      setRowCount(rowCount * 2);
    }
  }

  if (!rows || rows.length === 0) {
    return (
      <View style={[styles.fill, { paddingBottom }]}>
        {rows ? emptyState : <QueryFallback query={query} />}
      </View>
    );
  }
  return (
    <FlashList
      data={rows}
      renderItem={renderItem}
      ListHeaderComponent={header}
      keyExtractor={(recording) => recording.id}
      onEndReached={loadMoreRows}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
