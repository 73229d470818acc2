import { formatSize } from '@/formatting/format-quantity';
import type { FileStore } from '@/platform/file-store';
import { UserFacingError } from '@/platform/user-facing-error';

const RESERVED_SPACE_BYTES = 50e6;

/** Rejects, in the user's words, unless `sizeBytes` fit on the phone with a reserve to spare. */
export async function assertFreeSpace(fileStore: FileStore, sizeBytes: number): Promise<void> {
  const missingBytes = sizeBytes + RESERVED_SPACE_BYTES - (await fileStore.getFreeSpaceBytes());
  if (missingBytes > 0) {
    throw new UserFacingError(
      `Not enough storage. Free up ${formatSize(missingBytes)} and try again.`,
    );
  }
}
