const REPLY_SHARE_OF_CONTEXT = 0.3;
const MAX_REPLY_TOKEN_COUNT = 8192;
const CHAT_TEMPLATE_TOKEN_COUNT = 64;
/** No server truncates to fewer tokens; a lower count means that it reports uncached tokens only. */
const MIN_TRUNCATED_TOKEN_COUNT = 1000;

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

/** Whether the server read fewer tokens than `prompt` has words and numbers, each at least a token. */
export function isPromptTruncated(prompt: string, promptTokenCount: number): boolean {
  const wordCount = prompt.match(/\S+/g)?.length ?? 0;
  return promptTokenCount >= MIN_TRUNCATED_TOKEN_COUNT && promptTokenCount < wordCount;
}
