import { errorResponseSchema } from '@earmark/contract/errors';
import { type AxiosError, isAxiosError } from 'axios';
import { z } from 'zod';

export type RequestFailure =
  /** No reply arrived: the phone is offline, the server is down or the connection dropped. */
  | { kind: 'unreachable' }
  | { kind: 'timeout' }
  | { kind: 'cancelled' }
  | { kind: 'refused'; status: number; code: string; message: string; retryAfterSec?: number };

/** The only error with which a call to the backend rejects, apart from programming errors. */
export class RequestError extends Error {
  constructor(
    readonly failure: RequestFailure,
    options?: ErrorOptions,
  ) {
    super(`Request failed: ${JSON.stringify(failure)}`, options);
  }
}

/** Classifies an HTTP error reply. A proxy's reply does not have the backend's error body. */
export function classifyErrorResponse(
  status: number,
  body: unknown,
  retryAfterHeader?: unknown,
): RequestFailure {
  const error = errorResponseSchema.safeParse(body).data?.error ?? {
    code: 'unexpected_response',
    message: '',
  };
  return {
    kind: 'refused',
    status,
    ...error,
    retryAfterSec: Number(retryAfterHeader) || undefined,
  };
}

/** React Native on Android reports OkHttp's call timeout as a network error with this text. */
const androidTimeoutRequestSchema = z.object({ responseText: z.literal('timeout') });

function isTimeout({ code, request }: AxiosError): boolean {
  return (
    code === 'ECONNABORTED' ||
    code === 'ETIMEDOUT' ||
    androidTimeoutRequestSchema.safeParse(request).success
  );
}

/** Wraps an axios error in a `RequestError`; returns any other error unchanged. */
export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<unknown>(error)) {
    return error;
  }
  if (error.response && error.response.status >= 400) {
    const { status, data, headers } = error.response;
    return new RequestError(classifyErrorResponse(status, data, headers['retry-after']));
  }
  if (error.code === 'ERR_CANCELED') {
    return new RequestError({ kind: 'cancelled' });
  }
  // The axios error holds the token in its request headers, so only its message is kept.
  return new RequestError(
    { kind: isTimeout(error) ? 'timeout' : 'unreachable' },
    { cause: error.message },
  );
}

/** Returns the details of `error` if it is an error reply from the server. */
export function getRefusal(error: unknown): Extract<RequestFailure, { kind: 'refused' }> | null {
  return error instanceof RequestError && error.failure.kind === 'refused' ? error.failure : null;
}
