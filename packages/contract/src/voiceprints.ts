import { z } from 'zod';

import { MAX_SPEAKER_NAME_LENGTH } from './limits';
import { createNameSchema } from './text-fields';

export const speakerNameSchema = createNameSchema('Enter a name.', MAX_SPEAKER_NAME_LENGTH);

/** The fields of `POST /voiceprints`. A client-chosen `id` makes a repeated request idempotent. */
export const voiceprintFieldsSchema = z.object({
  id: z.guid().optional(),
  name: speakerNameSchema,
});

export const enrolledVoiceprintSchema = z.object({
  id: z.guid(),
  name: z.string(),
  sampleSec: z.number(),
  createdAt: z.iso.datetime(),
});
export type EnrolledVoiceprint = z.infer<typeof enrolledVoiceprintSchema>;

export const voiceprintListSchema = z.object({ voiceprints: z.array(enrolledVoiceprintSchema) });
