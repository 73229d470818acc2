import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme';

import { Text } from './Text';

export function LoadingState({ message }: { message?: string }) {
  const { colors } = useTheme();
  return (
    <View accessible aria-busy aria-label={message ?? 'Loading'} style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.secondaryText} />
      {message !== undefined && (
        <Text variant="subtitle" color="secondaryText" style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 32 },
  message: { textAlign: 'center' },
});
