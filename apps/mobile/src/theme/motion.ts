import { Easing, FadeIn } from 'react-native-reanimated';

// Reanimated defaults to `ReduceMotion.System`, which skips these animations under Reduce Motion.
export const FADE_IN = FadeIn.duration(180);
export const LAYOUT_TIMING = { duration: 220, easing: Easing.bezier(0.33, 0, 0.2, 1) };
