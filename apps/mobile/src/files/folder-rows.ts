import { MAX_FOLDER_NAME_LENGTH } from '@earmark/contract/limits';
import { createNameSchema } from '@earmark/contract/text-fields';
import { count, eq } from 'drizzle-orm';

import { UserFacingError } from '@/platform/user-facing-error';
import type { Database } from '@/storage/database';
import { IS_LISTED_RECORDING } from '@/storage/recording-rows';
import { type Folder, folders, recordings } from '@/storage/schema/recordings';

export const ALL_RECORDINGS_NAME = 'All';
export const RECYCLE_BIN_NAME = 'Recycle bin';

export const folderNameSchema = createNameSchema('Enter a folder name.', MAX_FOLDER_NAME_LENGTH);

export type FolderSummary = Folder & { recordingCount: number };

function getNameKey(name: string): string {
  return name.toLowerCase();
}

/** Returns the name columns for `rawName`. Throws when a folder other than `folderId` has that name. */
async function buildNameColumns(database: Database, rawName: string, folderId?: string) {
  const name = folderNameSchema.parse(rawName);
  const nameKey = getNameKey(name);
  const folder = await database.select().from(folders).where(eq(folders.nameKey, nameKey)).get();
  const isBuiltInName = [ALL_RECORDINGS_NAME, RECYCLE_BIN_NAME].map(getNameKey).includes(nameKey);
  if (isBuiltInName || (folder && folder.id !== folderId)) {
    throw new UserFacingError('A folder with that name already exists.');
  }
  return { name, nameKey };
}

export function createFolder(database: Database, name: string): Promise<Folder> {
  return database.transaction(async (transaction) => {
    const nameColumns = await buildNameColumns(transaction, name);
    return transaction
      .insert(folders)
      .values({ ...nameColumns, createdAt: new Date() })
      .returning()
      .get();
  });
}

/** Returns the id of the folder with the id or else the name of `folder`, inserting it if there is none. */
export async function findOrInsertFolder(
  database: Database,
  folder: Omit<Folder, 'nameKey'>,
): Promise<string> {
  const nameKey = getNameKey(folder.name);
  const existingFolder =
    (await getFolder(database, folder.id)) ??
    (await database.select().from(folders).where(eq(folders.nameKey, nameKey)).get());
  if (existingFolder) {
    return existingFolder.id;
  }
  await database.insert(folders).values({ ...folder, nameKey });
  return folder.id;
}

export function renameFolder(database: Database, folderId: string, name: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const nameColumns = await buildNameColumns(transaction, name, folderId);
    await transaction.update(folders).set(nameColumns).where(eq(folders.id, folderId));
  });
}

/** The foreign key moves the folder's recordings to All, including those in the recycle bin. */
export async function deleteFolder(database: Database, folderId: string): Promise<void> {
  await database.delete(folders).where(eq(folders.id, folderId));
}

export async function getFolder(
  database: Database,
  folderId: string | null,
): Promise<Folder | undefined> {
  if (folderId === null) {
    return undefined;
  }
  return database.select().from(folders).where(eq(folders.id, folderId)).get();
}

/** Returns the folders in the alphabetical order of the user's locale. */
export async function listFolders(database: Database): Promise<Folder[]> {
  const rows = await database.select().from(folders);
  const collator = new Intl.Collator(undefined, { numeric: true });
  return rows.sort((left, right) => collator.compare(left.name, right.name));
}

export async function listFolderSummaries(database: Database): Promise<FolderSummary[]> {
  const countRows = await database
    .select({ folderId: recordings.folderId, recordingCount: count() })
    .from(recordings)
    .where(IS_LISTED_RECORDING)
    .groupBy(recordings.folderId);
  const countsByFolderId = new Map(countRows.map((row) => [row.folderId, row.recordingCount]));
  return (await listFolders(database)).map((folder) => ({
    ...folder,
    recordingCount: countsByFolderId.get(folder.id) ?? 0,
  }));
}
