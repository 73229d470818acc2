export interface FileReader {
  /** The file's size when it was opened. */
  readonly sizeBytes: number;
  /** Returns up to `lengthBytes` from `offsetBytes`; fewer only at the end of the file. */
  readRange(offsetBytes: number, lengthBytes: number): Promise<Uint8Array<ArrayBuffer>>;
  close(): Promise<void>;
}

export interface FileWriter {
  appendBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's document directory. Every path is relative to it, because its absolute location
 * changes with iOS app updates. An operation that writes creates missing parent directories.
 */
export interface FileStore {
  /** Returns the URI under which native modules open `path`. */
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Returns 0 for a missing file. */
  getSizeBytes(path: string): Promise<number>;
  openReader(path: string): Promise<FileReader>;
  /** Creates an empty file at `path`, replacing any existing one. */
  openWriter(path: string): Promise<FileWriter>;
  /** Replaces any file at `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Replaces any file at `destinationPath`. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing for a missing file. */
  deleteFile(path: string): Promise<void>;
  createDirectory(directoryPath: string): Promise<void>;
  /** Deletes recursively; does nothing for a missing directory. */
  deleteDirectory(directoryPath: string): Promise<void>;
  /** Returns the paths of the files directly inside `directoryPath`; none if it is missing. */
  listFiles(directoryPath: string): Promise<string[]>;
  getFreeSpaceBytes(): Promise<number>;
}

/** Runs `operation` on an opened reader or writer, and closes it afterwards. */
export async function runWithOpenFile<Handle extends FileReader | FileWriter, Result>(
  openedFile: Promise<Handle>,
  operation: (handle: Handle) => Promise<Result>,
): Promise<Result> {
  const handle = await openedFile;
  try {
    return await operation(handle);
  } finally {
    await handle.close();
  }
}
