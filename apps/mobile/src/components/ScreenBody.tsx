import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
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

/** Shrinks to the area above the keyboard, for content that has its own scroll view. */
export function FixedBody({ backgroundColor, footer, children }: ScreenBodyProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={styles.fill}
    >
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <View style={{ backgroundColor, paddingBottom: insets.bottom }}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
});
