import { emailSchema } from '@earmark/contract/account';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast-store';
import { SCREEN_MARGIN } from '@/theme/layout';

import { CodeForm } from './CodeForm';
import { EmailForm, type SentCode } from './EmailForm';
import { useAccount, useAccountApi, useSessionManager } from './use-session';

export function ChangeEmailScreen() {
  const { user } = useAccount();
  const accountApi = useAccountApi();
  const sessionManager = useSessionManager();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  async function verifyCode(email: string, code: string) {
    await sessionManager.updateUser(await accountApi.changeEmail(email, code));
    showToast('Your e-mail address was changed.');
    router.dismissTo('/me');
  }

  if (sentCode) {
    return (
      <Screen title="Enter code" onBack={() => setSentCode(null)}>
        <CodeForm {...sentCode} sendCode={accountApi.sendEmailChangeCode} verifyCode={verifyCode} />
      </Screen>
    );
  }
  return (
    <Screen title="Change e-mail">
      <Text color="secondaryText" style={styles.explanation}>
        You sign in with <Text>{user.email}</Text>. We’ll send a code to the new address and a
        notice to this one.
      </Text>
      <EmailForm
        label="New e-mail"
        schema={emailSchema.refine(
          (email) => email !== user.email,
          'That is already your address.',
        )}
        sendCode={accountApi.sendEmailChangeCode}
        onCodeSent={setSentCode}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { marginHorizontal: SCREEN_MARGIN, marginBottom: 20 },
});
