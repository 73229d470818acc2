import { Redirect, useLocalSearchParams } from 'expo-router';

import { SignInCodeScreen } from '@/account/SignInCodeScreen';

export default function SignInCodeRoute() {
  const { email, resendDelaySec } = useLocalSearchParams<{
    email?: string;
    resendDelaySec?: string;
  }>();
  if (!email) {
    return <Redirect href="/sign-in" />;
  }
  return <SignInCodeScreen email={email} resendDelaySec={Number(resendDelaySec) || 0} />;
}
