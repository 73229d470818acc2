import { randomUUID } from 'node:crypto';
import { type FileHandle, open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Opens a temporary file that has no name, so no audio stays on disk if the process is killed. */
export async function openUnlinkedFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `earmark-${randomUUID()}`);
  const fileHandle = await open(path, 'wx+', 0o600);
  await unlink(path);
  return fileHandle;
}
