import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CORNER_RADIUS } from '@/theme/layout';
import { CONTROL_MAX_FONT_SCALE } from '@/theme/typography';

import type { Action } from './action';
import { Button } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icon-symbols';
import { Text } from './Text';
import { useToneColors, type Tone } from './tones';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  accent: 'info',
  success: 'checkCircle',
  warning: 'warning',
  destructive: 'error',
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, tone = 'accent', icon, action, style }: BannerProps) {
  const { foreground, backgroundColor } = useToneColors(tone);
  return (
    <View style={[styles.banner, { backgroundColor }, style]}>
      <View style={styles.content}>
        <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={foreground} />
        <Text
          role="alert"
          aria-live="polite"
          variant="subtitle"
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {action && (
        <Button {...action} accessibilityLabel={action.title} variant="plain" size="small" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: CORNER_RADIUS,
  },
  content: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 12,
  },
  message: { flex: 1 },
});
