import { listActionItems } from '@/action-items/action-item-rows';
import { formatDueDate } from '@/action-items/due-date';
import { formatDuration } from '@/formatting/format-duration';
import type { Database } from '@/storage/database';
import type { Recording } from '@/storage/schema/recordings';
import type { ActionItem } from '@/storage/schema/summaries';
import type { BodyBlock } from '@/summary/summary-body';
import { buildSummaryListItems, type SummaryListItem } from '@/summary/summary-list-items';
import { getSummary } from '@/summary/summary-rows';

import { formatDateAndDuration } from './recording-heading';

export type BlockKind = BodyBlock['kind'] | 'title' | 'caption' | 'openTask' | 'doneTask';

/** One line of a document. Its strings are plain text, which each format escapes. */
export interface DocumentBlock {
  kind: BlockKind;
  text: string;
  details: string[];
}

function getTimeDetails(startMs: number | null): string[] {
  return startMs === null ? [] : [formatDuration(startMs)];
}

function buildTaskBlock({ text, done, assigneeName, dueDate, startMs }: ActionItem): DocumentBlock {
  const details = [
    ...(assigneeName ? [assigneeName] : []),
    ...(dueDate ? [`due ${formatDueDate(dueDate)}`] : []),
    ...getTimeDetails(startMs),
  ];
  return { kind: done ? 'doneTask' : 'openTask', text, details };
}

function buildBlocks(listItem: SummaryListItem): DocumentBlock[] {
  if (listItem.type === 'block') {
    const { kind, text, startMs } = listItem.block;
    return [{ kind, text, details: getTimeDetails(startMs) }];
  }
  return listItem.type === 'actionItem' ? [buildTaskBlock(listItem.actionItem)] : [];
}

/** Returns a recording's summary and action items in the order of the Summary tab. */
export async function loadSummaryDocument(
  database: Database,
  recording: Recording,
): Promise<DocumentBlock[]> {
  const summary = await getSummary(database, recording.id);
  const actionItems = await listActionItems(database, recording.id);
  return [
    { kind: 'title', text: recording.title, details: [] },
    { kind: 'caption', text: formatDateAndDuration(recording), details: [] },
    ...buildSummaryListItems(summary, actionItems).flatMap(buildBlocks),
  ];
}
