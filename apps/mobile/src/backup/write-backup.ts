import { getFileExtension } from '@/files/file-extension';
import { type FileWriter, runWithOpenFile } from '@/platform/file-store';
import type { Library } from '@/storage/library';

import { type ArchiveWriter, createArchiveWriter } from './archive/archive-writer';
import type { BackupContext } from './backup-context';
import { BACKUP_FORMAT_VERSION, HEADER_ENTRY_NAME } from './format/backup-header';
import { contentRecordsSchema, getContentEntryName } from './format/content-records';
import {
  LIBRARY_ENTRY_NAME,
  libraryRecordsSchema,
  type RecordingRecord,
} from './format/library-records';
import { readLibrarySnapshot, readRecordingSnapshot } from './library-snapshot';

export interface BackupReport {
  recordingCount: number;
  /** Recordings that were left out because they had not been saved yet. */
  captureCount: number;
  /** The titles of the recordings that were backed up without audio. */
  missingAudioTitles: string[];
  /** Voiceprints that were left out because this phone does not have their sample. */
  omittedVoiceprintCount: number;
}

/** Returns the name of the new entry, or null if there is no file at `path`. */
async function addLibraryFile(
  { fileStore }: Library,
  archive: ArchiveWriter,
  path: string | null,
  entryStem: string,
): Promise<string | null> {
  if (path === null || !(await fileStore.hasFile(path))) {
    return null;
  }
  const entryName = `${entryStem}.${getFileExtension(path)}`;
  await runWithOpenFile(fileStore.openReader(path), (reader) => archive.addFile(entryName, reader));
  return entryName;
}

/** Returns the rows whose sample exists, each with its entry's name as `samplePath`. */
async function addSamples<Row extends { id: string; samplePath: string | null }>(
  library: Library,
  archive: ArchiveWriter,
  rows: Row[],
): Promise<Row[]> {
  const records: Row[] = [];
  for (const row of rows) {
    const samplePath = await addLibraryFile(library, archive, row.samplePath, `samples/${row.id}`);
    if (samplePath !== null) {
      records.push({ ...row, samplePath });
    }
  }
  return records;
}

/** Returns null if the recording has been purged since the backup began. */
async function addRecording(
  library: Library,
  archive: ArchiveWriter,
  id: string,
): Promise<RecordingRecord | null> {
  const snapshot = await readRecordingSnapshot(library.database, id);
  if (!snapshot) {
    return null;
  }
  const { recording, rowsByTableKey } = snapshot;
  const content = contentRecordsSchema.parse(rowsByTableKey);
  const filePath = await addLibraryFile(library, archive, recording.filePath, `audio/${id}`);
  const speakerSamples = await addSamples(library, archive, content.speakerSamples);
  await archive.addJson(getContentEntryName(id), { ...content, speakerSamples });
  return { ...recording, filePath };
}

/**
 * Streams the library to `writer`, which the caller closes. Rows pass through the schemas that a
 * restore uses, which drops their local columns and rules out a backup that cannot be restored.
 */
export async function writeBackup(
  context: BackupContext,
  writer: FileWriter,
): Promise<BackupReport> {
  const { library, platform } = context;
  const snapshot = await readLibrarySnapshot(library.database);
  const archive = createArchiveWriter(context, writer);
  await archive.addJson(HEADER_ENTRY_NAME, { formatVersion: BACKUP_FORMAT_VERSION, platform });

  const voiceprints = await addSamples(library, archive, snapshot.voiceprints);
  const recordings: RecordingRecord[] = [];
  for (const { id } of snapshot.recordings) {
    const recording = await addRecording(library, archive, id);
    if (recording) {
      recordings.push(recording);
    }
  }
  const records = libraryRecordsSchema.parse({ ...snapshot, recordings, voiceprints });
  await archive.addJson(LIBRARY_ENTRY_NAME, records);
  await archive.finishArchive();

  return {
    recordingCount: recordings.length,
    captureCount: snapshot.captureCount,
    missingAudioTitles: recordings
      .filter(({ filePath }) => filePath === null)
      .map(({ title }) => title),
    omittedVoiceprintCount: snapshot.voiceprints.length - voiceprints.length,
  };
}
