import { eq, sql } from 'drizzle-orm';

import type { Database } from '@/storage/database';
import { chapters } from '@/storage/schema/outlines';
import { bookmarks, playbackPositions, recordings, waveforms } from '@/storage/schema/recordings';
import { segments } from '@/storage/schema/transcripts';

import type { TimeRange } from './silences';

export async function getSavedPositionMs(database: Database, recordingId: string): Promise<number> {
  const row = await database
    .select()
    .from(playbackPositions)
    .where(eq(playbackPositions.recordingId, recordingId))
    .get();
  return row?.positionMs ?? 0;
}

/** Does nothing when the recording no longer exists. */
export async function savePosition(
  database: Database,
  recordingId: string,
  positionMs: number,
): Promise<void> {
  const positionRow = database
    .select({ recordingId: recordings.id, positionMs: sql`${positionMs}`.as('position_ms') })
    .from(recordings)
    .where(eq(recordings.id, recordingId));
  await database
    .insert(playbackPositions)
    .select(positionRow)
    .onConflictDoUpdate({ target: playbackPositions.recordingId, set: { positionMs } });
}

export function listSpeechRanges(database: Database, recordingId: string): Promise<TimeRange[]> {
  return database
    .select({ startMs: segments.startMs, endMs: segments.endMs })
    .from(segments)
    .where(eq(segments.recordingId, recordingId))
    .orderBy(segments.startMs);
}

export async function getWaveformPeaks(database: Database, recordingId: string): Promise<number[]> {
  const row = await database
    .select()
    .from(waveforms)
    .where(eq(waveforms.recordingId, recordingId))
    .get();
  return row?.peaks ?? [];
}

export async function listBookmarkPositionsMs(
  database: Database,
  recordingId: string,
): Promise<number[]> {
  const rows = await database
    .select()
    .from(bookmarks)
    .where(eq(bookmarks.recordingId, recordingId));
  return rows.map((row) => row.positionMs);
}

export function listChapters(database: Database, recordingId: string) {
  return database
    .select()
    .from(chapters)
    .where(eq(chapters.recordingId, recordingId))
    .orderBy(chapters.startMs)
    .all();
}
