/**
 * A live capture writes two files. The AAC file becomes the recording, but it is unreadable if the
 * app is killed. The journal, which holds the streamed PCM, is readable at any moment.
 */
import { LIVE_SAMPLE_RATE_HZ } from '@earmark/contract/limits';
import { LIVE_BYTES_PER_SAMPLE } from '@earmark/contract/live';

import { probeAudioFile } from '@/files/probe-audio-file';
import {
  type FileReader,
  type FileStore,
  type FileWriter,
  runWithOpenFile,
} from '@/platform/file-store';
import { AAC_FILE_STEM } from '@/platform/pcm-recorder';
import { MIN_FREE_SPACE_BYTES } from '@/recording/capture-limits';

const BYTES_PER_SEC = LIVE_SAMPLE_RATE_HZ * LIVE_BYTES_PER_SAMPLE;
const WAV_HEADER_SIZE_BYTES = 44;
const COPY_CHUNK_SIZE_BYTES = 1024 ** 2;
/** An AAC file that is shorter than the journal by more than this has lost audio. */
const MAX_DURATION_DIFFERENCE_SEC = 5;

export function getJournalPath(captureDirectory: string): string {
  return `${captureDirectory}/journal.pcm`;
}

export function createWavHeader(dataSizeBytes: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_SIZE_BYTES);
  const view = new DataView(header.buffer);
  const encoder = new TextEncoder();
  header.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, WAV_HEADER_SIZE_BYTES - 8 + dataSizeBytes, true);
  header.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // format chunk size
  view.setUint16(20, 1, true); // integer PCM
  view.setUint16(22, 1, true); // channel count
  view.setUint32(24, LIVE_SAMPLE_RATE_HZ, true);
  view.setUint32(28, BYTES_PER_SEC, true);
  view.setUint16(32, LIVE_BYTES_PER_SAMPLE, true);
  view.setUint16(34, LIVE_BYTES_PER_SAMPLE * 8, true);
  header.set(encoder.encode('data'), 36);
  view.setUint32(40, dataSizeBytes, true);
  return header;
}

async function writeWav(journal: FileReader, output: FileWriter): Promise<void> {
  const sizeBytes = journal.sizeBytes - (journal.sizeBytes % LIVE_BYTES_PER_SAMPLE);
  await output.appendBytes(createWavHeader(sizeBytes));
  for (let offsetBytes = 0; offsetBytes < sizeBytes; offsetBytes += COPY_CHUNK_SIZE_BYTES) {
    const lengthBytes = Math.min(COPY_CHUNK_SIZE_BYTES, sizeBytes - offsetBytes);
    await output.appendBytes(await journal.readRange(offsetBytes, lengthBytes));
  }
}

/**
 * Writes the capture in `captureDirectory` to `outputPath`: the AAC file if it is complete, and
 * otherwise the journal as WAV. Returns the duration in seconds, or 0 if nothing was captured.
 * The journal stays in place, so this can be repeated if the output is lost.
 */
export async function finishLiveAudio(
  fileStore: FileStore,
  captureDirectory: string,
  outputPath: string,
): Promise<number> {
  const aacPath = `${captureDirectory}/${AAC_FILE_STEM}.m4a`;
  const journalPath = getJournalPath(captureDirectory);
  const journalSizeBytes = await fileStore.getSizeBytes(journalPath);
  const journalDurationSec = journalSizeBytes / BYTES_PER_SEC;
  const aacFile = (await fileStore.hasFile(aacPath))
    ? await probeAudioFile(fileStore, aacPath)
    : null;

  if (
    aacFile &&
    aacFile.durationSec > Math.max(0, journalDurationSec - MAX_DURATION_DIFFERENCE_SEC)
  ) {
    await fileStore.moveFile(aacPath, outputPath);
    return aacFile.durationSec;
  }
  if (journalSizeBytes === 0) {
    return 0;
  }
  // Filling the disk would stop a capture that is running meanwhile.
  if ((await fileStore.getFreeSpaceBytes()) < journalSizeBytes + MIN_FREE_SPACE_BYTES) {
    throw new Error(
      `Too little free space to copy the ${journalSizeBytes} bytes of "${journalPath}"`,
    );
  }
  await runWithOpenFile(fileStore.openReader(journalPath), (journal) =>
    runWithOpenFile(fileStore.openWriter(outputPath), (output) => writeWav(journal, output)),
  );
  return journalDurationSec;
}
