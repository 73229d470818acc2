import {
  CouldNotDetermineFileTypeError,
  FieldDecodingError,
  type IFormat,
  parseFromTokenizer,
  UnexpectedFileContentError,
  UnsupportedFileTypeError,
} from 'music-metadata';
import { EndOfStreamError } from 'strtok3';

import { type FileReader, type FileStore, runWithOpenFile } from '@/platform/file-store';

import { getFileExtension } from './file-extension';
import { createFileTokenizer } from './file-tokenizer';
import { findFirstMp3Frame } from './mp3-frames';

export interface AudioFileInfo {
  /** Without a dot. Store the file under it, because iOS selects its parser by extension. */
  extension: string;
  codec: string;
  /** 0 when the file does not reveal its duration. */
  durationSec: number;
}

/** Android's player searches this far for the first frame of an MP3 file. */
const MAX_MP3_PREFIX_BYTES = 32 * 1024;

const INVALID_CONTENT_ERRORS = [
  CouldNotDetermineFileTypeError,
  EndOfStreamError,
  FieldDecodingError,
  // A parser that trusts a damaged length field reads past its buffer.
  RangeError,
  UnexpectedFileContentError,
  UnsupportedFileTypeError,
];

const EXTENSIONS_BY_CONTAINER_PREFIX = {
  ADTS: 'aac',
  AIFF: 'aiff',
  AMR: 'amr',
  ASF: 'wma',
  AVI: 'avi',
  CAF: 'caf',
  DSDIFF: 'dff',
  DSF: 'dsf',
  EBML: 'webm',
  FLAC: 'flac',
  "Monkey's Audio": 'ape',
  MPEG: 'mp3',
  Musepack: 'mpc',
  Ogg: 'ogg',
  WAVE: 'wav',
  WavPack: 'wv',
  '3g': '3gp',
  qt: 'mov',
};

function getExtension(container: string): string {
  const entry = Object.entries(EXTENSIONS_BY_CONTAINER_PREFIX).find(([prefix]) =>
    container.startsWith(prefix),
  );
  // music-metadata names an MP4 container by its brands, of which there are hundreds.
  return entry?.[1] ?? 'm4a';
}

async function readFormat(reader: FileReader): Promise<IFormat | null> {
  try {
    const { format } = await parseFromTokenizer(createFileTokenizer(reader), {
      duration: true,
      estimateCbrDuration: true,
      skipCovers: true,
      skipPostHeaders: true,
    });
    return format;
  } catch (error) {
    if (INVALID_CONTENT_ERRORS.some((errorClass) => error instanceof errorClass)) {
      return null;
    }
    throw error;
  }
}

/** MP3 has no container, so a file that was cut from a stream can start with any bytes. */
async function readMp3FormatAfterPrefix(reader: FileReader): Promise<IFormat | null> {
  const prefixBytes = findFirstMp3Frame(await reader.readRange(0, MAX_MP3_PREFIX_BYTES));
  if (prefixBytes < 0) {
    return null;
  }
  return readFormat({
    ...reader,
    sizeBytes: reader.sizeBytes - prefixBytes,
    readRange: (offsetBytes, lengthBytes) =>
      reader.readRange(prefixBytes + offsetBytes, lengthBytes),
  });
}

/**
 * Identifies the file at `path` from its bytes. Returns null when it contains no audio.
 * `displayName` only tells an MP3 file from an archive that contains one.
 */
export async function probeAudioFile(
  fileStore: FileStore,
  path: string,
  displayName = path,
): Promise<AudioFileInfo | null> {
  let format = await runWithOpenFile(fileStore.openReader(path), readFormat);
  if (!format?.hasAudio && getFileExtension(displayName).toLowerCase() === 'mp3') {
    format = await runWithOpenFile(fileStore.openReader(path), readMp3FormatAfterPrefix);
  }
  if (!format?.hasAudio || format.container === undefined) {
    return null;
  }
  return {
    extension: getExtension(format.container),
    // A WAV file whose recorder lost power declares no chunks, but the server can decode it.
    codec: format.codec ?? 'unknown',
    durationSec: format.duration ?? 0,
  };
}
