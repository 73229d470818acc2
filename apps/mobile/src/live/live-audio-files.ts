/**
 * A live capture writes two files. The AAC file becomes the recording, but it is unreadable if the
 * app is killed. The journal, which holds the streamed PCM, is readable at any moment.
 */
import { LIVE_SAMPLE_RATE_HZ } from '@earmark/contract/limits';
import { LIVE_BYTES_PER_SAMPLE } from '@earmark/contract/live';

import { assertFreeSpace } from '@/files/free-space';
import { probeAudioFile } from '@/files/probe-audio-file';
import {
  type FileReader,
  type FileStore,
  type FileWriter,
  runWithOpenFile,
} from '@/platform/file-store';
import { AAC_FILE_STEM } from '@/platform/pcm-recorder';
import type { CapturedAudio } from '@/recording/convert-capture';
import { createWavHeader } from '@/recording/wav/wav-header';

const BYTES_PER_SEC = LIVE_SAMPLE_RATE_HZ * LIVE_BYTES_PER_SAMPLE;
const COPY_CHUNK_SIZE_BYTES = 1024 ** 2;
/** An AAC file that is shorter than the journal by more than this has lost audio. */
const MAX_DURATION_DIFFERENCE_SEC = 5;

export function getJournalPath(captureDirectory: string): string {
  return `${captureDirectory}/journal.pcm`;
}

async function writeWav(journal: FileReader, output: FileWriter): Promise<void> {
  const sizeBytes = journal.sizeBytes - (journal.sizeBytes % LIVE_BYTES_PER_SAMPLE);
  await output.appendBytes(createWavHeader(sizeBytes));
  for (let offsetBytes = 0; offsetBytes < sizeBytes; offsetBytes += COPY_CHUNK_SIZE_BYTES) {
    const lengthBytes = Math.min(COPY_CHUNK_SIZE_BYTES, sizeBytes - offsetBytes);
    await output.appendBytes(await journal.readRange(offsetBytes, lengthBytes));
  }
}

/** A failure leaves no file at `wavPath`. */
async function convertJournal(fileStore: FileStore, journalPath: string, wavPath: string) {
  const sizeBytes = await fileStore.getSizeBytes(journalPath);
  // The partial output of an interrupted conversion must not count as used space.
  await fileStore.deleteFile(wavPath);
  // Filling the disk would stop a capture that is running meanwhile.
  await assertFreeSpace(fileStore, sizeBytes);
  try {
    await runWithOpenFile(fileStore.openReader(journalPath), (journal) =>
      runWithOpenFile(fileStore.openWriter(wavPath), (output) => writeWav(journal, output)),
    );
  } catch (error) {
    await fileStore.deleteFile(wavPath);
    throw error;
  }
}

/**
 * Writes the capture in `captureDirectory` to `outputStem` plus an extension: the AAC file if it is
 * complete, and otherwise the journal as WAV. Returns null if nothing was captured. The journal
 * stays in place, so this can be repeated if the output is lost.
 */
export async function convertLiveCapture(
  fileStore: FileStore,
  captureDirectory: string,
  outputStem: string,
): Promise<CapturedAudio | null> {
  const aacPath = `${captureDirectory}/${AAC_FILE_STEM}.m4a`;
  const journalPath = getJournalPath(captureDirectory);
  const m4aPath = `${outputStem}.m4a`;
  const wavPath = `${outputStem}.wav`;
  const journalDurationSec = (await fileStore.getSizeBytes(journalPath)) / BYTES_PER_SEC;
  const minAacDurationSec = Math.max(0, journalDurationSec - MAX_DURATION_DIFFERENCE_SEC);
  const aacFile = (await fileStore.hasFile(aacPath))
    ? await probeAudioFile(fileStore, aacPath)
    : null;

  if (aacFile && aacFile.durationSec > minAacDurationSec) {
    await fileStore.moveFile(aacPath, m4aPath);
    return { path: m4aPath, durationSec: aacFile.durationSec };
  }
  if (journalDurationSec === 0) {
    return null;
  }
  await convertJournal(fileStore, journalPath, wavPath);
  // An earlier attempt can have moved the AAC file there, and no row would refer to it.
  await fileStore.deleteFile(m4aPath);
  return { path: wavPath, durationSec: journalDurationSec };
}
