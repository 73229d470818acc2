import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as recordingRowModule from '@/files/RecordingRow';
import { chapters } from '@/storage/schema/outlines';
import { segments } from '@/storage/schema/transcripts';
import { createSignedInPhone, pressControl, renderApp } from '@/test/render-app';
import { addTestRecording } from '@/test/test-library';

import { UNPLAYABLE_FORMAT_MESSAGE } from './playback-messages';
import { savePosition } from './playback-queries';

async function createPhoneWithRecording(overrides = {}) {
  const { services, library } = await createSignedInPhone();
  const recording = await addTestRecording(library, { title: 'Standup', ...overrides });
  return {
    services,
    database: library.database,
    recordingId: recording.id,
    openDetail: () => renderApp(services, `/recording/${recording.id}`),
    expectPlayerState: (expectedState: object) =>
      waitFor(() => expect(services.audioPlayer.getState()).toMatchObject(expectedState)),
  };
}

function findScrubber() {
  return screen.findByLabelText('Playback position');
}

afterEach(() => jest.restoreAllMocks());

test('a position tick updates the inline player and re-renders no list row', async () => {
  const renderRow = jest.spyOn(recordingRowModule, 'RecordingRow');
  const { services } = await createPhoneWithRecording();
  renderApp(services);
  await pressControl('Play Standup');
  await screen.findByRole('button', { name: 'Pause' });
  const renderCount = renderRow.mock.calls.length;

  await act(async () => services.audioPlayer.advanceTo(7000));

  expect(await findScrubber()).toHaveAccessibilityValue({ text: '0:07 of 1:00' });
  expect(renderCount).toBeGreaterThan(0);
  expect(renderRow).toHaveBeenCalledTimes(renderCount);
});

test('skips 15 seconds in each direction', async () => {
  const { openDetail, expectPlayerState } = await createPhoneWithRecording();
  openDetail();

  await pressControl('Forward 15 seconds');
  await pressControl('Forward 15 seconds');
  await expectPlayerState({ positionMs: 30_000 });

  await pressControl('Back 15 seconds');
  await expectPlayerState({ positionMs: 15_000 });
});

test('cycles the speed through 1.5×, 2× and 1×', async () => {
  const { openDetail, expectPlayerState } = await createPhoneWithRecording();
  openDetail();
  await pressControl('Play');

  for (const rate of [1.5, 2, 1]) {
    await pressControl(/^Playback speed/);
    await screen.findByText(`${rate}×`);
    await expectPlayerState({ rate });
  }
});

test('seeks to where a drag on the waveform ends', async () => {
  const { openDetail, expectPlayerState } = await createPhoneWithRecording();
  openDetail();
  const scrubber = await findScrubber();
  await act(async () => fireEvent(scrubber, 'layout', { nativeEvent: { layout: { width: 300 } } }));

  fireGestureHandler(getByGestureTestId('scrubber-drag'), [
    { state: State.ACTIVE, x: 30 },
    { state: State.END, x: 225 },
  ]);

  await expectPlayerState({ positionMs: 45_000 });
});

test('lets a screen reader adjust the position', async () => {
  const { openDetail, expectPlayerState } = await createPhoneWithRecording();
  openDetail();

  fireEvent(await findScrubber(), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  await expectPlayerState({ positionMs: 15_000 });
});

test('shows the saved position before playback starts', async () => {
  const { database, recordingId, openDetail } = await createPhoneWithRecording();
  await savePosition(database, recordingId, 42_000);

  openDetail();

  const scrubber = await findScrubber();
  await waitFor(() => expect(scrubber).toHaveAccessibilityValue({ text: '0:42 of 1:00' }));
});

test('plays the chosen chapter', async () => {
  const { database, recordingId, openDetail, expectPlayerState } = await createPhoneWithRecording();
  await database.insert(chapters).values([
    { recordingId, title: 'Welcome', startMs: 0 },
    { recordingId, title: 'Budget', startMs: 20_000 },
  ]);
  openDetail();

  await pressControl('Chapters');
  await pressControl('Budget');

  await expectPlayerState({ positionMs: 20_000, isPlaying: true });
});

test('Skip silence jumps to the first speech', async () => {
  const { services, database, recordingId, openDetail, expectPlayerState } =
    await createPhoneWithRecording({
      transcriptStatus: 'done',
    });
  const text = 'hello';
  await database.insert(segments).values({
    recordingId,
    position: 0,
    startMs: 30_000,
    endMs: 60_000,
    speakerLabel: 'Ana',
    text,
    searchText: text,
  });
  openDetail();
  await screen.findByText(text);

  await pressControl('Skip silence', 'switch');
  await pressControl('Play');
  await screen.findByRole('button', { name: 'Pause' });
  services.audioPlayer.advanceTo(100);

  await expectPlayerState({ positionMs: 29_650 });
});

test('says that an unplayable format can still be transcribed', async () => {
  const { openDetail } = await createPhoneWithRecording({ isPlayable: false });

  openDetail();

  expect(await screen.findByText(UNPLAYABLE_FORMAT_MESSAGE)).toBeOnTheScreen();
});
