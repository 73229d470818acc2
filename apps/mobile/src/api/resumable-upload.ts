import { REQUEST_TIMEOUT_MS } from '@earmark/contract/limits';
import type { AxiosInstance, AxiosResponse } from 'axios';
import { z } from 'zod';

import type { FileReader } from '@/platform/file-store';

import type { UploadOptions } from './ai-engine';
import { parseResponse } from './api-client';
import { recoverFromNotFound } from './not-found';

const TUS_HEADERS = { 'Tus-Resumable': '1.0.0' };
const CHUNK_HEADERS = { ...TUS_HEADERS, 'Content-Type': 'application/offset+octet-stream' };

const MIN_CHUNK_SIZE_BYTES = 64 * 1024;
/** React Native encodes a request body as Base64 on the JavaScript thread, which blocks touches. */
const MAX_CHUNK_SIZE_BYTES = 2 * 1024 ** 2;
/** A chunk still fits the timeout when the link becomes six times slower. */
const TARGET_CHUNK_DURATION_MS = REQUEST_TIMEOUT_MS / 6;

const offsetHeaderSchema = z.string().regex(/^\d+$/).transform(Number);
const locationHeaderSchema = z.string().transform((location) => location.replace(/^.*\//, ''));

interface Upload {
  uploadId: string;
  offsetBytes: number;
}

/** Returns the size of the chunk that follows one of `sizeBytes` that took `durationMs`. */
export function getNextChunkSizeBytes(sizeBytes: number, durationMs: number): number {
  const targetSizeBytes = Math.round((sizeBytes * TARGET_CHUNK_DURATION_MS) / durationMs);
  return Math.min(MAX_CHUNK_SIZE_BYTES, Math.max(MIN_CHUNK_SIZE_BYTES, targetSizeBytes));
}

function parseHeader<Value>(schema: z.ZodType<Value>, response: AxiosResponse, name: string) {
  return parseResponse(schema, { ...response, data: response.headers[name] });
}

async function findUpload(
  client: AxiosInstance,
  { uploadId, signal }: UploadOptions,
): Promise<Upload | null> {
  if (uploadId === undefined) {
    return null;
  }
  const response = await client
    .head(`/uploads/${uploadId}`, { headers: TUS_HEADERS, signal })
    .catch(recoverFromNotFound);
  return (
    response && {
      uploadId,
      offsetBytes: parseHeader(offsetHeaderSchema, response, 'upload-offset'),
    }
  );
}

/** Ignores the abort signal, because an upload whose id never arrives cannot be deleted. */
async function createUpload(
  client: AxiosInstance,
  sizeBytes: number,
  { onUploadCreated }: UploadOptions,
): Promise<Upload> {
  const response = await client.post('/uploads', undefined, {
    headers: { ...TUS_HEADERS, 'Upload-Length': sizeBytes, 'Content-Type': false },
  });
  const uploadId = parseHeader(locationHeaderSchema, response, 'location');
  await onUploadCreated(uploadId);
  return { uploadId, offsetBytes: 0 };
}

/**
 * Sends the bytes of `audio` that the server lacks by the tus protocol, and returns the upload's
 * id. It rejects at the first failed request: retries are the job queue's responsibility.
 */
export async function uploadResumably(
  client: AxiosInstance,
  audio: FileReader,
  options: UploadOptions,
): Promise<string> {
  const upload =
    (await findUpload(client, options)) ?? (await createUpload(client, audio.sizeBytes, options));
  let { offsetBytes } = upload;
  let chunkSizeBytes = MIN_CHUNK_SIZE_BYTES;
  options.onProgress(offsetBytes / audio.sizeBytes);

  while (offsetBytes < audio.sizeBytes) {
    const chunk = await audio.readRange(offsetBytes, chunkSizeBytes);
    const startMs = performance.now();
    // axios sends the whole buffer behind a view, so the view is copied to a buffer of its size.
    const response = await client.patch(`/uploads/${upload.uploadId}`, chunk.slice().buffer, {
      headers: { ...CHUNK_HEADERS, 'Upload-Offset': offsetBytes },
      signal: options.signal,
    });
    chunkSizeBytes = getNextChunkSizeBytes(chunkSizeBytes, performance.now() - startMs);
    offsetBytes = parseHeader(offsetHeaderSchema, response, 'upload-offset');
    options.onProgress(offsetBytes / audio.sizeBytes);
  }
  return upload.uploadId;
}
