import { concatenateSamples, convertMsToSampleCount, decodePcm, PCM_BYTES_PER_SAMPLE } from './pcm';
import { getDurationMs, type TimeRange } from './time-range';
import { openUnlinkedFile } from './unlinked-file';

/** Decoded audio on disk, which gives random access to a long recording in constant memory. */
export interface PcmFile {
  appendBytes(bytes: Buffer): Promise<void>;
  /** Returns the samples of `ranges`, concatenated. Time past the end of the file reads as silence. */
  readRanges(ranges: TimeRange[]): Promise<Float32Array>;
  close(): Promise<void>;
}

function convertMsToByteCount(durationMs: number): number {
  return convertMsToSampleCount(durationMs) * PCM_BYTES_PER_SAMPLE;
}

export async function createTemporaryPcmFile(): Promise<PcmFile> {
  const fileHandle = await openUnlinkedFile();

  async function readRange(range: TimeRange): Promise<Float32Array> {
    const bytes = Buffer.alloc(convertMsToByteCount(getDurationMs(range)));
    await fileHandle.read(bytes, 0, bytes.length, convertMsToByteCount(range.startMs));
    return decodePcm(bytes);
  }

  return {
    appendBytes: (bytes) => fileHandle.appendFile(bytes),
    readRanges: async (ranges) => concatenateSamples(await Promise.all(ranges.map(readRange))),
    close: () => fileHandle.close(),
  };
}
