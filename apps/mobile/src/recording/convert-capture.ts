import { probeAudioFile } from '@/files/probe-audio-file';
import { type FileStore, runWithOpenFile } from '@/platform/file-store';

import { getAdtsDurationSec, indexAdtsFrames, MAX_FRAME_SIZE_BYTES } from './aac/adts-frames';
import { remuxAdts } from './aac/remux-adts';

/** Space that a remux leaves free, so that the database can still commit the recording. */
const RESERVED_SPACE_BYTES = 10e6;

export interface CapturedAudio {
  path: string;
  durationSec: number;
}

/** The system chooses the container on iOS, so audio that is not ADTS is kept as it was written. */
async function copyOtherContainer(
  fileStore: FileStore,
  sourcePath: string,
  outputStem: string,
): Promise<CapturedAudio> {
  const fileInfo = await probeAudioFile(fileStore, sourcePath);
  const path = fileInfo ? `${outputStem}.${fileInfo.extension}` : sourcePath;
  if (path !== sourcePath) {
    await fileStore.copyFile(sourcePath, path);
  }
  return { path, durationSec: fileInfo?.durationSec ?? 0 };
}

/**
 * Writes a seekable copy of `adtsPath` to `outputStem` plus an extension. Returns `adtsPath` itself
 * if the copy cannot be written, and null if no audio was captured. Never changes the source.
 */
export async function convertAdtsFile(
  fileStore: FileStore,
  adtsPath: string,
  outputStem: string,
): Promise<CapturedAudio | null> {
  const sizeBytes = await fileStore.getSizeBytes(adtsPath);
  if (sizeBytes === 0) {
    return null;
  }
  const index = await runWithOpenFile(fileStore.openReader(adtsPath), indexAdtsFrames);
  if (!index) {
    return sizeBytes > MAX_FRAME_SIZE_BYTES
      ? copyOtherContainer(fileStore, adtsPath, outputStem)
      : null;
  }

  const durationSec = getAdtsDurationSec(index);
  const m4aPath = `${outputStem}.m4a`;
  // The partial output of an interrupted remux must not count as used space.
  await fileStore.deleteFile(m4aPath);
  if ((await fileStore.getFreeSpaceBytes()) < sizeBytes + RESERVED_SPACE_BYTES) {
    return { path: adtsPath, durationSec };
  }
  try {
    await remuxAdts(fileStore, adtsPath, index, m4aPath);
    return { path: m4aPath, durationSec };
  } catch (error) {
    console.warn(`Remuxing "${adtsPath}" failed; the ADTS file stays in use`, error);
    await fileStore.deleteFile(m4aPath);
    return { path: adtsPath, durationSec };
  }
}
