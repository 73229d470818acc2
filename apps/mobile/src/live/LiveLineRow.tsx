import type { LiveLine } from '@earmark/contract/live';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { SCREEN_MARGIN } from '@/theme/layout';

export function LiveLineRow({
  line,
}: {
  line: Pick<LiveLine, 'type' | 'text' | 'translatedText'>;
}) {
  return (
    <View style={styles.row}>
      <Text color={line.type === 'final' ? 'text' : 'secondaryText'} style={styles.text}>
        {line.text}
      </Text>
      {line.translatedText !== undefined && (
        <Text color="accent" style={styles.text}>
          {line.translatedText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  text: { fontSize: 21, lineHeight: 27, fontWeight: '500' },
});
