import { formatSize } from '@/formatting/format-quantity';
import type { FileStore } from '@/platform/file-store';
import { UserFacingError } from '@/platform/user-facing-error';

/** The space that a capture, an import, an export or a backup leaves free. */
export const MIN_FREE_SPACE_BYTES = 50e6;

/** Rejects, in the user's words, unless `sizeBytes` fit on the phone with a reserve to spare. */
export async function assertFreeSpace(fileStore: FileStore, sizeBytes: number): Promise<void> {
  const missingBytes = sizeBytes + MIN_FREE_SPACE_BYTES - (await fileStore.getFreeSpaceBytes());
  if (missingBytes > 0) {
    throw new UserFacingError(
      `Not enough storage. Free up ${formatSize(missingBytes)} and try again.`,
    );
  }
}
