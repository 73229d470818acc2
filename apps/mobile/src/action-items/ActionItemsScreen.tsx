import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { Pill } from '@/components/Pill';
import { PillRow } from '@/components/PillRow';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { Separator } from '@/components/Separator';
import { openRecording } from '@/recording-detail/open-recording';
import { recordings } from '@/storage/schema/recordings';
import { actionItems } from '@/storage/schema/summaries';
import { useLibraryQuery } from '@/storage/use-library-query';

import { listLibraryActionItems } from './action-item-rows';
import { ActionItemRow } from './ActionItemRow';
import { useActionItemMenu } from './use-action-item-menu';

export function ActionItemsScreen() {
  const [showsDone, setShowsDone] = useState(false);
  return (
    <Screen title="Action items" scrollable={false}>
      <PillRow role="tablist">
        <Pill role="tab" title="Open" selected={!showsDone} onPress={() => setShowsDone(false)} />
        <Pill role="tab" title="Done" selected={showsDone} onPress={() => setShowsDone(true)} />
      </PillRow>
      <ActionItemList key={String(showsDone)} done={showsDone} />
    </Screen>
  );
}

function ActionItemList({ done }: { done: boolean }) {
  const insets = useSafeAreaInsets();
  const { showMenu, dialog } = useActionItemMenu();
  const query = useLibraryQuery({
    key: ['libraryActionItems', done],
    tables: [actionItems, recordings],
    load: (database) => listLibraryActionItems(database, { done }),
  });

  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  if (query.data.length === 0) {
    return done ? (
      <EmptyState icon="actionItems" title="Nothing done yet" message="Items you tick move here." />
    ) : (
      <EmptyState
        icon="actionItems"
        title="No open action items"
        message="Summarise a recording and its action items appear here."
      />
    );
  }
  return (
    <>
      <FlashList
        data={query.data}
        keyExtractor={(item) => item.id}
        ItemSeparatorComponent={Separator}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        renderItem={({ item }) => (
          <ActionItemRow
            item={item}
            recordingTitle={item.recordingTitle}
            onPress={() =>
              openRecording(
                item.startMs === null
                  ? { id: item.recordingId, tab: 'summary' }
                  : { id: item.recordingId, startMs: item.startMs },
              )
            }
            onShowMenu={showMenu}
          />
        )}
      />
      {dialog}
    </>
  );
}
