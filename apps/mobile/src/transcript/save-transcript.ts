import { eq } from 'drizzle-orm';

import { enqueueJob } from '@/jobs/job-rows';
import { createId } from '@/storage/create-id';
import type { Database } from '@/storage/database';
import { recordings } from '@/storage/schema/recordings';
import { segments, speakerSamples } from '@/storage/schema/transcripts';

import { getSegmentSearchText, incrementTranscriptVersion, insertSegments } from './segment-rows';

export type NewSegment = Pick<
  typeof segments.$inferInsert,
  'startMs' | 'endMs' | 'speakerLabel' | 'voiceprintId' | 'text' | 'translatedText'
>;

interface NewTranscript {
  language: string;
  segments: NewSegment[];
}

/** Replaces a recording's transcript atomically, and requests its title and chapters. */
export async function saveTranscript(
  database: Database,
  recordingId: string,
  transcript: NewTranscript,
): Promise<void> {
  const rows = [...transcript.segments]
    .sort((left, right) => left.startMs - right.startMs)
    .map((segment, position) => ({
      id: createId(),
      recordingId,
      position,
      startMs: segment.startMs,
      endMs: segment.endMs,
      speakerLabel: segment.speakerLabel,
      voiceprintId: segment.voiceprintId ?? null,
      text: segment.text,
      translatedText: segment.translatedText ?? null,
      edited: false,
      searchText: getSegmentSearchText(segment),
    }));

  await database.transaction(async (transaction) => {
    await transaction.delete(segments).where(eq(segments.recordingId, recordingId));
    await transaction.delete(speakerSamples).where(eq(speakerSamples.recordingId, recordingId));
    await insertSegments(transaction, rows);
    await transaction
      .update(recordings)
      .set({ transcriptStatus: 'done', language: transcript.language })
      .where(eq(recordings.id, recordingId));
    await incrementTranscriptVersion(transaction, recordingId);
    await enqueueJob(transaction, { kind: 'outline', subjectId: recordingId, recordingId });
  });
}
