import type { ApiErrorCode } from '@earmark/contract/errors';

const STATUS_CODES: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  email_rejected: 400,
  unsupported_language: 400,
  empty_audio: 400,
  invalid_sample_duration: 400,
  insufficient_speech: 400,
  unauthorized: 401,
  account_deleted: 401,
  not_found: 404,
  email_in_use: 409,
  upload_incomplete: 409,
  upload_offset_conflict: 409,
  voiceprint_limit_reached: 409,
  payload_too_large: 413,
  audio_too_long: 413,
  unsupported_audio: 415,
  rate_limited: 429,
  resend_too_soon: 429,
  quota_exceeded: 429,
  internal_error: 500,
  job_failed: 500,
  service_unavailable: 503,
};

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSec?: number;
}

/** An error reply. `code` selects the HTTP status, and the app can show `message` to the user. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly retryAfterSec: number | undefined;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options: ApiErrorOptions = {},
  ) {
    super(message, options);
    this.statusCode = STATUS_CODES[code];
    this.retryAfterSec = options.retryAfterSec;
  }
}

export function createNotFoundError(): ApiError {
  return new ApiError('not_found', 'This item does not exist on the server.');
}

export function createAccountDeletedError(): ApiError {
  return new ApiError('account_deleted', 'This account has been deleted.');
}

export function createInternalError(): ApiError {
  return new ApiError('internal_error', 'Something went wrong on the server. Try again.');
}
