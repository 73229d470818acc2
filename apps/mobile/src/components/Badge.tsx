import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icon-symbols';
import { Text } from './Text';
import { useToneColors, type Tone } from './tones';

interface BadgeProps {
  title: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ title, tone = 'neutral', icon }: BadgeProps) {
  const { foreground, backgroundColor } = useToneColors(tone);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="label" color={foreground} tabular style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: 6,
  },
  title: { flexShrink: 1, fontSize: 12 },
});
