import type { DocumentPicker } from '@/platform/document-picker';
import { type FileStore, runWithOpenFile } from '@/platform/file-store';

interface FakeDocument {
  name: string;
  bytes: Uint8Array;
}

interface FakeDocumentPicker extends DocumentPicker {
  /** Sets the result of the next `pickDocuments` call; without it, the picker is cancelled. */
  setNextSelection(documents: FakeDocument[]): void;
}

export function createFakeDocumentPicker(fileStore: FileStore): FakeDocumentPicker {
  let nextSelection: FakeDocument[] = [];

  return {
    setNextSelection(documents) {
      nextSelection = [...documents];
    },
    pickDocuments: async () =>
      nextSelection.splice(0).map(({ name, bytes }) => ({
        name,
        sizeBytes: bytes.length,
        saveToPath: (path) =>
          runWithOpenFile(fileStore.openWriter(path), (writer) => writer.appendBytes(bytes)),
      })),
  };
}
