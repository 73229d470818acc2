import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { CORNER_RADIUS, TOUCH_TARGET_SIZE } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { CONTROL_MAX_FONT_SCALE, TYPOGRAPHY } from '@/theme/typography';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  accessibilityLabel: string;
  ref?: Ref<TextInput>;
}

export function SearchField({ accessibilityLabel, style, ...inputProps }: SearchFieldProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.field, { backgroundColor: colors.field }]}>
      <Icon name="search" size={20} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={accessibilityLabel}
        placeholder="Search"
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={[styles.input, { color: colors.text }, style]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="clear"
          size={18}
          color="secondaryText"
          accessibilityLabel="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    borderRadius: CORNER_RADIUS,
  },
  input: {
    flex: 1,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 6,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
