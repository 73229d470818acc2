import { existsSync, statSync } from 'node:fs';
import { copyFile, mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { FileStore } from '@/platform/file-store';

const DEFAULT_FREE_SPACE_BYTES = 64e9;

export interface NodeFileStore extends FileStore {
  /** Appending reduces the free space, and fails when too little remains. */
  setFreeSpaceBytes(sizeBytes: number): void;
}

/** Stores real files under `rootDirectory`. A file's URI is its absolute path. */
export function createNodeFileStore(rootDirectory: string): NodeFileStore {
  let freeSpaceBytes = DEFAULT_FREE_SPACE_BYTES;

  function getUri(path: string): string {
    return join(rootDirectory, path);
  }

  async function createDirectory(directoryPath: string): Promise<void> {
    await mkdir(getUri(directoryPath), { recursive: true });
  }

  async function prepareDestination(path: string): Promise<string> {
    await createDirectory(dirname(path));
    return getUri(path);
  }

  return {
    getUri,
    hasFile: async (path) => existsSync(getUri(path)),
    getSizeBytes: async (path) => statSync(getUri(path), { throwIfNoEntry: false })?.size ?? 0,
    async openReader(path) {
      const handle = await open(getUri(path));
      return {
        sizeBytes: (await handle.stat()).size,
        async readRange(offsetBytes, lengthBytes) {
          const bytes = new Uint8Array(lengthBytes);
          const { bytesRead } = await handle.read(bytes, 0, lengthBytes, offsetBytes);
          return bytes.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },
    async openWriter(path) {
      const handle = await open(await prepareDestination(path), 'w');
      return {
        async appendBytes(bytes) {
          if (bytes.length > freeSpaceBytes) {
            throw new Error(`ENOSPC: cannot append ${bytes.length} bytes to "${path}"`);
          }
          freeSpaceBytes -= bytes.length;
          await handle.write(bytes);
        },
        close: () => handle.close(),
      };
    },
    moveFile: async (sourcePath, destinationPath) =>
      rename(getUri(sourcePath), await prepareDestination(destinationPath)),
    copyFile: async (sourcePath, destinationPath) =>
      copyFile(getUri(sourcePath), await prepareDestination(destinationPath)),
    deleteFile: (path) => rm(getUri(path), { force: true }),
    createDirectory,
    deleteDirectory: (directoryPath) => rm(getUri(directoryPath), { recursive: true, force: true }),
    async listFiles(directoryPath) {
      const directory = getUri(directoryPath);
      const entries = existsSync(directory)
        ? await readdir(directory, { withFileTypes: true })
        : [];
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => `${directoryPath}/${entry.name}`);
    },
    getFreeSpaceBytes: async () => freeSpaceBytes,
    setFreeSpaceBytes(sizeBytes) {
      freeSpaceBytes = sizeBytes;
    },
  };
}
