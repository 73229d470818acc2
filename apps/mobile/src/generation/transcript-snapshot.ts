import { MAX_SEGMENT_COUNT, MAX_TRANSCRIPT_TEXT_LENGTH } from '@earmark/contract/limits';
import {
  getTotalTextLength,
  type SourceSegment,
  type SourceTranscript,
} from '@earmark/contract/segments';
import { eq } from 'drizzle-orm';

import { UserFacingError } from '@/platform/user-facing-error';
import type { Database } from '@/storage/database';
import { getRecording } from '@/storage/recording-rows';
import type { Recording } from '@/storage/schema/recordings';
import { segments } from '@/storage/schema/transcripts';

/** The columns of a segment that are sent to the server. */
export const SOURCE_SEGMENT_COLUMNS = {
  id: segments.id,
  recordingId: segments.recordingId,
  startMs: segments.startMs,
  endMs: segments.endMs,
  speakerLabel: segments.speakerLabel,
  text: segments.text,
};

export interface TranscriptSnapshot {
  recording: Recording;
  transcript: SourceTranscript;
  /** Returns null for an id that is not in the transcript. */
  getStartMs: (segmentId: string | undefined) => number | null;
}

function assertWithinLimits(sourceSegments: SourceSegment[]): void {
  if (sourceSegments.length > MAX_SEGMENT_COUNT) {
    throw new UserFacingError(
      `This transcript has more than ${MAX_SEGMENT_COUNT} lines, which is the limit.`,
    );
  }
  if (getTotalTextLength(sourceSegments) > MAX_TRANSCRIPT_TEXT_LENGTH) {
    throw new UserFacingError(
      `This transcript has more than ${MAX_TRANSCRIPT_TEXT_LENGTH} characters, which is the limit.`,
    );
  }
}

/** Reads a recording and its segments together, so that `transcriptVersion` describes the segments. */
export function readTranscriptSnapshot(
  database: Database,
  recordingId: string,
): Promise<TranscriptSnapshot> {
  return database.transaction(async (transaction) => {
    const recording = await getRecording(transaction, recordingId);
    const rows = await transaction
      .select(SOURCE_SEGMENT_COLUMNS)
      .from(segments)
      .where(eq(segments.recordingId, recordingId))
      .orderBy(segments.position);
    if (!recording || rows.length === 0) {
      throw new UserFacingError('There is no speech in this recording to work from.');
    }
    assertWithinLimits(rows);
    const startMsById = new Map<string | undefined, number>(
      rows.map(({ id, startMs }) => [id, startMs]),
    );
    return {
      recording,
      transcript: { language: recording.language, segments: rows },
      getStartMs: (segmentId) => startMsById.get(segmentId) ?? null,
    };
  });
}
