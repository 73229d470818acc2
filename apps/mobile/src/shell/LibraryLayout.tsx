import { Stack } from 'expo-router';

import { useSessionState } from '@/account/use-session';
import { useTheme } from '@/theme/theme';

import { AccountProviders } from './AccountProviders';

const SHEET_OPTIONS = { presentation: 'modal', animation: 'slide_from_bottom' } as const;

export function LibraryLayout() {
  const { colors } = useTheme();
  const sessionState = useSessionState();

  if (sessionState.status !== 'signedIn') {
    return null;
  }
  return (
    <AccountProviders key={sessionState.account.connection.token} account={sessionState.account}>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="recorder" options={SHEET_OPTIONS} />
        <Stack.Screen name="recording/[id]" options={SHEET_OPTIONS} />
        <Stack.Screen name="voiceprints/new" options={SHEET_OPTIONS} />
      </Stack>
    </AccountProviders>
  );
}
