import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { AudioMode, AudioModeName } from '@/platform/audio-mode';
import { logFailure } from '@/platform/log-failure';
import type { Permissions } from '@/platform/permissions';
import { UserFacingError } from '@/platform/user-facing-error';

export const MICROPHONE_BUSY_MESSAGE = 'Another recording is in progress. Stop it first.';

export class MicrophonePermissionError extends UserFacingError {
  constructor() {
    super('Earmark needs the microphone to record. Allow it in Settings, then try again.');
  }
}

/** The lock that gives one capture at a time the microphone, and the only writer of the audio mode. */
export interface Microphone {
  isHeld: () => boolean;
  /** Calls `listener` when `isHeld` changes, and returns the function that unsubscribes it. */
  subscribe: (listener: () => void) => () => void;
  /** Takes the lock, asks for the permissions and sets the audio mode. */
  acquireLock(options: { requestsBackground: boolean }): Promise<{ allowsBackground: boolean }>;
  releaseLock(): Promise<void>;
  /** Sets the playback mode. Rejects while the lock is held, because that mode stops a capture. */
  preparePlayback(): Promise<void>;
}

interface MicrophoneServices {
  audioMode: AudioMode;
  permissions: Permissions;
}

export function createMicrophone({ audioMode, permissions }: MicrophoneServices): Microphone {
  const heldStore = createStore(() => false);
  const modeMutex = new Mutex();

  function setModeInOrder(modeName: AudioModeName): Promise<void> {
    return modeMutex.runExclusive(() => audioMode.setMode(modeName));
  }

  function assertPlaybackAllowed(): void {
    if (heldStore.getState()) {
      throw new UserFacingError('Stop recording to play audio.');
    }
  }

  return {
    isHeld: heldStore.getState,
    subscribe: heldStore.subscribe,

    async acquireLock({ requestsBackground }) {
      if (heldStore.getState()) {
        throw new UserFacingError(MICROPHONE_BUSY_MESSAGE);
      }
      heldStore.setState(true);
      try {
        if (!(await permissions.requestMicrophone())) {
          throw new MicrophonePermissionError();
        }
        const allowsBackground =
          requestsBackground && (await permissions.requestBackgroundCapture());
        await setModeInOrder(allowsBackground ? 'backgroundCapture' : 'foregroundCapture');
        return { allowsBackground };
      } catch (error) {
        heldStore.setState(false);
        throw error;
      }
    },

    async releaseLock() {
      await logFailure('Setting the idle audio mode', setModeInOrder('idle'));
      heldStore.setState(false);
    },

    async preparePlayback() {
      assertPlaybackAllowed();
      await setModeInOrder('playback');
      // A capture may have taken the lock while the mode was being set.
      assertPlaybackAllowed();
    },
  };
}
