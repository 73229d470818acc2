import { foldSearchText } from '@earmark/contract/search-text';

import { isPlayableOn } from '@/files/playable-formats';
import { probeAudioFile } from '@/files/probe-audio-file';
import { createId } from '@/storage/create-id';
import type { Library } from '@/storage/library';
import type { Recording } from '@/storage/schema/recordings';
import { getSummarySearchText } from '@/summary/summary-rows';
import { getSegmentSearchText } from '@/transcript/segment-rows';
import { getSampleDirectory } from '@/transcript/speaker-samples';

import type { ArchiveReader } from '../archive/archive-reader';
import type { BackupContext } from '../backup-context';
import {
  CONTENT_TABLE_KEYS,
  CONTENT_TABLES,
  type ContentRecords,
  contentRecordsSchema,
  getContentEntryName,
} from '../format/content-records';
import type { RecordingRecord } from '../format/library-records';
import { stageFile, stageRows } from './staging';

/** Returns `records`, each with the path of its extracted file as `samplePath`. */
export async function stageSamples<SampleRecord extends { samplePath: string }>(
  library: Library,
  archive: ArchiveReader,
  records: SampleRecord[],
  directory: string,
): Promise<SampleRecord[]> {
  const rows: SampleRecord[] = [];
  for (const record of records) {
    const samplePath = await stageFile(library, archive, record.samplePath, directory);
    rows.push({ ...record, samplePath });
  }
  return rows;
}

function addSearchText({ segments, summaries }: ContentRecords) {
  return {
    segments: segments.map((row) => ({ ...row, searchText: getSegmentSearchText(row) })),
    summaries: summaries.map((row) => ({ ...row, searchText: getSummarySearchText(row.body) })),
  };
}

async function stageContent(library: Library, archive: ArchiveReader, recordingId: string) {
  const records = await archive.readJson(getContentEntryName(recordingId), contentRecordsSchema);
  const sampleDirectory = getSampleDirectory(library, recordingId);
  const rowsByTableKey = {
    ...records,
    ...addSearchText(records),
    speakerSamples: await stageSamples(library, archive, records.speakerSamples, sampleDirectory),
  };
  for (const tableKey of CONTENT_TABLE_KEYS) {
    const rows = rowsByTableKey[tableKey].map((row) => ({ ...row, recordingId }));
    await stageRows(library.database, CONTENT_TABLES[tableKey], rows);
  }
}

/** Stages a recording's audio and content, and returns the row that commits them. */
export async function stageRecording(
  { library, platform }: BackupContext,
  archive: ArchiveReader,
  record: RecordingRecord,
  sourcePlatform: string,
): Promise<Recording> {
  await stageContent(library, archive, record.id);
  const recording = {
    ...record,
    searchText: foldSearchText(record.title),
    isCapturing: false,
    // A backup holds no jobs, so nothing is queued, processing or failed.
    transcriptStatus: record.transcriptVersion > 0 ? 'done' : 'none',
  } as const;
  if (record.filePath === null) {
    return { ...recording, filePath: `${library.audioDirectory}/${createId()}.missing` };
  }

  const filePath = await stageFile(library, archive, record.filePath, library.audioDirectory);
  // iOS and Android play different formats.
  const audioInfo =
    sourcePlatform === platform ? null : await probeAudioFile(library.fileStore, filePath);
  const isPlayable = audioInfo ? isPlayableOn(platform, audioInfo) : record.isPlayable;
  return { ...recording, filePath, isPlayable };
}
