import { MAX_VOCABULARY_TERM_COUNT, MAX_VOICEPRINT_COUNT } from '@earmark/contract/limits';
import { eq } from 'drizzle-orm';

import { findOrInsertFolder } from '@/files/folder-rows';
import type { Database } from '@/storage/database';
import { insertRows } from '@/storage/insert-rows';
import { answerReferences, answers } from '@/storage/schema/answers';
import { devices, syncedFiles } from '@/storage/schema/devices';
import { type Recording, recordings } from '@/storage/schema/recordings';
import { vocabularyTerms } from '@/storage/schema/vocabulary';
import { deletedVoiceprints, voiceprints } from '@/storage/schema/voiceprints';
import { getTermKey } from '@/vocabulary/vocabulary-rows';
import { isSameName } from '@/voiceprints/speaker-names';
import { requestVoiceprintSync } from '@/voiceprints/voiceprint-sync';

import { CONTENT_TABLES } from '../format/content-records';
import type { LibraryRecords, VoiceprintRecord } from '../format/library-records';
import { insertStagedRows } from './staging';

/** Inserts `stagedRecordings` and their staged content, after merging the backup's folders. */
export async function mergeRecordings(
  transaction: Database,
  { folders }: LibraryRecords,
  stagedRecordings: Recording[],
): Promise<void> {
  const phoneFolderIds = new Map<string | null, string>();
  for (const folder of folders) {
    phoneFolderIds.set(folder.id, await findOrInsertFolder(transaction, folder));
  }
  const rows = stagedRecordings.map((recording) => ({
    ...recording,
    folderId: phoneFolderIds.get(recording.folderId) ?? null,
  }));
  await insertRows(transaction, recordings, rows);
  for (const table of Object.values(CONTENT_TABLES)) {
    await insertStagedRows(transaction, table);
  }
}

async function listIds(database: Database, table: typeof recordings | typeof answers) {
  const rows = await database.select({ id: table.id }).from(table);
  return new Set(rows.map(({ id }) => id));
}

/** Skips the answers that the phone has, and those about a recording purged during the backup. */
export async function mergeAnswers(transaction: Database, records: LibraryRecords): Promise<void> {
  const recordingIds = await listIds(transaction, recordings);
  const skippedAnswerIds = await listIds(transaction, answers);
  for (const { answerId, recordingId } of records.answerReferences) {
    if (!recordingIds.has(recordingId)) {
      skippedAnswerIds.add(answerId);
    }
  }
  const newAnswers = records.answers
    .filter(({ id }) => !skippedAnswerIds.has(id))
    .filter(({ scopeRecordingId }) => !scopeRecordingId || recordingIds.has(scopeRecordingId));
  const newAnswerIds = new Set(newAnswers.map(({ id }) => id));
  const newReferences = records.answerReferences.filter(({ answerId }) =>
    newAnswerIds.has(answerId),
  );
  await insertRows(transaction, answers, newAnswers);
  await insertRows(transaction, answerReferences, newReferences);
}

/** A pairing token never leaves the phone's secure store, so a restored device is unpaired. */
export async function mergeDevices(transaction: Database, records: LibraryRecords) {
  let unpairedDeviceCount = 0;
  for (const device of records.devices) {
    const insertedRows = await transaction
      .insert(devices)
      .values({ ...device, paired: false })
      .onConflictDoNothing()
      .returning();
    unpairedDeviceCount += insertedRows.length;
  }
  for (const syncedFile of records.syncedFiles) {
    await transaction.insert(syncedFiles).values(syncedFile).onConflictDoNothing();
  }
  return { unpairedDeviceCount };
}

export async function mergeVocabulary(transaction: Database, records: LibraryRecords) {
  const newRowsByKey = new Map(
    records.vocabularyTerms.map(({ term }) => [
      getTermKey(term),
      { term, termKey: getTermKey(term) },
    ]),
  );
  const phoneRows = await transaction.select().from(vocabularyTerms);
  phoneRows.forEach(({ termKey }) => newRowsByKey.delete(termKey));
  const fittingRows = [...newRowsByKey.values()].slice(
    0,
    MAX_VOCABULARY_TERM_COUNT - phoneRows.length,
  );
  await insertRows(transaction, vocabularyTerms, fittingRows);
  return { omittedTermCount: newRowsByKey.size - fittingRows.length };
}

/** Adds the voiceprints that the phone lacks, and queues their enrolment. */
export async function mergeVoiceprints(
  transaction: Database,
  stagedVoiceprints: VoiceprintRecord[],
) {
  let omittedVoiceprintCount = 0;
  for (const voiceprint of stagedVoiceprints) {
    const { id, name, samplePath } = voiceprint;
    const phoneRows = await transaction.select().from(voiceprints);
    const phoneRow = phoneRows.find((row) => row.id === id || isSameName(row.name, name));
    if (phoneRow) {
      // A new phone learns the account's voiceprints from the server, without their samples.
      await transaction
        .update(voiceprints)
        .set({ samplePath: phoneRow.samplePath ?? samplePath })
        .where(eq(voiceprints.id, phoneRow.id));
    } else if (phoneRows.length < MAX_VOICEPRINT_COUNT) {
      await transaction.delete(deletedVoiceprints).where(eq(deletedVoiceprints.id, id));
      await transaction.insert(voiceprints).values(voiceprint);
      await requestVoiceprintSync(transaction);
    } else {
      omittedVoiceprintCount += 1;
    }
  }
  return { omittedVoiceprintCount };
}
