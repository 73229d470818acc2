import { SIGN_IN_CODE_LENGTH } from '@earmark/contract/limits';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/error-messages';
import { getRefusal } from '@/api/request-error';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { playHaptic } from '@/components/haptics';
import { Text } from '@/components/Text';
import { SCREEN_MARGIN } from '@/theme/layout';

import { CodeInput } from './CodeInput';
import type { SentCode } from './EmailForm';
import { OfflineBanner } from './OfflineBanner';
import { requestCode } from './request-code';
import { useCountdown } from './use-countdown';

interface CodeFormProps extends SentCode {
  sendCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<void>;
}

export function CodeForm({ email, resendDelaySec, sendCode, verifyCode }: CodeFormProps) {
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const { remainingSec, restartCountdown } = useCountdown(resendDelaySec);

  const verification = useMutation({
    mutationFn: (enteredCode: string) => verifyCode(email, enteredCode),
    onError(error) {
      playHaptic('error');
      setErrorMessage(getErrorMessage(error));
      if (getRefusal(error)?.code === 'invalid_code') {
        setCode('');
      }
    },
  });
  const codeRequest = useMutation({
    mutationFn: () => requestCode(() => sendCode(email)),
    onMutate: () => setErrorMessage(undefined),
    onSuccess: restartCountdown,
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });

  function changeCode(nextCode: string) {
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === SIGN_IN_CODE_LENGTH && !verification.isPending) {
      verification.mutate(nextCode);
    }
  }

  return (
    <View style={styles.form}>
      <OfflineBanner />
      <Text color="secondaryText">
        We sent a 6-digit code to <Text>{email}</Text>. It works for 10 minutes.
      </Text>
      <CodeInput code={code} hasError={errorMessage !== undefined} onChangeCode={changeCode} />
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      <Button
        title="Continue"
        accessibilityLabel="Continue"
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        loading={verification.isPending}
        onPress={() => changeCode(code)}
      />
      <Button
        variant="plain"
        title={remainingSec > 0 ? `Resend code in ${remainingSec} s` : 'Resend code'}
        accessibilityLabel="Resend code"
        disabled={remainingSec > 0}
        loading={codeRequest.isPending}
        onPress={() => codeRequest.mutate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 16, paddingHorizontal: SCREEN_MARGIN } });
