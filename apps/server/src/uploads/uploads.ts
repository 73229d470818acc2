import { MAX_UPLOAD_SIZE_BYTES } from '@earmark/contract/limits';
import { and, count, eq, isNull, notExists, type SQL, sql } from 'drizzle-orm';

import { lockUser } from '../account/users';
import type { Database } from '../database/connection';
import { jobs, uploads } from '../database/schema';
import { getDatabaseTime } from '../database/time';
import { ApiError, createNotFoundError } from '../http/api-error';
import { deleteUploadFiles, type UploadKey } from './upload-files';

const MAX_UPLOAD_COUNT_PER_USER = 200;
const MAX_UPLOAD_BYTES_PER_USER = 4 * MAX_UPLOAD_SIZE_BYTES;

export interface UploadStore {
  database: Database;
  uploadDirectory: string;
}

export interface Upload extends UploadKey {
  sizeBytes: number;
}

function formatSize(sizeBytes: number): string {
  return sizeBytes < 1024 ** 3 ? `${sizeBytes / 1024 ** 2} MB` : `${sizeBytes / 1024 ** 3} GB`;
}

export function createFileTooLargeError(maxSizeBytes: number): ApiError {
  const message = `This file is too large. The limit is ${formatSize(maxSizeBytes)}.`;
  return new ApiError('payload_too_large', message);
}

export function assertUploadSize(sizeBytes: number, maxSizeBytes: number): void {
  if (sizeBytes === 0) {
    throw new ApiError('empty_audio', 'This file is empty.');
  }
  if (sizeBytes > maxSizeBytes) {
    throw createFileTooLargeError(maxSizeBytes);
  }
}

/** Throws `quota_exceeded` unless the user may store one more upload of `sizeBytes`. */
export async function assertUploadQuota(
  database: Database,
  userId: string,
  sizeBytes: number,
): Promise<void> {
  const [usage = { uploadCount: 0, totalBytes: 0 }] = await database
    .select({
      uploadCount: count(),
      totalBytes: sql`coalesce(sum(${uploads.sizeBytes}), 0)`.mapWith(Number),
    })
    .from(uploads)
    .where(eq(uploads.userId, userId));
  if (
    usage.uploadCount >= MAX_UPLOAD_COUNT_PER_USER ||
    usage.totalBytes + sizeBytes > MAX_UPLOAD_BYTES_PER_USER
  ) {
    throw new ApiError(
      'quota_exceeded',
      'Too much of your audio is waiting on the server. Try again when some of it is transcribed.',
    );
  }
}

/** Records `upload`, which counts against its user's quota until it is deleted. */
export async function registerUpload(database: Database, upload: Upload): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockUser(transaction, upload.userId);
    await assertUploadQuota(transaction, upload.userId, upload.sizeBytes);
    await transaction.insert(uploads).values(upload);
  });
}

function matchUpload({ id, userId }: UploadKey): SQL | undefined {
  return and(eq(uploads.id, id), eq(uploads.userId, userId));
}

/** Returns the upload and postpones its expiry. Another user's upload is not found. */
export async function touchUpload(database: Database, key: UploadKey): Promise<Upload> {
  const [upload] = await database
    .update(uploads)
    .set({ lastUsedAt: getDatabaseTime() })
    .where(matchUpload(key))
    .returning();
  if (!upload) {
    throw createNotFoundError();
  }
  return upload;
}

/** Deletes the uploads that match `condition` and that no job needs; returns their number. */
export async function deleteUnusedUploads(
  { database, uploadDirectory }: UploadStore,
  condition: SQL | undefined,
): Promise<number> {
  const hasNoJob = notExists(
    database
      .select()
      .from(jobs)
      .where(and(eq(jobs.uploadId, uploads.id), isNull(jobs.finishedAt))),
  );
  const deletedUploads = await database.delete(uploads).where(and(condition, hasNoJob)).returning();
  await Promise.all(deletedUploads.map((upload) => deleteUploadFiles(uploadDirectory, upload)));
  return deletedUploads.length;
}

/** Deletes the upload unless a job needs it; returns whether it did. */
export async function deleteUploadIfUnused(store: UploadStore, key: UploadKey): Promise<boolean> {
  return (await deleteUnusedUploads(store, matchUpload(key))) > 0;
}

/** Deletes the audio of a job that has ended. A text generation has none. */
export async function deleteJobUpload(
  { database, uploadDirectory }: UploadStore,
  { userId, uploadId }: { userId: string; uploadId: string | null },
): Promise<void> {
  if (uploadId !== null) {
    await deleteUploadFiles(uploadDirectory, { userId, id: uploadId });
    await database.delete(uploads).where(eq(uploads.id, uploadId));
  }
}
