import type { ApiErrorCode } from '@earmark/contract/errors';
import type { LightMyRequestResponse } from 'fastify';
import { expect } from 'vitest';

export function expectApiError(
  response: LightMyRequestResponse,
  statusCode: number,
  code: ApiErrorCode,
): void {
  expect({ statusCode: response.statusCode, body: response.json() }).toEqual({
    statusCode,
    body: { error: { code, message: expect.any(String) } },
  });
}
