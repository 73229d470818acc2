import { z } from 'zod';

import { MAX_ASK_SEGMENT_COUNT, MAX_QUESTION_LENGTH } from './limits';
import { sourceSegmentSchema } from './segments';
import { createNameSchema } from './text-fields';

export const ANSWER_NOT_FOUND_TEXT = 'Not found in your recordings';

export const questionSchema = createNameSchema('Type a question.', MAX_QUESTION_LENGTH);

export const askRequestSchema = z.object({
  question: questionSchema,
  segments: z.array(sourceSegmentSchema).max(MAX_ASK_SEGMENT_COUNT),
});
export type AskRequest = z.infer<typeof askRequestSchema>;

const answerReferenceSchema = z.object({
  recordingId: z.guid(),
  segmentId: z.guid(),
  startMs: z.int().nonnegative(),
});

export const askResponseSchema = z.object({
  /** Plain text in which `[n]` cites `references[n - 1]`. */
  text: z.string(),
  references: z.array(answerReferenceSchema),
});
export type AskResponse = z.infer<typeof askResponseSchema>;
