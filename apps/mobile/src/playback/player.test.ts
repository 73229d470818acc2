import { moveToRecycleBin } from '@/files/recycle-bin';
import { createMicrophone } from '@/recording/microphone';
import { recordings } from '@/storage/schema/recordings';
import { registerCleanup } from '@/test/cleanups';
import { addTestRecording, openTestLibrary } from '@/test/test-library';
import { saveTranscript } from '@/transcript/save-transcript';

import { createFakeAudioPlayer } from '../../../../dev/mobile/fakes/fake-audio-player';
import { createFakeRecorderServices } from '../../../../dev/mobile/fakes/fake-recorder-services';
import { PLAYBACK_FAILED_MESSAGE, UNPLAYABLE_FORMAT_MESSAGE } from './playback-messages';
import { getSavedPositionMs } from './playback-queries';
import { createPlayer } from './player';

async function createTestPlayer() {
  const library = await openTestLibrary();
  const audioPlayer = createFakeAudioPlayer();
  const microphone = createMicrophone(createFakeRecorderServices(library.fileStore));
  const errorMessages: string[] = [];
  const player = createPlayer({
    library,
    audioPlayer,
    microphone,
    onError: (error) => errorMessages.push(error.message),
  });
  registerCleanup(player.startObserving());
  const recording = await addTestRecording(library);
  return { library, audioPlayer, microphone, errorMessages, player, recording };
}

/** The fakes and the test database settle within microtasks. */
function flushMicrotasks(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

test('plays from an exact position', async () => {
  const { player, audioPlayer, recording } = await createTestPlayer();

  await player.playFrom(recording, 12_345);

  expect(audioPlayer.getState()).toMatchObject({
    path: recording.filePath,
    positionMs: 12_345,
    isPlaying: true,
  });
});

test('seeks without starting playback', async () => {
  const { player, audioPlayer, recording } = await createTestPlayer();

  await player.seekTo(recording, 5000);

  expect(audioPlayer.getState()).toMatchObject({ positionMs: 5000, isPlaying: false });
});

test.each([
  [5000, -15_000, 0],
  [55_000, 15_000, 60_000],
])('clamps a skip from %d ms by %d ms to %d ms', async (startMs, offsetMs, expectedMs) => {
  const { player, audioPlayer, recording } = await createTestPlayer();
  await player.seekTo(recording, startMs);

  await player.seekBy(recording, offsetMs);

  expect(audioPlayer.getState().positionMs).toBe(expectedMs);
});

test('adds up skips that are requested at once', async () => {
  const { player, audioPlayer, recording } = await createTestPlayer();

  await Promise.all([player.seekBy(recording, 15_000), player.seekBy(recording, 15_000)]);

  expect(audioPlayer.getState().positionMs).toBe(30_000);
});

test('plays only the last of two recordings that are started at once', async () => {
  const { library, player, audioPlayer, recording } = await createTestPlayer();
  const otherRecording = await addTestRecording(library);

  await Promise.all([player.play(recording), player.play(otherRecording)]);

  expect(audioPlayer.getState()).toMatchObject({ path: otherRecording.filePath, isPlaying: true });
});

test('keeps the rate for the next recording', async () => {
  const { library, player, audioPlayer, recording } = await createTestPlayer();
  await player.play(recording);
  await player.setRate(1.5);

  await player.play(await addTestRecording(library));

  expect(audioPlayer.getState().rate).toBe(1.5);
});

test('resumes at the position where playback stopped', async () => {
  const { player, audioPlayer, recording } = await createTestPlayer();
  await player.play(recording);
  audioPlayer.advanceTo(2500);
  await player.stop();

  await player.play(recording);

  expect(audioPlayer.getState().positionMs).toBe(2500);
});

test('saves the position during playback', async () => {
  const { library, player, audioPlayer, recording } = await createTestPlayer();
  await player.play(recording);

  audioPlayer.advanceTo(6000);
  await flushMicrotasks();

  expect(await getSavedPositionMs(library.database, recording.id)).toBe(6000);
});

test('pauses at the start after the end is reached', async () => {
  const { player, audioPlayer, recording } = await createTestPlayer();
  await player.playFrom(recording, 59_000);

  audioPlayer.finish();
  await flushMicrotasks();

  expect(audioPlayer.getState()).toMatchObject({ positionMs: 0, isPlaying: false });
});

test('restarts when Play is pressed at the end', async () => {
  const { player, audioPlayer, recording } = await createTestPlayer();
  await player.seekTo(recording, 60_000);

  await player.play(recording);

  expect(audioPlayer.getState()).toMatchObject({ positionMs: 0, isPlaying: true });
});

test('reflects a pause from the lock screen', async () => {
  const { player, audioPlayer, recording } = await createTestPlayer();
  await player.play(recording);

  audioPlayer.interrupt();

  expect(player.store.getState().isPlaying).toBe(false);
});

test('stops when its recording moves to the recycle bin', async () => {
  const { library, player, audioPlayer, recording } = await createTestPlayer();
  await player.play(recording);

  await moveToRecycleBin(library.database, [recording.id], new Date());
  await flushMicrotasks();

  expect(audioPlayer.getState().path).toBeNull();
});

test('stops when its recording is deleted forever', async () => {
  const { library, player, audioPlayer, recording } = await createTestPlayer();
  await player.play(recording);
  audioPlayer.advanceTo(1000);

  await library.database.delete(recordings);
  await flushMicrotasks();

  expect(player.store.getState().recordingId).toBeNull();
});

test('keeps playing when another recording is deleted', async () => {
  const { library, player, audioPlayer, recording } = await createTestPlayer();
  const otherRecording = await addTestRecording(library);
  await player.play(recording);

  await moveToRecycleBin(library.database, [otherRecording.id], new Date());
  await flushMicrotasks();

  expect(audioPlayer.getState().isPlaying).toBe(true);
});

test('stops when a capture starts', async () => {
  const { player, audioPlayer, microphone, recording } = await createTestPlayer();
  await player.play(recording);

  await microphone.acquireLock({ requestsBackground: true });
  await flushMicrotasks();

  expect(audioPlayer.getState().path).toBeNull();
});

test('refuses to play during a capture', async () => {
  const { player, microphone, errorMessages, recording } = await createTestPlayer();
  await microphone.acquireLock({ requestsBackground: true });

  await player.play(recording);

  expect(errorMessages).toEqual([expect.stringMatching(/Stop recording/)]);
});

test('explains a format that the phone cannot play', async () => {
  const { player, errorMessages, recording } = await createTestPlayer();

  await player.play({ ...recording, isPlayable: false });

  expect(errorMessages).toEqual([UNPLAYABLE_FORMAT_MESSAGE]);
});

test('reports a file that fails to open', async () => {
  const { player, audioPlayer, errorMessages, recording } = await createTestPlayer();
  jest.spyOn(audioPlayer, 'openTrack').mockRejectedValue(new Error('Source error'));

  await player.play(recording);

  expect(errorMessages).toEqual([PLAYBACK_FAILED_MESSAGE]);
});

test('unloads a track that fails during playback', async () => {
  const { player, audioPlayer, recording } = await createTestPlayer();
  await player.play(recording);

  audioPlayer.fail(new Error('Decoder error'));
  await flushMicrotasks();

  expect(player.store.getState()).toMatchObject({ recordingId: null, isPlaying: false });
});

test.each([
  [true, 29_650],
  [false, 5000],
])('with skipsSilence %s continues from a silence at %d ms', async (skipsSilence, expectedMs) => {
  const { library, player, audioPlayer, recording } = await createTestPlayer();
  await player.setSkipsSilence(skipsSilence);
  await player.play(recording);
  await saveTranscript(library.database, recording.id, {
    language: 'en',
    segments: [
      { startMs: 0, endMs: 4000, speakerLabel: 'Ana', text: 'One moment.' },
      { startMs: 30_000, endMs: 60_000, speakerLabel: 'Ana', text: 'I am back.' },
    ],
  });
  await flushMicrotasks();

  audioPlayer.advanceTo(5000);
  await flushMicrotasks();

  expect(audioPlayer.getState().positionMs).toBe(expectedMs);
});
