import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '@/storage/database';
import { IS_LISTED_RECORDING } from '@/storage/recording-rows';
import { recordings } from '@/storage/schema/recordings';
import { type ActionItem, actionItems } from '@/storage/schema/summaries';

export type ActionItemFields = Pick<ActionItem, 'text' | 'assigneeName' | 'dueDate'>;
export type LibraryActionItem = ActionItem & { recordingTitle: string };

type NewActionItem = Pick<
  typeof actionItems.$inferInsert,
  'recordingId' | 'startMs' | keyof ActionItemFields
>;

const SPOKEN_ORDER = [sql`${actionItems.startMs} NULLS LAST`, sql`${actionItems}.rowid`];

export function listActionItems(database: Database, recordingId: string): Promise<ActionItem[]> {
  return database
    .select()
    .from(actionItems)
    .where(and(eq(actionItems.recordingId, recordingId), eq(actionItems.isDeleted, false)))
    .orderBy(...SPOKEN_ORDER);
}

/** Returns the items of all recordings outside the recycle bin: earliest due first, then newest. */
export function listLibraryActionItems(
  database: Database,
  { done }: { done: boolean },
): Promise<LibraryActionItem[]> {
  return database
    .select({ ...getTableColumns(actionItems), recordingTitle: recordings.title })
    .from(actionItems)
    .innerJoin(recordings, eq(recordings.id, actionItems.recordingId))
    .where(and(IS_LISTED_RECORDING, eq(actionItems.done, done), eq(actionItems.isDeleted, false)))
    .orderBy(sql`${actionItems.dueDate} NULLS LAST`, desc(recordings.createdAt), ...SPOKEN_ORDER);
}

export async function addActionItem(database: Database, item: NewActionItem): Promise<void> {
  await database
    .insert(actionItems)
    .values({ ...item, originalText: item.text, isChangedByUser: true });
}

export async function updateActionItem(
  database: Database,
  itemId: string,
  changes: Partial<Pick<ActionItem, keyof ActionItemFields | 'done' | 'isDeleted'>>,
): Promise<void> {
  await database
    .update(actionItems)
    .set({ ...changes, isChangedByUser: true })
    .where(eq(actionItems.id, itemId));
}
