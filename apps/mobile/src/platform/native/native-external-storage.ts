import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { ExternalStorage } from '../external-storage';
import type { FileReader, FileWriter } from '../file-store';
import { openNativeReader, openNativeWriter } from './native-file-store';
import { yieldToRenderer } from './yield-to-renderer';

/** Matches the URIs of iOS's mounted drives and servers, and of Android's secondary volumes. */
const EXTERNAL_VOLUME_PATTERN = /\/LiveFiles\/|externalstorage\.documents\/tree\/(?!primary|home)/;

const cancellationErrorSchema = z.object({
  code: z.enum(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED']),
});

/**
 * Opens the file for each append. expo-file-system's handle to an Android content URI does not
 * retain its `ParcelFileDescriptor`, so any garbage collection can close it.
 */
function createContentWriter(file: File): FileWriter {
  let writtenBytes = 0;
  return {
    async appendBytes(bytes) {
      file.write(bytes, { append: true });
      writtenBytes += bytes.length;
      await yieldToRenderer();
    },
    async close() {
      // A document provider can ignore the append mode.
      if (file.size !== writtenBytes) {
        throw new Error(`Expected a file of ${writtenBytes} bytes, found ${file.size} bytes`);
      }
    },
  };
}

/** Replaces the handle when a garbage collection has closed it; see `createContentWriter`. */
function openContentReader(file: File): FileReader {
  let reader = openNativeReader(file);
  return {
    sizeBytes: reader.sizeBytes,
    async readRange(offsetBytes, lengthBytes) {
      try {
        return await reader.readRange(offsetBytes, lengthBytes);
      } catch (error) {
        console.debug(`Reopening the picked file at offset ${offsetBytes}`, error);
        reader = openNativeReader(file);
        return reader.readRange(offsetBytes, lengthBytes);
      }
    },
    close: () => reader.close(),
  };
}

/** The iOS picker returns a copy. Once unlinked, its space is freed on close or when the app dies. */
function openAndUnlinkCopy(file: File): FileReader {
  const reader = openNativeReader(file);
  file.delete();
  return reader;
}

function recoverFromCancellation(error: unknown): null {
  if (cancellationErrorSchema.safeParse(error).success) {
    return null;
  }
  throw error;
}

export const nativeExternalStorage: ExternalStorage = {
  async pickDirectory() {
    const directory = await Directory.pickDirectoryAsync().catch(recoverFromCancellation);
    if (!directory) {
      return null;
    }
    return {
      usesPhoneStorage: !EXTERNAL_VOLUME_PATTERN.test(directory.uri),
      async createFile(fileName, mimeType) {
        const file = directory.createFile(fileName, mimeType);
        const writer = Platform.OS === 'ios' ? openNativeWriter(file) : createContentWriter(file);
        return { ...writer, uri: file.uri };
      },
    };
  },
  async pickFile() {
    // No type filter: providers disagree on the type of a tar file.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (!file) {
      return null;
    }
    return Platform.OS === 'ios' ? openAndUnlinkCopy(file) : openContentReader(file);
  },
  deleteFile: async (uri) => new File(uri).delete(),
};
