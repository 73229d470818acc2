import { SIGN_IN_CODE_LENGTH } from '@earmark/contract/limits';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/Text';
import { CORNER_RADIUS } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { CONTROL_MAX_FONT_SCALE } from '@/theme/typography';

const DIGIT_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => index);

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChangeCode: (code: string) => void;
}

/** Six boxes under one transparent input, so that pasting and one-time-code autofill work. */
export function CodeInput({ code, hasError, onChangeCode }: CodeInputProps) {
  const { colors } = useTheme();
  const focusColor = hasError ? colors.destructive : colors.accent;

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {DIGIT_INDEXES.map((index) => (
          <View
            key={index}
            style={[
              styles.box,
              {
                backgroundColor: colors.field,
                borderColor: index === code.length ? focusColor : colors.field,
              },
            ]}
          >
            <Text variant="title" tabular maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="6-digit code"
        value={code}
        onChangeText={(text) =>
          onChangeCode(text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
        }
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    minHeight: 58,
    borderWidth: 2,
    borderRadius: CORNER_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
