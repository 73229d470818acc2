import { questionSchema } from '@earmark/contract/answers';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { getErrorMessage } from '@/api/error-messages';
import { FieldError } from '@/components/FieldError';
import { HeaderButton } from '@/components/HeaderButton';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { CONTROL_MAX_FONT_SCALE, TYPOGRAPHY } from '@/theme/typography';

interface QuestionBoxProps {
  disabled: boolean;
  onAsk: (question: string) => Promise<void>;
}

export function QuestionBox({ disabled, onAsk }: QuestionBoxProps) {
  const { colors } = useTheme();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitQuestion() {
    const result = questionSchema.safeParse(text);
    setErrorMessage(result.error?.issues[0]?.message);
    if (result.success) {
      setText('');
      onAsk(result.data).catch((error: unknown) => {
        setText(text);
        setErrorMessage(getErrorMessage(error));
      });
    }
  }

  return (
    <View style={[styles.box, { borderColor: colors.separator }]}>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      <View style={styles.row}>
        <TextInput
          aria-label="Question"
          placeholder="Ask a question"
          placeholderTextColor={colors.secondaryText}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitQuestion}
          readOnly={disabled}
          enterKeyHint="send"
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          style={[styles.input, { backgroundColor: colors.field, color: colors.text }]}
        />
        <HeaderButton
          icon="send"
          filled
          accessibilityLabel="Send question"
          disabled={disabled || text.trim() === ''}
          onPress={submitQuestion}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: 6,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 16,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
