import { MAX_VOICEPRINT_COUNT } from '@earmark/contract/limits';

import { startTestQueue } from '@/jobs/test/test-queue';
import { voiceprints } from '@/storage/schema/voiceprints';
import { writeTestFile } from '@/test/test-library';

import { createRefusal } from '../../../../dev/mobile/fakes/refusal';
import { addVoiceprint, deleteVoiceprint, listVoiceprints } from './voiceprint-library';
import {
  requestVoiceprintSync,
  VOICEPRINT_SYNC_SUBJECT_ID,
  voiceprintSyncJobHandler,
} from './voiceprint-sync';

const SAMPLE_PATH = 'sample.m4a';
const SILENCE_REFUSAL = createRefusal(400, 'insufficient_speech', 'Speak closer to the phone.');

async function setUpVoiceprints() {
  const testQueue = await startTestQueue({ voiceprintSync: voiceprintSyncJobHandler });
  const { library, database, aiEngine } = testQueue;
  await writeTestFile(library, SAMPLE_PATH, new Uint8Array(100));
  const waitForSync = () =>
    testQueue.waitForPhase('voiceprintSync', VOICEPRINT_SYNC_SUBJECT_ID, 'ended');
  return {
    ...testQueue,
    waitForSync,
    runSync: () => requestVoiceprintSync(database).then(waitForSync),
    addSpeaker: (name: string) =>
      addVoiceprint(library, aiEngine, { name, samplePath: SAMPLE_PATH, sampleSec: 12 }),
  };
}

describe('adding a voiceprint', () => {
  test('stores nothing when the server refuses the sample', async () => {
    const { database, aiEngine, addSpeaker } = await setUpVoiceprints();
    jest.spyOn(aiEngine, 'enrolVoiceprint').mockRejectedValue(SILENCE_REFUSAL);

    await expect(addSpeaker('Ana')).rejects.toBe(SILENCE_REFUSAL);
    expect(await listVoiceprints(database)).toEqual([]);
  });

  test('offline enrols it on reconnect', async () => {
    const { database, networkMonitor, addSpeaker, waitForSync } = await setUpVoiceprints();
    networkMonitor.setOnline(false);
    await addSpeaker('Ana');

    networkMonitor.setOnline(true);
    await waitForSync();

    expect(await listVoiceprints(database)).toMatchObject([{ name: 'Ana', isEnrolled: true }]);
  });

  test('offline keeps the advice for a refused sample and enrols the others', async () => {
    const { database, aiEngine, networkMonitor, addSpeaker, waitForSync } =
      await setUpVoiceprints();
    networkMonitor.setOnline(false);
    await addSpeaker('Ana');
    await addSpeaker('Ben');
    jest.spyOn(aiEngine, 'enrolVoiceprint').mockRejectedValueOnce(SILENCE_REFUSAL);

    networkMonitor.setOnline(true);
    await waitForSync();

    expect(await listVoiceprints(database)).toMatchObject([
      { name: 'Ana', isEnrolled: false, refusalMessage: 'Speak closer to the phone.' },
      { name: 'Ben', isEnrolled: true },
    ]);
  });

  test.each([
    ['a name in use', 'ANA', 'already have a voiceprint'],
    ['the label of an unknown speaker', 'Speaker 2', 'unknown speakers'],
  ])('refuses %s', async (_, name, expectedMessage) => {
    const { addSpeaker } = await setUpVoiceprints();
    await addSpeaker('Ana');

    await expect(addSpeaker(name)).rejects.toThrow(expectedMessage);
  });

  test('refuses the twenty-first', async () => {
    const { addSpeaker } = await setUpVoiceprints();
    for (let index = 0; index < MAX_VOICEPRINT_COUNT; index += 1) {
      await addSpeaker(`Guest ${index}`);
    }

    await expect(addSpeaker('Ana')).rejects.toThrow('up to 20 voiceprints');
  });
});

describe('deleting a voiceprint', () => {
  test('deletes its sample', async () => {
    const { library, addSpeaker } = await setUpVoiceprints();

    await deleteVoiceprint(library, await addSpeaker('Ana'));

    expect(await library.fileStore.listFiles(library.sampleDirectory)).toEqual([]);
  });

  test('offline deletes it on the server on reconnect', async () => {
    const { library, database, aiEngine, networkMonitor, addSpeaker, waitForSync } =
      await setUpVoiceprints();
    const voiceprint = await addSpeaker('Ana');
    networkMonitor.setOnline(false);
    await deleteVoiceprint(library, voiceprint);

    networkMonitor.setOnline(true);
    await waitForSync();

    expect(aiEngine.voiceprintsById.size).toBe(0);
    expect(await listVoiceprints(database)).toEqual([]);
  });
});

describe('synchronisation', () => {
  test('lists a voiceprint that only the server has', async () => {
    const { database, addSpeaker, runSync } = await setUpVoiceprints();
    const { id } = await addSpeaker('Ana');
    await database.delete(voiceprints);

    await runSync();

    expect(await listVoiceprints(database)).toMatchObject([{ id, name: 'Ana', samplePath: null }]);
  });

  test('enrols a voiceprint that the server lacks from its sample', async () => {
    const { aiEngine, addSpeaker, runSync } = await setUpVoiceprints();
    const { id } = await addSpeaker('Ana');
    aiEngine.voiceprintsById.clear();

    await runSync();

    expect(await aiEngine.listVoiceprints()).toMatchObject([{ id, name: 'Ana' }]);
  });

  test('removes a voiceprint that has neither a sample nor an enrolment', async () => {
    const { database, runSync } = await setUpVoiceprints();
    await database
      .insert(voiceprints)
      .values({ name: 'Ana', sampleSec: 12, createdAt: new Date() });

    await runSync();

    expect(await listVoiceprints(database)).toEqual([]);
  });

  test('enrols a deleted voiceprint that a backup restores', async () => {
    const { library, database, aiEngine, addSpeaker, waitForSync, runSync } =
      await setUpVoiceprints();
    const voiceprint = await addSpeaker('Ana');
    await deleteVoiceprint(library, voiceprint);
    await waitForSync();
    await database.insert(voiceprints).values({ ...voiceprint, samplePath: SAMPLE_PATH });

    await runSync();

    expect(await aiEngine.listVoiceprints()).toMatchObject([{ id: voiceprint.id }]);
  });
});
