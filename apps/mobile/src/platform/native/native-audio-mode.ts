import { type AudioMode as ExpoAudioMode, setAudioModeAsync } from 'expo-audio';

import type { AudioMode, AudioModeName } from '../audio-mode';

// expo-audio resets every omitted field, so each mode is complete. Capture keeps `mixWithOthers`:
// another app's sound then does not interrupt it, and iOS lets it resume in the background.
const IDLE_MODE: ExpoAudioMode = {
  playsInSilentMode: true,
  interruptionMode: 'mixWithOthers',
  shouldPlayInBackground: true,
  shouldRouteThroughEarpiece: false,
  allowsRecording: false,
  allowsBackgroundRecording: false,
};

const MODES: Record<AudioModeName, ExpoAudioMode> = {
  idle: IDLE_MODE,
  // Lock-screen playback controls require `doNotMix`.
  playback: { ...IDLE_MODE, interruptionMode: 'doNotMix' },
  foregroundCapture: { ...IDLE_MODE, allowsRecording: true },
  backgroundCapture: { ...IDLE_MODE, allowsRecording: true, allowsBackgroundRecording: true },
};

export const nativeAudioMode: AudioMode = {
  setMode: (modeName) => setAudioModeAsync(MODES[modeName]),
};
