import { Screen } from '@/components/Screen';

import { CodeForm } from './CodeForm';
import type { SentCode } from './EmailForm';
import { useAccountApi, useSessionManager } from './use-session';

export function SignInCodeScreen(sentCode: SentCode) {
  const accountApi = useAccountApi();
  const sessionManager = useSessionManager();

  async function verifyCode(email: string, code: string) {
    await sessionManager.signIn(await accountApi.verifySignInCode(email, code));
  }

  return (
    <Screen title="Enter code">
      <CodeForm {...sentCode} sendCode={accountApi.sendSignInCode} verifyCode={verifyCode} />
    </Screen>
  );
}
