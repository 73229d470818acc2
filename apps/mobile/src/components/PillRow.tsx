import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '@/theme/layout';

export function PillRow({
  role,
  children,
}: PropsWithChildren<{ role?: 'tablist' | 'radiogroup' }>) {
  return (
    <ScrollView
      horizontal
      role={role}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
