import { z } from 'zod';

/** An ISO 639 code such as `en`. A locale such as `en-US` or `en_US` gives its language. */
export const languageSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((locale) => locale.replace(/[-_].*/, ''))
  .regex(/^[a-z]{2,3}$/, 'must be an ISO 639 code such as "en"');

export const languagePairSchema = z.object({ src: languageSchema, dst: languageSchema });
export type LanguagePair = z.infer<typeof languagePairSchema>;

export const capabilitiesSchema = z.object({
  transcriptionLanguages: z.array(languageSchema),
  translationPairs: z.array(languagePairSchema),
});
export type Capabilities = z.infer<typeof capabilitiesSchema>;
