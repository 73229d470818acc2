import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { SCREEN_MARGIN } from '@/theme/layout';

interface DeviceActionProps extends Omit<ComponentProps<typeof Button>, 'accessibilityLabel'> {
  hint: string;
}

export function DeviceAction({ hint, ...buttonProps }: DeviceActionProps) {
  return (
    <View style={styles.action}>
      <Button {...buttonProps} accessibilityLabel={buttonProps.title} />
      <Text variant="caption" color="secondaryText" style={styles.hint}>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  action: { gap: 7, marginHorizontal: SCREEN_MARGIN, marginTop: 8, marginBottom: 14 },
  hint: { marginHorizontal: SCREEN_MARGIN },
});
