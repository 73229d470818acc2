import { getDocumentAsync } from 'expo-document-picker';

import type { ExternalStorage } from '@/platform/external-storage';

import { browserFileStore, openBlobReader } from './browser-file-store';
import { downloadBrowserFile } from './browser-sharing';

/** A created file becomes a download when it is closed. */
export const browserExternalStorage: ExternalStorage = {
  pickDirectory: async () => ({
    usesPhoneStorage: true,
    async createFile(fileName) {
      const uri = `external/${fileName}`;
      const writer = await browserFileStore.openWriter(uri);
      return {
        ...writer,
        uri,
        async close() {
          await writer.close();
          await downloadBrowserFile(uri);
          await browserFileStore.deleteFile(uri);
        },
      };
    },
  }),
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).output?.[0];
    return file ? openBlobReader(file) : null;
  },
  deleteFile: (uri) => browserFileStore.deleteFile(uri),
};
