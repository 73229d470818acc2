import { Pressable, StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { TOUCH_TARGET_SIZE } from '@/theme/layout';

import { Icon } from './Icon';
import type { IconName } from './icon-symbols';
import { getPressFeedbackStyle } from './press-feedback';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  size?: number;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  size,
  color,
  disabled,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, getPressFeedbackStyle(pressed, disabled)]}
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
