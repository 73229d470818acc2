import { eq } from 'drizzle-orm';

import type { Database } from '@/storage/database';
import { suggestedTitles } from '@/storage/schema/outlines';

export async function getSuggestedTitle(
  database: Database,
  recordingId: string,
): Promise<string | null> {
  const row = await database
    .select()
    .from(suggestedTitles)
    .where(eq(suggestedTitles.recordingId, recordingId))
    .get();
  return row?.title ?? null;
}

export async function deleteSuggestedTitle(database: Database, recordingId: string): Promise<void> {
  await database.delete(suggestedTitles).where(eq(suggestedTitles.recordingId, recordingId));
}
