// Frame headers follow ISO/IEC 11172-3 (MPEG-1) and 13818-3 (MPEG-2), for Layer III only.

import { createDataView } from '@/platform/bytes';

const HEADER_SIZE_BYTES = 4;
const SYNC_AND_LAYER_MASK = 0xffe6;
const SYNC_AND_LAYER_3 = 0xffe2;
/** Arbitrary bytes often resemble one header, but almost never this many in sequence. */
const MIN_FRAME_COUNT = 4;

const MPEG_1_BIT_RATES_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG_2_BIT_RATES_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
/** Indexed by a header's version bits: MPEG-2.5, reserved, MPEG-2 and MPEG-1. */
const VERSIONS = [
  { sampleCount: 576, sampleRatesHz: [11_025, 12_000, 8000], bitRatesKbps: MPEG_2_BIT_RATES_KBPS },
  null,
  {
    sampleCount: 576,
    sampleRatesHz: [22_050, 24_000, 16_000],
    bitRatesKbps: MPEG_2_BIT_RATES_KBPS,
  },
  {
    sampleCount: 1152,
    sampleRatesHz: [44_100, 48_000, 32_000],
    bitRatesKbps: MPEG_1_BIT_RATES_KBPS,
  },
];

/** Returns null unless `header` is a valid frame header. */
function getFrameSizeBytes(header: number): number | null {
  const isLayer3 = ((header >>> 16) & SYNC_AND_LAYER_MASK) === SYNC_AND_LAYER_3;
  const version = VERSIONS[(header >>> 19) & 0b11];
  const bitRateKbps = version?.bitRatesKbps[(header >>> 12) & 0b1111];
  const sampleRateHz = version?.sampleRatesHz[(header >>> 10) & 0b11];
  if (!isLayer3 || !bitRateKbps || !sampleRateHz) {
    return null;
  }
  const paddingBytes = (header >>> 9) & 1;
  return Math.floor((version.sampleCount * bitRateKbps * 1000) / (8 * sampleRateHz)) + paddingBytes;
}

function hasFrameSequence(view: DataView, startOffset: number): boolean {
  let offset = startOffset;
  for (let frameIndex = 0; frameIndex < MIN_FRAME_COUNT; frameIndex += 1) {
    const hasHeader = offset + HEADER_SIZE_BYTES <= view.byteLength;
    const frameSizeBytes = hasHeader ? getFrameSizeBytes(view.getUint32(offset)) : null;
    if (frameSizeBytes === null) {
      return false;
    }
    offset += frameSizeBytes;
  }
  return true;
}

/** Returns the offset at which MP3 audio starts in `bytes`, or -1. */
export function findFirstMp3Frame(bytes: Uint8Array): number {
  const view = createDataView(bytes);
  return bytes.findIndex((byte, offset) => byte === 0xff && hasFrameSequence(view, offset));
}
