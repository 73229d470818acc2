import { eq } from 'drizzle-orm';

import { assertFreeSpace } from '@/files/free-space';
import { moveToRecycleBin } from '@/files/recycle-bin';
import { assertNotAborted } from '@/jobs/run-conditions';
import type { FileReader } from '@/platform/file-store';
import { logFailure } from '@/platform/log-failure';
import type { Database } from '@/storage/database';
import { type Recording, recordings } from '@/storage/schema/recordings';

import { type ArchiveReader, openArchiveReader } from '../archive/archive-reader';
import type { BackupContext } from '../backup-context';
import { assertSupportedBackup, HEADER_ENTRY_NAME, headerSchema } from '../format/backup-header';
import { getContentEntryName } from '../format/content-records';
import {
  LIBRARY_ENTRY_NAME,
  type LibraryRecords,
  libraryRecordsSchema,
  type VoiceprintRecord,
} from '../format/library-records';
import {
  mergeAnswers,
  mergeDevices,
  mergeRecordings,
  mergeVocabulary,
  mergeVoiceprints,
} from './merge-records';
import { type AudioRepair, planRestore, type RestorePlan } from './plan-restore';
import { stageRecording, stageSamples } from './stage-recording';
import { deleteStagedData, stageFile } from './staging';

/** SQLite holds content staged, in its write-ahead log and committed, each with its search text. */
const DATABASE_BYTES_PER_RECORD_BYTE = 5;

export interface RestoreResult {
  restoredCount: number;
  existingCount: number;
  binnedCount: number;
  supersededCount: number;
  missingAudioCount: number;
  unpairedDeviceCount: number;
  omittedTermCount: number;
  omittedVoiceprintCount: number;
}

/** Every path in it is that of a staged file. */
interface StagedBackup {
  recordings: Recording[];
  audioRepairs: AudioRepair[];
  voiceprints: VoiceprintRecord[];
}

function estimateRequiredBytes(archive: ArchiveReader, plan: RestorePlan): number {
  const audioSizes = [...plan.newRecordings, ...plan.audioRepairs].map(({ filePath }) =>
    filePath === null ? 0 : archive.getSizeBytes(filePath),
  );
  const contentSizes = plan.newRecordings.map(
    ({ id }) => archive.getSizeBytes(getContentEntryName(id)) * DATABASE_BYTES_PER_RECORD_BYTE,
  );
  return [...audioSizes, ...contentSizes].reduce((sum, sizeBytes) => sum + sizeBytes, 0);
}

async function stageBackup(
  context: BackupContext,
  archive: ArchiveReader,
  records: LibraryRecords,
  plan: RestorePlan,
): Promise<StagedBackup> {
  const { library } = context;
  const header = await archive.readJson(HEADER_ENTRY_NAME, headerSchema);
  const staged: StagedBackup = {
    recordings: [],
    audioRepairs: [],
    voiceprints: await stageSamples(library, archive, records.voiceprints, library.sampleDirectory),
  };
  for (const record of plan.newRecordings) {
    staged.recordings.push(await stageRecording(context, archive, record, header.platform));
  }
  for (const { id, filePath: entryName } of plan.audioRepairs) {
    const filePath = await stageFile(library, archive, entryName, library.audioDirectory);
    staged.audioRepairs.push({ id, filePath });
  }
  return staged;
}

async function commitBackup(
  transaction: Database,
  records: LibraryRecords,
  plan: RestorePlan,
  staged: StagedBackup,
): Promise<RestoreResult> {
  await mergeRecordings(transaction, records, staged.recordings);
  await mergeAnswers(transaction, records);
  await moveToRecycleBin(transaction, plan.supersededIds, new Date());
  for (const { id, filePath } of staged.audioRepairs) {
    await transaction.update(recordings).set({ filePath }).where(eq(recordings.id, id));
  }
  const restoredCount = staged.recordings.length + staged.audioRepairs.length;
  return {
    restoredCount,
    existingCount: records.recordings.length - restoredCount,
    binnedCount: plan.binnedCount,
    supersededCount: plan.supersededIds.length,
    missingAudioCount: plan.newRecordings.filter(({ filePath }) => filePath === null).length,
    ...(await mergeDevices(transaction, records)),
    ...(await mergeVocabulary(transaction, records)),
    ...(await mergeVoiceprints(transaction, staged.voiceprints)),
  };
}

/**
 * Merges the backup in `file`, which the caller closes, into the library. Nothing is visible until
 * the whole backup has been verified, and then one transaction commits all of it.
 */
export async function restoreBackup(
  context: BackupContext,
  file: FileReader,
): Promise<RestoreResult> {
  const { library, signal } = context;
  await assertSupportedBackup(file);
  const archive = await openArchiveReader(context, file);
  const records = await archive.readJson(LIBRARY_ENTRY_NAME, libraryRecordsSchema);
  const plan = await planRestore(library, records);
  await assertFreeSpace(library.fileStore, estimateRequiredBytes(archive, plan));
  try {
    const staged = await stageBackup(context, archive, records, plan);
    await archive.verifyUnreadEntries();
    assertNotAborted(signal);
    return await library.database.transaction((transaction) =>
      commitBackup(transaction, records, plan, staged),
    );
  } finally {
    await logFailure('Deleting staged data', deleteStagedData(library));
  }
}
