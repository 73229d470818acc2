import { LIVE_BYTES_PER_MS } from '@earmark/contract/live';
import { waitFor } from '@testing-library/react-native';

import { MICROPHONE_BUSY_MESSAGE } from '@/recording/microphone';
import { createTestRecorder } from '@/recording/test/test-recorder';
import { registerCleanup } from '@/test/cleanups';
import { listSegments } from '@/transcript/segment-rows';
import { saveVocabularyTerm } from '@/vocabulary/vocabulary-rows';

import {
  createFakeLiveServer,
  FAKE_LIVE_SENTENCES,
} from '../../../../dev/mobile/fakes/fake-live-server';
import { createFakeNetworkMonitor } from '../../../../dev/mobile/fakes/fake-network-monitor';
import { createFakePcmRecorder } from '../../../../dev/mobile/fakes/fake-pcm-recorder';
import { getJournalPath } from './live-audio-files';
import { createLiveController } from './live-controller';

const NOTE = { mode: 'note', src: 'en' } as const;
const TRANSLATION = { mode: 'translate', src: 'en', dst: 'es' } as const;
const { en: ENGLISH, es: SPANISH } = FAKE_LIVE_SENTENCES;

async function createTestPhone() {
  const phone = {
    ...(await createTestRecorder()),
    ...createFakeLiveServer(),
    pcmRecorder: createFakePcmRecorder(),
    networkMonitor: createFakeNetworkMonitor(),
    onSavedWithoutTranscript: jest.fn(),
  };
  registerCleanup(() => phone.recorder.stopRecording());

  async function loadSavedRecording() {
    const [recording] = await phone.listRecordings();
    return { ...recording, segments: await listSegments(phone.library.database, recording.id) };
  }

  async function stopAndLoadRecording() {
    await phone.recorder.stopRecording();
    return loadSavedRecording();
  }

  return {
    ...phone,
    controller: createLiveController(phone),
    loadSavedRecording,
    stopAndLoadRecording,
  };
}

test('saves a voice note with its transcript, including the words spoken just before the stop', async () => {
  const { controller, pcmRecorder, stopAndLoadRecording } = await createTestPhone();
  await controller.startRecording(NOTE);

  pcmRecorder.captureAudio(3_000);

  expect(await stopAndLoadRecording()).toMatchObject({
    source: 'voiceNote',
    durationSec: 3,
    transcriptStatus: 'done',
    segments: [
      { startMs: 0, endMs: 2_000, text: ENGLISH, translatedText: null },
      { startMs: 2_000, endMs: 3_000 },
    ],
  });
});

test('saves both directions of a conversation, each with its own speaker', async () => {
  const { controller, pcmRecorder, stopAndLoadRecording } = await createTestPhone();
  await controller.startRecording(TRANSLATION);

  pcmRecorder.captureAudio(1_000);
  controller.setLanguagePair({ src: 'es', dst: 'en' });
  pcmRecorder.captureAudio(1_000);

  expect(await stopAndLoadRecording()).toMatchObject({
    source: 'translation',
    segments: [
      { speakerLabel: 'Speaker 1', text: ENGLISH, translatedText: SPANISH },
      { speakerLabel: 'Speaker 2', text: SPANISH, translatedText: ENGLISH },
    ],
  });
});

test("sends the user's vocabulary", async () => {
  const { controller, pcmRecorder, library, recorder, sessionOptions } = await createTestPhone();
  await saveVocabularyTerm(library.database, 'Siobhán');
  await controller.startRecording(NOTE);

  pcmRecorder.captureAudio(1_000);
  await recorder.stopRecording();

  expect(sessionOptions).toMatchObject([{ vocabularyTerms: ['Siobhán'] }]);
});

test.each(['paused', 'interrupted'])(
  'keeps timestamps on the audio after being %s',
  async (status) => {
    const { controller, pcmRecorder, stopAndLoadRecording } = await createTestPhone();
    await controller.startRecording(NOTE);

    pcmRecorder.captureAudio(1_000);
    pcmRecorder.setStatus(status);
    pcmRecorder.setStatus('recording');
    pcmRecorder.captureAudio(600);

    expect(await stopAndLoadRecording()).toMatchObject({
      durationSec: 1.6,
      segments: [
        { startMs: 0, endMs: 1_000 },
        { startMs: 1_000, endMs: 1_600 },
      ],
    });
  },
);

test('records audio only, without contacting the server, when it starts offline', async () => {
  const { controller, pcmRecorder, networkMonitor, sessionOptions, stopAndLoadRecording } =
    await createTestPhone();
  networkMonitor.setOnline(false);
  await controller.startRecording(NOTE);

  pcmRecorder.captureAudio(3_000);

  expect(await stopAndLoadRecording()).toMatchObject({ durationSec: 3, transcriptStatus: 'none' });
  expect(sessionOptions).toEqual([]);
});

test('keeps capturing after a dropped socket, and saves all the audio without a transcript', async () => {
  const { controller, pcmRecorder, failSession, stopAndLoadRecording } = await createTestPhone();
  await controller.startRecording(TRANSLATION);

  pcmRecorder.captureAudio(3_000);
  failSession('dropped');
  pcmRecorder.captureAudio(4_000);

  expect(await stopAndLoadRecording()).toMatchObject({
    durationSec: 7,
    transcriptStatus: 'none',
    segments: [],
  });
});

test('transcribes the next recording after a dropped one', async () => {
  const { controller, pcmRecorder, recorder, library, failSession } = await createTestPhone();
  await controller.startRecording(NOTE);
  pcmRecorder.captureAudio(3_000);
  failSession('dropped');
  await recorder.stopRecording();

  await controller.startRecording(NOTE);
  pcmRecorder.captureAudio(1_000);
  const recording = await recorder.stopRecording();

  expect(await listSegments(library.database, recording.id)).toMatchObject([
    { startMs: 0, endMs: 1_000 },
  ]);
});

test('saves the transcript when the capture is stopped from outside the app', async () => {
  const { controller, pcmRecorder, waitUntilIdle, loadSavedRecording } = await createTestPhone();
  await controller.startRecording(NOTE);

  pcmRecorder.captureAudio(1_000);
  pcmRecorder.endCapture('stopped');
  await waitUntilIdle();

  expect(await loadSavedRecording()).toMatchObject({ durationSec: 1, transcriptStatus: 'done' });
});

test("applies the recorder's storage warning", async () => {
  const { controller, pcmRecorder, library, recorder } = await createTestPhone();
  await controller.startRecording(NOTE);

  library.fileStore.setFreeSpaceBytes(150e6);
  pcmRecorder.captureAudio(1_000);

  await waitFor(() => expect(recorder.store.getState().isStorageLow).toBe(true));
});

test('recovers the audio of a capture whose process was killed', async () => {
  const { controller, pcmRecorder, library, loadSavedRecording } = await createTestPhone();
  await controller.startRecording(NOTE);
  pcmRecorder.captureAudio(5_000);
  const journalPath = getJournalPath((await loadSavedRecording()).filePath);
  await waitFor(
    async () =>
      expect(await library.fileStore.getSizeBytes(journalPath)).toBe(5_000 * LIVE_BYTES_PER_MS),
    { timeout: 10_000 },
  );

  const restartedPhone = await createTestRecorder({ library });
  await restartedPhone.recorder.recoverRecordings();

  expect(await loadSavedRecording()).toMatchObject({ durationSec: 5, isCapturing: false });
});

test('refuses to start while the recorder holds the microphone', async () => {
  const { controller, startPhoneRecording } = await createTestPhone();
  await startPhoneRecording();

  await expect(controller.startRecording(NOTE)).rejects.toThrow(MICROPHONE_BUSY_MESSAGE);
});
