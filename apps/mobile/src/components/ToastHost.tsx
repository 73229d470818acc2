import { useEffect } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Toast } from './Toast';
import { hideToast, useToastStore } from './toast-store';

/** Renders the toast that `showToast` requests. Mounted once, at the root. */
export function ToastHost() {
  const { toastId, content } = useToastStore();
  useEffect(() => hideToast, []);

  if (!content) {
    return null;
  }
  // A native iOS sheet covers the root view; only a view attached to the window is above it.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay key={toastId} unstable_accessibilityContainerViewIsModal={false}>
        <Toast {...content} />
      </FullWindowOverlay>
    );
  }
  return <Toast key={toastId} {...content} />;
}
