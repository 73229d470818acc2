import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme';

export function Grabber() {
  const { colors } = useTheme();
  return <View style={[styles.grabber, { backgroundColor: colors.waveformBar }]} />;
}

const styles = StyleSheet.create({
  grabber: { alignSelf: 'center', width: 36, height: 5, marginVertical: 5, borderRadius: 3 },
});
