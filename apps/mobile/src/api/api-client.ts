import { REQUEST_TIMEOUT_MS } from '@earmark/contract/limits';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';

import { convertAxiosError, getRefusal, RequestError } from './request-error';

export interface ApiConnection {
  baseUrl: string;
  /** Absent before sign-in. */
  token?: string;
  /** Called for each 401 reply. */
  onUnauthorized?: () => void;
}

/** Returns an axios client that sends the token and rejects with `RequestError`. */
export function createApiClient({ baseUrl, token, onUnauthorized }: ApiConnection): AxiosInstance {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(undefined, (axiosError: unknown) => {
    const error = convertAxiosError(axiosError);
    if (getRefusal(error)?.status === 401) {
      onUnauthorized?.();
    }
    throw error;
  });
  return client;
}

/** Validates a successful reply. A Wi-Fi login page, for example, also answers with status 200. */
export function parseResponse<Body>(
  schema: ZodType<Body>,
  { status, data }: AxiosResponse<unknown>,
): Body {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new RequestError(
      { kind: 'refused', status, code: 'unexpected_response', message: '' },
      { cause: result.error },
    );
  }
  return result.data;
}
