import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SCREEN_MARGIN } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import { Text } from './Text';

interface GroupedSectionProps extends PropsWithChildren {
  header?: string;
  footer?: string;
}

export function GroupedSection({ header, footer, children }: GroupedSectionProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      {header !== undefined && (
        <Text role="heading" variant="caption" color="secondaryText" style={styles.header}>
          {header}
        </Text>
      )}
      <View style={[styles.card, { backgroundColor: colors.cell }]}>
        <View style={styles.rows}>{children}</View>
      </View>
      {footer !== undefined && (
        <Text variant="caption" color="secondaryText" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 7, marginHorizontal: SCREEN_MARGIN, marginTop: 8, marginBottom: 14 },
  header: { marginHorizontal: SCREEN_MARGIN, textTransform: 'uppercase' },
  footer: { marginHorizontal: SCREEN_MARGIN },
  card: { borderRadius: CORNER_RADIUS, overflow: 'hidden' },
  // Every row ends in a separator; the negative margin makes the card clip the last one.
  rows: { marginBottom: -StyleSheet.hairlineWidth },
});
