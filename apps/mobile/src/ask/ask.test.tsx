import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  createPhoneWithTranscript,
  expectPlayerPosition,
} from '@/recording-detail/test/detail-flows';
import { registerCleanup } from '@/test/cleanups';
import { enterText, pressControl, renderApp } from '@/test/render-app';

async function askQuestion(question: string) {
  await enterText('Question', question);
  await pressControl('Send question');
}

test("acceptance check 9: an answer's reference seeks to its time", async () => {
  const { services } = await createPhoneWithTranscript();
  renderApp(services, '/ask');

  await askQuestion('What is the budget?');
  await pressControl(/^Reference 1: Launch/);

  await expectPlayerPosition(services, 10_000);
});

test('opens over Recording detail as a sheet that closes back to it', async () => {
  const { services, recording } = await createPhoneWithTranscript();
  renderApp(services, `/recording/${recording.id}`);
  await pressControl('Recording options');
  await pressControl('Ask about this recording');
  await screen.findByRole('tab', { name: 'This recording', selected: true });

  await pressControl('Close');

  expect(await screen.findByRole('tab', { name: 'Transcript' })).toBeOnTheScreen();
});

test('opens for one recording from the button beside its tabs', async () => {
  const { services, recording } = await createPhoneWithTranscript();
  const initialWindow = Dimensions.get('window');
  Dimensions.set({ window: { ...initialWindow, fontScale: 1 } });
  registerCleanup(() => Dimensions.set({ window: initialWindow }));
  renderApp(services, `/recording/${recording.id}`);

  await pressControl('Ask about Launch');

  expect(
    await screen.findByRole('tab', { name: 'This recording', selected: true }),
  ).toBeOnTheScreen();
});

test('says when the recordings hold no answer', async () => {
  const { services } = await createPhoneWithTranscript();
  renderApp(services, '/ask');

  await askQuestion('Where do penguins live?');

  expect(await screen.findByText('Not found in your recordings')).toBeOnTheScreen();
});

test('keeps answers across a restart', async () => {
  const { services } = await createPhoneWithTranscript();
  const { unmount } = renderApp(services, '/ask');
  await askQuestion('What is the budget?');
  await screen.findByRole('button', { name: /^Reference 1/ });
  unmount();

  renderApp(services, '/ask');

  expect(await screen.findByRole('button', { name: /^Reference 1/ })).toBeOnTheScreen();
});
