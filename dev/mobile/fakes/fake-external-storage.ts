import type { ExternalDirectory, ExternalStorage } from '@/platform/external-storage';
import type { FileStore } from '@/platform/file-store';

const DIRECTORY_PATH = 'external';

interface FakeExternalStorage extends ExternalStorage {
  /** The result of `pickDirectory`; null cancels the picker. */
  pickedDirectory: ExternalDirectory | null;
  /** The `FileStore` path that `pickFile` opens; null cancels the picker. */
  pickedFilePath: string | null;
  listCreatedFiles(): Promise<string[]>;
}

/** Keeps the external files in `fileStore`. A file's URI is its path. */
export function createFakeExternalStorage(fileStore: FileStore): FakeExternalStorage {
  const storage: FakeExternalStorage = {
    pickedDirectory: {
      usesPhoneStorage: true,
      async createFile(fileName) {
        const uri = `${DIRECTORY_PATH}/${fileName}`;
        return { ...(await fileStore.openWriter(uri)), uri };
      },
    },
    pickedFilePath: null,
    pickDirectory: async () => storage.pickedDirectory,
    pickFile: async () =>
      storage.pickedFilePath === null ? null : fileStore.openReader(storage.pickedFilePath),
    deleteFile: (uri) => fileStore.deleteFile(uri),
    listCreatedFiles: () => fileStore.listFiles(DIRECTORY_PATH),
  };
  return storage;
}
