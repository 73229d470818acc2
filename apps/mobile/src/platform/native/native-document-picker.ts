import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../document-picker';

// On Android the picker's cache copy runs on the main thread, so a large file would freeze the app.
const COPIES_TO_CACHE = Platform.OS === 'ios';

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocuments() {
    // No type filter: providers report many audio files as video or as an unknown type.
    const { assets } = await getDocumentAsync({
      multiple: true,
      copyToCacheDirectory: COPIES_TO_CACHE,
    });
    return (assets ?? []).map((asset) => ({
      name: asset.name,
      sizeBytes: asset.size ?? 0,
      async saveToPath(path) {
        const source = new File(asset.uri);
        const destination = new File(Paths.document, path);
        await (COPIES_TO_CACHE ? source.move(destination) : source.copy(destination));
      },
    }));
  },
};
