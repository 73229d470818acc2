import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { runWithOpenFile } from '@/platform/file-store';
import { createId } from '@/storage/create-id';
import { type Library, openLibrary } from '@/storage/library';
import { insertRecording, type NewRecording } from '@/storage/recording-rows';

import { createNodeFileStore } from '../../../../dev/mobile/node/node-file-store';
import { createNodeSqlite } from '../../../../dev/mobile/node/node-sqlite';
import { registerCleanup } from './cleanups';

/** Returns real files and real SQLite in a directory that is removed after the test. */
export function createTestStorage() {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'earmark-test-'));
  registerCleanup(() => rmSync(rootDirectory, { recursive: true, force: true, maxRetries: 3 }));
  return {
    rootDirectory,
    fileStore: createNodeFileStore(rootDirectory),
    sqlite: createNodeSqlite(rootDirectory),
  };
}

export async function openTestLibrary(storage = createTestStorage(), userId = createId()) {
  const library = await openLibrary(storage, userId);
  return { ...library, fileStore: storage.fileStore };
}

export function writeTestFile(
  { fileStore }: Pick<Library, 'fileStore'>,
  path: string,
  bytes: Uint8Array,
) {
  return runWithOpenFile(fileStore.openWriter(path), (writer) => writer.appendBytes(bytes));
}

/** Inserts a one-minute recording and writes `audioBytes` to its file. */
export async function addTestRecording(
  library: Library,
  overrides: Partial<NewRecording> = {},
  audioBytes: Uint8Array = new Uint8Array(1024).fill(1),
) {
  const id = overrides.id ?? createId();
  const filePath = overrides.filePath ?? `${library.audioDirectory}/${id}.m4a`;
  await writeTestFile(library, filePath, audioBytes);
  return insertRecording(library.database, {
    id,
    filePath,
    source: 'phone',
    durationSec: 60,
    sizeBytes: audioBytes.length,
    createdAt: new Date(),
    ...overrides,
  });
}

/** Returns the name of every file under the library's account directory. */
export function listAccountFileNames({ fileStore, audioDirectory }: Library): string[] {
  const accountDirectory = dirname(fileStore.getUri(audioDirectory));
  const entries = existsSync(accountDirectory)
    ? readdirSync(accountDirectory, { recursive: true, withFileTypes: true })
    : [];
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}
