/** A failed generation. Its message holds no prompt or reply text, so it is safe to log. */
export class LanguageModelError extends Error {
  override readonly name = 'LanguageModelError';

  constructor(
    readonly reason: 'request_failed' | 'context_exceeded' | 'invalid_reply',
    message: string,
  ) {
    super(message);
  }
}
