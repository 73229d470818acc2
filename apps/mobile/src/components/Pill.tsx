import { Pressable, StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, TOUCH_TARGET_SIZE } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { CONTROL_MAX_FONT_SCALE } from '@/theme/typography';

import { playHaptic } from './haptics';
import { Icon } from './Icon';
import type { IconName } from './icon-symbols';
import { getPressFeedbackStyle } from './press-feedback';
import { Text } from './Text';

interface PillProps {
  title: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** Hides `title`, which remains the accessibility label. */
  iconOnly?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  role?: 'button' | 'tab' | 'radio';
}

export function Pill({
  title,
  onPress,
  selected = false,
  icon,
  iconOnly,
  disabled,
  accessibilityLabel = title,
  role = 'button',
}: PillProps) {
  const { colors } = useTheme();
  const foreground = selected ? 'onAccent' : 'text';
  const selectionProps =
    role === 'radio' ? { 'aria-checked': selected } : { 'aria-selected': selected };

  function handlePress() {
    playHaptic('selection');
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      {...selectionProps}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, getPressFeedbackStyle(pressed, disabled)]}
    >
      <View style={[styles.pill, { backgroundColor: selected ? colors.accent : colors.pill }]}>
        {icon && <Icon name={icon} size={iconOnly ? 18 : 16} color={foreground} />}
        {!iconOnly && (
          <Text
            variant="label"
            color={foreground}
            numberOfLines={1}
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: 4,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    maxWidth: 240,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: CORNER_RADIUS,
  },
  title: { flexShrink: 1 },
});
