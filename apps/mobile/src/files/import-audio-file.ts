import type { PickedDocument } from '@/platform/document-picker';
import { type FileStore, runWithOpenFile } from '@/platform/file-store';
import { logFailure } from '@/platform/log-failure';
import { UserFacingError } from '@/platform/user-facing-error';
import { convertAdtsFile } from '@/recording/convert-capture';
import { estimateWavPeaks } from '@/recording/wav/wav-peaks';
import { createId } from '@/storage/create-id';
import type { Library } from '@/storage/library';
import { type NewRecording, saveWaveform } from '@/storage/recording-rows';
import type { Recording } from '@/storage/schema/recordings';

import { deriveTitleFromFileName } from './file-title';
import { assertFreeSpace } from './free-space';
import { isPlayableOn } from './playable-formats';
import { type AudioFileInfo, probeAudioFile } from './probe-audio-file';

const MAX_REMUX_DIFFERENCE_SEC = 0.5;

type AudioFile = AudioFileInfo & { path: string };

type AudioFileFields = Pick<
  NewRecording,
  'id' | 'title' | 'filePath' | 'durationSec' | 'sizeBytes' | 'isPlayable'
>;

/** Android cannot seek in ADTS. Returns `audio` itself unless a remux keeps all of it. */
async function remuxIfAdts(fileStore: FileStore, audio: AudioFile): Promise<AudioFile> {
  if (audio.extension !== 'aac') {
    return audio;
  }
  const remuxedAudio = await convertAdtsFile(fileStore, audio.path, audio.path);
  if (!remuxedAudio?.path.endsWith('.m4a')) {
    return audio;
  }
  const isComplete =
    Math.abs(remuxedAudio.durationSec - audio.durationSec) <= MAX_REMUX_DIFFERENCE_SEC;
  return isComplete ? { ...audio, path: remuxedAudio.path, extension: 'm4a' } : audio;
}

/** Moves `source` into the audio directory once it is complete and known to be audio. */
async function storeAudioFile(
  { fileStore, audioDirectory, temporaryDirectory }: Library,
  source: PickedDocument,
  recordingId: string,
): Promise<AudioFile> {
  const stagingDirectory = `${temporaryDirectory}/${recordingId}`;
  const stagedPath = `${stagingDirectory}/audio`;
  try {
    await fileStore.createDirectory(stagingDirectory);
    await source.saveToPath(stagedPath);
    const audioInfo = await probeAudioFile(fileStore, stagedPath, source.name);
    if (!audioInfo) {
      throw new UserFacingError("This isn't an audio file, or it is damaged.");
    }
    const audio = await remuxIfAdts(fileStore, { ...audioInfo, path: stagedPath });
    const path = `${audioDirectory}/${recordingId}.${audio.extension}`;
    await fileStore.moveFile(audio.path, path);
    return { ...audio, path };
  } finally {
    await fileStore.deleteDirectory(stagingDirectory);
  }
}

/** A compressed format gets its waveform from the server, with its transcript. */
async function saveWavWaveform({ database, fileStore }: Library, { id, filePath }: Recording) {
  const peaks = await runWithOpenFile(fileStore.openReader(filePath), estimateWavPeaks);
  if (peaks) {
    await saveWaveform(database, id, peaks);
  }
}

/**
 * Stores `source` in the library and has `insertRow` add its recording. A failure leaves no file.
 * `platform` is a value of `Platform.OS`.
 */
export async function importAudioFile(
  library: Library,
  source: PickedDocument,
  platform: string,
  insertRow: (fields: AudioFileFields) => Promise<Recording>,
): Promise<Recording> {
  const { fileStore } = library;
  await assertFreeSpace(fileStore, source.sizeBytes);

  const id = createId();
  const audio = await storeAudioFile(library, source, id);
  const recording = await insertRow({
    id,
    title: deriveTitleFromFileName(source.name),
    filePath: audio.path,
    durationSec: audio.durationSec,
    sizeBytes: await fileStore.getSizeBytes(audio.path),
    isPlayable: isPlayableOn(platform, audio),
  }).catch(async (error: unknown) => {
    await fileStore.deleteFile(audio.path);
    throw error;
  });
  if (audio.extension === 'wav') {
    await logFailure('Estimating the waveform', saveWavWaveform(library, recording));
  }
  return recording;
}
