import { z } from 'zod';

import { languageSchema } from './capabilities';
import { MAX_SEGMENT_COUNT, MAX_SEGMENT_TEXT_LENGTH, MAX_TRANSCRIPT_TEXT_LENGTH } from './limits';

const MAX_SPEAKER_LABEL_LENGTH = 200;

/** A transcript segment as the app sends it for summaries, mind maps, outlines and answers. */
export const sourceSegmentSchema = z.object({
  id: z.uuid(),
  recordingId: z.uuid(),
  startMs: z.int().nonnegative(),
  endMs: z.int().nonnegative(),
  speakerLabel: z.string().max(MAX_SPEAKER_LABEL_LENGTH),
  text: z.string().max(MAX_SEGMENT_TEXT_LENGTH),
});
export type SourceSegment = z.infer<typeof sourceSegmentSchema>;

function getTotalTextLength(segments: SourceSegment[]): number {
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
