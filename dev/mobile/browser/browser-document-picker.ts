import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/platform/document-picker';

import { writeBrowserFile } from './browser-file-store';

export const browserDocumentPicker: DocumentPicker = {
  async pickDocuments() {
    const { output } = await getDocumentAsync({ multiple: true, base64: false });
    return Array.from(output ?? [], (file) => ({
      name: file.name,
      sizeBytes: file.size,
      saveToPath: (path) => writeBrowserFile(path, file),
    }));
  },
};
