import { createDataView } from '@/platform/bytes';
import type { FileReader } from '@/platform/file-store';

// ADTS (ISO/IEC 13818-7) is a sequence of AAC frames, each behind a header that states its length.

export const SAMPLES_PER_FRAME = 1024;
export const MAX_FRAME_SIZE_BYTES = 8191;

const HEADER_SIZE_BYTES = 7;
const CRC_SIZE_BYTES = 2;
const BLOCK_SIZE_BYTES = 256 * 1024;
const INITIAL_INDEX_CAPACITY = 1024;
const SAMPLE_RATES_HZ = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000,
];

export interface AdtsFormat {
  /** The first 28 header bits, which are the same in every frame of a stream. */
  fixedHeaderBits: number;
  headerSizeBytes: number;
  objectType: number;
  sampleRateIndex: number;
  sampleRateHz: number;
  channelCount: number;
}

export interface AdtsIndex {
  format: AdtsFormat;
  /** The size in bytes of each complete frame, without its header. */
  payloadSizes: Uint16Array;
}

interface BlockVisitor {
  /** Receives the range of one frame's payload in `block`. */
  onFrame(block: Uint8Array, startOffset: number, endOffset: number): void;
  onBlockEnd?(block: Uint8Array): Promise<void>;
}

function parseFormat(header: Uint8Array): AdtsFormat | null {
  if (header.length < HEADER_SIZE_BYTES) {
    return null;
  }
  const headerWord = createDataView(header).getUint32(0);
  const hasSyncWord = headerWord >>> 20 === 0xfff;
  const layer = (headerWord >>> 17) & 0b11;
  const hasCrc = ((headerWord >>> 16) & 1) === 0;
  const sampleRateIndex = (headerWord >>> 10) & 0b1111;
  const sampleRateHz = SAMPLE_RATES_HZ[sampleRateIndex];
  if (!hasSyncWord || layer !== 0 || sampleRateHz === undefined) {
    return null;
  }
  return {
    fixedHeaderBits: headerWord >>> 4,
    headerSizeBytes: HEADER_SIZE_BYTES + (hasCrc ? CRC_SIZE_BYTES : 0),
    objectType: ((headerWord >>> 14) & 0b11) + 1,
    sampleRateIndex,
    sampleRateHz,
    channelCount: (headerWord >>> 6) & 0b111,
  };
}

/** Returns the offset of the first frame that `block` does not hold completely. */
function visitBlockFrames(block: Uint8Array, format: AdtsFormat, visitor: BlockVisitor): number {
  const { fixedHeaderBits, headerSizeBytes } = format;
  const view = createDataView(block);
  let offset = 0;
  while (offset + headerSizeBytes <= block.length) {
    const frameSizeBytes = (view.getUint32(offset + 3) >>> 13) & MAX_FRAME_SIZE_BYTES;
    const isFrameStart =
      view.getUint32(offset) >>> 4 === fixedHeaderBits && frameSizeBytes > headerSizeBytes;
    if (!isFrameStart) {
      offset += 1;
    } else if (offset + frameSizeBytes <= block.length) {
      visitor.onFrame(block, offset + headerSizeBytes, offset + frameSizeBytes);
      offset += frameSizeBytes;
    } else {
      break;
    }
  }
  return offset;
}

/** Reads the file block by block. Skips damaged bytes and a truncated last frame. */
export async function visitFrames(
  reader: FileReader,
  format: AdtsFormat,
  visitor: BlockVisitor,
): Promise<void> {
  let fileOffset = 0;
  let block: Uint8Array;
  do {
    block = await reader.readRange(fileOffset, BLOCK_SIZE_BYTES);
    fileOffset += visitBlockFrames(block, format, visitor);
    await visitor.onBlockEnd?.(block);
  } while (block.length === BLOCK_SIZE_BYTES);
}

/** Returns null if the file does not start with an ADTS header or has no complete frame. */
export async function indexAdtsFrames(reader: FileReader): Promise<AdtsIndex | null> {
  const format = parseFormat(await reader.readRange(0, HEADER_SIZE_BYTES));
  if (!format) {
    return null;
  }
  let payloadSizes = new Uint16Array(INITIAL_INDEX_CAPACITY);
  let frameCount = 0;
  await visitFrames(reader, format, {
    onFrame(_block, startOffset, endOffset) {
      if (frameCount === payloadSizes.length) {
        const largerArray = new Uint16Array(2 * frameCount);
        largerArray.set(payloadSizes);
        payloadSizes = largerArray;
      }
      payloadSizes[frameCount] = endOffset - startOffset;
      frameCount += 1;
    },
  });
  return frameCount > 0 ? { format, payloadSizes: payloadSizes.subarray(0, frameCount) } : null;
}

export function getAdtsDurationSec({ format, payloadSizes }: AdtsIndex): number {
  return (payloadSizes.length * SAMPLES_PER_FRAME) / format.sampleRateHz;
}
