import type { LayoutRectangle } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { LAYOUT_TIMING } from '@/theme/motion';

import type { Rectangle } from './mind-map-layout';

const MIN_SCALE = 0.25;
const MAX_SCALE = 3;
/** Fitting stops here, where labels are 11 pt; the user pans to the rest. */
const MIN_READABLE_SCALE = 0.75;
const FIT_MARGIN = 12;
/** Panning leaves at least this much of the content in the viewport. */
const MIN_VISIBLE_SIZE = 80;

type Size = Pick<LayoutRectangle, 'width' | 'height'>;

function getFittingTransform(area: Rectangle, viewport: Size, fontScale: number) {
  const fittingScale = Math.min(
    (viewport.width - 2 * FIT_MARGIN) / area.width,
    (viewport.height - 2 * FIT_MARGIN) / area.height,
  );
  const scale = Math.min(fontScale, Math.max(MIN_READABLE_SCALE * fontScale, fittingScale));
  const centeredX = (viewport.width - area.width * scale) / 2;
  const rightAlignedX = viewport.width - area.width * scale - FIT_MARGIN;
  return {
    scale,
    // An area that is too wide shows its right side, which holds the deepest labels.
    x: Math.min(centeredX, rightAlignedX) - area.left * scale,
    y: (viewport.height - area.height * scale) / 2 - area.top * scale,
  };
}

/** Pans and zooms content that starts at the origin. It is first shown fitted to `viewport`. */
export function usePanAndZoom(content: Rectangle, viewport: Size, fontScale: number) {
  const initialTransform = getFittingTransform(content, viewport, fontScale);
  const translateX = useSharedValue(initialTransform.x);
  const translateY = useSharedValue(initialTransform.y);
  const scale = useSharedValue(initialTransform.scale);

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const minX = MIN_VISIBLE_SIZE - content.width * scale.get();
      const minY = MIN_VISIBLE_SIZE - content.height * scale.get();
      translateX.set(clamp(translateX.get() + changeX, minX, viewport.width - MIN_VISIBLE_SIZE));
      translateY.set(clamp(translateY.get() + changeY, minY, viewport.height - MIN_VISIBLE_SIZE));
    });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(scale.get() * scaleChange, MIN_SCALE, MAX_SCALE);
    const ratio = nextScale / scale.get();
    translateX.set(focalX - (focalX - translateX.get()) * ratio);
    translateY.set(focalY - (focalY - translateY.get()) * ratio);
    scale.set(nextScale);
  });

  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() },
      { scale: scale.get() },
    ],
  }));

  function fitArea(area: Rectangle) {
    const transform = getFittingTransform(area, viewport, fontScale);
    translateX.set(withTiming(transform.x, LAYOUT_TIMING));
    translateY.set(withTiming(transform.y, LAYOUT_TIMING));
    scale.set(withTiming(transform.scale, LAYOUT_TIMING));
  }

  return { gesture: Gesture.Simultaneous(pan, pinch), contentStyle, fitArea };
}
