import { del, delMany, get, keys, set } from 'idb-keyval';

import type { FileReader, FileStore } from '@/platform/file-store';

export async function readBrowserFile(path: string): Promise<Blob> {
  const blob = await get<Blob>(path);
  if (!blob) {
    throw new Error(`No file exists at path "${path}"`);
  }
  return blob;
}

export function writeBrowserFile(path: string, blob: Blob): Promise<void> {
  return set(path, blob);
}

export function openBlobReader(blob: Blob): FileReader {
  return {
    sizeBytes: blob.size,
    readRange: async (offsetBytes, lengthBytes) =>
      new Uint8Array(await blob.slice(offsetBytes, offsetBytes + lengthBytes).arrayBuffer()),
    close: () => Promise.resolve(),
  };
}

async function listDescendants(directoryPath: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(`${directoryPath}/`));
}

async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
  await set(destinationPath, await readBrowserFile(sourcePath));
}

/** Keeps each file as a blob in IndexedDB. A file's URI is its path. */
export const browserFileStore: FileStore = {
  getUri: (path) => path,
  hasFile: async (path) => (await get<Blob>(path)) !== undefined,
  getSizeBytes: async (path) => (await get<Blob>(path))?.size ?? 0,
  openReader: async (path) => openBlobReader(await readBrowserFile(path)),
  async openWriter(path) {
    const chunks: Blob[] = [];
    await set(path, new Blob());
    return {
      async appendBytes(bytes) {
        chunks.push(new Blob([bytes.slice()]));
      },
      close: () => set(path, new Blob(chunks)),
    };
  },
  async moveFile(sourcePath, destinationPath) {
    await copyFile(sourcePath, destinationPath);
    await del(sourcePath);
  },
  copyFile,
  deleteFile: (path) => del(path),
  createDirectory: () => Promise.resolve(),
  deleteDirectory: async (directoryPath) => delMany(await listDescendants(directoryPath)),
  listFiles: async (directoryPath) =>
    (await listDescendants(directoryPath)).filter(
      (path) => path.lastIndexOf('/') === directoryPath.length,
    ),
  async getFreeSpaceBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
