import { createAudioPlayer } from 'expo-audio';

import { nativeAudioPlayer } from './native-audio-player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));
jest.mock('./native-file-store', () => ({
  nativeFileStore: { getUri: (path: string) => `file:///documents/${path}` },
}));

const LOADED_STATUS = { isLoaded: true, error: null, currentTime: 0, timeControlStatus: 'paused' };

function startOpeningTrack() {
  const listeners = new Set<(status: object) => void>();
  const player = {
    currentStatus: { ...LOADED_STATUS, isLoaded: false },
    duration: 60,
    addListener(_eventName: string, listener: (status: object) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  const callbacks = { onStatus: jest.fn(), onFinish: jest.fn(), onError: jest.fn() };
  return {
    ...callbacks,
    player,
    openedTrack: nativeAudioPlayer.openTrack({ path: 'a.m4a', title: 'Standup', ...callbacks }),
    emitStatus: (status = {}) =>
      listeners.forEach((listener) => listener({ ...LOADED_STATUS, ...status })),
  };
}

async function openTrack() {
  const context = startOpeningTrack();
  context.emitStatus();
  return { ...context, track: await context.openedTrack };
}

test('creates a player that leaves the shared audio session active', async () => {
  await openTrack();

  expect(createAudioPlayer).toHaveBeenLastCalledWith(
    { uri: 'file:///documents/a.m4a' },
    expect.objectContaining({ keepAudioSessionActive: true }),
  );
});

test('rejects and releases the player when the file cannot be decoded', async () => {
  const { player, openedTrack, emitStatus } = startOpeningTrack();

  emitStatus({ isLoaded: false, error: 'Cannot Open' });

  await expect(openedTrack).rejects.toThrow('Cannot Open');
  expect(player.release).toHaveBeenCalled();
});

test('seeks with zero tolerance', async () => {
  const { player, track } = await openTrack();

  await track.seekTo(12_345);

  expect(player.seekTo).toHaveBeenCalledWith(12.345, 0, 0);
});

test('shows lock-screen controls when playback starts', async () => {
  const { player, track } = await openTrack();

  await track.play();

  expect(player.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'Standup' },
    { showSeekBackward: true, showSeekForward: true },
  );
});

test('reports buffering as playing', async () => {
  const { onStatus, emitStatus } = await openTrack();

  emitStatus({ currentTime: 1.5, timeControlStatus: 'waitingToPlayAtSpecifiedRate' });

  expect(onStatus).toHaveBeenCalledWith({ positionMs: 1500, isPlaying: true });
});

test('reports the end of the file', async () => {
  const { onFinish, emitStatus } = await openTrack();

  emitStatus({ didJustFinish: true });

  expect(onFinish).toHaveBeenCalledTimes(1);
});

test('reports an error during playback', async () => {
  const { onError, emitStatus } = await openTrack();

  emitStatus({ error: 'Source error' });

  expect(onError).toHaveBeenCalledWith(new Error('Source error'));
});

test('removes the lock-screen controls and releases the player on close', async () => {
  const { player, track } = await openTrack();

  track.close();

  expect(player.setActiveForLockScreen).toHaveBeenLastCalledWith(false);
  expect(player.release).toHaveBeenCalled();
});
