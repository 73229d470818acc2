import { Stack } from 'expo-router';

import { useSessionState } from '@/account/use-session';
import { useTheme } from '@/theme/theme';

import { AccountProviders } from './AccountProviders';

const SHEET_OPTIONS = { presentation: 'modal', animation: 'slide_from_bottom' } as const;

/** Ask has a `recordingId` when it opens over a sheet, where iOS can present only another sheet. */
function getAskOptions({ route }: { route: { params?: object } }) {
  return route.params && 'recordingId' in route.params ? SHEET_OPTIONS : {};
}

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
        <Stack.Screen name="ask" options={getAskOptions} />
      </Stack>
    </AccountProviders>
  );
}
