import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { getRecording, type NewRecording } from '@/storage/recording-rows';
import { createSignedInPhone, enterText, pressControl, renderApp } from '@/test/render-app';
import { addTestRecording } from '@/test/test-library';
import { requestTranscription } from '@/transcript/request-transcription';

import { createFolder } from './folder-rows';
import { FIRST_PAGE_ROW_COUNT } from './recording-list';
import { RecordingRow } from './RecordingRow';
import { generateTone } from './test/audio-files';

// Counts the renders of the real component.
jest.mock('./RecordingRow', () => ({
  RecordingRow: jest.fn(jest.requireActual('./RecordingRow').RecordingRow),
}));

async function renderWithRecordings(recordings: Partial<NewRecording>[], url = '/') {
  const phone = await createSignedInPhone();
  for (const recording of recordings) {
    await addTestRecording(phone.library, recording);
  }
  renderApp(phone.services, url);
  return phone;
}

async function pressControls(...names: string[]) {
  for (const name of names) {
    await pressControl(name);
  }
}

function waitUntilAbsent(text: string) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

describe('recording actions', () => {
  test('acceptance check 4: refuses an empty title, then shows the new one', async () => {
    await renderWithRecordings([{ title: 'Monday' }]);
    fireEvent(await screen.findByText('Monday'), 'longPress');
    await pressControl('Rename');

    await enterText('Title', '  ');
    await pressControl('Save');
    expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();

    await enterText('Title', 'Standup');
    await pressControl('Save');
    expect(await screen.findByText('Standup')).toBeOnTheScreen();
  });

  test('acceptance check 5: restores a deleted recording to its folder', async () => {
    await renderWithRecordings([{ title: 'Standup' }, { title: 'Lecture' }]);
    await pressControls('Actions for Standup', 'Move to folder', 'New folder');
    await enterText('Folder name', 'Work');
    await pressControl('Create');
    await screen.findByText('Moved to Work');

    await pressControls('Actions for Standup', 'Delete', 'Recycle bin');
    expect(await screen.findByText('30 days left')).toBeOnTheScreen();

    await pressControls('Actions for Standup', 'Restore');
    await screen.findByText('Restored to Work');
    await pressControls('Back', 'Work');
    await waitUntilAbsent('Lecture');
    expect(await screen.findByText('Standup')).toBeOnTheScreen();
  });

  test('Undo restores a deleted recording', async () => {
    await renderWithRecordings([{ title: 'Standup' }]);
    await pressControls('Actions for Standup', 'Delete');
    await screen.findByText('No recordings yet');

    await pressControl('Undo');

    expect(await screen.findByText('Standup')).toBeOnTheScreen();
  });
});

describe('select mode', () => {
  test('moves only the selected recordings', async () => {
    const { services, library } = await createSignedInPhone();
    const folder = await createFolder(library.database, 'Work');
    const selected = await addTestRecording(library, { title: 'Standup' });
    const unselected = await addTestRecording(library, { title: 'Lecture' });
    renderApp(services);
    await pressControls('Files menu', 'Select');
    await pressControl('Standup', 'checkbox');

    await pressControl('Move selected');
    await screen.findByText('Move to folder');
    await pressControl('Work');

    await screen.findByText('Moved to Work');
    expect(await getRecording(library.database, selected.id)).toMatchObject({
      folderId: folder.id,
    });
    expect(await getRecording(library.database, unselected.id)).toMatchObject({ folderId: null });
  });

  test('Select all includes the recordings beyond the first page', async () => {
    await renderWithRecordings(Array.from({ length: 120 }, () => ({})));

    await pressControls('Files menu', 'Select', 'Select all', 'Delete selected');

    expect(await screen.findByText('120 recordings moved to the bin')).toBeOnTheScreen();
    expect(await screen.findByText('No recordings yet')).toBeOnTheScreen();
  });
});

describe('folder manager', () => {
  async function openFolderManager() {
    const { services, library } = await createSignedInPhone();
    const folder = await createFolder(library.database, 'Work');
    await addTestRecording(library, { title: 'Standup', folderId: folder.id });
    renderApp(services);
    await pressControls('Work', 'Manage folders');
    await screen.findByRole('heading', { name: 'Folders' });
  }

  test('shows why a duplicate name is refused', async () => {
    await openFolderManager();

    await pressControl('New folder');
    await enterText('Folder name', ' work ');
    await pressControl('Create');

    expect(await screen.findByText('A folder with that name already exists.')).toBeOnTheScreen();
  });

  test('renames the folder pill', async () => {
    await openFolderManager();

    await pressControls('Work', 'Rename');
    await enterText('Folder name', 'Clients');
    await pressControls('Save', 'Back');

    expect(
      await screen.findByRole('button', { name: 'Clients', selected: true }),
    ).toBeOnTheScreen();
  });

  test('returns to All, with the recordings, when the open folder is deleted', async () => {
    await openFolderManager();

    await pressControls('Work', 'Delete folder', 'Delete', 'Back');

    expect(await screen.findByRole('button', { name: 'All', selected: true })).toBeOnTheScreen();
    expect(await screen.findByText('Standup')).toBeOnTheScreen();
  });
});

describe('recycle bin', () => {
  const DELETED_RECORDINGS = ['Standup', 'Lecture'].map((title) => ({
    id: title,
    title,
    deletedAt: new Date(),
  }));

  test('deletes one recording forever after confirmation', async () => {
    const { library } = await renderWithRecordings(DELETED_RECORDINGS, '/recycle-bin');

    await pressControls('Actions for Standup', 'Delete forever');
    await screen.findByText('Delete “Standup” forever?');
    await pressControl('Delete forever');

    await waitFor(async () => expect(await getRecording(library.database, 'Standup')).toBeNull());
    expect(screen.getByText('Lecture')).toBeOnTheScreen();
  });

  test('Empty bin deletes every audio file', async () => {
    const { library } = await renderWithRecordings(DELETED_RECORDINGS, '/recycle-bin');

    await pressControls('Empty bin', 'Delete forever');

    await screen.findByText('The bin is empty');
    await waitFor(async () =>
      expect(await library.fileStore.listFiles(library.audioDirectory)).toEqual([]),
    );
  });

  test('purges an expired recording at launch', async () => {
    const { library } = await renderWithRecordings([
      { id: 'expired', deletedAt: subDays(new Date(), 31) },
    ]);

    await waitFor(async () => expect(await getRecording(library.database, 'expired')).toBeNull());
  });
});

describe('import', () => {
  test('names the file that is not audio and imports the rest', async () => {
    const { services } = await renderWithRecordings([]);
    services.documentPicker.setNextSelection([
      { name: 'Agenda.pdf', bytes: Buffer.from('%PDF-1.7') },
      { name: 'Interview.MP3', bytes: generateTone('mp3') },
    ]);

    await pressControls('Files menu', 'Import');

    await screen.findByText("Couldn't import 1 file");
    expect(screen.getByText('Agenda.pdf')).toBeOnTheScreen();
    await pressControl('OK');
    expect(await screen.findByText('Interview')).toBeOnTheScreen();
  });

  test('says that a format that the phone cannot play can be transcribed', async () => {
    const { services } = await renderWithRecordings([]);
    services.documentPicker.setNextSelection([
      { name: 'Dictation.wma', bytes: generateTone('asf') },
    ]);

    await pressControl('Import audio');

    expect(await screen.findByText(/can still be transcribed/)).toBeOnTheScreen();
    expect(await screen.findByText("Can't play on this phone")).toBeOnTheScreen();
  });
});

describe('list rendering', () => {
  async function countRowRenders(operation: () => unknown): Promise<number> {
    expect(RecordingRow).toHaveBeenCalled();
    jest.mocked(RecordingRow).mockClear();
    await act(async () => operation());
    return jest.mocked(RecordingRow).mock.calls.length;
  }

  test('a playback tick updates the inline player and re-renders no row', async () => {
    const { services } = await renderWithRecordings([{ title: 'Standup' }, { title: 'Lecture' }]);
    await pressControl('Play Standup');
    await screen.findByRole('button', { name: 'Pause' });
    await waitFor(() => expect(services.audioPlayer.getState().isPlaying).toBe(true));

    const renderCount = await countRowRenders(() => services.audioPlayer.advanceTo(23_000));

    expect(screen.getByText('0:23', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(renderCount).toBe(0);
  });

  test('metering ticks update the recording pill and re-render no row', async () => {
    const { services } = await renderWithRecordings([{ title: 'Standup' }]);
    await pressControl('Record');
    await screen.findByRole('button', { name: 'Stop recording', disabled: false });
    await pressControl('Hide recorder');
    await screen.findByText('Standup');

    const renderCount = await countRowRenders(() => services.audioCapture.captureAudio(3500));

    expect(screen.getByRole('button', { name: /0:03. Show recorder/ })).toBeOnTheScreen();
    expect(renderCount).toBe(0);
  });

  test('loads further rows at the end of the first page', async () => {
    await renderWithRecordings(Array.from({ length: 70 }, () => ({ title: 'Standup' })));
    await screen.findAllByText('Standup');
    const list = screen.UNSAFE_getByType(FlashList.type);
    expect(list.props.data).toHaveLength(FIRST_PAGE_ROW_COUNT);

    fireEvent(list, 'endReached');

    await waitFor(() => expect(list.props.data).toHaveLength(70));
  });

  test('a queued transcription shows that it is waiting for network', async () => {
    const { services, library } = await createSignedInPhone();
    const recording = await addTestRecording(library);
    await requestTranscription(library.database, recording.id, 'en');
    services.networkMonitor.setOnline(false);

    renderApp(services);

    expect(await screen.findByText(/waiting for network/i)).toBeOnTheScreen();
  });
});
