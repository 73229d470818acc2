import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme';

export function Separator({ inset = 0 }: { inset?: number }) {
  const { colors } = useTheme();
  return <View style={[styles.line, { marginLeft: inset, backgroundColor: colors.separator }]} />;
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth },
});
