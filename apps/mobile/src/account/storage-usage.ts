import { count, sql } from 'drizzle-orm';

import type { Library } from '@/storage/library';
import { recordings } from '@/storage/schema/recordings';

interface StorageUsage {
  recordingCount: number;
  /** Audio, the recycle bin included, with voiceprint samples and the database. */
  sizeBytes: number;
}

export async function getStorageUsage({
  database,
  fileStore,
  sampleDirectory,
}: Library): Promise<StorageUsage> {
  const [totals] = await database
    .select({
      recordingCount: count(),
      sizeBytes: sql<number>`total(${recordings.sizeBytes}) +
        (SELECT page_count * page_size FROM pragma_page_count(), pragma_page_size())`,
    })
    .from(recordings);

  let sizeBytes = totals?.sizeBytes ?? 0;
  for (const samplePath of await fileStore.listFiles(sampleDirectory)) {
    sizeBytes += await fileStore.getSizeBytes(samplePath);
  }
  return { recordingCount: totals?.recordingCount ?? 0, sizeBytes };
}
