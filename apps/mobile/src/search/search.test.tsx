import { screen } from '@testing-library/react-native';

import {
  createPhoneWithTranscript,
  expectPlayerPosition,
  openSummary,
} from '@/recording-detail/test/detail-flows';
import { enterText, pressControl, renderApp } from '@/test/render-app';
import { addTestTranscript } from '@/test/test-transcript';

test('acceptance check 8: a result opens the match, and deleted recordings are not listed', async () => {
  const { services, library } = await createPhoneWithTranscript();
  await addTestTranscript(library, ['Another budget.'], {
    title: 'Binned',
    deletedAt: new Date(),
  });
  renderApp(services);

  await enterText(/^Search/, 'BUDGET');
  expect(await screen.findByTestId('highlight')).toHaveTextContent('budget');
  expect(screen.queryByText('Binned')).toBeNull();
  await pressControl(/40,000 dollars/);

  await expectPlayerPosition(services, 10_000);
  expect(
    await screen.findByRole('button', { name: /The budget is/, selected: true }),
  ).toBeOnTheScreen();
});

test('opens a summary match on the Summary tab', async () => {
  await openSummary();
  await pressControl('Done');

  await enterText(/^Search/, 'march');
  await pressControl(/Summary · 0:20/);

  expect(await screen.findByRole('tab', { name: 'Summary', selected: true })).toBeOnTheScreen();
});
