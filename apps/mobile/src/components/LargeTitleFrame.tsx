import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_TOP_MARGIN, SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import { LargeTitle } from './LargeTitle';
import { FixedBody, ScrollingBody } from './ScreenBody';

export interface LargeTitleFrameProps extends PropsWithChildren {
  title: string;
  /** Header buttons, shown at the right. */
  actions?: ReactNode;
  background?: 'plain' | 'grouped';
  /** Pass false when `children` contain their own list. */
  scrollable?: boolean;
  /** Pinned to the bottom edge, above the keyboard. */
  footer?: ReactNode;
}

export function LargeTitleFrame({
  leading,
  title,
  actions,
  background = 'plain',
  scrollable = true,
  footer,
  children,
}: LargeTitleFrameProps & { leading: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const backgroundColor = background === 'grouped' ? colors.groupedBackground : colors.background;
  const Body = scrollable ? ScrollingBody : FixedBody;

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={styles.header}>
        {leading}
        <View style={styles.actions}>{actions}</View>
      </View>
      <Body backgroundColor={backgroundColor} footer={footer}>
        <LargeTitle title={title} />
        {children}
      </Body>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    height: TOUCH_TARGET_SIZE,
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: HEADER_TOP_MARGIN,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
