import { formatSize } from '@/formatting/format-quantity';
import type { PickedDocument } from '@/platform/document-picker';
import { UserFacingError } from '@/platform/user-facing-error';
import { createId } from '@/storage/create-id';
import type { Library } from '@/storage/library';
import { insertRecording } from '@/storage/recording-rows';
import type { Recording } from '@/storage/schema/recordings';

import { deriveTitleFromFileName } from './file-title';
import { getFolder } from './folder-rows';
import { isPlayableOn } from './playable-formats';
import { probeAudioFile } from './probe-audio-file';

const RESERVED_SPACE_BYTES = 50e6;

interface ImportOptions {
  folderId: string | null;
  /** A value of `Platform.OS`. */
  platform: string;
}

/** Adds `document` to the library as a recording. A failure leaves no file and no row. */
export async function importDocument(
  library: Library,
  document: PickedDocument,
  { folderId, platform }: ImportOptions,
): Promise<Recording> {
  const { database, fileStore } = library;
  const missingBytes =
    document.sizeBytes + RESERVED_SPACE_BYTES - (await fileStore.getFreeSpaceBytes());
  if (missingBytes > 0) {
    throw new UserFacingError(
      `Not enough storage. Free up ${formatSize(missingBytes)} and try again.`,
    );
  }

  const id = createId();
  let filePath = `${library.temporaryDirectory}/${id}`;
  try {
    await fileStore.createDirectory(library.temporaryDirectory);
    await document.saveToPath(filePath);
    const audioInfo = await probeAudioFile(fileStore, filePath);
    if (!audioInfo) {
      throw new UserFacingError("This isn't an audio file, or it is damaged.");
    }

    const audioPath = `${library.audioDirectory}/${id}.${audioInfo.extension}`;
    await fileStore.moveFile(filePath, audioPath);
    filePath = audioPath;
    return await insertRecording(database, {
      id,
      title: deriveTitleFromFileName(document.name),
      // The user can delete the folder while a large file is being copied.
      folderId: (await getFolder(database, folderId))?.id,
      source: 'phone',
      filePath,
      durationSec: audioInfo.durationSec,
      sizeBytes: await fileStore.getSizeBytes(filePath),
      isPlayable: isPlayableOn(platform, audioInfo),
      createdAt: new Date(),
    });
  } catch (error) {
    await fileStore.deleteFile(filePath);
    throw error;
  }
}
