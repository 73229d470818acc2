import { z } from 'zod';

import { MAX_BOOKMARK_COUNT } from './limits';
import { sourceTranscriptSchema, timeMsSchema } from './segments';

export const SUMMARY_TEMPLATES = [
  'meeting',
  'class',
  'speech',
  'brainstorm',
  'interview',
  'general',
] as const;
export type SummaryTemplate = (typeof SUMMARY_TEMPLATES)[number];

export const summaryRequestSchema = sourceTranscriptSchema.extend({
  template: z.enum(SUMMARY_TEMPLATES),
  /** Carries the user's UTC offset, so that "tomorrow" resolves in the user's calendar. */
  recordedAt: z.iso
    .datetime({ offset: true })
    .regex(/^[12]/, 'must be in the years 1000 to 2999')
    .optional(),
  bookmarkTimesMs: z.array(timeMsSchema).max(MAX_BOOKMARK_COUNT).optional(),
});
export type SummaryRequest = z.infer<typeof summaryRequestSchema>;

/** One list item of a summary's `body`, unescaped, with the segments that it came from. */
const lineReferenceSchema = z.object({ text: z.string(), segmentIds: z.array(z.guid()) });
export type LineReference = z.infer<typeof lineReferenceSchema>;

const generatedActionItemSchema = lineReferenceSchema.extend({
  assigneeName: z.string().optional(),
  dueDate: z.iso.date().optional(),
});
export type GeneratedActionItem = z.infer<typeof generatedActionItemSchema>;

export const summaryResponseSchema = z.object({
  /**
   * Markdown of `##` and `###` headings and flat `-` list items, with spoken text escaped. It holds
   * the key points but not the action items, which the user edits separately.
   */
  body: z.string(),
  keyPoints: z.array(z.string()),
  actionItems: z.array(generatedActionItemSchema),
  /** One entry for each list item of `body`, in the same order. */
  lineReferences: z.array(lineReferenceSchema),
});
export type SummaryResponse = z.infer<typeof summaryResponseSchema>;
