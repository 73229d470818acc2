import type { Library } from '@/storage/library';
import { getRecording } from '@/storage/recording-rows';
import { type CaptureSource, captureSources } from '@/storage/schema/capture-sources';
import type { Recording } from '@/storage/schema/recordings';

import {
  deleteCaptureSources,
  deleteOrphanedCapture,
  retryRemux,
  saveCapture,
} from './capture-storage';

/**
 * expo-file-system has no fsync, so a power loss can truncate a file that was already verified.
 * Its sources are kept until the system has flushed it, which takes about 30 s.
 */
export const SOURCE_RETENTION_MS = 60_000;

interface RecoveryOptions {
  library: Library;
  isCaptureRunning: (recordingId: string) => boolean;
  now: Date;
}

interface RecoveryResult {
  recoveredRecordings: Recording[];
  /** Interrupted captures that could not be saved. Their sources stay for the next attempt. */
  unsavedRecordings: Recording[];
}

async function finishSavedCapture(
  { library, now }: RecoveryOptions,
  recording: Recording,
  { replacedAt }: CaptureSource,
): Promise<void> {
  if (replacedAt === null) {
    await retryRemux(library, recording);
  } else if ((await library.fileStore.getSizeBytes(recording.filePath)) !== recording.sizeBytes) {
    await saveCapture(library, recording);
  } else if (now.getTime() - replacedAt.getTime() >= SOURCE_RETENTION_MS) {
    await deleteCaptureSources(library, recording.id);
  }
}

/** Takes the next step for each capture that has source files. One failure does not stop the rest. */
export async function recoverCaptures(options: RecoveryOptions): Promise<RecoveryResult> {
  const { library, isCaptureRunning } = options;
  const result: RecoveryResult = { recoveredRecordings: [], unsavedRecordings: [] };
  const sources = await library.database.select().from(captureSources);

  for (const source of sources.filter(({ recordingId }) => !isCaptureRunning(recordingId))) {
    const recording = await getRecording(library.database, source.recordingId);
    try {
      if (!recording) {
        await deleteOrphanedCapture(library, source.recordingId);
      } else if (recording.isCapturing) {
        const savedRecording = await saveCapture(library, recording);
        if (savedRecording) {
          result.recoveredRecordings.push(savedRecording);
        }
      } else {
        await finishSavedCapture(options, recording, source);
      }
    } catch (error) {
      console.warn(`Recovering the capture of recording ${source.recordingId} failed`, error);
      if (recording?.isCapturing) {
        result.unsavedRecordings.push(recording);
      }
    }
  }
  return result;
}
