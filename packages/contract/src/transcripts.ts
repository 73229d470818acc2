import { z } from 'zod';

import { languageSchema } from './capabilities';
import { MAX_WAVEFORM_PEAK } from './limits';
import { vocabularyTermsSchema } from './vocabulary';

/** The fields of `POST /transcripts`. A multipart request sends `vocabularyTerms` as JSON text. */
export const transcriptFieldsSchema = z.object({
  recordingId: z.guid(),
  language: languageSchema,
  vocabularyTerms: vocabularyTermsSchema.default([]),
});
export type TranscriptFields = z.infer<typeof transcriptFieldsSchema>;

export const uploadedTranscriptRequestSchema = transcriptFieldsSchema.extend({
  uploadId: z
    .string('must be the last path segment of the upload URL')
    .toLowerCase()
    .regex(/^[\w-]{1,64}$/),
});

const transcribedSegmentSchema = z.object({
  startMs: z.int().nonnegative(),
  endMs: z.int().nonnegative(),
  speakerLabel: z.string(),
  voiceprintId: z.guid().nullable(),
  text: z.string(),
});
export type TranscribedSegment = z.infer<typeof transcribedSegmentSchema>;

/** An M4A clip of one unnamed speaker that `POST /voiceprints` accepts as a sample. */
const speakerSampleSchema = z.object({
  speakerLabel: z.string(),
  sampleSec: z.number(),
  audioBase64: z.string(),
});
export type SpeakerSample = z.infer<typeof speakerSampleSchema>;

export const transcriptionResultSchema = z.object({
  segments: z.array(transcribedSegmentSchema),
  durationMs: z.int().nonnegative(),
  waveformPeaks: z.array(z.int().min(0).max(MAX_WAVEFORM_PEAK)),
  speakerSamples: z.array(speakerSampleSchema),
});
export type TranscriptionResult = z.infer<typeof transcriptionResultSchema>;
