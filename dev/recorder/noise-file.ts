import type { StandInFile } from './stand-in-device';

const SAMPLE_RATE_HZ = 16_000;
const HEADER_SIZE_BYTES = 44;
/** A prime, so that a misplaced block of a power-of-two size changes the content. */
const NOISE_PERIOD_BYTES = 8191;

/** Returns the header of an 8-bit mono PCM WAV file. */
function createWavHeader(fileSizeBytes: number): Uint8Array {
  const header = new Uint8Array(HEADER_SIZE_BYTES);
  const view = new DataView(header.buffer);
  const encoder = new TextEncoder();
  header.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, fileSizeBytes - 8, true);
  header.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ, true); // Bytes per second
  view.setUint16(32, 1, true); // Bytes per frame
  view.setUint16(34, 8, true); // Bits per sample
  header.set(encoder.encode('data'), 36);
  view.setUint32(40, fileSizeBytes - HEADER_SIZE_BYTES, true);
  return header;
}

function createNoise(seed: number): Uint8Array {
  let state = seed;
  return Uint8Array.from({ length: NOISE_PERIOD_BYTES }, () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return 120 + (state >>> 28);
  });
}

/** Returns a WAV file of quiet noise that `seed` determines. No size of it is held in memory. */
export function createNoiseFile(file: Omit<StandInFile, 'readRange'>, seed: number): StandInFile {
  const header = createWavHeader(file.sizeBytes);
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
