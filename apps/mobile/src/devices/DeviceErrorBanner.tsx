import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/error-messages';
import { Banner } from '@/components/Banner';
import { showErrorToast } from '@/components/toast-store';
import { LocalNetworkDeniedError } from '@/platform/local-network';
import { useServices } from '@/platform/services';
import { SCREEN_MARGIN } from '@/theme/layout';

interface DeviceErrorBannerProps {
  error: unknown;
  onRetry?: () => void;
}

export function DeviceErrorBanner({ error, onRetry }: DeviceErrorBannerProps) {
  const { permissions } = useServices();
  const settingsAction = {
    title: 'Open Settings',
    onPress: () => void permissions.openSettings().catch(showErrorToast),
  };
  const retryAction = onRetry && { title: 'Try again', onPress: onRetry };
  return (
    <Banner
      tone="warning"
      message={getErrorMessage(error)}
      action={error instanceof LocalNetworkDeniedError ? settingsAction : retryAction}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginVertical: 8 },
});
