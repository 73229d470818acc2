import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '@/theme/layout';
import { HEADER_MAX_FONT_SCALE } from '@/theme/typography';

import { Text } from './Text';

export function LargeTitle({ title }: { title: string }) {
  return (
    <Text
      role="heading"
      variant="largeTitle"
      numberOfLines={2}
      maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
      style={styles.title}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 8 },
});
