import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Pressable, StyleSheet, View } from 'react-native';

import { GlassSurface } from '@/components/GlassSurface';
import { playHaptic } from '@/components/haptics';
import { Text } from '@/components/Text';
import {
  HEADER_TOP_MARGIN,
  PRESSED_OPACITY,
  SCREEN_MARGIN,
  TAB_BAR_MAX_WIDTH,
  TOUCH_TARGET_SIZE,
} from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { HEADER_MAX_FONT_SCALE } from '@/theme/typography';

/** The floating pill in the header row. Each tab's screen leaves room for it. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();

  function selectTab(routeName: string) {
    playHaptic('selection');
    navigation.navigate(routeName);
  }

  return (
    <GlassSurface role="tablist" style={[styles.bar, { top: insets.top + HEADER_TOP_MARGIN }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const title = descriptors[route.key]?.options.title;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => selectTab(route.name)}
            style={({ pressed }) => [styles.tab, pressed && { opacity: PRESSED_OPACITY }]}
          >
            <View style={[styles.highlight, isSelected && { backgroundColor: colors.accentTint }]}>
              <Text
                color={isSelected ? 'accent' : 'text'}
                maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
                style={styles.title}
              >
                {title}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    zIndex: 1,
    left: SCREEN_MARGIN,
    width: TAB_BAR_MAX_WIDTH,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    paddingHorizontal: 4,
    flexDirection: 'row',
  },
  tab: { flex: 1, paddingVertical: 4 },
  highlight: { flex: 1, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
  title: { fontSize: 15, fontWeight: '600' },
});
