import { and, eq } from 'drizzle-orm';

import type { FileStore } from '@/platform/file-store';
import { logFailure } from '@/platform/log-failure';
import type { Sqlite } from '@/platform/sqlite';

import { type OpenDatabase, openDatabase } from './database';
import { sampleCaptures } from './schema/capture-sources';
import { recordings } from './schema/recordings';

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

/** Deletes the voice samples whose capture was cut short by a kill or a failure. */
async function deleteAbandonedSamples({ database, fileStore }: Library): Promise<void> {
  for (const { filePath } of await database.select().from(sampleCaptures)) {
    await fileStore.deleteFile(filePath);
    await database.delete(sampleCaptures).where(eq(sampleCaptures.filePath, filePath));
  }
}

/** Until a phone recording is saved, its file is outside the account's directory. */
async function deleteUnsavedCaptureFiles({ database, fileStore }: Library): Promise<void> {
  const isUnsaved = and(eq(recordings.isCapturing, true), eq(recordings.source, 'phone'));
  for (const { filePath } of await database.select().from(recordings).where(isUnsaved)) {
    await fileStore.deleteFile(filePath);
  }
}

export async function openLibrary(
  { sqlite, fileStore }: LibraryServices,
  userId: string,
): Promise<Library> {
  const accountDirectory = getAccountDirectory(userId);
  const temporaryDirectory = `${accountDirectory}/temporary`;
  await fileStore.deleteDirectory(temporaryDirectory);
  const connection = await sqlite.openConnection(getDatabaseName(userId));
  const library = {
    ...(await openDatabase(connection)),
    userId,
    fileStore,
    audioDirectory: `${accountDirectory}/audio`,
    sampleDirectory: `${accountDirectory}/samples`,
    temporaryDirectory,
  };
  await logFailure('Deleting abandoned voice samples', deleteAbandonedSamples(library));
  return library;
}

/** Closes `library` and deletes its files and its database. */
export async function eraseLibrary(
  { sqlite, fileStore }: LibraryServices,
  library: Library,
): Promise<void> {
  await deleteAbandonedSamples(library);
  await deleteUnsavedCaptureFiles(library);
  await library.close();
  await fileStore.deleteDirectory(getAccountDirectory(library.userId));
  await sqlite.deleteDatabase(getDatabaseName(library.userId));
}
