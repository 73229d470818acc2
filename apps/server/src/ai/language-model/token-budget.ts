const REPLY_SHARE_OF_CONTEXT = 0.3;
const MAX_REPLY_TOKEN_COUNT = 8192;
const CHAT_TEMPLATE_TOKEN_COUNT = 64;
/** No server truncates to fewer tokens; a lower count means that it reports uncached tokens only. */
const MIN_TRUNCATED_TOKEN_COUNT = 1000;
const CONTEXT_SIZE_STEP = 1024;
const CONTEXT_SIZE_TOLERANCE = 4;
/** A word, number or run of punctuation; common tokenizers never join two of these in one token. */
const PRE_TOKEN_PATTERN = /\p{P}?[\p{L}\p{M}]+|\p{N}+|\p{P}+/gu;

/**
 * Overestimates the token count of `text` for any common tokenizer: three ASCII letters or spaces a
 * token, one token for each digit or symbol, and two bytes a token in other scripts.
 */
export function estimateTokenCount(text: string): number {
  const letterCount = text.match(/[a-z ]/gi)?.length ?? 0;
  const asciiCount = text.match(/\p{ASCII}/gu)?.length ?? 0;
  const otherByteCount = Buffer.byteLength(text) - asciiCount;
  return Math.ceil(letterCount / 3 + (asciiCount - letterCount) + otherByteCount / 2);
}

export function getMaxReplyTokenCount(contextTokens: number): number {
  return Math.min(MAX_REPLY_TOKEN_COUNT, Math.floor(contextTokens * REPLY_SHARE_OF_CONTEXT));
}

export function getMaxInputTokenCount(contextTokens: number, instructions: string): number {
  const reservedTokenCount = getMaxReplyTokenCount(contextTokens) + CHAT_TEMPLATE_TOKEN_COUNT;
  return contextTokens - reservedTokenCount - estimateTokenCount(instructions);
}

/**
 * Whether the server read fewer tokens than `prompt` must have, or exactly a usual context size.
 * A false alarm only causes smaller requests.
 */
export function isPromptTruncated(prompt: string, promptTokenCount: number): boolean {
  const minTokenCount = prompt.match(PRE_TOKEN_PATTERN)?.length ?? 0;
  const nearestContextSize = Math.round(promptTokenCount / CONTEXT_SIZE_STEP) * CONTEXT_SIZE_STEP;
  const fillsContext = Math.abs(promptTokenCount - nearestContextSize) <= CONTEXT_SIZE_TOLERANCE;
  return (
    promptTokenCount >= MIN_TRUNCATED_TOKEN_COUNT &&
    (promptTokenCount < minTokenCount || fillsContext)
  );
}
