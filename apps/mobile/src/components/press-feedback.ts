import type { ViewStyle } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/theme/layout';

export function getPressFeedbackStyle(isPressed: boolean, isDisabled = false): ViewStyle {
  if (isDisabled) {
    return { opacity: DISABLED_OPACITY };
  }
  return { opacity: isPressed ? PRESSED_OPACITY : 1 };
}
