import type { ZodType } from 'zod';

import { DeviceError } from '../device-error';

/** Short, because a search waits for addresses at which nothing responds. */
export const PROBE_TIMEOUT_MS = 4000;
const DEFAULT_TIMEOUT_MS = 15_000;
const TIMEOUT_CHECK_INTERVAL_MS = 500;
const MAX_TEXT_SIZE_BYTES = 4 * 1024 ** 2;

export interface DeviceRequest {
  address: string;
  /** Percent-encoded, with a leading slash. */
  path: string;
  method?: 'GET' | 'POST';
  headers?: Record<string, string>;
  /** The longest time without received data. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface DeviceResponse extends Pick<Response, 'status' | 'headers'> {
  /** Resolves to undefined at the end of the body. */
  readChunk: () => Promise<Uint8Array | undefined>;
}

function throwUnreachable(cause: unknown): never {
  throw new DeviceError('unreachable', cause);
}

/**
 * Also rejects when `signal` aborts. If the connection fails before the first read, expo/fetch
 * never settles that read and no longer observes the signal.
 */
function readUntilAborted(
  bodyReader: ReadableStreamDefaultReader<Uint8Array>,
  signal: AbortSignal,
): Promise<Uint8Array | undefined> {
  return new Promise((resolve, reject) => {
    const rejectRead = () => reject(new Error('The request was aborted'));
    signal.onabort = rejectRead;
    if (signal.aborted) {
      rejectRead();
    }
    bodyReader.read().then(({ value }) => resolve(value), reject);
  });
}

/**
 * Sends one request and closes it when `readResponse` settles. It uses `fetch`, because axios
 * cannot stream a response or refuse a redirect in React Native.
 */
export async function sendDeviceRequest<Result>(
  { address, path, method, headers, timeoutMs = DEFAULT_TIMEOUT_MS, signal }: DeviceRequest,
  readResponse: (response: DeviceResponse) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) {
    abortRequest();
  }
  let lastActivityMs = Date.now();
  const timeoutCheck = setInterval(() => {
    if (Date.now() - lastActivityMs >= timeoutMs) {
      abortRequest();
    }
  }, TIMEOUT_CHECK_INTERVAL_MS);

  try {
    const response = await fetch(`http://${address}${path}`, {
      method,
      // A recorder reuses a URL for a new file.
      headers: { 'Cache-Control': 'no-cache', ...headers },
      credentials: 'omit',
      redirect: 'manual',
      signal: controller.signal,
    }).catch(throwUnreachable);
    const bodyReader = response.body?.getReader();
    return await readResponse({
      status: response.status,
      headers: response.headers,
      async readChunk() {
        lastActivityMs = Date.now();
        return (
          bodyReader && readUntilAborted(bodyReader, controller.signal).catch(throwUnreachable)
        );
      },
    });
  } finally {
    clearInterval(timeoutCheck);
    signal?.removeEventListener('abort', abortRequest);
    abortRequest();
  }
}

/** Returns the body of a 2xx response. */
export async function readText({ status, readChunk }: DeviceResponse): Promise<string> {
  if (status < 200 || status >= 300) {
    throw new DeviceError('invalidResponse', `Expected a 2xx status, received ${status}`);
  }
  const decoder = new TextDecoder();
  let text = '';
  let sizeBytes = 0;
  for (let chunk = await readChunk(); chunk; chunk = await readChunk()) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_TEXT_SIZE_BYTES) {
      throw new DeviceError('invalidResponse', `The body exceeds ${MAX_TEXT_SIZE_BYTES} bytes`);
    }
    text += decoder.decode(chunk, { stream: true });
  }
  return text + decoder.decode();
}

export function parseReply<Value>(schema: ZodType<Value>, reply: unknown): Value {
  const result = schema.safeParse(reply);
  if (!result.success) {
    throw new DeviceError('invalidResponse', result.error);
  }
  return result.data;
}
