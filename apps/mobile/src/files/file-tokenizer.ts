import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  type INormalizedReadChunkOptions,
  type IRandomAccessTokenizer,
  ReadAheadTokenizer,
} from 'strtok3';

import type { FileReader } from '@/platform/file-store';

const MAX_READ_AHEAD_BYTES = 256 * 1024;

class FileReaderTokenizer extends AbstractRandomAccessTokenizer {
  readonly fileInfo: { size: number };
  private readonly reader: FileReader;

  constructor(reader: FileReader) {
    super();
    this.reader = reader;
    this.fileInfo = { size: reader.sizeBytes };
  }

  protected async readAt(
    target: Uint8Array,
    { position, length, mayBeLess }: INormalizedReadChunkOptions,
  ) {
    const bytes = await this.reader.readRange(position, length);
    if (bytes.length < length && !mayBeLess) {
      throw new EndOfStreamError();
    }
    target.set(bytes);
    return bytes.length;
  }
}

/** Adapts `reader` to the input interface of music-metadata. The caller closes `reader`. */
export function createFileTokenizer(reader: FileReader): IRandomAccessTokenizer {
  return new ReadAheadTokenizer(new FileReaderTokenizer(reader), {
    maxWindowSize: MAX_READ_AHEAD_BYTES,
  });
}
