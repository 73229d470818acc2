import { Pressable, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { TOUCH_TARGET_SIZE } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { HEADER_MAX_FONT_SCALE } from '@/theme/typography';

import { GlassSurface } from './GlassSurface';
import { Icon } from './Icon';
import type { IconName } from './icon-symbols';
import { getPressFeedbackStyle } from './press-feedback';
import { Text } from './Text';

interface HeaderButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
  /** An icon makes the button a circle. */
  icon?: IconName;
  /** A title makes the button a pill. */
  title?: string;
  filled?: boolean;
  small?: boolean;
  color?: ColorName;
  disabled?: boolean;
}

export function HeaderButton({
  accessibilityLabel,
  onPress,
  icon,
  title,
  filled,
  small,
  color = 'accent',
  disabled,
}: HeaderButtonProps) {
  const { colors } = useTheme();
  const Surface = filled ? View : GlassSurface;
  const foreground = filled && !disabled ? 'onAccent' : color;
  const circleStyle = small ? styles.smallCircle : styles.circle;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.centered, styles.target]}
    >
      {({ pressed }) => (
        <Surface
          style={[
            styles.centered,
            icon ? circleStyle : styles.pill,
            filled && { backgroundColor: disabled ? colors.pill : colors[color] },
          ]}
        >
          {/* Only the content fades: an opacity below 1 on glass or its ancestors disables the effect. */}
          <View style={getPressFeedbackStyle(pressed, disabled)}>
            {icon ? (
              <Icon name={icon} size={small ? 18 : 22} color={foreground} />
            ) : (
              <Text
                variant="rowTitle"
                color={foreground}
                numberOfLines={1}
                maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
              >
                {title}
              </Text>
            )}
          </View>
        </Surface>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE },
  circle: { width: 44, height: 44, borderRadius: 22 },
  smallCircle: { width: 32, height: 32, borderRadius: 16 },
  pill: { height: 36, paddingHorizontal: 14, borderRadius: 18 },
});
