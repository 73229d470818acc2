import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/theme/layout';
import { FADE_IN } from '@/theme/motion';
import { ThemeContext, THEMES } from '@/theme/theme';

import { Button } from './Button';
import { Text } from './Text';
import { hideToast, type ToastContent } from './toast-store';
import { useAnnouncement } from './use-announcement';

const MIN_DURATION_MS = 4000;
const MIN_DURATION_WITH_ACTION_MS = 8000;
const DURATION_PER_CHARACTER_MS = 70;
/** Keeps the toast above the record button and the transport. */
const BOTTOM_MARGIN = 112;
const TOAST_THEME = THEMES.darkElevated;

export function Toast({ message, action }: ToastContent) {
  const insets = useSafeAreaInsets();
  const durationMs = Math.max(
    action ? MIN_DURATION_WITH_ACTION_MS : MIN_DURATION_MS,
    message.length * DURATION_PER_CHARACTER_MS,
  );

  useAnnouncement(message);
  useEffect(() => {
    const timeout = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timeout);
  }, [durationMs]);

  function handleActionPress() {
    hideToast();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_MARGIN }]}
    >
      <ThemeContext value={TOAST_THEME}>
        <Animated.View entering={FADE_IN} style={styles.toast}>
          <Text
            role="status"
            variant="subtitle"
            style={[styles.message, action && styles.messageBeforeAction]}
          >
            {message}
          </Text>
          {action && (
            <Button
              title={action.title}
              accessibilityLabel={action.title}
              variant="plain"
              size="small"
              onPress={handleActionPress}
            />
          )}
        </Animated.View>
      </ThemeContext>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: 24,
    backgroundColor: TOAST_THEME.colors.cell,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: { flexShrink: 1, paddingLeft: 20, paddingRight: 20, paddingVertical: 14 },
  messageBeforeAction: { paddingRight: 0 },
});
