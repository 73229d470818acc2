import { GlassView, isGlassEffectAPIAvailable } from 'expo-glass-effect';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/theme/theme';

/** Liquid Glass where the system has it, otherwise the surface colour with a soft shadow. */
export function GlassSurface({ style, ...props }: ViewProps) {
  const { colors, isDark } = useTheme();

  if (isGlassEffectAPIAvailable()) {
    return <GlassView colorScheme={isDark ? 'dark' : 'light'} style={style} {...props} />;
  }
  const surfaceStyle = isDark
    ? [styles.dark, { backgroundColor: colors.cell }]
    : [styles.light, { backgroundColor: colors.sheet }];
  return <View style={[surfaceStyle, style]} {...props} />;
}

const styles = StyleSheet.create({
  light: { boxShadow: '0 3px 14px rgba(0, 0, 0, 0.1), 0 0 1px rgba(0, 0, 0, 0.16)' },
  dark: { boxShadow: '0 3px 14px rgba(0, 0, 0, 0.3), inset 0 0 1px rgba(255, 255, 255, 0.4)' },
});
