import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileReader, FileStore, FileWriter } from '../file-store';
import { yieldToRenderer } from './yield-to-renderer';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getDirectory(directoryPath: string): Directory {
  return new Directory(Paths.document, directoryPath);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function openNativeReader(file: File): FileReader {
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes: handle.size ?? 0,
    async readRange(offsetBytes, lengthBytes) {
      await yieldToRenderer();
      handle.offset = offsetBytes;
      return handle.readBytes(lengthBytes);
    },
    close: async () => handle.close(),
  };
}

/** Opens `file`, which must exist and be empty. */
export function openNativeWriter(file: File): FileWriter {
  const handle = file.open(FileMode.WriteOnly);
  return {
    async appendBytes(bytes) {
      handle.writeBytes(bytes);
      await yieldToRenderer();
    },
    close: async () => handle.close(),
  };
}

export const nativeFileStore: FileStore = {
  getUri: (path) => getFile(path).uri,
  hasFile: async (path) => getFile(path).exists,
  async getSizeBytes(path) {
    const file = getFile(path);
    return file.exists ? file.size : 0;
  },
  openReader: async (path) => openNativeReader(getFile(path)),
  async openWriter(path) {
    const file = prepareDestination(path);
    file.create({ overwrite: true });
    return openNativeWriter(file);
  },
  moveFile: async (sourcePath, destinationPath) =>
    getFile(sourcePath).move(prepareDestination(destinationPath), { overwrite: true }),
  copyFile: async (sourcePath, destinationPath) =>
    getFile(sourcePath).copy(prepareDestination(destinationPath), { overwrite: true }),
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) {
      file.delete();
    }
  },
  createDirectory: async (directoryPath) =>
    getDirectory(directoryPath).create({ intermediates: true, idempotent: true }),
  async deleteDirectory(directoryPath) {
    const directory = getDirectory(directoryPath);
    if (directory.exists) {
      directory.delete();
    }
  },
  async listFiles(directoryPath) {
    const directory = getDirectory(directoryPath);
    const entries = directory.exists ? directory.list() : [];
    return entries
      .filter((entry) => entry instanceof File)
      .map((file) => `${directoryPath}/${file.name}`);
  },
  getFreeSpaceBytes: async () => Paths.availableDiskSpace,
};
