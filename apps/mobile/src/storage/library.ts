import type { FileStore } from '@/platform/file-store';
import type { Sqlite } from '@/platform/sqlite';

import { type OpenDatabase, openDatabase } from './database';

/** One account's data on the phone. */
export interface Library extends OpenDatabase {
  userId: string;
  fileStore: FileStore;
  audioDirectory: string;
  /** Holds voiceprint samples and the speaker clips that can become one. */
  sampleDirectory: string;
  /** Holds files that are worthless after a restart; emptied when the library opens. */
  temporaryDirectory: string;
}

interface LibraryServices {
  sqlite: Sqlite;
  fileStore: FileStore;
}

function getDatabaseName(userId: string): string {
  return `library-${userId}.db`;
}

function getAccountDirectory(userId: string): string {
  return `accounts/${userId}`;
}

export async function openLibrary(
  { sqlite, fileStore }: LibraryServices,
  userId: string,
): Promise<Library> {
  const accountDirectory = getAccountDirectory(userId);
  const temporaryDirectory = `${accountDirectory}/temporary`;
  await fileStore.deleteDirectory(temporaryDirectory);
  const connection = await sqlite.openConnection(getDatabaseName(userId));
  return {
    ...(await openDatabase(connection)),
    userId,
    fileStore,
    audioDirectory: `${accountDirectory}/audio`,
    sampleDirectory: `${accountDirectory}/samples`,
    temporaryDirectory,
  };
}

/** Closes `library` and deletes its files and its database. */
export async function eraseLibrary(
  { sqlite, fileStore }: LibraryServices,
  library: Library,
): Promise<void> {
  await library.close();
  await fileStore.deleteDirectory(getAccountDirectory(library.userId));
  await sqlite.deleteDatabase(getDatabaseName(library.userId));
}
