import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';

import { getPressFeedbackStyle } from '@/components/press-feedback';
import { Separator } from '@/components/Separator';
import { SCREEN_MARGIN } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

interface ListRowProps extends Omit<PressableProps, 'style'> {
  /** Siblings of the press target, because a screen reader cannot reach nested controls. */
  buttons?: ReactNode;
  expandedContent?: ReactNode;
}

export function ListRow({ buttons, expandedContent, ...pressableProps }: ListRowProps) {
  const { colors } = useTheme();
  return (
    <View style={pressableProps['aria-checked'] && { backgroundColor: colors.accentTint }}>
      <View style={styles.row}>
        <Pressable
          role="button"
          style={({ pressed }) => [styles.target, getPressFeedbackStyle(pressed)]}
          {...pressableProps}
        />
        {buttons}
      </View>
      {expandedContent}
      <Separator />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: SCREEN_MARGIN,
    paddingVertical: 12,
  },
});
