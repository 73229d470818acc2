import { act, screen } from '@testing-library/react-native';

import { createSignedInPhone, enterText, pressControl, renderApp } from '@/test/render-app';
import { addTestRecording } from '@/test/test-library';
import type { TestServices } from '@/test/test-services';

import { createRefusal } from '../../../../dev/mobile/fakes/refusal';

async function openVoiceprints() {
  const { services, library } = await createSignedInPhone();
  await addTestRecording(library, { title: 'Interview' });
  renderApp(services, '/me');
  await pressControl('Voiceprints');
  return services;
}

async function recordSample(services: TestServices, durationMs: number) {
  await pressControl('Add voiceprint');
  await pressControl('Record sample');
  await screen.findByText('Keep reading');
  await act(() => services.audioCapture.captureAudio(durationMs));
}

async function enrolSpeaker(services: TestServices, name: string) {
  await recordSample(services, 15_000);
  await pressControl('Stop sample');
  await enterText('Speaker name', name);
  await pressControl('Save voiceprint');
}

test('acceptance check 10: the segments of an enrolled speaker are labelled "Ana"', async () => {
  const services = await openVoiceprints();
  await enrolSpeaker(services, 'Ana');
  await screen.findByText(/15 s sample/);

  await pressControl('Back');
  await pressControl('Files', 'tab');
  await pressControl(/^Interview/);
  await pressControl('Transcribe');

  expect(await screen.findAllByRole('button', { name: /^Ana, \d:\d\d/ })).toHaveLength(2);
});

test('cannot stop a sample before 10 seconds', async () => {
  await recordSample(await openVoiceprints(), 9_000);

  expect(screen.getByRole('button', { name: 'Stop sample' })).toBeDisabled();
});

test('stops a sample by itself at 30 seconds', async () => {
  await recordSample(await openVoiceprints(), 29_800);

  expect(await screen.findByLabelText('Speaker name')).toBeOnTheScreen();
});

test("shows the server's advice for a sample with too little speech", async () => {
  const services = await openVoiceprints();
  const refusal = createRefusal(400, 'insufficient_speech', 'Speak closer to the phone.');
  jest.spyOn(services.aiEngine, 'enrolVoiceprint').mockRejectedValue(refusal);

  await enrolSpeaker(services, 'Ana');

  expect(await screen.findByText('Speak closer to the phone.')).toBeOnTheScreen();
});

test('lists a voiceprint that is added offline as waiting for the network', async () => {
  const services = await openVoiceprints();
  act(() => services.networkMonitor.setOnline(false));

  await enrolSpeaker(services, 'Ana');

  expect(await screen.findByText('Waiting for network')).toBeOnTheScreen();
});

test('deletes a voiceprint after a confirmation', async () => {
  await enrolSpeaker(await openVoiceprints(), 'Ana');

  await pressControl('Delete Ana');
  await pressControl('Delete');

  expect(await screen.findByText('No voiceprints yet')).toBeOnTheScreen();
});
