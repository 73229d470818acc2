import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useReanimatedKeyboardAnimation,
} from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps a focused field's error message visible above the keyboard. */
const FOCUSED_INPUT_MARGIN = 56;
const CONTENT_BOTTOM_PADDING = 24;

interface ScreenBodyProps extends PropsWithChildren {
  backgroundColor: string;
  footer?: ReactNode;
}

/** Scrolls the focused input clear of the keyboard and of the footer. */
export function ScrollingBody({ backgroundColor, footer, children }: ScreenBodyProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = CONTENT_BOTTOM_PADDING + (footer ? 0 : insets.bottom);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_INPUT_MARGIN + (footer ? footerHeight : 0)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={styles.fill}
        contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ backgroundColor, paddingBottom: insets.bottom }}
        >
          <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

/**
 * Shrinks to the area above the keyboard, for content that has its own scroll view. It is not a
 * `KeyboardAvoidingView`, which measures its position before a new screen is attached to the window.
 */
export function FixedBody({ backgroundColor, footer, children }: ScreenBodyProps) {
  const insets = useSafeAreaInsets();
  const footerInset = footer ? insets.bottom : 0;
  // The value is negative while the keyboard is open.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const keyboardStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(0, -keyboardOffset.get() - footerInset),
  }));

  return (
    <Animated.View style={[styles.fill, keyboardStyle]}>
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <View style={{ backgroundColor, paddingBottom: insets.bottom }}>{footer}</View>
      ) : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
});
