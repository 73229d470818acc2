import type { Stats } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

/** @tus/file-store keeps the metadata of an upload beside it, under this suffix. */
const METADATA_SUFFIX = '.json';
const FILE_NAME_PATTERN = /^(?<userId>[\da-f-]{36})_(?<id>[\da-f-]{36})(\.json)?$/;

export interface UploadKey {
  id: string;
  userId: string;
}

interface UploadFile extends UploadKey {
  path: string;
}

/** The name holds the user id, so that account deletion also finds files still being received. */
export function getUploadFileName({ userId, id }: UploadKey): string {
  return `${userId}_${id}`;
}

export function getUploadPath(uploadDirectory: string, upload: UploadKey): string {
  return join(uploadDirectory, getUploadFileName(upload));
}

/** Returns undefined if `path` does not exist. */
export async function findFileStats(path: string): Promise<Stats | undefined> {
  try {
    return await stat(path);
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ENOENT') {
      return undefined;
    }
    throw error;
  }
}

/** Returns the audio and metadata files of uploads. Files with other names are never touched. */
export async function listUploadFiles(uploadDirectory: string): Promise<UploadFile[]> {
  const fileNames = await readdir(uploadDirectory);
  return fileNames.flatMap((fileName) => {
    const { userId, id } = FILE_NAME_PATTERN.exec(fileName)?.groups ?? {};
    return userId && id ? [{ userId, id, path: join(uploadDirectory, fileName) }] : [];
  });
}

export async function deleteUploadFiles(uploadDirectory: string, upload: UploadKey): Promise<void> {
  const path = getUploadPath(uploadDirectory, upload);
  await Promise.all([rm(path, { force: true }), rm(path + METADATA_SUFFIX, { force: true })]);
}

export async function deleteUserFiles(uploadDirectory: string, userId: string): Promise<void> {
  const files = await listUploadFiles(uploadDirectory);
  const userFiles = files.filter((file) => file.userId === userId);
  await Promise.all(userFiles.map((file) => rm(file.path, { force: true })));
}
