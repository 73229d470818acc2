import { Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme';

import { playHaptic } from './haptics';
import { getPressFeedbackStyle } from './press-feedback';

interface RecordButtonProps {
  form: 'record' | 'stop';
  accessibilityLabel: string;
  onPress: () => void;
  disabled?: boolean;
}

export function RecordButton({ form, accessibilityLabel, onPress, disabled }: RecordButtonProps) {
  const { colors } = useTheme();

  function handlePress() {
    playHaptic('record');
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.disc,
        { backgroundColor: colors.destructive },
        getPressFeedbackStyle(pressed, disabled),
      ]}
    >
      {form === 'record' ? (
        <View style={[styles.ring, { borderColor: colors.onAccent }]} />
      ) : (
        <View style={[styles.square, { backgroundColor: colors.onAccent }]} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.2)',
  },
  ring: { width: 56, height: 56, borderRadius: 28, borderWidth: 4 },
  square: { width: 26, height: 26, borderRadius: 6 },
});
