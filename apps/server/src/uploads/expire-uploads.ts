import { rm } from 'node:fs/promises';

import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { secondsInHour } from 'date-fns/constants';
import { inArray, lte, or } from 'drizzle-orm';

import { jobs, uploads } from '../database/schema';
import { getDatabaseTime } from '../database/time';
import { UPLOAD_IDLE_LIFETIME_HOURS } from '../retention';
import { findFileStats, listUploadFiles } from './upload-files';
import { deleteUnusedUploads, type UploadStore } from './uploads';

/** A multipart file has no row while it is received, so only an idle file counts as orphaned. */
const ORPHAN_IDLE_MINUTES = 30;

/** Deletes idle uploads, and those whose worker was interrupted just after it finished the job. */
export async function deleteAbandonedUploads(store: UploadStore): Promise<void> {
  const expiryTime = getDatabaseTime(-UPLOAD_IDLE_LIFETIME_HOURS * secondsInHour);
  const wasSubmitted = inArray(uploads.id, store.database.select({ id: jobs.uploadId }).from(jobs));
  await deleteUnusedUploads(store, or(lte(uploads.lastUsedAt, expiryTime), wasSubmitted));
}

/** Deletes the files without a row that a killed process left behind. */
export async function deleteOrphanedFiles({ database, uploadDirectory }: UploadStore) {
  const files = await listUploadFiles(uploadDirectory);
  const rows = await database.select({ id: uploads.id }).from(uploads);
  const registeredIds = new Set(rows.map((row) => row.id));
  for (const { path } of files.filter((file) => !registeredIds.has(file.id))) {
    const stats = await findFileStats(path);
    if (stats && differenceInMinutes(new Date(), stats.mtime) >= ORPHAN_IDLE_MINUTES) {
      await rm(path, { force: true });
    }
  }
}
