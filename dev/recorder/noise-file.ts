import { createWavHeader, WAV_HEADER_SIZE_BYTES } from '@/recording/wav/wav-header';

import type { StandInFile } from './stand-in-device';

const BYTES_PER_SAMPLE = 1;
/** A prime, so that a misplaced block of a power-of-two size changes the content. */
const NOISE_PERIOD_BYTES = 8191;

function createNoise(seed: number): Uint8Array {
  let state = seed;
  return Uint8Array.from({ length: NOISE_PERIOD_BYTES }, () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return 120 + (state >>> 28);
  });
}

/** Returns a WAV file of quiet noise that `seed` determines. No size of it is held in memory. */
export function createNoiseFile(file: Omit<StandInFile, 'readRange'>, seed: number): StandInFile {
  const header = createWavHeader(file.sizeBytes - WAV_HEADER_SIZE_BYTES, BYTES_PER_SAMPLE);
  const noise = createNoise(seed);
  return {
    ...file,
    readRange(offsetBytes, lengthBytes) {
      const bytes = new Uint8Array(lengthBytes);
      let filledBytes = 0;
      while (filledBytes < lengthBytes) {
        const offset = offsetBytes + filledBytes;
        const source =
          offset < header.length ? header.subarray(offset) : noise.subarray(offset % noise.length);
        const block = source.subarray(0, lengthBytes - filledBytes);
        bytes.set(block, filledBytes);
        filledBytes += block.length;
      }
      return bytes;
    },
  };
}

/** Returns REC001.WAV, REC002.WAV and so on, with different content, recorded a minute apart. */
export function createNumberedFiles(fileCount: number, sizeBytes: number): StandInFile[] {
  return Array.from({ length: fileCount }, (_, index) => {
    const name = `REC${String(index + 1).padStart(3, '0')}.WAV`;
    const timestamp = new Date(Date.UTC(2025, 2, 14, 9, index)).toISOString().slice(0, 19);
    return createNoiseFile({ name, sizeBytes, timestamp }, index);
  });
}
