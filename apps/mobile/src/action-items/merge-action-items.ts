import { extractTerms } from '@earmark/contract/retrieval-terms';
import { and, eq } from 'drizzle-orm';

import type { Database } from '@/storage/database';
import { insertRows } from '@/storage/insert-rows';
import { type ActionItem, actionItems } from '@/storage/schema/summaries';

import type { ActionItemFields } from './action-item-rows';

/** A new transcript moves a segment's start by up to a few seconds. */
const MAX_START_DIFFERENCE_MS = 5_000;
const MIN_TERM_OVERLAP = 0.5;

export type GeneratedItem = ActionItemFields & Pick<ActionItem, 'startMs'>;

function getTermOverlap(leftText: string, rightText: string): number {
  const leftTerms = new Set(extractTerms(leftText));
  const rightTerms = new Set(extractTerms(rightText));
  const sharedCount = [...leftTerms].filter((term) => rightTerms.has(term)).length;
  return sharedCount / Math.max(1, Math.min(leftTerms.size, rightTerms.size));
}

function isSpokenAtSameTime(left: GeneratedItem, right: GeneratedItem): boolean {
  return (
    left.startMs !== null &&
    right.startMs !== null &&
    Math.abs(left.startMs - right.startMs) <= MAX_START_DIFFERENCE_MS
  );
}

/** Finds the task that `storedItem` stands for: the same text, or similar text from the same time. */
function findSameTask(
  storedItem: ActionItem,
  candidates: GeneratedItem[],
): GeneratedItem | undefined {
  const [mostSimilar] = candidates
    .filter((item) => isSpokenAtSameTime(item, storedItem))
    .map((item) => ({ item, overlap: getTermOverlap(item.text, storedItem.originalText) }))
    .filter(({ overlap }) => overlap >= MIN_TERM_OVERLAP)
    .sort((left, right) => right.overlap - left.overlap);
  return candidates.find((item) => item.text === storedItem.originalText) ?? mostSimilar?.item;
}

/** Replaces a recording's generated items, keeping every item that the user has changed. */
export async function mergeActionItems(
  transaction: Database,
  { recordingId, summaryId }: { recordingId: string; summaryId: string },
  generatedItems: GeneratedItem[],
): Promise<void> {
  const isOfRecording = eq(actionItems.recordingId, recordingId);
  await transaction
    .delete(actionItems)
    .where(and(isOfRecording, eq(actionItems.isChangedByUser, false)));

  let newItems = generatedItems;
  for (const storedItem of await transaction.select().from(actionItems).where(isOfRecording)) {
    const sameTask = findSameTask(storedItem, newItems);
    newItems = newItems.filter((item) => item !== sameTask);
  }
  await insertRows(
    transaction,
    actionItems,
    newItems.map((item) => ({ ...item, originalText: item.text, recordingId, summaryId })),
  );
}
