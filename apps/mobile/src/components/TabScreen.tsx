import { StyleSheet, View } from 'react-native';

import { TAB_BAR_MAX_WIDTH } from '@/theme/layout';

import { LargeTitleFrame, type LargeTitleFrameProps } from './LargeTitleFrame';

/** The frame of a tab. The navigator draws the floating tab bar over the left of its header. */
export function TabScreen(props: LargeTitleFrameProps) {
  return <LargeTitleFrame leading={<View style={styles.tabBarSpacer} />} {...props} />;
}

const styles = StyleSheet.create({
  tabBarSpacer: { flexShrink: 1, width: TAB_BAR_MAX_WIDTH },
});
