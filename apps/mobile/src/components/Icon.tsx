import { SymbolView } from 'expo-symbols';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

import { ICON_SYMBOLS, type IconName, type IconSymbol } from './icon-symbols';
import { TransportGlyph } from './TransportGlyph';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Overrides `color` with a value from outside the palette, such as a speaker colour. */
  tintColor?: string;
}

export function Icon({ name, size = 22, color = 'accent', tintColor }: IconProps) {
  const { colors } = useTheme();
  const { ios, material }: IconSymbol = ICON_SYMBOLS[name];
  const symbolColor = tintColor ?? colors[color];
  // Android draws a symbol as text, which the system font scale would enlarge beyond its frame.
  const symbolSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;

  return (
    <View aria-hidden style={styles.frame}>
      <SymbolView
        name={{ ios, android: material, web: material }}
        size={symbolSize}
        tintColor={symbolColor}
        style={[styles.symbol, { width: size, height: size }]}
        fallback={<TransportGlyph name={name} size={size} color={symbolColor} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  symbol: { alignItems: 'center', justifyContent: 'center' },
});
