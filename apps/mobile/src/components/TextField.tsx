import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { CORNER_RADIUS } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { TYPOGRAPHY } from '@/theme/typography';

import { FieldError } from './FieldError';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, style, ...inputProps }: TextFieldProps) {
  const { colors } = useTheme();
  const inputColors = {
    color: colors.text,
    backgroundColor: colors.field,
    borderColor: error ? colors.destructive : colors.separator,
  };

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="secondaryText">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        style={[styles.input, inputColors, style]}
        {...inputProps}
      />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 46,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: CORNER_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
