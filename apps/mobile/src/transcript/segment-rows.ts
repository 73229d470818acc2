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

/**
 * Inserts any number of segments. They travel as one JSON parameter, because building a statement
 * with a parameter for each value blocks the JavaScript thread several times as long.
 */
export async function insertSegments(database: Database, rows: Segment[]): Promise<void> {
  const values = Object.keys(getTableColumns(segments)).map((key) => sql`value ->> ${key}`);
  await database
    .insert(segments)
    .select(sql`select ${sql.join(values, sql`, `)} from json_each(${JSON.stringify(rows)})`);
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

export async function hasSegments(database: Database, recordingId: string): Promise<boolean> {
  return (await database.$count(segments, eq(segments.recordingId, recordingId))) > 0;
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
