import { foldSearchText } from '@earmark/contract/search-text';
import { format } from 'date-fns/format';
import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from './database';
import { type Recording, recordings, waveforms } from './schema/recordings';

export type NewRecording = Omit<typeof recordings.$inferInsert, 'title' | 'searchText'> & {
  title?: string;
};

/** Matches the recordings that lists, search and Ask include: saved, and not in the recycle bin. */
export const IS_LISTED_RECORDING = and(
  isNull(recordings.deletedAt),
  eq(recordings.isCapturing, false),
);

export function isLiveSource(source: Recording['source'] | null): boolean {
  return source === 'voiceNote' || source === 'translation';
}

function formatDefaultTitle(createdAt: Date): string {
  return `Recording ${format(createdAt, 'd MMM yyyy HH:mm')}`;
}

/** Inserts a recording; without a `title` it gets the default title for `createdAt`. */
export function insertRecording(database: Database, recording: NewRecording): Promise<Recording> {
  const title = recording.title ?? formatDefaultTitle(recording.createdAt);
  return database
    .insert(recordings)
    .values({
      hasDefaultTitle: recording.title === undefined,
      ...recording,
      title,
      searchText: foldSearchText(title),
    })
    .returning()
    .get();
}

export async function getRecording(
  database: Database,
  recordingId: string,
): Promise<Recording | null> {
  return (
    (await database.select().from(recordings).where(eq(recordings.id, recordingId)).get()) ?? null
  );
}

/** Sets a title that `recordingTitleSchema` has validated. */
export async function renameRecording(
  database: Database,
  recordingId: string,
  title: string,
): Promise<void> {
  await database
    .update(recordings)
    .set({ title, searchText: foldSearchText(title), hasDefaultTitle: false })
    .where(eq(recordings.id, recordingId));
}

export async function saveWaveform(
  database: Database,
  recordingId: string,
  peaks: number[],
): Promise<void> {
  await database
    .insert(waveforms)
    .values({ recordingId, peaks })
    .onConflictDoUpdate({ target: waveforms.recordingId, set: { peaks } });
}
