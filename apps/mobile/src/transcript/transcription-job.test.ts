import { existsSync, readFileSync } from 'node:fs';

import { startTestQueue, waitUntil } from '@/jobs/test/test-queue';
import { getRecording } from '@/storage/recording-rows';
import { recordings, waveforms } from '@/storage/schema/recordings';
import { speakerSamples } from '@/storage/schema/transcripts';
import { updateAccountSettings } from '@/storage/settings';
import { addTestRecording } from '@/test/test-library';
import { saveVocabularyTerm } from '@/vocabulary/vocabulary-rows';
import { addVoiceprint } from '@/voiceprints/voiceprint-library';
import { voiceprintSyncJobHandler } from '@/voiceprints/voiceprint-sync';

import { FAKE_SEGMENTS } from '../../../../dev/mobile/fakes/fake-ai-engine-results';
import { createRefusal } from '../../../../dev/mobile/fakes/refusal';
import { requestTranscription } from './request-transcription';
import { listSegments } from './segment-rows';
import { transcribeIfAutomatic } from './transcribe-if-automatic';
import { transcriptionJobHandler } from './transcription-job';

async function setUpRecording() {
  const testQueue = await startTestQueue({
    transcription: transcriptionJobHandler,
    voiceprintSync: voiceprintSyncJobHandler,
  });
  const { library, database, aiEngine } = testQueue;
  const recording = await addTestRecording(library, { durationSec: 0 });
  const waitForPhase = (phase) => testQueue.waitForPhase('transcription', recording.id, phase);
  return {
    ...testQueue,
    recording,
    waitForPhase,
    submitTranscription: jest.spyOn(aiEngine, 'submitTranscription'),
    reloadRecording: () => getRecording(database, recording.id),
    transcribeUntil: (phase, language = 'en') =>
      requestTranscription(database, recording.id, language).then(() => waitForPhase(phase)),
  };
}

test('stores the segments and marks the recording as done', async () => {
  const { database, recording, transcribeUntil, reloadRecording } = await setUpRecording();

  await transcribeUntil('ended', 'de');

  expect(await listSegments(database, recording.id)).toMatchObject(FAKE_SEGMENTS);
  expect(await reloadRecording()).toMatchObject({
    transcriptStatus: 'done',
    transcriptVersion: 1,
    language: 'de',
  });
});

test('stores the duration and waveform that the server measured', async () => {
  const { database, transcribeUntil, reloadRecording } = await setUpRecording();

  await transcribeUntil('ended');

  expect(await reloadRecording()).toMatchObject({ durationSec: 60 });
  expect(await database.$count(waveforms)).toBe(1);
});

test('queues the outline of a new transcript', async () => {
  const { recording, transcribeUntil, getJobState } = await setUpRecording();

  await transcribeUntil('ended');

  expect(getJobState('outline', recording.id)).not.toBeNull();
});

test('marks the recording as processing while the server works', async () => {
  const { aiEngine, transcribeUntil, reloadRecording } = await setUpRecording();
  aiEngine.holdsJobs = true;

  await transcribeUntil('processing');

  expect(await reloadRecording()).toMatchObject({ transcriptStatus: 'processing' });
});

test("sends the user's vocabulary", async () => {
  const { database, transcribeUntil, submitTranscription } = await setUpRecording();
  await saveVocabularyTerm(database, 'Kubernetes');

  await transcribeUntil('ended');

  expect(submitTranscription.mock.calls[0][0].vocabularyTerms).toEqual(['Kubernetes']);
});

test('runs one job for a recording that is requested twice', async () => {
  const { aiEngine, transcribeUntil, submitTranscription } = await setUpRecording();
  aiEngine.holdsJobs = true;

  await transcribeUntil('processing');
  await transcribeUntil('processing');

  expect(submitTranscription).toHaveBeenCalledTimes(1);
});

test('fails with a message when the audio file is missing', async () => {
  const { library, recording, transcribeUntil, reloadRecording } = await setUpRecording();
  await library.fileStore.deleteFile(recording.filePath);

  const { errorMessage } = await transcribeUntil('failed');

  expect(errorMessage).toBe("This recording's audio is no longer on this phone.");
  expect(await reloadRecording()).toMatchObject({ transcriptStatus: 'failed' });
});

test('enrols a voiceprint that was added offline before it transcribes', async () => {
  const { library, aiEngine, networkMonitor, recording, transcribeUntil, waitForPhase } =
    await setUpRecording();
  networkMonitor.setOnline(false);
  await transcribeUntil('waitingForNetwork');
  await addVoiceprint(library, aiEngine, {
    name: 'Ana',
    samplePath: recording.filePath,
    sampleSec: 12,
  });

  networkMonitor.setOnline(true);
  await waitForPhase('ended');

  const [firstSegment] = await listSegments(library.database, recording.id);
  expect(firstSegment.speakerLabel).toBe('Ana');
});

describe('deleting the recording', () => {
  test('to the recycle bin cancels its job on the server', async () => {
    const { database, aiEngine, transcribeUntil, waitForPhase, reloadRecording } =
      await setUpRecording();
    aiEngine.holdsJobs = true;
    await transcribeUntil('processing');

    await database.update(recordings).set({ deletedAt: new Date() });
    await waitForPhase('ended');

    expect(aiEngine.jobsById.size).toBe(0);
    expect(await reloadRecording()).toMatchObject({ transcriptStatus: 'none' });
  });

  test('while its request is in flight cancels the job that the request creates', async () => {
    const { database, aiEngine, transcribeUntil, submitTranscription } = await setUpRecording();
    const deletedJobId = new Promise((resolve) => {
      jest.spyOn(aiEngine, 'deleteJob').mockImplementation(async (jobId) => resolve(jobId));
    });
    submitTranscription.mockImplementation(async () => {
      await database.delete(recordings);
      return { jobId: 'late-job' };
    });

    await transcribeUntil('ended');

    expect(await deletedJobId).toBe('late-job');
  });
});

describe('transcribing again', () => {
  test('keeps the earlier transcript when it fails', async () => {
    const { transcribeUntil, submitTranscription, reloadRecording } = await setUpRecording();
    await transcribeUntil('ended');
    submitTranscription.mockRejectedValue(createRefusal(400, 'unsupported_language'));

    await transcribeUntil('failed', 'de');

    expect(await reloadRecording()).toMatchObject({
      transcriptStatus: 'done',
      transcriptVersion: 1,
      language: 'en',
    });
  });

  test('keeps the earlier transcript when it is cancelled', async () => {
    const { database, aiEngine, recording, transcribeUntil, cancelJob, reloadRecording } =
      await setUpRecording();
    await transcribeUntil('ended');
    const earlierSegments = await listSegments(database, recording.id);
    aiEngine.holdsJobs = true;

    await cancelJob((await transcribeUntil('processing')).jobId);

    expect(await listSegments(database, recording.id)).toEqual(earlierSegments);
    expect(await reloadRecording()).toMatchObject({ transcriptStatus: 'done' });
  });

  test('replaces the speaker clips', async () => {
    const { library, database, transcribeUntil } = await setUpRecording();
    await transcribeUntil('ended');
    const [earlierSample] = await database.select().from(speakerSamples);

    await transcribeUntil('ended');

    const [sample] = await database.select().from(speakerSamples);
    expect(readFileSync(library.fileStore.getUri(sample.samplePath), 'utf8')).toBe(
      'Voice of Speaker 1',
    );
    await waitUntil(() => !existsSync(library.fileStore.getUri(earlierSample.samplePath)));
  });
});

describe('automatic transcription', () => {
  test('is off by default', async () => {
    const { library, recording, reloadRecording } = await setUpRecording();

    await transcribeIfAutomatic(library, recording.id);

    expect(await reloadRecording()).toMatchObject({ transcriptStatus: 'none' });
  });

  test('uses the language from the settings', async () => {
    const { library, recording, waitForPhase, reloadRecording } = await setUpRecording();
    updateAccountSettings(library.userId, {
      transcribesAutomatically: true,
      transcriptionLanguage: 'es',
    });

    await transcribeIfAutomatic(library, recording.id);
    await waitForPhase('ended');

    expect(await reloadRecording()).toMatchObject({ transcriptStatus: 'done', language: 'es' });
  });
});
