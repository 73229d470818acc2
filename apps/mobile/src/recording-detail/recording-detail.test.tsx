import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Image } from 'react-native';

import { addActionItem } from '@/action-items/action-item-rows';
import type { NewRecording } from '@/storage/recording-rows';
import { registerCleanup } from '@/test/cleanups';
import { createSignedInPhone, enterText, pressControl, renderApp } from '@/test/render-app';
import { addTestRecording } from '@/test/test-library';
import type { TestServices } from '@/test/test-services';
import { addTestTranscript } from '@/test/test-transcript';

const TEXTS = [
  'Welcome to the launch review.',
  'The budget is 40,000 dollars.',
  'We decided to ship in March.',
  'I will send the schedule.',
];

async function createPhoneWithTranscript(
  texts = TEXTS,
  overrides: Partial<NewRecording> = { title: 'Launch' },
) {
  const phone = await createSignedInPhone();
  return { ...phone, recording: await addTestTranscript(phone.library, texts, overrides) };
}

async function openSummary(texts = TEXTS) {
  const phone = await createPhoneWithTranscript(texts);
  renderApp(phone.services, `/recording/${phone.recording.id}?tab=summary`);
  await pressControl('Summarise');
  await pressControl('General');
  await screen.findByText('General summary');
  return phone;
}

async function openMindMap() {
  const phone = await createPhoneWithTranscript();
  renderApp(phone.services, `/recording/${phone.recording.id}?tab=mindMap`);
  await pressControl('Create mind map');
  fireEvent(await screen.findByTestId('mind-map'), 'layout', {
    nativeEvent: { layout: { width: 393, height: 500 } },
  });
  return phone;
}

async function editBudgetSegment(text: string) {
  await pressControl('Transcript', 'tab');
  await pressControl('Edit transcript');
  await pressControl(/The budget is/);
  await enterText('Text', text);
  await pressControl('Save');
  await screen.findByText(text);
}

async function askQuestion(question: string) {
  await enterText('Question', question);
  await pressControl('Send question');
}

function expectPlayerPosition({ audioPlayer }: TestServices, positionMs: number) {
  return waitFor(() => expect(audioPlayer.getState().positionMs).toBe(positionMs));
}

describe('summary', () => {
  test('acceptance check 7: an edit makes the summary stale, and regenerating renews it', async () => {
    await openSummary();
    await editBudgetSegment('The budget is 50,000 dollars.');
    await pressControl('Summary', 'tab');
    expect(await screen.findByText(/Out of date/)).toBeOnTheScreen();

    await pressControl('Regenerate');
    await pressControl('Meeting');

    expect(await screen.findByText('Meeting summary')).toBeOnTheScreen();
    expect(screen.getByText(/50,000 dollars/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'I will send the schedule.' })).toBeOnTheScreen();
    expect(screen.queryByText(/Out of date/)).toBeNull();
  });

  test('plays the source of a tapped line', async () => {
    const { services } = await openSummary();

    await pressControl(/We decided to ship/);

    await expectPlayerPosition(services, 20_000);
  });

  test('shows Markdown in a transcript as text', async () => {
    const text =
      '![logo](https://example.com/a.png) **bold** <b>tag</b> [link](https://example.com)';

    await openSummary([text]);

    expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
  });

  test('loads no image even from a body that the server did not escape', async () => {
    const { services, recording } = await createPhoneWithTranscript();
    const markup = '![logo](https://example.com/a.png)';
    const body = `## Key points\n- ${markup}`;
    jest
      .spyOn(services.aiEngine, 'generateSummary')
      .mockResolvedValue({ body, keyPoints: [], actionItems: [], lineReferences: [] });
    renderApp(services, `/recording/${recording.id}?tab=summary`);

    await pressControl('Summarise');
    await pressControl('General');

    expect(await screen.findByText(markup)).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
  });

  test('says that a summary is on its way while its job waits', async () => {
    const { services, recording } = await createPhoneWithTranscript();
    services.networkMonitor.setOnline(false);
    renderApp(services, `/recording/${recording.id}?tab=summary`);

    await pressControl('Summarise');
    await pressControl('Class');

    expect(await screen.findByText('Summary on its way')).toBeOnTheScreen();
  });

  test('waits for the network, then summarises', async () => {
    const { services, recording } = await createPhoneWithTranscript();
    services.networkMonitor.setOnline(false);
    renderApp(services, `/recording/${recording.id}?tab=summary`);
    await pressControl('Summarise');
    await pressControl('Class');
    await screen.findByText(/waiting for network/i);

    act(() => services.networkMonitor.setOnline(true));

    expect(await screen.findByText('Class summary')).toBeOnTheScreen();
  });
});

test.each([
  ['summary', 'Summarise'],
  ['mindMap', 'Create mind map'],
])('disables the %s button until there is a transcript', async (tab, buttonName) => {
  const { services, library } = await createSignedInPhone();
  const recording = await addTestRecording(library);

  renderApp(services, `/recording/${recording.id}?tab=${tab}`);

  expect(await screen.findByRole('button', { name: buttonName })).toBeDisabled();
});

test('hides the waveform until Find is closed', async () => {
  const { services, recording } = await createPhoneWithTranscript();
  renderApp(services, `/recording/${recording.id}`);
  await pressControl('Transcript options');
  await pressControl('Find and replace');
  await screen.findByLabelText('Find in transcript');
  expect(screen.queryByLabelText('Playback position')).toBeNull();

  await pressControl('Close find');

  expect(await screen.findByLabelText('Playback position')).toBeOnTheScreen();
});

describe('action items', () => {
  test('adds an item with an assignee and a due date', async () => {
    await openSummary();

    await pressControl('Add action item');
    await enterText('Task', 'Book the room');
    await enterText('Assignee', 'Ana');
    await enterText('Due date', 'tomorrow');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: /^Book the room/ })).toHaveTextContent(
      /Ana.*Due tomorrow/,
    );
  });

  test('moves a ticked item from Open to Done in the list of all recordings', async () => {
    const { services, library, recording } = await createPhoneWithTranscript();
    await addActionItem(library.database, { recordingId: recording.id, text: 'Book the room' });
    renderApp(services, '/action-items');

    await pressControl('Book the room', 'checkbox');
    await screen.findByText('No open action items');
    await pressControl('Done', 'tab');

    expect(await screen.findByRole('checkbox', { name: 'Book the room' })).toBeChecked();
  });

  test('opens a listed item at its time in the recording', async () => {
    const { services, library, recording } = await createPhoneWithTranscript();
    await addActionItem(library.database, {
      recordingId: recording.id,
      text: 'Book the room',
      startMs: 30_000,
    });
    renderApp(services, '/action-items');

    fireEvent.press(await screen.findByText('Book the room'));

    await expectPlayerPosition(services, 30_000);
  });
});

describe('mind map', () => {
  test('plays the source of a tapped node', async () => {
    const { services } = await openMindMap();
    await pressControl('Expand Speaker 2');

    await pressControl(TEXTS[1]);

    await expectPlayerPosition(services, 10_000);
  });

  test('hides the details of a collapsed topic', async () => {
    await openMindMap();
    await pressControl('Expand all');

    await pressControl('Collapse Speaker 2');

    expect(screen.queryByText(TEXTS[1])).toBeNull();
    expect(screen.getByText(TEXTS[2])).toBeOnTheScreen();
  });

  test('is stale after an edit', async () => {
    await openMindMap();

    await editBudgetSegment('The budget is 50,000 dollars.');
    await pressControl('Mind map', 'tab');

    expect(await screen.findByText(/Out of date/)).toBeOnTheScreen();
  });
});

describe('search', () => {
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
});

describe('Ask', () => {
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
});

describe('suggested title', () => {
  test('renames a recording with its default title in one tap', async () => {
    const { services, recording } = await createPhoneWithTranscript(TEXTS, {});
    jest
      .spyOn(services.aiEngine, 'generateOutline')
      .mockResolvedValue({ suggestedTitle: 'Launch review', chapters: [] });
    renderApp(services, `/recording/${recording.id}`);

    await pressControl('Rename to Launch review');

    expect(await screen.findByRole('heading', { name: 'Launch review' })).toBeOnTheScreen();
  });

  test('is not offered for a recording that the user has named', async () => {
    await openSummary();

    expect(screen.queryByRole('button', { name: /^Rename to/ })).toBeNull();
  });
});
