import { foldSearchText } from '@earmark/contract/search-text';
import type { SummaryResponse, SummaryTemplate } from '@earmark/contract/summaries';
import { eq } from 'drizzle-orm';

import { mergeActionItems } from '@/action-items/merge-action-items';
import type { TranscriptSnapshot } from '@/generation/transcript-snapshot';
import type { Database } from '@/storage/database';
import { summaries, type Summary } from '@/storage/schema/summaries';

import { parseSummaryBody } from './summary-body';

export async function getSummary(database: Database, recordingId: string): Promise<Summary | null> {
  return (
    (await database.select().from(summaries).where(eq(summaries.recordingId, recordingId)).get()) ??
    null
  );
}

export function getSummarySearchText(body: string): string {
  const blocks = parseSummaryBody({ body, itemStartTimesMs: [] });
  return foldSearchText(blocks.map((block) => block.text).join('\n'));
}

/** Replaces the summary of the snapshot's recording, and merges its action items. */
export async function saveSummary(
  transaction: Database,
  { recording, getStartMs }: TranscriptSnapshot,
  template: SummaryTemplate,
  { body, keyPoints, lineReferences, actionItems }: SummaryResponse,
): Promise<void> {
  const itemStartTimesMs = lineReferences.map(({ segmentIds }) => getStartMs(segmentIds[0]));
  const summary = {
    recordingId: recording.id,
    template,
    body,
    keyPoints,
    itemStartTimesMs,
    searchText: getSummarySearchText(body),
    generatedAt: new Date(),
    transcriptVersion: recording.transcriptVersion,
  };
  const owner = await transaction
    .insert(summaries)
    .values(summary)
    .onConflictDoUpdate({ target: summaries.recordingId, set: summary })
    .returning({ summaryId: summaries.id, recordingId: summaries.recordingId })
    .get();

  const generatedItems = actionItems.map(({ text, assigneeName, dueDate, segmentIds }) => ({
    text,
    assigneeName: assigneeName ?? null,
    dueDate: dueDate ?? null,
    startMs: getStartMs(segmentIds[0]),
  }));
  await mergeActionItems(transaction, owner, generatedItems);
}
