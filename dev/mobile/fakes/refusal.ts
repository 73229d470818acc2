import { RequestError } from '@/api/request-error';

/** Returns the error with which a call rejects when the server replies with `status`. */
export function createRefusal(
  status: number,
  code: string,
  message = code,
  retryAfterSec?: number,
): RequestError {
  return new RequestError({ kind: 'refused', status, code, message, retryAfterSec });
}
