import type { FileReader, FileWriter } from './file-store';

export interface ExternalDirectory {
  /** False for a memory card, a USB drive or a file server, whose free space is unknown. */
  usesPhoneStorage: boolean;
  /** An append can have a high fixed cost, so the caller appends large chunks. */
  createFile(fileName: string, mimeType: string): Promise<FileWriter & { uri: string }>;
}

/** Locations outside the app, which the user picks. A cancelled picker resolves to null. */
export interface ExternalStorage {
  pickDirectory(): Promise<ExternalDirectory | null>;
  pickFile(): Promise<FileReader | null>;
  /** Rejects if access to the file has ended, which on iOS happens when the app exits. */
  deleteFile(uri: string): Promise<void>;
}
