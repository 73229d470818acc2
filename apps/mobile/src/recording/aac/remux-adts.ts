import {
  type FileReader,
  type FileStore,
  type FileWriter,
  runWithOpenFile,
} from '@/platform/file-store';

import { type AdtsIndex, visitFrames } from './adts-frames';
import { buildM4aHeader } from './m4a-header';

const VERIFIED_BYTES_PER_BLOCK = 256;
/** Comparing a five-hour header (3 MB) at once would block rendering. */
const HEADER_RANGE_SIZE_BYTES = 64 * 1024;

interface ByteRange {
  offset: number;
  bytes: Uint8Array;
}

interface ExpectedFile {
  sizeBytes: number;
  /** The whole header and the end of each audio block. */
  ranges: ByteRange[];
}

async function writeM4a(
  reader: FileReader,
  index: AdtsIndex,
  writer: FileWriter,
): Promise<ExpectedFile> {
  const header = buildM4aHeader(index);
  await writer.appendBytes(header);
  const ranges: ByteRange[] = [];
  for (let offset = 0; offset < header.length; offset += HEADER_RANGE_SIZE_BYTES) {
    ranges.push({ offset, bytes: header.subarray(offset, offset + HEADER_RANGE_SIZE_BYTES) });
  }
  let sizeBytes = header.length;
  let payloadLength = 0;

  await visitFrames(reader, index.format, {
    // Packs the payloads at the start of their own block, over bytes that are already parsed.
    onFrame(block, startOffset, endOffset) {
      block.copyWithin(payloadLength, startOffset, endOffset);
      payloadLength += endOffset - startOffset;
    },
    async onBlockEnd(block) {
      const payload = block.subarray(0, payloadLength);
      await writer.appendBytes(payload);
      sizeBytes += payloadLength;
      payloadLength = 0;
      const lastBytes = payload.slice(-VERIFIED_BYTES_PER_BLOCK);
      ranges.push({ offset: sizeBytes - lastBytes.length, bytes: lastBytes });
    },
  });
  return { sizeBytes, ranges };
}

async function verifyM4a(reader: FileReader, expectedFile: ExpectedFile): Promise<void> {
  if (reader.sizeBytes !== expectedFile.sizeBytes) {
    throw new Error(`M4A size is ${reader.sizeBytes} bytes, expected ${expectedFile.sizeBytes}`);
  }
  for (const { offset, bytes } of expectedFile.ranges) {
    const actualBytes = await reader.readRange(offset, bytes.length);
    if (!bytes.every((byte, index) => byte === actualBytes[index])) {
      throw new Error(`M4A differs from the ${bytes.length} bytes written at offset ${offset}`);
    }
  }
}

/** Copies the indexed frames into an M4A file without re-encoding, and verifies it by reading back. */
export async function remuxAdts(
  fileStore: FileStore,
  adtsPath: string,
  index: AdtsIndex,
  m4aPath: string,
): Promise<void> {
  const expectedFile = await runWithOpenFile(fileStore.openReader(adtsPath), (reader) =>
    runWithOpenFile(fileStore.openWriter(m4aPath), (writer) => writeM4a(reader, index, writer)),
  );
  await runWithOpenFile(fileStore.openReader(m4aPath), (reader) => verifyM4a(reader, expectedFile));
}
