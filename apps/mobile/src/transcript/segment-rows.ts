import { foldSearchText } from '@earmark/contract/search-text';
import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '@/storage/database';
import { recordings } from '@/storage/schema/recordings';
import { type Segment, segments } from '@/storage/schema/transcripts';

export type TranscriptSegment = Omit<Segment, 'searchText'>;

export function getSegmentSearchText(segment: {
  text: string;
  translatedText?: string | null;
}): string {
  const { text, translatedText } = segment;
  return foldSearchText(translatedText ? `${text}\n${translatedText}` : text);
}

/** Returns a recording's segments in spoken order. */
export async function listSegments(
  database: Database,
  recordingId: string,
): Promise<TranscriptSegment[]> {
  const { searchText, ...columns } = getTableColumns(segments);
  return database
    .select(columns)
    .from(segments)
    .where(eq(segments.recordingId, recordingId))
    .orderBy(segments.position);
}

/** Makes every summary and mind map of the recording stale. */
export async function incrementTranscriptVersion(
  database: Database,
  recordingId: string,
): Promise<void> {
  await database
    .update(recordings)
    .set({ transcriptVersion: sql`${recordings.transcriptVersion} + 1` })
    .where(eq(recordings.id, recordingId));
}
