import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { type FileStore, runWithOpenFile } from '@/platform/file-store';
import { createTestStorage, writeTestFile } from '@/test/test-library';

import {
  generateAdts,
  hashDecodedAudio,
  probeFrameOffsets,
  probeSeekPositionSec,
} from '../test/adts-audio';
import { indexAdtsFrames } from './adts-frames';
import { remuxAdts } from './remux-adts';

/** Longer than one read block, so that a frame straddles a block boundary. */
const ADTS_BYTES = generateAdts(40);
const SHORT_ADTS_BYTES = generateAdts(2);

function indexBytes(bytes: Uint8Array) {
  return indexAdtsFrames({
    sizeBytes: bytes.length,
    readRange: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    close: async () => undefined,
  });
}

async function remuxBytes(bytes: Uint8Array, wrapStore = (fileStore: FileStore) => fileStore) {
  const { fileStore } = createTestStorage();
  await writeTestFile({ fileStore }, 'input.aac', bytes);
  const index = await runWithOpenFile(fileStore.openReader('input.aac'), indexAdtsFrames);
  await remuxAdts(wrapStore(fileStore), 'input.aac', index, 'output.m4a');
  return { adtsUri: fileStore.getUri('input.aac'), m4aUri: fileStore.getUri('output.m4a') };
}

function alterWrites(alterBytes: (bytes: Uint8Array) => Uint8Array) {
  return (fileStore: FileStore): FileStore => ({
    ...fileStore,
    async openWriter(path) {
      const writer = await fileStore.openWriter(path);
      return { ...writer, appendBytes: (bytes) => writer.appendBytes(alterBytes(bytes)) };
    },
  });
}

test('decodes to the same samples as the source', async () => {
  const { adtsUri, m4aUri } = await remuxBytes(ADTS_BYTES);

  expect(hashDecodedAudio(m4aUri)).toBe(hashDecodedAudio(adtsUri));
});

test('takes the sample rate and channel count from the source', async () => {
  const { adtsUri, m4aUri } = await remuxBytes(generateAdts(1, ['-ar', '16000', '-ac', '2']));

  expect(hashDecodedAudio(m4aUri)).toBe(hashDecodedAudio(adtsUri));
});

test('seeks to the frame at the requested time', async () => {
  const { m4aUri } = await remuxBytes(ADTS_BYTES);

  expect(probeSeekPositionSec(m4aUri, 33.3)).toBeCloseTo(33.3, 1);
});

test('puts the sample table before the audio', async () => {
  const m4aBytes = readFileSync((await remuxBytes(SHORT_ADTS_BYTES)).m4aUri);

  expect(m4aBytes.indexOf('moov')).toBeLessThan(m4aBytes.indexOf('mdat'));
});

test.each([1, 63, 64, 65])('keeps all of %i frames, around the chunk size', async (frameCount) => {
  const frameOffsets = probeFrameOffsets((await remuxBytes(SHORT_ADTS_BYTES)).adtsUri);

  const { m4aUri } = await remuxBytes(SHORT_ADTS_BYTES.subarray(0, frameOffsets[frameCount]));

  expect(probeFrameOffsets(m4aUri)).toHaveLength(frameCount);
});

test('rejects an output that is shorter than what was written', async () => {
  const dropLastByte = alterWrites((bytes) => bytes.subarray(0, -1));

  await expect(remuxBytes(SHORT_ADTS_BYTES, dropLastByte)).rejects.toThrow('M4A size is');
});

test('rejects an output whose content differs from what was written', async () => {
  const writeZeros = alterWrites((bytes) => new Uint8Array(bytes.length));

  await expect(remuxBytes(SHORT_ADTS_BYTES, writeZeros)).rejects.toThrow('M4A differs');
});

test('finds the frames on both sides of arbitrary damage', async () => {
  const { payloadSizes } = await indexBytes(SHORT_ADTS_BYTES);

  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 4096, size: 'max' }), async (damage) => {
      const index = await indexBytes(Buffer.concat([SHORT_ADTS_BYTES, damage, SHORT_ADTS_BYTES]));
      expect([...index.payloadSizes]).toEqual([...payloadSizes, ...payloadSizes]);
    }),
    { seed: 3, numRuns: 50 },
  );
});

test('ignores the zero-filled blocks that a power loss leaves at the end', async () => {
  const paddedBytes = Buffer.concat([SHORT_ADTS_BYTES, new Uint8Array(600_000)]);

  expect(await indexBytes(paddedBytes)).toEqual(await indexBytes(SHORT_ADTS_BYTES));
});
