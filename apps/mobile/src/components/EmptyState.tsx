import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { CONTROL_MAX_FONT_SCALE } from '@/theme/typography';
import { useIsWindowShort } from '@/theme/use-is-window-short';

import type { Action } from './action';
import { Button } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icon-symbols';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  const { colors } = useTheme();
  const isWindowShort = useIsWindowShort();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isWindowShort && styles.compactContent]}
    >
      {!isWindowShort && (
        <View style={[styles.iconCircle, { backgroundColor: colors.accentTint }]}>
          <Icon name={icon} size={34} />
        </View>
      )}
      <Text
        role="heading"
        variant="title"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.text}
      >
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondaryText" style={[styles.text, styles.message]}>
          {message}
        </Text>
      )}
      {action && (
        <Button {...action} accessibilityLabel={action.title} variant="secondary" size="small" />
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 32,
    paddingVertical: 24,
  },
  compactContent: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
  iconCircle: {
    width: 72,
    height: 72,
    marginBottom: 8,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { maxWidth: 320, textAlign: 'center' },
  message: { marginBottom: 10, fontSize: 15, lineHeight: 21 },
});
