import { z } from 'zod';

import { type LanguagePair, languagePairSchema, languageSchema } from './capabilities';
import { LIVE_SAMPLE_RATE_HZ } from './limits';
import { vocabularyTermsSchema } from './vocabulary';

/** Audio travels in binary frames as mono, signed 16-bit little-endian PCM. */
export const LIVE_BYTES_PER_SAMPLE = 2;
export const LIVE_BYTES_PER_MS = (LIVE_SAMPLE_RATE_HZ * LIVE_BYTES_PER_SAMPLE) / 1000;
export const MAX_LIVE_FRAME_BYTES = 256 * 1024;

/** The query string of `WS /live`. `src` is the spoken language; a note's default is English. */
export const liveRequestSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('note'), src: z.preprocess((src) => src || 'en', languageSchema) }),
  languagePairSchema.extend({ mode: z.literal('translate') }),
]);
export type LiveRequest = z.infer<typeof liveRequestSchema>;
export type LiveMode = LiveRequest['mode'];

/** A client's text frame. Vocabulary terms are a frame because proxies log URLs. */
export const liveCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setVocabulary'), vocabularyTerms: vocabularyTermsSchema }),
  languagePairSchema.extend({ type: z.literal('setLanguagePair') }),
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('stop') }),
]);
export type LiveCommand = z.infer<typeof liveCommandSchema>;

/**
 * A partial holds the speech since the last final; the next partial or final replaces it. Times
 * count from the stream's first sample.
 */
const liveLineSchema = z.object({
  type: z.enum(['partial', 'final']),
  startMs: z.int().nonnegative(),
  endMs: z.int().nonnegative(),
  text: z.string(),
  /** The language of `text`, which `setLanguagePair` can change within a stream. */
  language: z.string(),
  translatedText: z.string().optional(),
});
export type LiveLine = z.infer<typeof liveLineSchema>;

/** A server's text frame. */
export const liveMessageSchema = z.union([liveLineSchema, z.object({ type: z.literal('pong') })]);
export type LiveMessage = z.infer<typeof liveMessageSchema>;

/** Returns the value of a text frame, or undefined unless it is JSON that matches `schema`. */
export function parseTextFrame<Value>(schema: z.ZodType<Value>, frame: string): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(frame)).data;
  } catch (error) {
    if (error instanceof SyntaxError) {
      return undefined;
    }
    throw error;
  }
}

/** RFC 6455 codes where one fits, and otherwise 4000 plus the matching HTTP status. */
export const LIVE_CLOSE_CODES = {
  finished: 1000,
  frameTooLarge: 1009,
  internalError: 1011,
  serverFull: 1013,
  invalidRequest: 4400,
  unauthorized: 4401,
  idleTimeout: 4408,
  unsupportedLanguage: 4422,
  audioTooFast: 4429,
} as const;
export type LiveCloseCause = keyof typeof LIVE_CLOSE_CODES;

export function hasLanguagePair(pairs: LanguagePair[], { src, dst }: LanguagePair): boolean {
  return pairs.some((pair) => pair.src === src && pair.dst === dst);
}
