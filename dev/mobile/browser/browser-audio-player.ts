import type { AudioPlayer } from '@/platform/audio-player';

import { readBrowserFile } from './browser-file-store';

function createMediaError(audio: HTMLAudioElement): Error {
  return new Error('The audio element cannot decode its source', { cause: audio.error });
}

export const browserAudioPlayer: AudioPlayer = {
  async openTrack({ path, onStatus, onFinish, onError }) {
    const audio = new Audio(URL.createObjectURL(await readBrowserFile(path)));
    const listenerController = new AbortController();
    const listenerOptions = { signal: listenerController.signal };
    await new Promise((resolve, reject) => {
      audio.addEventListener('loadedmetadata', resolve, listenerOptions);
      audio.addEventListener('error', () => reject(createMediaError(audio)), listenerOptions);
    });

    function reportStatus() {
      onStatus({ positionMs: Math.round(audio.currentTime * 1000), isPlaying: !audio.paused });
    }
    audio.addEventListener('timeupdate', reportStatus, listenerOptions);
    audio.addEventListener('pause', reportStatus, listenerOptions);
    audio.addEventListener('ended', onFinish, listenerOptions);
    audio.addEventListener('error', () => onError(createMediaError(audio)), listenerOptions);

    return {
      durationMs: Number.isFinite(audio.duration) ? audio.duration * 1000 : 0,
      play: () => audio.play(),
      pause: () => audio.pause(),
      async seekTo(positionMs) {
        audio.currentTime = positionMs / 1000;
      },
      setRate(rate) {
        audio.playbackRate = rate;
      },
      close() {
        listenerController.abort();
        audio.pause();
        URL.revokeObjectURL(audio.src);
      },
    };
  },
};
