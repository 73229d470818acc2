import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 640;

/** Returns whether a small phone or large text leaves too few lines for a screen's full layout. */
export function useIsWindowShort(minRegularHeight = MIN_REGULAR_WINDOW_HEIGHT): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < minRegularHeight;
}
