import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { useSessionManager, useSessionState } from '@/account/use-session';
import { loadSettings } from '@/storage/settings';
import { useTheme } from '@/theme/theme';

import { FailureScreen } from './FailureScreen';

export function RootStack() {
  const { colors, isDark } = useTheme();
  const sessionManager = useSessionManager();
  const { status } = useSessionState();

  useEffect(() => {
    if (status === 'loading') {
      void loadSettings().then(sessionManager.restoreSession);
    } else {
      hideSplashScreen();
    }
  }, [sessionManager, status]);

  if (status === 'loading') {
    return null;
  }
  if (status === 'failed') {
    return (
      <FailureScreen
        title="Can't open your library"
        message="Nothing was deleted. Free up some space, check for an Earmark update, and try again."
        onRetry={() => void sessionManager.restoreSession()}
      />
    );
  }
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      >
        <Stack.Protected guard={status === 'signedIn'}>
          <Stack.Screen name="(library)" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signedOut'}>
          <Stack.Screen name="sign-in/index" />
          <Stack.Screen name="sign-in/code" />
        </Stack.Protected>
      </Stack>
    </>
  );
}
