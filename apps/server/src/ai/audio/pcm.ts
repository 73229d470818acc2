/** Every speech model takes mono audio at this rate, as floats between -1 and 1. */
export const SAMPLE_RATE_HZ = 16_000;
export const PCM_BYTES_PER_SAMPLE = 2;
const PCM_FULL_SCALE = 32_768;

export function convertMsToSampleCount(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

export function convertSampleCountToMs(sampleCount: number): number {
  return Math.round((sampleCount * 1000) / SAMPLE_RATE_HZ);
}

/** Converts signed 16-bit little-endian PCM to floats. An odd trailing byte is ignored. */
export function decodePcm(bytes: Uint8Array): Float32Array {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const samples = new Float32Array(Math.floor(bytes.byteLength / PCM_BYTES_PER_SAMPLE));
  for (let index = 0; index < samples.length; index += 1) {
    samples[index] = view.getInt16(index * PCM_BYTES_PER_SAMPLE, true) / PCM_FULL_SCALE;
  }
  return samples;
}

export function concatenateSamples(blocks: Float32Array[]): Float32Array {
  const samples = new Float32Array(blocks.reduce((total, block) => total + block.length, 0));
  let offset = 0;
  for (const block of blocks) {
    samples.set(block, offset);
    offset += block.length;
  }
  return samples;
}

export function getPeakAmplitude(samples: Float32Array): number {
  let peakAmplitude = 0;
  for (const sample of samples) {
    peakAmplitude = Math.max(peakAmplitude, Math.abs(sample));
  }
  return peakAmplitude;
}
