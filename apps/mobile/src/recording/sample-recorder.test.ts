import { waitFor } from '@testing-library/react-native';

import { createTestStorage, openTestLibrary } from '@/test/test-library';

import { FAKE_CAPTURE_DIRECTORY } from '../../../../dev/mobile/fakes/fake-audio-capture';
import { createSampleRecorder } from './sample-recorder';
import { probeDurationSec } from './test/adts-audio';
import { createTestRecorder } from './test/test-recorder';

async function createTestSampleRecorder(options = {}) {
  const phone = await createTestRecorder(options);
  return { ...phone, ...createSampleRecorder({ ...phone, maxDurationSec: 30 }) };
}

test('saves an M4A file in the temporary directory', async () => {
  const { library, audioCapture, store, startSample, stopSample } =
    await createTestSampleRecorder();
  await startSample();
  await audioCapture.captureAudio(12_000);

  await stopSample();

  const { path } = store.getState().sample;
  expect(path).toMatch(new RegExp(`^${library.temporaryDirectory}/.+\\.m4a$`));
  expect(probeDurationSec(library.fileStore.getUri(path))).toBeCloseTo(12, 1);
});

test('stops by itself before the maximum duration', async () => {
  const { audioCapture, store, startSample } = await createTestSampleRecorder();
  await startSample();

  await audioCapture.captureAudio(29_600);

  await waitFor(() => expect(store.getState().sample?.durationSec).toBeCloseTo(29.6, 1), {
    timeout: 10_000,
  });
});

test('reports a busy microphone and leaves the recording its lock', async () => {
  const phone = await createTestSampleRecorder();
  await phone.startPhoneRecording();

  await phone.startSample();

  expect(phone.store.getState().error.message).toContain('Another recording is in progress');
  expect(phone.microphone.isHeld()).toBe(true);
});

test('deletes the audio of a sample that a kill interrupted, at the next launch', async () => {
  const storage = createTestStorage();
  const library = await openTestLibrary(storage);
  const { audioCapture, startSample } = await createTestSampleRecorder({ library });
  await startSample();
  await audioCapture.captureAudio(5000);

  await openTestLibrary(storage, library.userId);

  expect(await library.fileStore.listFiles(FAKE_CAPTURE_DIRECTORY)).toEqual([]);
});
