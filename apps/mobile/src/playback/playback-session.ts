import type { AudioPlayer, AudioTrack, TrackStatus } from '@/platform/audio-player';
import { logFailure } from '@/platform/log-failure';
import { UserFacingError } from '@/platform/user-facing-error';
import type { Database } from '@/storage/database';
import type { Recording } from '@/storage/schema/recordings';

import { PLAYBACK_FAILED_MESSAGE } from './playback-messages';
import { getSavedPositionMs, savePosition } from './playback-queries';
import { type PlaybackStore, UNLOADED_STATE } from './playback-state';

/** Bounds the listening progress that is lost when the app is killed. */
const POSITION_SAVE_INTERVAL_MS = 5000;

interface PlaybackSessionOptions {
  database: Database;
  audioPlayer: AudioPlayer;
  store: PlaybackStore;
  recording: Pick<Recording, 'id' | 'title' | 'filePath' | 'durationSec'>;
  /** Defaults to the saved position. */
  startMs?: number;
  onFinish: () => void;
  onError: (error: unknown) => void;
}

export interface PlaybackSession extends Pick<AudioTrack, 'play' | 'seekTo' | 'setRate'> {
  recordingId: string;
  filePath: string;
  pause(): Promise<void>;
  close(): Promise<void>;
}

function createPlaybackError(cause: unknown): UserFacingError {
  return new UserFacingError(PLAYBACK_FAILED_MESSAGE, { cause });
}

/** Opens `recording`, mirrors its status in `store` and saves its position. Calls must not overlap. */
export async function openPlaybackSession(
  options: PlaybackSessionOptions,
): Promise<PlaybackSession> {
  const { database, store, recording } = options;
  let savedPositionMs = await getSavedPositionMs(database, recording.id);
  // A track reports its previous position until a seek completes, the initial seek included.
  let isSeeking = true;

  async function saveChangedPosition(positionMs: number) {
    if (positionMs !== savedPositionMs) {
      savedPositionMs = positionMs;
      await logFailure(
        'Saving the playback position',
        savePosition(database, recording.id, positionMs),
      );
    }
  }

  function handleStatus({ positionMs, isPlaying }: TrackStatus) {
    if (isSeeking) {
      return;
    }
    store.setState({ positionMs, isPlaying });
    if (!isPlaying || Math.abs(positionMs - savedPositionMs) >= POSITION_SAVE_INTERVAL_MS) {
      void saveChangedPosition(positionMs);
    }
  }

  const track = await options.audioPlayer
    .openTrack({
      path: recording.filePath,
      title: recording.title,
      onStatus: handleStatus,
      onFinish: options.onFinish,
      onError: (error) => options.onError(createPlaybackError(error)),
    })
    .catch((error: unknown) => {
      throw createPlaybackError(error);
    });
  const durationMs = Math.round(recording.durationSec * 1000 || track.durationMs);

  async function seekTo(targetMs: number) {
    const positionMs = Math.round(Math.max(0, Math.min(targetMs, durationMs || Infinity)));
    isSeeking = true;
    store.setState({ recordingId: recording.id, durationMs, positionMs });
    await track.seekTo(positionMs).catch(options.onError);
    isSeeking = false;
    await saveChangedPosition(positionMs);
  }

  track.setRate(store.getState().rate);
  await seekTo(options.startMs ?? savedPositionMs);

  return {
    recordingId: recording.id,
    filePath: recording.filePath,
    seekTo,
    setRate: (rate) => track.setRate(rate),
    async play() {
      if (durationMs > 0 && store.getState().positionMs >= durationMs) {
        await seekTo(0);
      }
      await track.play();
      store.setState({ isPlaying: true });
    },
    async pause() {
      track.pause();
      store.setState({ isPlaying: false });
      await saveChangedPosition(store.getState().positionMs);
    },
    async close() {
      track.close();
      await saveChangedPosition(store.getState().positionMs);
      store.setState(UNLOADED_STATE);
    },
  };
}
