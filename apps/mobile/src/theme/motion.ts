import { Easing, FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';

// Reanimated defaults to `ReduceMotion.System`, which skips these animations under Reduce Motion.
const FADE_DURATION_MS = 180;

export const LAYOUT_TIMING = { duration: 220, easing: Easing.bezier(0.33, 0, 0.2, 1) };
export const FADE_IN = FadeIn.duration(FADE_DURATION_MS);
export const FADE_OUT = FadeOut.duration(FADE_DURATION_MS);
export const LAYOUT_TRANSITION = LinearTransition.duration(LAYOUT_TIMING.duration).easing(
  LAYOUT_TIMING.easing,
);
