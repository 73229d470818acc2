import { concatBytes } from '@/platform/bytes';

import { type AdtsFormat, type AdtsIndex, SAMPLES_PER_FRAME } from './adts-frames';
import {
  type Box,
  BOX_HEADER_SIZE_BYTES,
  buildBox,
  buildFullBox,
  encodeText,
  encodeUint16,
  encodeUint32,
  encodeUint32List,
  encodeZeros,
  getBoxSizeBytes,
} from './mp4-boxes';

// Box layouts follow ISO/IEC 14496-12, and descriptors ISO/IEC 14496-1.

const FRAMES_PER_CHUNK = 64;
const TRACK_ID = 1;
const TRACK_ENABLED_AND_IN_MOVIE_FLAGS = 0b11;
const SELF_CONTAINED_FLAG = 1;
const DATA_REFERENCE_INDEX = 1;
const SAMPLE_DESCRIPTION_INDEX = 1;
const NORMAL_RATE = 0x1_0000;
const FULL_VOLUME = 0x100;
const UNDETERMINED_LANGUAGE = 0x55c4;
const IDENTITY_MATRIX = [0x1_0000, 0, 0, 0, 0x1_0000, 0, 0, 0, 0x4000_0000];
const DESCRIPTOR_TAGS = { stream: 3, decoderConfig: 4, decoderSpecificInfo: 5, syncLayer: 6 };
const MPEG4_AUDIO_OBJECT_TYPE = 0x40;
const AUDIO_STREAM_TYPE = 0x15;
const MP4_SYNC_LAYER_PRESET = 2;

/** Builds a box that holds an entry count followed by `entries`. */
function buildTableBox(type: string, entries: number[][]): Box {
  return buildFullBox(type, encodeUint32(entries.length), encodeUint32List(entries.flat()));
}

function buildDescriptor(tag: number, ...fields: Uint8Array[]): Uint8Array {
  const content = concatBytes(...fields);
  return concatBytes(Uint8Array.of(tag, content.length), content);
}

function buildSampleDescription(format: AdtsFormat): Box {
  const { objectType, sampleRateIndex, sampleRateHz, channelCount } = format;
  const audioSpecificConfig = (objectType << 11) | (sampleRateIndex << 7) | (channelCount << 3);
  const streamDescriptor = buildDescriptor(
    DESCRIPTOR_TAGS.stream,
    encodeZeros(3), // Stream id, flags
    buildDescriptor(
      DESCRIPTOR_TAGS.decoderConfig,
      Uint8Array.of(MPEG4_AUDIO_OBJECT_TYPE, AUDIO_STREAM_TYPE),
      encodeZeros(11), // Buffer size, maximum and average bit rate: unspecified
      buildDescriptor(DESCRIPTOR_TAGS.decoderSpecificInfo, encodeUint16(audioSpecificConfig)),
    ),
    buildDescriptor(DESCRIPTOR_TAGS.syncLayer, Uint8Array.of(MP4_SYNC_LAYER_PRESET)),
  );
  const sampleEntry = buildBox(
    'mp4a',
    encodeZeros(6), // Reserved
    encodeUint16(DATA_REFERENCE_INDEX),
    encodeZeros(8), // Reserved
    encodeUint16(channelCount),
    encodeUint16(16), // Bits per sample
    encodeZeros(4), // Reserved
    encodeUint32(sampleRateHz * 0x1_0000), // 16.16 fixed point
    buildFullBox('esds', streamDescriptor),
  );
  return buildFullBox('stsd', encodeUint32(1), sampleEntry);
}

function buildSampleTable({ format, payloadSizes }: AdtsIndex, payloadOffset: number): Box {
  const frameCount = payloadSizes.length;
  const chunkOffsets: number[][] = [];
  let frameOffset = payloadOffset;
  payloadSizes.forEach((sizeBytes, frameIndex) => {
    if (frameIndex % FRAMES_PER_CHUNK === 0) {
      chunkOffsets.push([frameOffset]);
    }
    frameOffset += sizeBytes;
  });

  // Each run is the 1-based number of its first chunk and the frame count of its chunks.
  const chunkRuns: number[][] = [];
  if (frameCount >= FRAMES_PER_CHUNK) {
    chunkRuns.push([1, FRAMES_PER_CHUNK, SAMPLE_DESCRIPTION_INDEX]);
  }
  if (frameCount % FRAMES_PER_CHUNK > 0) {
    chunkRuns.push([chunkOffsets.length, frameCount % FRAMES_PER_CHUNK, SAMPLE_DESCRIPTION_INDEX]);
  }

  return buildBox(
    'stbl',
    buildSampleDescription(format),
    buildTableBox('stts', [[frameCount, SAMPLES_PER_FRAME]]),
    buildTableBox('stsc', chunkRuns),
    buildFullBox(
      'stsz',
      encodeUint32(0), // No common size
      encodeUint32(frameCount),
      encodeUint32List(payloadSizes),
    ),
    buildTableBox('stco', chunkOffsets),
  );
}

function buildMovie(index: AdtsIndex, payloadOffset: number): Box {
  const timestamps = encodeZeros(8);
  const timescale = encodeUint32(index.format.sampleRateHz);
  const duration = encodeUint32(index.payloadSizes.length * SAMPLES_PER_FRAME);
  const movieHeader = buildFullBox(
    'mvhd',
    timestamps,
    timescale,
    duration,
    encodeUint32(NORMAL_RATE),
    encodeUint16(FULL_VOLUME),
    encodeZeros(10), // Reserved
    encodeUint32List(IDENTITY_MATRIX),
    encodeZeros(24), // Reserved
    encodeUint32(TRACK_ID + 1), // Next track id
  );
  const trackHeader = buildBox(
    'tkhd',
    encodeUint32(TRACK_ENABLED_AND_IN_MOVIE_FLAGS),
    timestamps,
    encodeUint32(TRACK_ID),
    encodeZeros(4), // Reserved
    duration,
    encodeZeros(12), // Reserved, layer, alternate group
    encodeUint16(FULL_VOLUME),
    encodeZeros(2), // Reserved
    encodeUint32List(IDENTITY_MATRIX),
    encodeZeros(8), // Width, height
  );
  const dataReferences = buildFullBox(
    'dref',
    encodeUint32(1),
    buildBox('url ', encodeUint32(SELF_CONTAINED_FLAG)),
  );
  const media = buildBox(
    'mdia',
    buildFullBox(
      'mdhd',
      timestamps,
      timescale,
      duration,
      encodeUint16(UNDETERMINED_LANGUAGE),
      encodeZeros(2), // Reserved
    ),
    buildFullBox(
      'hdlr',
      encodeZeros(4), // Reserved
      encodeText('soun'),
      encodeZeros(13), // Reserved, empty name
    ),
    buildBox(
      'minf',
      buildFullBox('smhd', encodeZeros(4)),
      buildBox('dinf', dataReferences),
      buildSampleTable(index, payloadOffset),
    ),
  );
  return buildBox('moov', movieHeader, buildBox('trak', trackHeader, media));
}

/** Returns the bytes that, followed by the payloads of the indexed frames, form an M4A file. */
export function buildM4aHeader(index: AdtsIndex): Uint8Array {
  const fileType = buildBox(
    'ftyp',
    encodeText('M4A '),
    encodeUint32(0),
    encodeText('M4A mp42isom'),
  );
  // The movie box holds the payload's offset, but its size does not depend on that value.
  const payloadOffset =
    getBoxSizeBytes(fileType) + getBoxSizeBytes(buildMovie(index, 0)) + BOX_HEADER_SIZE_BYTES;
  const payloadSizeBytes = index.payloadSizes.reduce((total, sizeBytes) => total + sizeBytes, 0);
  return concatBytes(
    ...fileType,
    ...buildMovie(index, payloadOffset),
    encodeUint32(BOX_HEADER_SIZE_BYTES + payloadSizeBytes),
    encodeText('mdat'),
  );
}
