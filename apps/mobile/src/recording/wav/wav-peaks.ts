import { createFileTokenizer } from '@/files/file-tokenizer';
import { createDataView } from '@/platform/bytes';
import type { FileReader } from '@/platform/file-store';

import { scaleToPeaks } from '../amplitude-log';

const RIFF_HEADER_SIZE_BYTES = 12;
const CHUNK_HEADER_SIZE_BYTES = 8;
/** Ends the search in a damaged file, whose zeros would read as millions of empty chunks. */
const MAX_CHUNK_COUNT = 64;
const EXTENSIBLE_FORMAT_SIZE_BYTES = 40;
const FORMAT_TAGS = { integer: 1, float: 3, extensible: 0xfffe };

/** About one for each bar that a phone's screen shows. */
const PEAK_COUNT = 150;
const MAX_WINDOW_SIZE_BYTES = 48 * 1024;
const MAX_SAMPLES_PER_WINDOW = 500;

interface SampleFormat {
  /** The size of one sample of every channel. */
  frameSizeBytes: number;
  /** Returns the first channel of the frame at `offset`, from -1 to 1. */
  readSample: (view: DataView, offset: number) => number;
}

async function findChunk(reader: FileReader, chunkId: string) {
  let headerOffset = RIFF_HEADER_SIZE_BYTES;
  for (let chunkIndex = 0; chunkIndex < MAX_CHUNK_COUNT; chunkIndex += 1) {
    const offset = headerOffset + CHUNK_HEADER_SIZE_BYTES;
    if (offset > reader.sizeBytes) {
      break;
    }
    const header = await reader.readRange(headerOffset, CHUNK_HEADER_SIZE_BYTES);
    const sizeBytes = createDataView(header).getUint32(4, true);
    if (String.fromCharCode(...header.subarray(0, 4)) === chunkId) {
      // A recorder that lost power leaves the size at 0 or at its maximum.
      return { offset, sizeBytes: Math.min(sizeBytes || Infinity, reader.sizeBytes - offset) };
    }
    headerOffset = offset + sizeBytes + (sizeBytes % 2);
  }
  return null;
}

/** Returns null for a compressed format. */
function parseSampleFormat(chunk: DataView): SampleFormat | null {
  const isExtensible = chunk.getUint16(0, true) === FORMAT_TAGS.extensible;
  const formatTag = chunk.getUint16(isExtensible ? 24 : 0, true);
  const frameSizeBytes = chunk.getUint16(12, true);
  const sampleSizeBytes = Math.ceil(chunk.getUint16(14, true) / 8);
  if (formatTag === FORMAT_TAGS.float && sampleSizeBytes === 4) {
    return { frameSizeBytes, readSample: (view, offset) => view.getFloat32(offset, true) || 0 };
  }
  if (formatTag !== FORMAT_TAGS.integer) {
    return null;
  }
  if (sampleSizeBytes === 1) {
    return { frameSizeBytes, readSample: (view, offset) => view.getUint8(offset) / 2 ** 7 - 1 };
  }
  // The two most significant bytes are precise enough for a waveform.
  return {
    frameSizeBytes,
    readSample: (view, offset) => view.getInt16(offset + sampleSizeBytes - 2, true) / 2 ** 15,
  };
}

function getPeakAmplitude(
  window: Uint8Array,
  { frameSizeBytes, readSample }: SampleFormat,
): number {
  const view = createDataView(window);
  const strideBytes =
    frameSizeBytes * Math.ceil(window.length / frameSizeBytes / MAX_SAMPLES_PER_WINDOW);
  let amplitude = 0;
  for (let offset = 0; offset + frameSizeBytes <= window.length; offset += strideBytes) {
    amplitude = Math.max(amplitude, Math.abs(readSample(view, offset)));
  }
  return Math.min(1, amplitude);
}

/**
 * Estimates the waveform of a WAV file from evenly spaced windows, in a time that does not depend
 * on its size. Returns null unless the file holds uncompressed audio.
 */
export async function estimateWavPeaks(reader: FileReader): Promise<number[] | null> {
  const formatChunk = await findChunk(reader, 'fmt ');
  const dataChunk = await findChunk(reader, 'data');
  if (!formatChunk || !dataChunk) {
    return null;
  }
  const formatBytes = await reader.readRange(formatChunk.offset, EXTENSIBLE_FORMAT_SIZE_BYTES);
  const format = parseSampleFormat(createDataView(formatBytes));
  if (!format?.frameSizeBytes) {
    return null;
  }

  const { frameSizeBytes } = format;
  const intervalBytes =
    frameSizeBytes * Math.floor(dataChunk.sizeBytes / frameSizeBytes / PEAK_COUNT);
  const window = new Uint8Array(Math.min(intervalBytes, MAX_WINDOW_SIZE_BYTES));
  // The tokenizer reads ahead, so the adjacent windows of a short file take few reads.
  const tokenizer = createFileTokenizer(reader);
  const amplitudes: number[] = [];
  for (let peakIndex = 0; peakIndex < PEAK_COUNT; peakIndex += 1) {
    await tokenizer.readBuffer(window, { position: dataChunk.offset + peakIndex * intervalBytes });
    amplitudes.push(getPeakAmplitude(window, format));
  }
  return scaleToPeaks(amplitudes);
}
