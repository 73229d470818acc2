import { z } from 'zod';

/** The reply of `POST /outlines`, whose body is a source transcript. */
export const outlineResponseSchema = z.object({
  suggestedTitle: z.string().nullable(),
  chapters: z.array(
    z.object({ title: z.string(), segmentId: z.guid(), startMs: z.int().nonnegative() }),
  ),
});
export type OutlineResponse = z.infer<typeof outlineResponseSchema>;
