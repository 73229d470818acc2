import { router } from 'expo-router';
import { Image, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useServices } from '@/platform/services';
import { SCREEN_MARGIN } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { HEADER_MAX_FONT_SCALE } from '@/theme/typography';
import { useIsWindowShort } from '@/theme/use-is-window-short';

import darkLogo from '../../assets/splash-dark.png';
import lightLogo from '../../assets/splash.png';
import { EmailForm } from './EmailForm';
import { openLegalPage } from './legal-pages';
import type { SignOutReason } from './session-manager';
import { useAccountApi, useSessionState } from './use-session';

const SIGN_OUT_MESSAGES: Record<SignOutReason, string> = {
  expired: 'You were signed out. Sign in again to get back to your recordings.',
  deleted: 'Your account has been deleted.',
};
/** Keeps the Send code button, below the focused field, above the keyboard. */
const KEYBOARD_OFFSET = 110;

export function SignInScreen() {
  const { isDark } = useTheme();
  const isWindowShort = useIsWindowShort();
  const insets = useSafeAreaInsets();
  const { apiUrl } = useServices();
  const accountApi = useAccountApi();
  const sessionState = useSessionState();
  const signOutReason = sessionState.status === 'signedOut' ? sessionState.reason : undefined;

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 },
      ]}
    >
      <View style={styles.main}>
        <View style={styles.centered}>
          <Image
            source={isDark ? darkLogo : lightLogo}
            style={isWindowShort ? styles.compactLogo : styles.logo}
            aria-hidden
          />
          <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
            Earmark
          </Text>
          <Text color="secondaryText" style={styles.centeredText}>
            Record it once. Read it, search it, ask it.
          </Text>
        </View>
        {signOutReason && (
          <Banner icon="info" message={SIGN_OUT_MESSAGES[signOutReason]} style={styles.banner} />
        )}
        <EmailForm
          label="E-mail"
          sendCode={accountApi.sendSignInCode}
          onCodeSent={(sentCode) =>
            router.push({ pathname: '/sign-in/code', params: { ...sentCode } })
          }
        />
      </View>
      <View style={styles.centered}>
        <Text variant="caption" color="secondaryText" style={styles.centeredText}>
          By signing in you accept the agreement and the privacy policy.
        </Text>
        <View style={styles.links}>
          <Button
            variant="plain"
            size="small"
            title="Agreement"
            accessibilityLabel="Agreement"
            onPress={() => openLegalPage(apiUrl, 'agreement')}
          />
          <Button
            variant="plain"
            size="small"
            title="Privacy policy"
            accessibilityLabel="Privacy policy"
            onPress={() => openLegalPage(apiUrl, 'privacy')}
          />
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 24 },
  main: { flexGrow: 1, justifyContent: 'center', gap: 28 },
  centered: { alignItems: 'center', gap: 6, paddingHorizontal: SCREEN_MARGIN },
  centeredText: { textAlign: 'center' },
  logo: { width: 148, height: 148 },
  compactLogo: { width: 88, height: 88 },
  banner: { marginHorizontal: SCREEN_MARGIN },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
