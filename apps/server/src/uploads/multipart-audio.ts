import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import type { FastifyRequest } from 'fastify';

import { ApiError } from '../http/api-error';
import { deleteUploadFiles, getUploadPath } from './upload-files';
import { assertUploadSize, createFileTooLargeError, type Upload } from './uploads';

const AUDIO_FIELD_NAME = 'audio';
const MAX_FIELD_COUNT = 8;
const MAX_FIELD_SIZE_BYTES = 64 * 1024;
/** An upper bound on the bytes of a form's text fields, headers and boundaries. */
const MAX_FORM_OVERHEAD_BYTES = 1024 ** 2;

interface MultipartOptions<Fields> {
  uploadDirectory: string;
  maxSizeBytes: number;
  parseFields: (fields: Record<string, unknown>) => Fields;
}

async function readParts(request: FastifyRequest, audioPath: string, maxSizeBytes: number) {
  const fields: Record<string, unknown> = {};
  let sizeBytes: number | undefined;
  const limits = {
    files: 1,
    fileSize: maxSizeBytes,
    fields: MAX_FIELD_COUNT,
    fieldSize: MAX_FIELD_SIZE_BYTES,
  };
  for await (const part of request.parts({ limits })) {
    if (part.type === 'field') {
      // A form sends an optional field that was left empty as ''.
      fields[part.fieldname] = part.value === '' ? undefined : part.value;
    } else if (part.fieldname === AUDIO_FIELD_NAME) {
      const output = createWriteStream(audioPath);
      await pipeline(part.file, output);
      if (part.file.truncated) {
        throw createFileTooLargeError(maxSizeBytes);
      }
      sizeBytes = output.bytesWritten;
    } else {
      part.file.resume();
    }
  }
  if (sizeBytes === undefined) {
    throw new ApiError('invalid_request', `The form has no file named "${AUDIO_FIELD_NAME}".`);
  }
  return { fields, sizeBytes };
}

function rethrowFormError(error: unknown): never {
  if (error instanceof Error && 'code' in error && error.code === 'FST_FILES_LIMIT') {
    throw new ApiError('invalid_request', 'The form must hold only one file.', { cause: error });
  }
  // The multipart parser reports a malformed or interrupted body with a plain `Error`.
  if (error instanceof Error && !('statusCode' in error) && !('syscall' in error)) {
    const message = `The multipart body is malformed or incomplete: ${error.message}`;
    throw new ApiError('invalid_request', message, { cause: error });
  }
  throw error;
}

/**
 * Streams the file `audio` of a multipart request into the upload directory and parses the other
 * fields. On success the caller owns the file; on failure it is deleted.
 */
export async function receiveMultipartAudio<Fields>(
  request: FastifyRequest,
  { uploadDirectory, maxSizeBytes, parseFields }: MultipartOptions<Fields>,
): Promise<{ fields: Fields; upload: Upload }> {
  if (Number(request.headers['content-length']) > maxSizeBytes + MAX_FORM_OVERHEAD_BYTES) {
    throw createFileTooLargeError(maxSizeBytes);
  }
  const key = { id: randomUUID(), userId: request.userId };
  const audioPath = getUploadPath(uploadDirectory, key);
  try {
    const form = await readParts(request, audioPath, maxSizeBytes).catch(rethrowFormError);
    assertUploadSize(form.sizeBytes, maxSizeBytes);
    return { fields: parseFields(form.fields), upload: { ...key, sizeBytes: form.sizeBytes } };
  } catch (error) {
    await deleteUploadFiles(uploadDirectory, key);
    throw error;
  }
}
