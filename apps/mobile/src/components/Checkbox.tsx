import { Pressable, StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/theme/layout';

import { CheckMark } from './CheckMark';
import { playHaptic } from './haptics';
import { getPressFeedbackStyle } from './press-feedback';

interface CheckboxProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
  accessibilityLabel: string;
  disabled?: boolean;
}

export function Checkbox({ checked, onChange, accessibilityLabel, disabled }: CheckboxProps) {
  function handlePress() {
    playHaptic('selection');
    onChange(!checked);
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={checked}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, getPressFeedbackStyle(pressed, disabled)]}
    >
      <CheckMark checked={checked} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
