import type { AudioPlayer, TrackOptions, TrackStatus } from '@/platform/audio-player';

interface FakePlayerState extends TrackStatus {
  path: string | null;
  title: string | null;
  rate: number;
}

interface FakeAudioPlayer extends AudioPlayer {
  getState(): FakePlayerState;
  advanceTo(positionMs: number): void;
  /** Pauses as a call or the lock screen does. */
  interrupt(): void;
  finish(): void;
  fail(error: Error): void;
}

const CLOSED_STATE = { path: null, title: null, positionMs: 0, isPlaying: false, rate: 1 };

export function createFakeAudioPlayer(): FakeAudioPlayer {
  let state: FakePlayerState = CLOSED_STATE;
  let trackOptions: TrackOptions | null = null;

  function updateState(changes: Partial<FakePlayerState>) {
    state = { ...state, ...changes };
    trackOptions?.onStatus({ positionMs: state.positionMs, isPlaying: state.isPlaying });
  }

  return {
    async openTrack(options) {
      if (trackOptions) {
        throw new Error(`Cannot open "${options.path}" while "${trackOptions.path}" is open`);
      }
      trackOptions = options;
      state = { ...CLOSED_STATE, path: options.path, title: options.title };
      return {
        durationMs: 0,
        play: async () => updateState({ isPlaying: true }),
        pause: () => updateState({ isPlaying: false }),
        seekTo: async (positionMs) => updateState({ positionMs }),
        setRate: (rate) => updateState({ rate }),
        close() {
          trackOptions = null;
          state = CLOSED_STATE;
        },
      };
    },
    getState: () => state,
    advanceTo: (positionMs) => updateState({ positionMs }),
    interrupt: () => updateState({ isPlaying: false }),
    finish: () => trackOptions?.onFinish(),
    fail: (error) => trackOptions?.onError(error),
  };
}
