import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { AudioRejectedError } from '../ai/speech/speech-engine';
import { isDatabaseUnavailableError, isForeignKeyViolation } from '../database/errors';
import {
  ApiError,
  createAccountDeletedError,
  createInternalError,
  createNotFoundError,
} from './api-error';
import { createValidationError } from './validation';

const UNAVAILABLE_RETRY_AFTER_SEC = 5;

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof AudioRejectedError) {
    return new ApiError(error.code, error.message);
  }
  // Every foreign key refers to a user, whose account was therefore deleted during this request.
  if (isForeignKeyViolation(error)) {
    return createAccountDeletedError();
  }
  if (error.validationContext === 'params') {
    return createNotFoundError();
  }
  if (error.validation) {
    const [issue] = error.validation;
    return createValidationError(issue?.instancePath.slice(1), issue?.message);
  }
  if (error.statusCode === 413) {
    return new ApiError('payload_too_large', 'This request is too large for the server.');
  }
  if (error.statusCode === 415) {
    return createValidationError('content-type', 'not supported by this endpoint; see /docs');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message);
  }
  if (isDatabaseUnavailableError(error) || error.code === 'ENOSPC') {
    return new ApiError('service_unavailable', 'The server is unavailable. Try again shortly.', {
      retryAfterSec: UNAVAILABLE_RETRY_AFTER_SEC,
    });
  }
  return createInternalError();
}

/** Replies with `{error: {code, message}}`. The details of a 5xx error go only to the log. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, code, message, retryAfterSec } = convertToApiError(error);
  if (statusCode >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  if (statusCode === 401) {
    reply.header('www-authenticate', 'Bearer');
  }
  if (retryAfterSec !== undefined) {
    reply.header('retry-after', retryAfterSec);
  }
  reply.code(statusCode).send({ error: { code, message } });
}
