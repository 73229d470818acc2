import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { TYPOGRAPHY, type TextVariant } from '@/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits the same width, so that a changing number does not shift the layout. */
  tabular?: boolean;
}

export function Text({ variant = 'body', color = 'text', tabular, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[TYPOGRAPHY[variant], { color: colors[color] }, tabular && styles.tabular, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
