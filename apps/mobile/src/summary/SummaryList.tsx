import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';

import { ActionItemRow } from '@/action-items/ActionItemRow';
import { AddActionItemButton } from '@/action-items/AddActionItemButton';
import { useActionItemMenu } from '@/action-items/use-action-item-menu';
import { Separator } from '@/components/Separator';
import { usePlayer } from '@/playback/use-player';
import { matchesQuery } from '@/search/match-ranges';
import type { Recording } from '@/storage/schema/recordings';
import type { ActionItem, Summary } from '@/storage/schema/summaries';

import { buildSummaryListItems, type SummaryListItem } from './summary-list-items';
import { SummaryBlock } from './SummaryBlock';

export interface SummaryMatch {
  query: string;
  /** Distinguishes between the lines that match `query`. */
  startMs: number | null;
}

interface SummaryListProps {
  recording: Recording;
  summary: Summary | null;
  actionItems: ActionItem[];
  header: ReactElement | null;
  /** The search match to highlight and open at. */
  match?: SummaryMatch;
}

function findMatchIndex(
  items: SummaryListItem[],
  { query, startMs }: SummaryMatch,
): number | undefined {
  const index = items.findIndex(
    (item) =>
      item.type === 'block' &&
      item.block.startMs === startMs &&
      matchesQuery(item.block.text, query),
  );
  return index < 0 ? undefined : index;
}

export function SummaryList({ recording, summary, actionItems, header, match }: SummaryListProps) {
  const player = usePlayer();
  const { showMenu, dialog } = useActionItemMenu();
  const items = useMemo(() => buildSummaryListItems(summary, actionItems), [summary, actionItems]);
  const [initialScrollIndex] = useState(() => match && findMatchIndex(items, match));

  function playFrom(startMs: number) {
    void player.playFrom(recording, startMs);
  }

  function openActionItem(actionItem: ActionItem) {
    if (actionItem.startMs === null) {
      showMenu(actionItem);
    } else {
      playFrom(actionItem.startMs);
    }
  }

  function renderItem({ item }: { item: SummaryListItem }) {
    switch (item.type) {
      case 'block':
        return <SummaryBlock block={item.block} query={match?.query} onPlayFrom={playFrom} />;
      case 'actionItem':
        return (
          <ActionItemRow
            item={item.actionItem}
            onPress={() => openActionItem(item.actionItem)}
            onShowMenu={showMenu}
          />
        );
      case 'addActionItem':
        return <AddActionItemButton recordingId={recording.id} />;
    }
  }

  return (
    <>
      <Separator />
      <FlashList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        initialScrollIndex={initialScrollIndex}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: 16 }}
      />
      {dialog}
    </>
  );
}
