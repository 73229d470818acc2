import { FileStore } from '@tus/file-store';
import { MemoryLocker, Server } from '@tus/server';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { ApiError, createNotFoundError } from '../http/api-error';
import { getUploadFileName, type UploadKey } from './upload-files';

export const UPLOADS_PATH = '/uploads';
const TUS_HEADER_PATTERN = /^(host|content-(length|type)|tus-resumable|upload-(length|offset))$/;

type TusError = Error | { status_code: number; body: string };
type TusHandler = (request: FastifyRequest, reply: FastifyReply, key: UploadKey) => Promise<void>;

function convertTusError(error: TusError): Error {
  if (!('status_code' in error)) {
    return error;
  }
  const message = error.body.trim();
  switch (error.status_code) {
    case 404:
    case 410:
      return createNotFoundError();
    case 409:
      return new ApiError('upload_offset_conflict', message);
    case 413:
      return new ApiError('payload_too_large', message);
    default:
      return error.status_code < 500
        ? new ApiError('invalid_request', message)
        : new Error(message);
  }
}

/**
 * The tus server would store Upload-Metadata, which holds a private file name, and would refuse
 * the list that a chain of proxies sends as X-Forwarded-Proto.
 */
function removeUnusedHeaders({ raw: message }: FastifyRequest): void {
  const entries = Object.entries(message.headers).filter(([name]) => TUS_HEADER_PATTERN.test(name));
  message.headers = Object.fromEntries(entries);
  message.rawHeaders = entries.flat().map(String);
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
      // Throwing rejects `handle` before it writes a reply, so the API's error handler answers.
      onResponseError(_tusRequest, error) {
        throw convertTusError(error);
      },
    });

    removeUnusedHeaders(request);
    for (const [name, value] of Object.entries(reply.getHeaders())) {
      if (value !== undefined) {
        reply.raw.setHeader(name, value);
      }
    }
    await tusServer.handle(request.raw, reply.raw);
    reply.hijack();
  };
}
