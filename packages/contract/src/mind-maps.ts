import { z } from 'zod';

import { recordingTitleSchema } from './recordings';
import { sourceTranscriptSchema } from './segments';

export const mindMapRequestSchema = sourceTranscriptSchema.extend({ title: recordingTitleSchema });
export type MindMapRequest = z.infer<typeof mindMapRequestSchema>;

const generatedNodeSchema = z.object({
  id: z.guid(),
  parentId: z.guid().nullable(),
  label: z.string(),
  order: z.int().nonnegative(),
  segmentId: z.guid().optional(),
});

export const mindMapResponseSchema = z.object({ nodes: z.array(generatedNodeSchema) });
export type MindMapResponse = z.infer<typeof mindMapResponseSchema>;
