import type { PropsWithChildren } from 'react';
import { ActivityIndicator, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOUCH_TARGET_SIZE } from '@/theme/layout';
import { FADE_IN } from '@/theme/motion';
import { useTheme } from '@/theme/theme';
import { CONTROL_MAX_FONT_SCALE } from '@/theme/typography';

import type { Action } from './action';
import { ModalOverlay } from './ModalOverlay';
import { getPressFeedbackStyle } from './press-feedback';
import { Text } from './Text';

const CARD_MARGIN = 8;
const EMPHASIS_COLORS = { primary: 'accent', destructive: 'destructive' } as const;

interface DialogAction extends Action {
  emphasis?: keyof typeof EMPHASIS_COLORS;
  disabled?: boolean;
  /** Disables the action and shows a spinner beside its title. */
  loading?: boolean;
}

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  actions: DialogAction[];
  /** Pass false while the dialog holds input that an accidental tap must not discard. */
  closesOnBackdropPress?: boolean;
  onClose: () => void;
}

/** A centred dialog that is visible while it is mounted. */
export function Dialog({
  title,
  message,
  actions,
  closesOnBackdropPress = true,
  onClose,
  children,
}: DialogProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <ModalOverlay onRequestClose={onClose}>
      <Animated.View entering={FADE_IN} style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={!closesOnBackdropPress}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <View
            role="dialog"
            aria-label={title}
            style={[
              styles.card,
              {
                backgroundColor: colors.sheet,
                marginTop: insets.top + CARD_MARGIN,
                marginBottom: insets.bottom + CARD_MARGIN,
              },
            ]}
          >
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="always"
              contentContainerStyle={styles.content}
            >
              <Text role="heading" variant="headline" style={styles.centeredText}>
                {title}
              </Text>
              {message !== undefined && (
                <Text variant="subtitle" color="secondaryText" style={styles.centeredText}>
                  {message}
                </Text>
              )}
              {children}
            </ScrollView>
            <View style={styles.actions}>
              {actions.map((action) => (
                <DialogButton key={action.title} {...action} />
              ))}
            </View>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </ModalOverlay>
  );
}

function DialogButton({ title, onPress, emphasis, disabled, loading }: DialogAction) {
  const { colors } = useTheme();

  return (
    <Pressable
      role="button"
      aria-label={title}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, getPressFeedbackStyle(pressed, disabled)]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors.secondaryText} />}
      <Text
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        variant={emphasis ? 'headline' : 'body'}
        color={emphasis ? EMPHASIS_COLORS[emphasis] : 'secondaryText'}
      >
        {title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    pointerEvents: 'box-none',
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 340,
    borderRadius: 20,
    boxShadow: '0 12px 40px rgba(0, 0, 0, 0.2), inset 0 0 1px rgba(255, 255, 255, 0.4)',
  },
  content: { gap: 10, paddingHorizontal: 20, paddingTop: 20, paddingBottom: 6 },
  centeredText: { textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: 8,
    paddingVertical: 6,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 12,
  },
});
