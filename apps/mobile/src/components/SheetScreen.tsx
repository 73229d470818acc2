import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ElevatedTheme } from '@/theme/ElevatedTheme';
import { SCREEN_MARGIN, SHEET_CORNER_RADIUS, TOUCH_TARGET_SIZE } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { HEADER_MAX_FONT_SCALE } from '@/theme/typography';

import { Grabber } from './Grabber';
import { navigateBack } from './navigate-back';
import { FixedBody, ScrollingBody } from './ScreenBody';
import { Text } from './Text';

// iOS presents a modal route as a sheet below the status bar, with its own dismiss gesture.
// Android presents it full screen, so the frame adds the inset, the corners and the gesture.
const HAS_NATIVE_SHEET = Platform.OS === 'ios';

interface SheetScreenProps extends PropsWithChildren {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
  scrollable?: boolean;
  /** Pinned to the bottom edge, above the keyboard. */
  footer?: ReactNode;
}

/** The frame of a route with `presentation: 'modal'`. */
export function SheetScreen({
  title,
  left,
  right,
  scrollable,
  footer,
  children,
}: SheetScreenProps) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const Body = scrollable ? ScrollingBody : FixedBody;
  const backdropStyle = {
    paddingTop: insets.top,
    backgroundColor: isDark ? colors.background : colors.separator,
  };
  const paddingBottom = scrollable || footer ? 0 : insets.bottom;
  const dismissGesture = Gesture.Fling()
    .enabled(!HAS_NATIVE_SHEET)
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(navigateBack);

  return (
    <View style={[styles.fill, !HAS_NATIVE_SHEET && backdropStyle]}>
      <ElevatedTheme>
        <View
          style={[
            styles.fill,
            !HAS_NATIVE_SHEET && styles.roundedSheet,
            { backgroundColor: colors.sheet, paddingBottom },
          ]}
        >
          <GestureDetector gesture={dismissGesture}>
            <View collapsable={false} style={styles.header}>
              <Grabber />
              <View style={styles.titleRow}>
                <View style={styles.buttons}>{left}</View>
                <Text
                  role="heading"
                  variant="headline"
                  numberOfLines={1}
                  maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
                  style={styles.title}
                >
                  {title}
                </Text>
                <View style={[styles.buttons, styles.rightButtons]}>{right}</View>
              </View>
            </View>
          </GestureDetector>
          <Body backgroundColor={colors.sheet} footer={footer}>
            {children}
          </Body>
        </View>
      </ElevatedTheme>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  roundedSheet: {
    marginTop: 8,
    borderTopLeftRadius: SHEET_CORNER_RADIUS,
    borderTopRightRadius: SHEET_CORNER_RADIUS,
  },
  header: { zIndex: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12, height: TOUCH_TARGET_SIZE },
  buttons: { flexDirection: 'row', gap: 8, minWidth: TOUCH_TARGET_SIZE },
  rightButtons: { justifyContent: 'flex-end' },
  title: { flex: 1, textAlign: 'center' },
});
