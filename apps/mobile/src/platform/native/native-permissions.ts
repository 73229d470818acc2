import { requestNotificationPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Linking, Platform } from 'react-native';

import type { Permissions } from '../permissions';

const ANDROID_13_API_LEVEL = 33;

export const nativePermissions: Permissions = {
  requestMicrophone: async () => (await requestRecordingPermissionsAsync()).granted,
  async requestBackgroundCapture() {
    // From Android 13, the foreground service's notification needs a permission.
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL) {
      return (await requestNotificationPermissionsAsync()).granted;
    }
    return true;
  },
  openSettings: () => Linking.openSettings(),
};
