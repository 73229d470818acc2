import { and, eq, notInArray, type SQL } from 'drizzle-orm';

import { getFolder } from '@/files/folder-rows';
import { convertLiveCapture } from '@/live/live-audio-files';
import type { Library } from '@/storage/library';
import { insertRecording, type NewRecording } from '@/storage/recording-rows';
import { captureSources } from '@/storage/schema/capture-sources';
import { type Recording, recordings } from '@/storage/schema/recordings';
import {
  isTranscriptionPending,
  PENDING_TRANSCRIPT_STATUSES,
} from '@/transcript/request-transcription';

import { type CapturedAudio, convertAdtsFile } from './convert-capture';

type NewCapture = Pick<NewRecording, 'id' | 'source' | 'folderId' | 'language' | 'filePath'>;

function getFileStem(library: Library, recordingId: string): string {
  return `${library.audioDirectory}/${recordingId}`;
}

function getAdtsPath(library: Library, recordingId: string): string {
  return `${getFileStem(library, recordingId)}.aac`;
}

export function getCaptureDirectory(library: Library, recordingId: string): string {
  return `${getFileStem(library, recordingId)}-capture`;
}

/** Writes the rows through which recovery finds a capture. `filePath` is where it is being written. */
export function registerCapture(library: Library, capture: NewCapture): Promise<Recording> {
  return library.database.transaction(async (transaction) => {
    const folder = capture.folderId ? await getFolder(transaction, capture.folderId) : null;
    const recording = await insertRecording(transaction, {
      ...capture,
      folderId: folder?.id,
      durationSec: 0,
      sizeBytes: 0,
      isCapturing: true,
      createdAt: new Date(),
    });
    await transaction.insert(captureSources).values({ recordingId: recording.id });
    return recording;
  });
}

export async function deleteCaptureSourceFiles(
  library: Library,
  recordingId: string,
): Promise<void> {
  await library.fileStore.deleteFile(getAdtsPath(library, recordingId));
  await library.fileStore.deleteDirectory(getCaptureDirectory(library, recordingId));
}

export async function deleteCaptureSources(library: Library, recordingId: string): Promise<void> {
  await deleteCaptureSourceFiles(library, recordingId);
  await library.database.delete(captureSources).where(eq(captureSources.recordingId, recordingId));
}

/** Deletes what the capture of a deleted recording left behind, a partial conversion included. */
export async function deleteOrphanedCapture(library: Library, recordingId: string): Promise<void> {
  await library.fileStore.deleteFile(`${getFileStem(library, recordingId)}.m4a`);
  await library.fileStore.deleteFile(`${getFileStem(library, recordingId)}.wav`);
  await deleteCaptureSources(library, recordingId);
}

/** Points the recording at `audio`. Returns null if its row is gone or fails `condition`. */
async function commitAudio(
  library: Library,
  recordingId: string,
  { path, durationSec }: CapturedAudio,
  condition?: SQL,
): Promise<Recording | null> {
  const sizeBytes = await library.fileStore.getSizeBytes(path);
  const replacedAt = path === getAdtsPath(library, recordingId) ? null : new Date();
  return library.database.transaction(async (transaction) => {
    const [recording] = await transaction
      .update(recordings)
      .set({ filePath: path, durationSec, sizeBytes, isCapturing: false })
      .where(and(eq(recordings.id, recordingId), condition))
      .returning();
    if (!recording) {
      return null;
    }
    await transaction
      .update(captureSources)
      .set({ replacedAt })
      .where(eq(captureSources.recordingId, recordingId));
    return recording;
  });
}

async function convertSources(
  library: Library,
  recording: Recording,
): Promise<CapturedAudio | null> {
  const { fileStore } = library;
  const fileStem = getFileStem(library, recording.id);
  if (recording.source !== 'phone') {
    const captureDirectory = getCaptureDirectory(library, recording.id);
    return convertLiveCapture(fileStore, captureDirectory, fileStem);
  }
  // expo-audio writes to a directory of its own, outside the account's.
  const adtsPath = getAdtsPath(library, recording.id);
  if (recording.isCapturing && (await fileStore.hasFile(recording.filePath))) {
    await fileStore.moveFile(recording.filePath, adtsPath);
  }
  return convertAdtsFile(fileStore, adtsPath, fileStem);
}

/**
 * Makes a capture's sources into the recording's file, and leaves them for recovery to delete. It
 * can be repeated after an interruption at any step. Returns null if the sources hold no audio.
 */
export async function saveCapture(
  library: Library,
  recording: Recording,
): Promise<Recording | null> {
  const audio = await convertSources(library, recording);
  if (audio) {
    return commitAudio(library, recording.id, audio);
  }
  if (recording.isCapturing) {
    await library.database.delete(recordings).where(eq(recordings.id, recording.id));
  }
  await deleteCaptureSources(library, recording.id);
  return null;
}

/** Remuxes a recording that was saved as ADTS, unless it is being uploaded or space is still short. */
export async function retryRemux(library: Library, recording: Recording): Promise<void> {
  if (isTranscriptionPending(recording)) {
    return;
  }
  const fileStem = getFileStem(library, recording.id);
  const audio = await convertAdtsFile(library.fileStore, recording.filePath, fileStem);
  if (!audio || audio.path === recording.filePath) {
    return;
  }
  const isNotUploading = notInArray(recordings.transcriptStatus, PENDING_TRANSCRIPT_STATUSES);
  if (!(await commitAudio(library, recording.id, audio, isNotUploading))) {
    await library.fileStore.deleteFile(audio.path);
  }
}
