import type { z } from 'zod';

import { ApiError } from './api-error';

/** An empty `fieldPath` stands for the body as a whole. */
export function createValidationError(fieldPath = '', message = 'Invalid input'): ApiError {
  return new ApiError(
    'invalid_request',
    fieldPath
      ? `${fieldPath}: ${message}`
      : 'The body must be a JSON object, sent with Content-Type: application/json.',
  );
}

/** Validates client input that the route's own schema cannot, such as streamed form fields. */
export function parseRequestInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw createValidationError(issue?.path.join('/'), issue?.message);
  }
  return result.data;
}
