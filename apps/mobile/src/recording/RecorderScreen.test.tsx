import { screen, waitFor } from '@testing-library/react-native';

import { createSessionManager } from '@/account/session-manager';
import * as recordingDescription from '@/files/RecordingDescription';
import { IS_LISTED_RECORDING } from '@/storage/recording-rows';
import { recordings } from '@/storage/schema/recordings';
import { createSignedInPhone, pressControl, renderApp } from '@/test/render-app';
import { addTestRecording } from '@/test/test-library';

import { addKilledCapture, generateAdts } from './test/adts-audio';

const DEFAULT_TITLE_PATTERN = /^Recording \d{1,2} \w{3} \d{4} \d{2}:\d{2}$/;

async function startRecording(capturedMs: number) {
  const phone = await createSignedInPhone();
  renderApp(phone.services);
  await pressControl('Record');
  await screen.findByRole('button', { name: 'Stop recording', disabled: false });
  await phone.services.audioCapture.captureAudio(capturedMs);
  return phone;
}

async function stopRecording() {
  await pressControl('Stop recording');
  await screen.findByRole('tab', { name: 'Transcript' });
}

test('acceptance check 2: a denied microphone shows a settings link and makes no recording', async () => {
  const { services, library } = await createSignedInPhone();
  services.permissions.setMicrophoneGranted(false);
  renderApp(services);

  await pressControl('Record');
  await pressControl('Open Settings');

  expect(screen.getByText(/needs the microphone to record/)).toBeOnTheScreen();
  expect(services.permissions.hasOpenedSettings()).toBe(true);
  expect(await library.database.select().from(recordings)).toEqual([]);
});

test('acceptance check 3: recording 20 s lists a 20 s recording with the default title', async () => {
  await startRecording(20_000);

  await stopRecording();
  await pressControl('Done');

  await screen.findByRole('button', { name: 'Record' });
  expect(await screen.findByText(DEFAULT_TITLE_PATTERN)).toBeOnTheScreen();
  expect(screen.getByText(/\b0:20\b/)).toBeOnTheScreen();
});

test('the timer continues from the paused position', async () => {
  const { services } = await startRecording(5000);

  await pressControl('Pause recording');
  await pressControl('Resume recording');
  await screen.findByRole('button', { name: 'Pause recording' });
  await services.audioCapture.captureAudio(2000);

  expect(await screen.findByRole('timer', { name: '0:07' })).toBeOnTheScreen();
  await stopRecording();
});

test('recording continues on another tab, where the pill returns to it', async () => {
  const { services, library } = await startRecording(5000);
  await pressControl('Hide recorder');
  await pressControl('Me', 'tab');

  await services.audioCapture.captureAudio(4000);
  await pressControl('Recording, 0:09. Show recorder');
  await stopRecording();

  expect(await library.database.select().from(recordings)).toMatchObject([
    { durationSec: expect.closeTo(9, 1) },
  ]);
});

test('metering re-renders no list row', async () => {
  const { services, library } = await createSignedInPhone();
  await addTestRecording(library, { title: 'Standup' });
  const renderRowContent = jest.spyOn(recordingDescription, 'RecordingDescription');
  renderApp(services);
  await screen.findByText('Standup');
  await pressControl('Record');
  await pressControl('Hide recorder');
  await screen.findByRole('button', { name: /Show recorder/ });
  const renderCount = renderRowContent.mock.calls.length;

  for (const expectedTime of ['0:01', '0:02', '0:03']) {
    await services.audioCapture.captureAudio(1000);
    await screen.findByText(expectedTime);
  }

  expect(renderCount).toBeGreaterThan(0);
  expect(renderRowContent).toHaveBeenCalledTimes(renderCount);
  await pressControl(/Show recorder/);
  await stopRecording();
});

test('a call shows as an interruption', async () => {
  const { services } = await startRecording(5000);

  services.audioCapture.setStatus('interrupted');

  expect(await screen.findByText(/A call or another app has the microphone/)).toBeOnTheScreen();
  await stopRecording();
});

test("the notification's Stop button opens the saved recording", async () => {
  const { services } = await startRecording(5000);

  services.audioCapture.endCapture('stopped');
  await pressControl('OK');

  expect(await screen.findByRole('tab', { name: 'Transcript' })).toBeOnTheScreen();
});

test('a 401 signs out and saves the running recording', async () => {
  const { services, library } = await startRecording(5000);
  await pressControl('Hide recorder');

  services.accountServer.userIdsByToken.clear();
  await pressControl('Me', 'tab');
  await screen.findByRole('button', { name: 'Send code' });

  await waitFor(async () =>
    expect(
      await library.database.select().from(recordings).where(IS_LISTED_RECORDING),
    ).toMatchObject([{ durationSec: expect.closeTo(5, 1) }]),
  );
});

test('recording continues when Android recreates the activity', async () => {
  const { services, library } = await createSignedInPhone();
  const sessionManager = createSessionManager(services);
  const { unmount } = renderApp(services, '/recorder', sessionManager);
  await screen.findByRole('button', { name: 'Stop recording', disabled: false });

  unmount();
  await services.audioCapture.captureAudio(9000);
  renderApp(services, '/', sessionManager);
  await pressControl('Recording, 0:09. Show recorder');
  await stopRecording();

  expect(await library.database.select().from(recordings)).toMatchObject([
    { durationSec: expect.closeTo(9, 1) },
  ]);
});

test('the launch after a kill tells the user about the recovered recording', async () => {
  const { services, library } = await createSignedInPhone();
  await addKilledCapture(library, generateAdts(3));

  renderApp(services);

  expect(await screen.findByText('Recording recovered')).toBeOnTheScreen();
  expect(screen.getByText(/\(0:03\) is saved/)).toBeOnTheScreen();
});
