import { Linking, StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/error-messages';
import { Banner } from '@/components/Banner';
import { showErrorToast } from '@/components/toast-store';
import { LocalNetworkDeniedError } from '@/platform/local-network';
import { SCREEN_MARGIN } from '@/theme/layout';

const OPEN_SETTINGS_ACTION = {
  title: 'Open Settings',
  onPress: () => void Linking.openSettings().catch(showErrorToast),
};

interface DeviceErrorBannerProps {
  error: unknown;
  onRetry?: () => void;
}

export function DeviceErrorBanner({ error, onRetry }: DeviceErrorBannerProps) {
  const retryAction = onRetry && { title: 'Try again', onPress: onRetry };
  return (
    <Banner
      tone="warning"
      message={getErrorMessage(error)}
      action={error instanceof LocalNetworkDeniedError ? OPEN_SETTINGS_ACTION : retryAction}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginVertical: 8 },
});
