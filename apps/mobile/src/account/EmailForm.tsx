import { emailSchema } from '@earmark/contract/account';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/error-messages';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { SCREEN_MARGIN } from '@/theme/layout';

import { OfflineBanner } from './OfflineBanner';
import { requestCode } from './request-code';

export interface SentCode {
  email: string;
  resendDelaySec: number;
}

interface EmailFormProps {
  label: string;
  schema?: typeof emailSchema;
  sendCode: (email: string) => Promise<void>;
  onCodeSent: (sentCode: SentCode) => void;
}

export function EmailForm({ label, schema = emailSchema, sendCode, onCodeSent }: EmailFormProps) {
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const codeRequest = useMutation({
    mutationFn: (email: string) => requestCode(() => sendCode(email)),
    onSuccess: (resendDelaySec, email) => onCodeSent({ email, resendDelaySec }),
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });

  function changeText(nextText: string) {
    setText(nextText);
    setErrorMessage(undefined);
  }

  function submitEmail() {
    const result = schema.safeParse(text);
    setErrorMessage(result.error?.issues[0]?.message);
    if (result.success && !codeRequest.isPending) {
      codeRequest.mutate(result.data);
    }
  }

  return (
    <View style={styles.form}>
      <OfflineBanner />
      <TextField
        label={label}
        error={errorMessage}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button
        title="Send code"
        accessibilityLabel="Send code"
        loading={codeRequest.isPending}
        onPress={submitEmail}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 16, paddingHorizontal: SCREEN_MARGIN } });
