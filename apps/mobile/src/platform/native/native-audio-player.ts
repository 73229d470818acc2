import { createAudioPlayer, type AudioPlayer as ExpoAudioPlayer } from 'expo-audio';

import type { AudioPlayer, TrackOptions } from '../audio-player';
import { nativeFileStore } from './native-file-store';

const PLAYER_OPTIONS = {
  updateInterval: 100,
  // Otherwise iOS deactivates the shared audio session 100 ms after `pause`, which would end a
  // capture that started in between.
  keepAudioSessionActive: true,
};
const LOCK_SCREEN_OPTIONS = { showSeekBackward: true, showSeekForward: true };
const LOAD_TIMEOUT_MS = 15_000;

function waitUntilLoaded(player: ExpoAudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`The player did not load within ${LOAD_TIMEOUT_MS} ms`)),
      LOAD_TIMEOUT_MS,
    );
    const subscription = player.addListener('playbackStatusUpdate', checkStatus);
    checkStatus(player.currentStatus);

    function checkStatus({ isLoaded, error }: ExpoAudioPlayer['currentStatus']) {
      if (!isLoaded && !error) {
        return;
      }
      clearTimeout(timeout);
      subscription.remove();
      if (error) {
        reject(new Error(error));
      } else {
        resolve();
      }
    }
  });
}

function forwardStatus(player: ExpoAudioPlayer, { onStatus, onFinish, onError }: TrackOptions) {
  return player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) {
      onError(new Error(status.error));
    } else if (status.didJustFinish) {
      onFinish();
    } else {
      onStatus({
        positionMs: Math.round(status.currentTime * 1000),
        // On iOS, `status.playing` is false while the player buffers after a seek.
        isPlaying: status.timeControlStatus !== 'paused',
      });
    }
  });
}

function releasePlayer(player: ExpoAudioPlayer): void {
  player.remove();
  player.release();
}

export const nativeAudioPlayer: AudioPlayer = {
  async openTrack(options) {
    const player = createAudioPlayer({ uri: nativeFileStore.getUri(options.path) }, PLAYER_OPTIONS);
    try {
      await waitUntilLoaded(player);
    } catch (error) {
      releasePlayer(player);
      throw error;
    }
    const statusSubscription = forwardStatus(player, options);

    return {
      durationMs: player.duration * 1000,
      async play() {
        player.play();
        player.setActiveForLockScreen(true, { title: options.title }, LOCK_SCREEN_OPTIONS);
      },
      pause: () => player.pause(),
      // iOS defaults to an infinite seek tolerance.
      seekTo: (positionMs) => player.seekTo(positionMs / 1000, 0, 0),
      setRate: (rate) => player.setPlaybackRate(rate),
      close() {
        statusSubscription.remove();
        player.pause();
        player.setActiveForLockScreen(false);
        releasePlayer(player);
      },
    };
  },
};
