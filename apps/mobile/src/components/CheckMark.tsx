import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme';

import { Icon } from './Icon';

/** The drawing of a checkbox, for a row that is itself the control. */
export function CheckMark({ checked }: { checked: boolean }) {
  const { colors } = useTheme();
  const circleColors = checked
    ? { borderColor: colors.accent, backgroundColor: colors.accent }
    : { borderColor: colors.secondaryText };

  return (
    <View style={[styles.circle, circleColors]}>
      {checked && <Icon name="check" size={15} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
