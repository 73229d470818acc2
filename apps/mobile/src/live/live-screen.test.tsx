import { screen } from '@testing-library/react-native';

import { createSignedInPhone, enterText, pressControl, renderApp } from '@/test/render-app';

import {
  FAKE_LIVE_SENTENCES,
  FAKE_SENTENCE_DURATION_MS,
  FAKE_WORD_DURATION_MS,
} from '../../../../dev/mobile/fakes/fake-live-server';

const { en: ENGLISH, es: SPANISH } = FAKE_LIVE_SENTENCES;

async function startRecording(buttonName: string): Promise<void> {
  await pressControl(buttonName);
  await screen.findByRole('button', { name: 'Stop recording', disabled: false });
}

async function stopRecording(): Promise<void> {
  await pressControl('Stop recording');
  await screen.findByRole('tab', { name: 'Transcript' });
}

test('a voice note shows a partial, settles it into a line, and saves it as the transcript', async () => {
  const { services } = await createSignedInPhone();
  renderApp(services, '/live');
  await startRecording('Start voice note');

  services.pcmRecorder.captureAudio(2 * FAKE_WORD_DURATION_MS);
  await screen.findByText('The budget');
  services.pcmRecorder.captureAudio(FAKE_SENTENCE_DURATION_MS - 2 * FAKE_WORD_DURATION_MS);
  await screen.findByText(ENGLISH);
  await stopRecording();

  expect(await screen.findByText(ENGLISH)).toBeOnTheScreen();
});

test('a translation started from Files shows both languages, live and in the transcript', async () => {
  const { services } = await createSignedInPhone();
  renderApp(services);
  await startRecording('New live translation');

  services.pcmRecorder.captureAudio(FAKE_SENTENCE_DURATION_MS);
  await screen.findByText(SPANISH);
  await stopRecording();

  expect(await screen.findByText(ENGLISH)).toBeOnTheScreen();
  expect(screen.getByText(SPANISH)).toBeOnTheScreen();
});

test('the swap button changes direction during a recording', async () => {
  const { services } = await createSignedInPhone();
  renderApp(services, '/live?mode=translate');
  await startRecording('Start live translation');
  services.pcmRecorder.captureAudio(FAKE_SENTENCE_DURATION_MS);

  await pressControl('Swap languages');
  services.pcmRecorder.captureAudio(2 * FAKE_WORD_DURATION_MS);

  expect(await screen.findByText('El presupuesto')).toBeOnTheScreen();
  await stopRecording();
});

test('the chosen languages are remembered', async () => {
  const { services } = await createSignedInPhone();
  const { unmount } = renderApp(services, '/live');
  await pressControl('Live translation', 'radio');
  await pressControl('Translate to: Spanish');
  await pressControl('German');
  await screen.findByRole('button', { name: 'Translate to: German' });

  unmount();
  renderApp(services, '/live?mode=translate');

  expect(await screen.findByRole('button', { name: 'Translate to: German' })).toBeOnTheScreen();
});

test('offline, it says that it records audio only, then offers transcription', async () => {
  const { services } = await createSignedInPhone();
  services.networkMonitor.setOnline(false);
  renderApp(services, '/live?mode=translate');
  await startRecording('Start live translation');

  services.pcmRecorder.captureAudio(1_000);
  await screen.findByText(/You're offline. Recording audio only/);
  await stopRecording();

  expect(await screen.findByRole('button', { name: 'Transcribe' })).toBeOnTheScreen();
});

test('after a dropped socket, it says so, keeps recording, then offers transcription', async () => {
  const { services } = await createSignedInPhone();
  renderApp(services, '/live');
  await startRecording('Start voice note');
  services.pcmRecorder.captureAudio(3_000);

  services.aiEngine.liveServer.failSession('dropped');
  await screen.findByText(/The connection was lost. Recording audio only/);
  services.pcmRecorder.captureAudio(4_200);
  await screen.findByRole('timer', { name: '0:07' });
  await stopRecording();

  expect(await screen.findByRole('button', { name: 'Transcribe' })).toBeOnTheScreen();
});

test('a denied microphone shows the link to the settings', async () => {
  const { services } = await createSignedInPhone();
  services.permissions.setMicrophoneGranted(false);
  renderApp(services, '/live');

  await pressControl('Start voice note');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('uses the new token after the account signs in again', async () => {
  const { services, session } = await createSignedInPhone();
  const usedTokens: string[] = [];
  const createAiEngine = jest.fn(({ token }) => ({
    ...services.aiEngine,
    openLiveSession(options) {
      usedTokens.push(token);
      return services.aiEngine.openLiveSession(options);
    },
  }));
  renderApp({ ...services, createAiEngine }, '/live');
  await screen.findByRole('button', { name: 'Start voice note' });
  createAiEngine.mock.lastCall[0].onUnauthorized();
  await enterText('E-mail', session.user.email);
  await pressControl('Send code');
  await screen.findByLabelText('6-digit code');
  await enterText('6-digit code', services.accountServer.codesByEmail.get(session.user.email));

  await startRecording('New voice note');
  services.pcmRecorder.captureAudio(1_000);
  await stopRecording();

  expect(usedTokens).toHaveLength(1);
  expect(usedTokens).not.toContain(session.token);
});
