import { deleteExpiredRateLimits } from '../auth/rate-limits';
import { deleteExpiredSessions } from '../auth/sessions';
import { deleteExpiredCodes } from '../auth/verification-codes';
import { deleteAbandonedUploads, deleteOrphanedFiles } from '../uploads/expire-uploads';
import type { UploadStore } from '../uploads/uploads';
import { deleteExpiredJobs } from './jobs';

/** Erases everything past its lifetime. Idempotent, so every worker runs it without coordination. */
export async function deleteExpiredData(store: UploadStore): Promise<void> {
  await deleteExpiredCodes(store.database);
  await deleteExpiredRateLimits(store.database);
  await deleteExpiredSessions(store.database);
  await deleteExpiredJobs(store);
  await deleteAbandonedUploads(store);
  await deleteOrphanedFiles(store);
}
