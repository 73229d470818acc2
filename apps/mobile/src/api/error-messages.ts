import type { ErrorDetail } from '@earmark/contract/errors';

import { UserFacingError } from '@/platform/user-facing-error';

import { RequestError } from './request-error';

const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Please try again.';

/** Codes that are absent, such as those that state a limit, show the server's own message. */
const MESSAGES_BY_CODE: Record<string, string> = {
  unauthorized: 'Your session has ended. Sign in again.',
  invalid_request: "The server couldn't accept that. Check for an Earmark update.",
  invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
  resend_too_soon: 'A code was just sent. Wait a minute before asking for another.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  email_in_use: 'Another account already uses that e-mail address.',
  email_rejected: "Mail can't be delivered to that address. Check it for typos.",
  unsupported_language: "The server can't transcribe that language.",
  service_unavailable: 'The server is temporarily unavailable. Try again in a moment.',
  internal_error: 'The server ran into a problem. Try again in a moment.',
  unexpected_response: "The server isn't answering properly. Try again in a moment.",
};

export function getErrorDetailMessage({ code, message }: ErrorDetail): string {
  return MESSAGES_BY_CODE[code] ?? message;
}

/** Returns the user's words for `error`. An unexpected error is also logged. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  if (!(error instanceof RequestError)) {
    console.warn('Unexpected error', error);
    return UNKNOWN_ERROR_MESSAGE;
  }
  switch (error.failure.kind) {
    case 'unreachable':
      return "Can't reach the server. Check your connection and try again.";
    case 'timeout':
      return 'The server took too long to answer. Please try again.';
    case 'cancelled':
      return 'Cancelled.';
    case 'refused':
      return getErrorDetailMessage(error.failure);
  }
}
