import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/ErrorState';
import { useTheme } from '@/theme/theme';

export function FailureScreen(props: ComponentProps<typeof ErrorState>) {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <ErrorState {...props} />
    </View>
  );
}
