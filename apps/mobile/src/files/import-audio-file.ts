import type { PickedDocument } from '@/platform/document-picker';
import { UserFacingError } from '@/platform/user-facing-error';
import { createId } from '@/storage/create-id';
import type { Library } from '@/storage/library';
import type { NewRecording } from '@/storage/recording-rows';
import type { Recording } from '@/storage/schema/recordings';

import { deriveTitleFromFileName } from './file-title';
import { assertFreeSpace } from './free-space';
import { isPlayableOn } from './playable-formats';
import { probeAudioFile } from './probe-audio-file';

type AudioFileFields = Pick<
  NewRecording,
  'id' | 'title' | 'filePath' | 'durationSec' | 'sizeBytes' | 'isPlayable'
>;

/**
 * Stores `source` in the library and has `insertRow` add its recording. A failure leaves no file.
 * `platform` is a value of `Platform.OS`.
 */
export async function importAudioFile(
  { fileStore, audioDirectory, temporaryDirectory }: Library,
  source: PickedDocument,
  platform: string,
  insertRow: (fields: AudioFileFields) => Promise<Recording>,
): Promise<Recording> {
  await assertFreeSpace(fileStore, source.sizeBytes);

  const id = createId();
  let filePath = `${temporaryDirectory}/${id}`;
  try {
    await fileStore.createDirectory(temporaryDirectory);
    await source.saveToPath(filePath);
    const audioInfo = await probeAudioFile(fileStore, filePath);
    if (!audioInfo) {
      throw new UserFacingError("This isn't an audio file, or it is damaged.");
    }

    const audioPath = `${audioDirectory}/${id}.${audioInfo.extension}`;
    await fileStore.moveFile(filePath, audioPath);
    filePath = audioPath;
    return await insertRow({
      id,
      title: deriveTitleFromFileName(source.name),
      filePath,
      durationSec: audioInfo.durationSec,
      sizeBytes: await fileStore.getSizeBytes(filePath),
      isPlayable: isPlayableOn(platform, audioInfo),
    });
  } catch (error) {
    await fileStore.deleteFile(filePath);
    throw error;
  }
}
