import type { Library } from '@/storage/library';
import { type SyncedFile, syncedFiles } from '@/storage/schema/devices';
import { recordings } from '@/storage/schema/recordings';

import type { LibraryRecords, RecordingRecord } from '../format/library-records';

export interface AudioRepair {
  id: string;
  filePath: string;
}

export interface RestorePlan {
  newRecordings: RecordingRecord[];
  /** The phone's recordings whose audio file is missing, each with the entry that holds it. */
  audioRepairs: AudioRepair[];
  /** The phone's untranscribed copies of recorder files that the backup has with a transcript. */
  supersededIds: string[];
  /** How many of the recordings that the phone keeps are in its recycle bin, but not the backup's. */
  binnedCount: number;
}

function getSyncIdentity({ deviceId, deviceFileName, sizeBytes, fingerprint }: SyncedFile): string {
  return JSON.stringify([deviceId, deviceFileName, sizeBytes, fingerprint]);
}

/** A recorder's file that two phones synced has a different recording id on each. */
function mapBackupIdsToPhoneIds(backupFiles: SyncedFile[], phoneFiles: SyncedFile[]) {
  const phoneIds = new Map(phoneFiles.map((file) => [getSyncIdentity(file), file.recordingId]));
  return new Map(
    backupFiles.map((file) => [file.recordingId, phoneIds.get(getSyncIdentity(file))]),
  );
}

/** Decides what happens to each recording of the backup. */
export async function planRestore(
  { database, fileStore }: Library,
  records: LibraryRecords,
): Promise<RestorePlan> {
  const phoneRecordings = await database.select().from(recordings);
  const phoneRecordingsById = new Map(
    phoneRecordings.map((recording) => [recording.id, recording]),
  );
  const phoneFiles = await database.select().from(syncedFiles);
  const phoneIdsByBackupId = mapBackupIdsToPhoneIds(records.syncedFiles, phoneFiles);
  const plan: RestorePlan = {
    newRecordings: [],
    audioRepairs: [],
    supersededIds: [],
    binnedCount: 0,
  };

  for (const record of records.recordings) {
    const phoneCopy =
      phoneRecordingsById.get(record.id) ??
      phoneRecordingsById.get(phoneIdsByBackupId.get(record.id) ?? record.id);
    if (!phoneCopy) {
      plan.newRecordings.push(record);
      continue;
    }
    const lacksTranscript = phoneCopy.transcriptVersion === 0 && record.transcriptVersion > 0;
    const isBinnedOnlyOnPhone = phoneCopy.deletedAt !== null && record.deletedAt === null;
    if (phoneCopy.id !== record.id && lacksTranscript && record.deletedAt === null) {
      plan.newRecordings.push(record);
      plan.supersededIds.push(phoneCopy.id);
    } else if (isBinnedOnlyOnPhone) {
      plan.binnedCount += 1;
    } else if (record.filePath !== null && !(await fileStore.hasFile(phoneCopy.filePath))) {
      plan.audioRepairs.push({ id: phoneCopy.id, filePath: record.filePath });
    }
  }
  return plan;
}
