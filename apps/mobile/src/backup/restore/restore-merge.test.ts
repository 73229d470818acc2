import { execFileSync } from 'node:child_process';

import { MAX_VOCABULARY_TERM_COUNT, MAX_VOICEPRINT_COUNT } from '@earmark/contract/limits';

import { createFolder, listFolders, renameFolder } from '@/files/folder-rows';
import { moveToRecycleBin } from '@/files/recycle-bin';
import { getRecording, IS_LISTED_RECORDING, renameRecording } from '@/storage/recording-rows';
import { devices } from '@/storage/schema/devices';
import { recordings } from '@/storage/schema/recordings';
import { deletedVoiceprints, voiceprints } from '@/storage/schema/voiceprints';
import { addTestRecording, listAccountFileNames, openTestLibrary } from '@/test/test-library';
import { addTestTranscript } from '@/test/test-transcript';
import { saveTranscript } from '@/transcript/save-transcript';
import { listVocabularyTerms, saveVocabularyTerm } from '@/vocabulary/vocabulary-rows';
import { deleteVoiceprint, listVoiceprints } from '@/voiceprints/voiceprint-library';

import {
  addSampleContent,
  addVoiceprint,
  markAsSynced,
  SAMPLE_DEVICE,
} from '../test/sample-library';
import { createBackupBytes, dumpContent, restoreBytes } from '../test/test-backup';

let source;
let target;

beforeEach(async () => {
  source = await openTestLibrary();
  target = await openTestLibrary();
});

async function restoreSource() {
  return restoreBytes(target, await createBackupBytes(source));
}

function listTargetRecordings() {
  return target.database.select().from(recordings).where(IS_LISTED_RECORDING);
}

describe('recordings', () => {
  test('a second restore adds no row and no file', async () => {
    await addSampleContent(source);
    await restoreSource();

    const result = await restoreSource();

    expect(result).toMatchObject({ restoredCount: 0, existingCount: 2 });
    expect(await dumpContent(target)).toEqual(await dumpContent(source));
    expect(listAccountFileNames(target)).toHaveLength(listAccountFileNames(source).length);
  });

  test("keeps the phone's own version of a recording", async () => {
    const { id } = await addSampleContent(source);
    await restoreSource();
    await renameRecording(target.database, id, 'Renamed on the phone');
    await saveTranscript(target.database, id, { language: 'de', segments: [] });
    const expectedContent = await dumpContent(target);

    await restoreSource();

    expect(await dumpContent(target)).toEqual(expectedContent);
  });

  test("reports a recording that stays in the phone's recycle bin", async () => {
    const { id } = await addTestRecording(source);
    await restoreSource();
    await moveToRecycleBin(target.database, [id], new Date());

    expect(await restoreSource()).toMatchObject({ restoredCount: 0, binnedCount: 1 });
  });

  test("replaces the missing audio file of the phone's recording", async () => {
    await addTestRecording(source);
    await restoreSource();
    await target.fileStore.deleteDirectory(target.audioDirectory);

    await restoreSource();

    expect(await dumpContent(target)).toEqual(await dumpContent(source));
  });

  test('resets the status of a transcription that was queued', async () => {
    await addTestRecording(source, { transcriptStatus: 'queued' });

    await restoreSource();

    expect(await listTargetRecordings()).toMatchObject([{ transcriptStatus: 'none' }]);
  });

  test('an Ogg file from Android is unplayable on iOS', async () => {
    const oggBytes = execFileSync('ffmpeg', '-v error -f lavfi -i sine=d=1 -f ogg -'.split(' '));
    await addTestRecording(source, { isPlayable: true }, oggBytes);
    const bytes = await createBackupBytes(source, { platform: 'android' });

    await restoreBytes(target, bytes, { platform: 'ios' });

    expect(await listTargetRecordings()).toMatchObject([{ isPlayable: false }]);
  });
});

describe('folders', () => {
  test('merges folders whose names differ only in case', async () => {
    const sourceFolder = await createFolder(source.database, 'Études');
    const targetFolder = await createFolder(target.database, 'études');
    await addTestRecording(source, { folderId: sourceFolder.id });

    await restoreSource();

    expect(await listFolders(target.database)).toEqual([targetFolder]);
    expect(await listTargetRecordings()).toMatchObject([{ folderId: targetFolder.id }]);
  });

  test('recognises a folder that was renamed on the phone', async () => {
    const { id } = await createFolder(source.database, 'Work');
    await restoreSource();
    await renameFolder(target.database, id, 'Office');

    await restoreSource();

    expect(await listFolders(target.database)).toMatchObject([{ name: 'Office' }]);
  });
});

describe('devices', () => {
  test('leaves a restored device unpaired', async () => {
    await source.database.insert(devices).values({ ...SAMPLE_DEVICE, paired: true });

    await restoreSource();

    expect(await target.database.select().from(devices)).toMatchObject([{ paired: false }]);
  });

  test("keeps the phone's own pairing", async () => {
    await source.database.insert(devices).values(SAMPLE_DEVICE);
    await target.database.insert(devices).values({ ...SAMPLE_DEVICE, paired: true });

    await restoreSource();

    expect(await target.database.select().from(devices)).toMatchObject([{ paired: true }]);
  });

  test('does not duplicate a file that both phones synced', async () => {
    await markAsSynced(source, (await addTestRecording(source)).id);
    const targetRecording = await addTestRecording(target);
    await markAsSynced(target, targetRecording.id);

    await restoreSource();

    expect(await listTargetRecordings()).toEqual([targetRecording]);
  });

  test("moves the phone's untranscribed copy of a synced file to the bin for the transcribed one", async () => {
    const sourceRecording = await addTestTranscript(source, ['Transcribed']);
    await markAsSynced(source, sourceRecording.id);
    const targetRecording = await addTestRecording(target);
    await markAsSynced(target, targetRecording.id);

    await restoreSource();

    expect(await listTargetRecordings()).toMatchObject([{ id: sourceRecording.id }]);
    expect((await getRecording(target.database, targetRecording.id)).deletedAt).not.toBeNull();
  });
});

describe('vocabulary', () => {
  test("keeps the phone's spelling of a term", async () => {
    await saveVocabularyTerm(source.database, 'ACME');
    await saveVocabularyTerm(target.database, 'Acme');

    await restoreSource();

    expect(await listVocabularyTerms(target.database)).toEqual(['Acme']);
  });

  test('stops at the limit and reports the remainder', async () => {
    await saveVocabularyTerm(source.database, 'First');
    await saveVocabularyTerm(source.database, 'Second');
    for (let number = 1; number < MAX_VOCABULARY_TERM_COUNT; number += 1) {
      await saveVocabularyTerm(target.database, `Term ${number}`);
    }

    expect(await restoreSource()).toMatchObject({ omittedTermCount: 1 });
    expect(await listVocabularyTerms(target.database)).toHaveLength(MAX_VOCABULARY_TERM_COUNT);
  });
});

describe('voiceprints', () => {
  test("keeps the phone's voiceprint of the same name", async () => {
    await addVoiceprint(source, 'ANA');
    const targetVoiceprint = await addVoiceprint(target, 'Ana');

    await restoreSource();

    expect(await listVoiceprints(target.database)).toEqual([targetVoiceprint]);
  });

  test('adds the sample to a voiceprint that the phone learned from the server', async () => {
    const voiceprint = await addVoiceprint(source, 'Ana');
    await target.database.insert(voiceprints).values({ ...voiceprint, samplePath: null });

    await restoreSource();

    expect(await dumpContent(target)).toEqual(await dumpContent(source));
  });

  test('revokes the pending deletion of a restored voiceprint', async () => {
    const { id } = await addVoiceprint(source, 'Ana');
    await deleteVoiceprint(target, await addVoiceprint(target, 'Ana', id));

    await restoreSource();

    expect(await listVoiceprints(target.database)).toMatchObject([{ id }]);
    expect(await target.database.$count(deletedVoiceprints)).toBe(0);
  });

  test('stops at the limit and keeps no unused sample', async () => {
    await addVoiceprint(source, 'Ana');
    for (let number = 1; number <= MAX_VOICEPRINT_COUNT; number += 1) {
      await addVoiceprint(target, `Person ${number}`);
    }

    expect(await restoreSource()).toMatchObject({ omittedVoiceprintCount: 1 });
    expect(listAccountFileNames(target)).toHaveLength(MAX_VOICEPRINT_COUNT);
  });
});
