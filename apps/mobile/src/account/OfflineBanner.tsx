import { Banner } from '@/components/Banner';
import { useIsOnline } from '@/platform/services';

export function OfflineBanner() {
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return <Banner tone="warning" icon="offline" message="You're offline. Connect to continue." />;
}
