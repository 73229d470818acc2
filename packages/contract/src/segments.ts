import { z } from 'zod';

import { languageSchema } from './capabilities';
import { MAX_SEGMENT_COUNT, MAX_SEGMENT_TEXT_LENGTH, MAX_TRANSCRIPT_TEXT_LENGTH } from './limits';

const MAX_SPEAKER_LABEL_LENGTH = 200;

/** An offset into a recording. A client that converts from seconds sends fractions. */
export const timeMsSchema = z.number().min(0).max(Number.MAX_SAFE_INTEGER).overwrite(Math.round);

/** A transcript segment as the app sends it for summaries, mind maps, outlines and answers. */
export const sourceSegmentSchema = z.object({
  id: z.guid(),
  recordingId: z.guid(),
  startMs: timeMsSchema,
  endMs: timeMsSchema,
  speakerLabel: z.string().max(MAX_SPEAKER_LABEL_LENGTH),
  text: z.string().max(MAX_SEGMENT_TEXT_LENGTH),
});
export type SourceSegment = z.infer<typeof sourceSegmentSchema>;

export function getTotalTextLength(segments: SourceSegment[]): number {
  return segments.reduce((totalLength, { text }) => totalLength + text.length, 0);
}

export const sourceTranscriptSchema = z.object({
  language: languageSchema,
  segments: z
    .array(sourceSegmentSchema)
    .min(1)
    .max(MAX_SEGMENT_COUNT)
    .refine(
      (segments) => getTotalTextLength(segments) <= MAX_TRANSCRIPT_TEXT_LENGTH,
      `segments must hold at most ${MAX_TRANSCRIPT_TEXT_LENGTH} characters of text`,
    ),
});
export type SourceTranscript = z.infer<typeof sourceTranscriptSchema>;
