import { Mutex } from 'async-mutex';
import { getTableName } from 'drizzle-orm';

import type { AudioPlayer } from '@/platform/audio-player';
import { UserFacingError } from '@/platform/user-facing-error';
import type { Microphone } from '@/recording/microphone';
import type { Library } from '@/storage/library';
import { getRecording } from '@/storage/recording-rows';
import { type Recording, recordings } from '@/storage/schema/recordings';
import { segments } from '@/storage/schema/transcripts';

import { UNPLAYABLE_FORMAT_MESSAGE } from './playback-messages';
import { listSpeechRanges } from './playback-queries';
import { openPlaybackSession, type PlaybackSession } from './playback-session';
import { createPlaybackStore, type PlaybackState, type PlaybackStore } from './playback-state';
import { findSilences, findSkipTargetMs, type TimeRange } from './silences';

export type PlayableRecording = Pick<
  Recording,
  'id' | 'title' | 'filePath' | 'durationSec' | 'isPlayable'
>;

/** Plays one recording at a time. Commands run in call order and report failures to `onError`. */
export interface Player {
  store: PlaybackStore;
  play(recording: PlayableRecording): Promise<void>;
  playFrom(recording: PlayableRecording, positionMs: number): Promise<void>;
  /** Moves the position without starting playback; does nothing for an unplayable format. */
  seekTo(recording: PlayableRecording, positionMs: number): Promise<void>;
  seekBy(recording: PlayableRecording, offsetMs: number): Promise<void>;
  pause(): Promise<void>;
  /** Saves the position and unloads the recording. */
  stop(): Promise<void>;
  setRate(rate: number): Promise<void>;
  setSkipsSilence(skipsSilence: boolean): Promise<void>;
  /** Reacts to library changes and to the start of a capture, until the returned function is called. */
  startObserving(): () => void;
}

interface PlayerOptions {
  library: Library;
  audioPlayer: AudioPlayer;
  microphone: Microphone;
  onError: (error: unknown) => void;
}

export function createPlayer({ library, audioPlayer, microphone, onError }: PlayerOptions): Player {
  const { database } = library;
  const store = createPlaybackStore();
  const mutex = new Mutex();
  let session: PlaybackSession | null = null;
  let silences: TimeRange[] = [];

  function runCommand(command: () => Promise<void> | undefined): Promise<void> {
    return mutex.runExclusive(command).catch(onError);
  }

  async function closeSession() {
    const closingSession = session;
    session = null;
    await closingSession?.close();
  }

  async function rewindSession() {
    await session?.pause();
    await session?.seekTo(0);
  }

  async function loadSilences() {
    const { skipsSilence, recordingId, durationMs } = store.getState();
    const speechRanges =
      skipsSilence && recordingId !== null ? await listSpeechRanges(database, recordingId) : [];
    silences = findSilences(speechRanges, durationMs);
  }

  async function loadRecording(recording: PlayableRecording, startMs?: number) {
    if (session?.recordingId === recording.id) {
      if (startMs !== undefined) {
        await session.seekTo(startMs);
      }
      return session;
    }
    await closeSession();
    session = await openPlaybackSession({
      database,
      audioPlayer,
      store,
      recording,
      startMs,
      onFinish: () => void runCommand(rewindSession),
      onError(error) {
        onError(error);
        void runCommand(closeSession);
      },
    });
    await loadSilences();
    return session;
  }

  async function startPlayback(recording: PlayableRecording, startMs?: number) {
    if (!recording.isPlayable) {
      throw new UserFacingError(UNPLAYABLE_FORMAT_MESSAGE);
    }
    await microphone.preparePlayback();
    const loadedSession = await loadRecording(recording, startMs);
    await loadedSession.play();
  }

  /** Closes the session when its recording was deleted or its file was replaced. */
  async function closeStaleSession() {
    if (!session) {
      return;
    }
    const recording = await getRecording(database, session.recordingId);
    if (recording?.filePath !== session.filePath || recording.deletedAt !== null) {
      await closeSession();
    }
  }

  function handleTableChanges(tableNames: Set<string>) {
    if (tableNames.has(getTableName(recordings))) {
      void runCommand(closeStaleSession);
    }
    if (tableNames.has(getTableName(segments))) {
      void runCommand(loadSilences);
    }
  }

  function handleMicrophoneChange() {
    if (microphone.isHeld()) {
      void runCommand(closeSession);
    }
  }

  function skipSilence({ isPlaying, positionMs }: PlaybackState) {
    const targetMs = findSkipTargetMs(silences, positionMs);
    if (targetMs !== undefined && isPlaying && !mutex.isLocked()) {
      void runCommand(() => session?.seekTo(targetMs));
    }
  }
  store.subscribe(skipSilence);

  return {
    store,
    play: (recording) => runCommand(() => startPlayback(recording)),
    playFrom: (recording, positionMs) => runCommand(() => startPlayback(recording, positionMs)),
    seekTo: (recording, positionMs) =>
      runCommand(async () => {
        if (recording.isPlayable) {
          await loadRecording(recording, positionMs);
        }
      }),
    seekBy: (recording, offsetMs) =>
      runCommand(async () => {
        const loadedSession = await loadRecording(recording);
        await loadedSession.seekTo(store.getState().positionMs + offsetMs);
      }),
    pause: () => runCommand(() => session?.pause()),
    stop: () => runCommand(closeSession),
    setRate: (rate) =>
      runCommand(async () => {
        store.setState({ rate });
        session?.setRate(rate);
      }),
    setSkipsSilence: (skipsSilence) =>
      runCommand(async () => {
        store.setState({ skipsSilence });
        await loadSilences();
      }),
    startObserving() {
      const unsubscribeFromLibrary = library.subscribeToChanges(handleTableChanges);
      const unsubscribeFromMicrophone = microphone.subscribe(handleMicrophoneChange);
      return () => {
        unsubscribeFromLibrary();
        unsubscribeFromMicrophone();
      };
    },
  };
}
