import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { addActionItem } from '@/action-items/action-item-rows';
import {
  createPhoneWithTranscript,
  editBudgetSegment,
  expectPlayerPosition,
  openSummary,
  TEXTS,
} from '@/recording-detail/test/detail-flows';
import { createSignedInPhone, enterText, pressControl, renderApp } from '@/test/render-app';
import { addTestRecording } from '@/test/test-library';

async function openMindMap() {
  const phone = await createPhoneWithTranscript();
  renderApp(phone.services, `/recording/${phone.recording.id}?tab=mindMap`);
  await pressControl('Create mind map');
  fireEvent(await screen.findByTestId('mind-map'), 'layout', {
    nativeEvent: { layout: { width: 393, height: 500 } },
  });
  return phone;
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
