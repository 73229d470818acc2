/** The largest segment count takes 3.5 MB of ids and times; eight hours of speech add under 2 MB. */
export const TRANSCRIPT_BODY_LIMIT_BYTES = 8 * 1024 ** 2;
