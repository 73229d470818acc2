import type { SpeakerSample } from '@earmark/contract/transcripts';
import { and, desc, eq } from 'drizzle-orm';
import { z } from 'zod';

import { runWithOpenFile } from '@/platform/file-store';
import { createId } from '@/storage/create-id';
import type { Database } from '@/storage/database';
import type { Library } from '@/storage/library';
import { speakerSamples } from '@/storage/schema/transcripts';
import { getAdditionErrorMessage } from '@/voiceprints/voiceprint-library';

export type StoredSpeakerSample = typeof speakerSamples.$inferSelect;

export function getSampleDirectory({ sampleDirectory }: Library, recordingId: string): string {
  return `${sampleDirectory}/${recordingId}`;
}

export function matchSpeakerSample(recordingId: string, speakerLabel: string) {
  return and(
    eq(speakerSamples.recordingId, recordingId),
    eq(speakerSamples.speakerLabel, speakerLabel),
  );
}

/** Returns the speaker's longest clip, if there is one and a voiceprint of that name can be added. */
export async function findEnrollableSample(
  database: Database,
  recordingId: string,
  speakerLabel: string,
): Promise<StoredSpeakerSample | null> {
  if ((await getAdditionErrorMessage(database, speakerLabel)) !== null) {
    return null;
  }
  const sample = await database
    .select()
    .from(speakerSamples)
    .where(matchSpeakerSample(recordingId, speakerLabel))
    .orderBy(desc(speakerSamples.sampleSec))
    .get();
  return sample ?? null;
}

/** Writes each clip to a new file and returns the rows to insert. */
export async function writeSpeakerSampleFiles(
  library: Library,
  recordingId: string,
  samples: SpeakerSample[],
): Promise<StoredSpeakerSample[]> {
  const rows: StoredSpeakerSample[] = [];
  for (const { audioBase64, ...sample } of samples) {
    const id = createId();
    const samplePath = `${getSampleDirectory(library, recordingId)}/${id}.m4a`;
    await runWithOpenFile(library.fileStore.openWriter(samplePath), (writer) =>
      writer.appendBytes(z.util.base64ToUint8Array(audioBase64)),
    );
    rows.push({ ...sample, id, recordingId, samplePath });
  }
  return rows;
}

export function deleteSpeakerSampleFiles(library: Library, recordingId: string): Promise<void> {
  return library.fileStore.deleteDirectory(getSampleDirectory(library, recordingId));
}

/** Deletes the clips of a replaced transcript, or of a result that was not committed. */
export async function deleteUnusedSpeakerSampleFiles(
  library: Library,
  recordingId: string,
): Promise<void> {
  const { database, fileStore } = library;
  const rows = await database
    .select()
    .from(speakerSamples)
    .where(eq(speakerSamples.recordingId, recordingId));
  for (const path of await fileStore.listFiles(getSampleDirectory(library, recordingId))) {
    if (!rows.some(({ samplePath }) => samplePath === path)) {
      await fileStore.deleteFile(path);
    }
  }
}
