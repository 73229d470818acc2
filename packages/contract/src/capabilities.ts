import { z } from 'zod';

/** An ISO 639 code such as `en`. */
export const languageSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z]{2,3}$/, 'language must be an ISO 639 code such as "en"');

export const languagePairSchema = z.object({ src: languageSchema, dst: languageSchema });
export type LanguagePair = z.infer<typeof languagePairSchema>;

export const capabilitiesSchema = z.object({
  transcriptionLanguages: z.array(languageSchema),
  translationPairs: z.array(languagePairSchema),
});
export type Capabilities = z.infer<typeof capabilitiesSchema>;
