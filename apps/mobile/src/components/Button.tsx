import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { ColorName } from '@/theme/colors';
import { TOUCH_TARGET_SIZE } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { CONTROL_MAX_FONT_SCALE } from '@/theme/typography';

import { Icon } from './Icon';
import type { IconName } from './icon-symbols';
import { getPressFeedbackStyle } from './press-feedback';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentTint' },
  destructive: { foreground: 'onAccent', background: 'destructive' },
  plain: { foreground: 'accent' },
};

interface ButtonProps {
  title: string;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  accessibilityLabel,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        getPressFeedbackStyle(pressed, disabled),
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!loading && icon && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant="headline"
        maxFontSizeMultiplier={size === 'small' ? CONTROL_MAX_FONT_SCALE : undefined}
        color={foreground}
        style={[styles.title, size === 'small' && styles.smallTitle]}
      >
        {title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 8,
  },
  regular: { minHeight: 50, paddingHorizontal: 22, borderRadius: 25 },
  small: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 16, borderRadius: 22 },
  title: { flexShrink: 1, textAlign: 'center' },
  smallTitle: { fontSize: 15 },
});
