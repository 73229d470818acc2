import type { ActionItem, Summary } from '@/storage/schema/summaries';

import { type BodyBlock, parseSummaryBody } from './summary-body';

export type SummaryListItem =
  | { type: 'block'; key: string; block: BodyBlock }
  | { type: 'actionItem'; key: string; actionItem: ActionItem }
  | { type: 'addActionItem'; key: string };

const ACTION_ITEMS_HEADING: SummaryListItem = {
  type: 'block',
  key: 'actionItemsHeading',
  block: { kind: 'heading', markdown: '## Action items', text: 'Action items', startMs: null },
};

/** Lists the body with the action items after its first section, where a long summary cannot bury them. */
export function buildSummaryListItems(
  summary: Summary | null,
  actionItems: ActionItem[],
): SummaryListItem[] {
  const blocks = summary ? parseSummaryBody(summary) : [];
  const blockItems = blocks.map((block, index) => ({
    type: 'block' as const,
    key: `block${index}`,
    block,
  }));
  const secondSectionIndex = blocks.findIndex(
    (block, index) => index > 0 && block.kind === 'heading',
  );
  const splitIndex = secondSectionIndex < 0 ? blocks.length : secondSectionIndex;

  return [
    ...blockItems.slice(0, splitIndex),
    ...(actionItems.length > 0 ? [ACTION_ITEMS_HEADING] : []),
    ...actionItems.map((actionItem) => ({
      type: 'actionItem' as const,
      key: actionItem.id,
      actionItem,
    })),
    { type: 'addActionItem', key: 'addActionItem' },
    ...blockItems.slice(splitIndex),
  ];
}
