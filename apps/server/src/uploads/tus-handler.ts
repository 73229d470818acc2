import { FileStore } from '@tus/file-store';
import { MemoryLocker, Server } from '@tus/server';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { ApiError, createInternalError, createNotFoundError } from '../http/api-error';
import { getUploadFileName, type UploadKey } from './upload-files';

export const UPLOADS_PATH = '/uploads';

type TusError = Error | { status_code: number; body: string };
type TusHandler = (request: FastifyRequest, reply: FastifyReply, key: UploadKey) => Promise<void>;

function convertTusError(error: TusError): ApiError {
  if (!('status_code' in error) || error.status_code >= 500) {
    return createInternalError();
  }
  if (error.status_code === 404 || error.status_code === 410) {
    return createNotFoundError();
  }
  const code = error.status_code === 413 ? 'payload_too_large' : 'invalid_request';
  return new ApiError(code, error.body.trim());
}

/** Keeps the status that the tus protocol defines, with the API's error body. */
function formatTusError(request: FastifyRequest, error: TusError) {
  const { statusCode, code, message } = convertTusError(error);
  if (statusCode >= 500) {
    const cause = error instanceof Error ? error : new Error(error.body);
    request.log.error({ err: cause }, 'Upload request failed');
  }
  return {
    status_code: 'status_code' in error ? error.status_code : statusCode,
    body: JSON.stringify({ error: { code, message } }),
  };
}

/** Returns a function that answers a tus request for an upload that the caller has authorized. */
export function createTusHandler(uploadDirectory: string): TusHandler {
  const datastore = new FileStore({ directory: uploadDirectory });
  const locker = new MemoryLocker();

  return async (request, reply, key) => {
    // A tus server has no state of its own. One for each request can reach only the given file.
    const tusServer = new Server({
      path: UPLOADS_PATH,
      datastore,
      locker,
      namingFunction: () => getUploadFileName(key),
      getFileIdFromRequest: () => getUploadFileName(key),
      // A Location without scheme and host is correct behind any proxy.
      generateUrl: () => `${UPLOADS_PATH}/${key.id}`,
      allowedOrigins: () => false,
      onResponseError: (_tusRequest, error) => formatTusError(request, error),
    });

    for (const [name, value] of Object.entries(reply.getHeaders())) {
      if (value !== undefined) {
        reply.raw.setHeader(name, value);
      }
    }
    reply.hijack();
    await tusServer.handle(request.raw, reply.raw);
  };
}
