import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../sharing';
import { UserFacingError } from '../user-facing-error';
import { nativeFileStore } from './native-file-store';

export const nativeSharing: Sharing = {
  // Both platforms derive the content type from the file's extension.
  shareFile: (path) => shareAsync(nativeFileStore.getUri(path)),
  async copyText(text) {
    try {
      await setStringAsync(text);
    } catch (error) {
      // Android rejects a clip that exceeds its 1 MB transaction buffer.
      throw new UserFacingError("This couldn't be copied. Export it as a file instead.", {
        cause: error,
      });
    }
  },
};
