import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, Switch, View } from 'react-native';

import { DISABLED_OPACITY, SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import { Icon } from './Icon';
import type { IconName } from './icon-symbols';
import { Separator } from './Separator';
import { Text } from './Text';

const ICON_SEPARATOR_INSET = 50;

interface RowContentProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  chevron?: boolean;
  checked?: boolean;
  destructive?: boolean;
  loading?: boolean;
}

interface GroupedRowProps extends RowContentProps {
  onPress?: () => void;
  /** Rendered outside the row's press target, so it can be a control of its own. */
  trailing?: ReactNode;
  toggle?: { value: boolean; onChange: (value: boolean) => void };
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function GroupedRow({
  onPress,
  trailing,
  toggle,
  disabled = false,
  accessibilityLabel,
  ...content
}: GroupedRowProps) {
  const { colors } = useTheme();
  const hasLeadingContent = content.icon !== undefined || content.leading !== undefined;

  return (
    <View>
      <View style={[styles.row, disabled && styles.disabled]}>
        {onPress ? (
          <Pressable
            role="button"
            aria-label={accessibilityLabel ?? content.title}
            aria-valuetext={content.value}
            aria-selected={content.checked}
            aria-busy={content.loading}
            accessibilityHint={content.subtitle}
            disabled={disabled || content.loading}
            onPress={() => onPress()}
            style={({ pressed }) => [
              styles.content,
              pressed && { backgroundColor: colors.pressed },
            ]}
          >
            <RowContent {...content} />
          </Pressable>
        ) : (
          <View
            accessible={accessibilityLabel !== undefined}
            aria-label={accessibilityLabel}
            style={styles.content}
          >
            <RowContent {...content} />
          </View>
        )}
        {toggle && (
          <Switch
            aria-label={content.title}
            value={toggle.value}
            onValueChange={toggle.onChange}
            disabled={disabled}
            trackColor={{ false: colors.waveformBar, true: colors.accent }}
            thumbColor={colors.onAccent}
            style={styles.toggle}
          />
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      <Separator inset={hasLeadingContent ? ICON_SEPARATOR_INSET : SCREEN_MARGIN} />
    </View>
  );
}

function RowContent({
  title,
  subtitle,
  value,
  icon,
  leading,
  chevron,
  checked,
  destructive,
  loading,
  children,
}: RowContentProps) {
  const { colors } = useTheme();
  return (
    <>
      {leading}
      {icon && <Icon name={icon} color={destructive ? 'destructive' : 'accent'} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text color={destructive ? 'destructive' : 'text'} style={styles.shrinkable}>
            {title}
          </Text>
          {value !== undefined && (
            <Text color="secondaryText" style={styles.shrinkable}>
              {value}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <Text variant="subtitle" color="secondaryText">
            {subtitle}
          </Text>
        )}
        {children ? <View style={styles.children}>{children}</View> : null}
      </View>
      {loading && <ActivityIndicator aria-hidden color={colors.secondaryText} />}
      {checked && <Icon name="check" size={20} />}
      {chevron && <Icon name="forward" size={16} color="secondaryText" />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 11,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  shrinkable: { flexShrink: 1, maxWidth: '100%' },
  children: { marginTop: 8, marginBottom: 2 },
  toggle: { marginRight: SCREEN_MARGIN },
  trailing: { marginRight: 8 },
});
