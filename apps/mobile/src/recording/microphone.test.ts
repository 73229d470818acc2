import { createTestRecorder } from './test/test-recorder';

test('refuses playback while held and keeps the capture mode', async () => {
  const { microphone, audioMode } = await createTestRecorder();
  await microphone.acquireLock({ requestsBackground: true });

  await expect(microphone.preparePlayback()).rejects.toThrow('Stop recording to play audio.');
  expect(audioMode.getMode()).toBe('backgroundCapture');
});

test('gives priority to a capture that starts while playback is being prepared', async () => {
  const { microphone, audioMode } = await createTestRecorder();

  const [playback] = await Promise.allSettled([
    microphone.preparePlayback(),
    microphone.acquireLock({ requestsBackground: true }),
  ]);

  expect(playback.status).toBe('rejected');
  expect(audioMode.getMode()).toBe('backgroundCapture');
});

test('allows playback after the lock is released', async () => {
  const { microphone, audioMode } = await createTestRecorder();
  await microphone.acquireLock({ requestsBackground: true });
  await microphone.releaseLock();

  await microphone.preparePlayback();

  expect(audioMode.getMode()).toBe('playback');
});

test('is not held after a refused permission', async () => {
  const { microphone, permissions } = await createTestRecorder();
  permissions.setMicrophoneGranted(false);

  await Promise.allSettled([microphone.acquireLock({ requestsBackground: true })]);

  expect(microphone.isHeld()).toBe(false);
});
